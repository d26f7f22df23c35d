import {test} from '../support/fixtures';
import {defineScene} from '../support/scenes';

test.use({city: 'empty'});

defineScene('empty-lists', async ({openApp, selectText, capture}) => {
  const app = await openApp({path: '/favourites', account: 'new@damga.test'});
  const titlesByPath = {
    favourites: selectText('No favourites here', 'Burada henüz favorin'),
    campaigns: selectText('No campaigns', 'Şu an kampanya yok'),
    places: selectText('No places here', 'Burada henüz bir yer'),
    guides: selectText('No guides here', 'Burada henüz rehber'),
    events: selectText('Nothing planned', 'Henüz etkinlik yok'),
  };
  for (const [path, title] of Object.entries(titlesByPath)) {
    await app.openLink(`/${path}`);
    await app.page.getByRole('heading', {name: title}).waitFor();
    await capture(path);
  }

  await app.openLink('/favourites');
  await app.page
    .getByText(selectText('Following', 'Takip ettiklerin'), {exact: true})
    .click();
  await app.page
    .getByRole('heading', {
      name: selectText('any venues yet', 'takip etmiyorsun'),
    })
    .waitFor();
  await capture('following');
});
