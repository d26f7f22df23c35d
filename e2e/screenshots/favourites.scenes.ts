import {defineScene} from '../support/scenes';

defineScene('favourites', async ({openApp, server, selectText, capture}) => {
  const editorApi = await server.signIn('editor');
  await editorApi.delete('/admin/places/kursunlu00000000');
  const {page} = await openApp({path: '/favourites', account: 'member'});
  await page.getByText('Anadolu Rock Gecesi').waitFor();
  await capture('list');

  await page
    .getByRole('radio', {name: selectText('Following', 'Takip ettiklerin')})
    .click();
  await page
    .getByRole('button', {name: selectText('Unfollow', 'Takibi bırak')})
    .first()
    .click();
  await page
    .getByRole('button', {name: selectText('Undo', 'Geri al')})
    .waitFor();
  await capture('following-undo');

  const guestApp = await openApp({path: '/favourites'});
  await guestApp.page
    .getByText(selectText('Keep what you love', 'Sevdiklerin bir'))
    .waitFor();
  await capture('guest');
});

defineScene('email offer', async ({openApp, selectText, capture}) => {
  const {page} = await openApp({
    path: '/venues/lale000000000000',
    account: 'new@damga.test',
  });
  await page
    .getByRole('button', {name: selectText('Follow', 'Takip et'), exact: true})
    .click();
  await page.getByRole('alertdialog').waitFor();
  await capture('email-offer');
});
