import {defineScene} from '../support/scenes';

const SCREENS = [
  {name: 'campaigns', path: '/campaigns', text: 'İkinci dilim yarı fiyatına'},
  {name: 'campaign', path: '/campaigns/kruvasan00000000', text: 'Her lattenin'},
  {
    name: 'campaign-scheduled',
    path: '/campaigns/salep00000000000',
    text: 'Kar yağarsa',
  },
  {name: 'places', path: '/places', text: 'Devrim Arabası Müzesi'},
  {name: 'place', path: '/places/omm0000000000000', text: 'Odunpazarı Modern'},
  {name: 'guides', path: '/guides', text: 'Ders çalışılacak kafeler'},
  {
    name: 'collection',
    path: '/guides/ciborek000000000',
    text: 'Çiböreğin peşinde',
  },
  {
    name: 'guide',
    path: '/guides/birgun0000000000',
    text: 'Odunpazarı’nda bir gün',
  },
];

defineScene('city-guides', async ({openApp, selectText, capture}) => {
  const app = await openApp({path: '/campaigns', account: 'member'});
  const {page} = app;
  for (const {name, path, text} of SCREENS) {
    await app.openLink(path);
    await page.getByText(text).filter({visible: true}).first().waitFor();
    await capture(name);
  }

  await page
    .getByRole('button', {name: /^Kurşunlu Külliyesi .*·/})
    .scrollIntoViewIfNeeded();
  await capture('guide-stops');

  await page
    .getByRole('button', {
      name: selectText('Show on the map', 'Haritada göster'),
    })
    .click();
  await page
    .getByRole('button', {name: selectText('Next', 'Sıradaki')})
    .click();
  await capture('guide-map');
});
