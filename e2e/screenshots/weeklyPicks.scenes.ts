import {defineScene} from '../support/scenes';

defineScene('weekly picks', async ({openApp, selectText, capture}) => {
  const {page} = await openApp({path: '/weekly-picks', account: 'member'});
  await page.getByRole('switch').waitFor();
  await capture('picks');

  await page
    .getByText(selectText('The city’s favourites', 'Şehrin gözdeleri'))
    .scrollIntoViewIfNeeded();
  await capture('picks-scrolled');
});

defineScene('weekly pins', async ({openApp, selectText, capture}) => {
  const {page} = await openApp({
    path: '/admin/weekly-picks',
    account: 'editor',
  });
  const addButton = page.getByRole('button', {
    name: selectText('Pin something', 'İçerik sabitle'),
  });
  await addButton.waitFor();
  await capture('pins');

  await page
    .getByRole('radio', {name: selectText('Next week', 'Gelecek hafta')})
    .click();
  await capture('pins-empty');

  await addButton.click();
  await page.getByText('Kentpark').first().waitFor();
  await capture('pins-picker');
});
