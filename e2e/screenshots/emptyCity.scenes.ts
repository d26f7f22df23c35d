import {test} from '../support/fixtures';
import {defineScene} from '../support/scenes';

test.use({city: 'empty'});

defineScene('empty city', async ({openApp, selectText, capture}) => {
  const {page} = await openApp({path: '/discover'});
  await page
    .getByText(selectText('Add your business', 'İşletmeni ekle'))
    .waitFor();
  await capture('home');
});

defineScene('empty weekly picks', async ({openApp, capture}) => {
  const {page} = await openApp({path: '/weekly-picks'});
  await page.getByRole('switch').waitFor();
  await capture('weekly-picks');
});
