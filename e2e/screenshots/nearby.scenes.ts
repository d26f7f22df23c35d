import {addParkAtKentpark} from '../support/places';
import {defineScene} from '../support/scenes';

defineScene('nearby', async ({openApp, selectText, capture}) => {
  const app = await openApp({path: '/nearby', account: 'member'});
  const {page} = app;
  const listButton = page.getByRole('button', {
    name: selectText('List ·', 'Liste ·'),
  });
  await listButton.waitFor();
  await capture('map');

  await page.getByRole('button', {name: '3 km'}).click();
  await capture('radius');
  await page.getByRole('radio', {name: /^1 km/}).click();
  await page
    .getByRole('checkbox', {name: selectText('Cafés', 'Kafeler')})
    .click();
  await page.getByRole('button', {name: /^Liste? · 2$/}).waitFor();
  await page.getByTestId('map').getByRole('button', {name: /^2 /}).click();
  await page
    .getByTestId('map')
    .getByRole('button', {name: 'Köprübaşı Kahve'})
    .click();
  await capture('pin-card');

  await listButton.click();
  await page
    .getByRole('button', {name: selectText('Directions to', 'Yol tarifi:')})
    .first()
    .waitFor();
  await capture('list');

  await page
    .getByRole('checkbox', {name: selectText('Parks', 'Parklar')})
    .click();
  await page
    .getByText(selectText('Clear filters', 'Filtreleri temizle'))
    .waitFor();
  await capture('list-empty');

  await page
    .getByRole('button', {name: selectText('Map', 'Harita'), exact: true})
    .click();
  await app.goOffline();
  await page
    .getByRole('checkbox', {name: selectText('Bars', 'Barlar')})
    .click();
  await page
    .getByText(selectText('Try again', 'Tekrar dene'), {exact: true})
    .waitFor();
  await capture('error');

  await app.goOnline();
  await app.updateDevice({position: {lat: 38.42, lng: 27.14}});
  await app.restart('/nearby');
  await page
    .getByText(selectText('Show the city centre', 'Şehir merkezini göster'))
    .waitFor();
  await capture('out-of-town');
});

defineScene(
  'nearby without location',
  async ({openApp, selectText, capture}) => {
    const {page} = await openApp({
      path: '/nearby',
      permissions: {location: 'denied'},
    });
    const listButton = page.getByRole('button', {
      name: selectText('List ·', 'Liste ·'),
    });
    await listButton.waitFor();
    await capture('denied');

    await listButton.click();
    await page.getByRole('button', {name: 'Adalar Sahne'}).first().waitFor();
    await capture('denied-list');
  },
);

defineScene(
  'pins at one address',
  async ({openApp, server, selectText, capture}) => {
    await addParkAtKentpark(server, 'Kentpark Plajı');
    const {page} = await openApp({path: '/nearby'});
    await page
      .getByRole('checkbox', {name: selectText('Parks', 'Parklar')})
      .click();
    await page.getByRole('button', {name: /^Liste? · 3$/}).waitFor();
    await page.getByTestId('map').getByRole('button', {name: /^2 /}).click();
    await page.getByRole('dialog').waitFor();
    await capture('same-address');

    await page
      .getByRole('dialog')
      .getByRole('button', {name: 'Kentpark Plajı'})
      .click();
    await capture('selected-cluster');
  },
);
