import {defineScene} from '../support/scenes';

defineScene('privacy', async ({openApp, selectText, capture}) => {
  const path = '/settings/privacy';
  const {page} = await openApp({path, account: 'member'});
  const deleteButton = page.getByRole('button', {
    name: selectText('Delete my account', 'Hesabımı sil'),
  });
  await deleteButton.waitFor();
  await capture('rights');

  await deleteButton.click();
  await page
    .getByText(selectText('Delete for good', 'Kalıcı olarak sil'))
    .waitFor();
  await capture('confirmation');

  const ownerApp = await openApp({path, account: 'owner'});
  await ownerApp.page
    .getByText(selectText('Open the team', 'Ekibi aç'))
    .waitFor();
  await capture('sole-owner');
});
