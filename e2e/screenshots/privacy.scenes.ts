import {defineScene} from '../support/scenes';
import {getWrongCode} from '../support/signIn';
import {getUnsubscribePath} from '../support/unsubscribe';

defineScene('privacy', async ({openApp, selectText, capture}) => {
  const path = '/settings/privacy';
  const {page} = await openApp({path, account: 'member'});
  const deleteButton = page.getByRole('button', {
    name: selectText('Delete my account', 'Hesabımı sil'),
  });
  await deleteButton.waitFor();
  await capture('rights');

  await deleteButton.click();
  await page.getByRole('alertdialog').waitFor();
  await capture('confirmation');

  const ownerApp = await openApp({path, account: 'owner'});
  await ownerApp.page
    .getByText(selectText('Open the team', 'Ekibi aç'))
    .scrollIntoViewIfNeeded();
  await capture('sole-owner');
});

defineScene('privacy pages', async ({openApp, server, selectText, capture}) => {
  const {page} = await openApp({allowedConsoleMessages: [/400/]});
  const query = `?lang=${selectText('en', 'tr')}`;
  const submitForm = () => page.getByRole('button').click();

  await page.goto(server.baseUrl + getUnsubscribePath(server) + query);
  await capture('unsubscribe');
  await submitForm();
  await capture('unsubscribed');

  await page.goto(`${server.baseUrl}/delete-account${query}`);
  await capture('delete-account');
  await page.getByRole('textbox').fill('member@damga.test');
  await submitForm();
  const code = await server.readSignInCode('member');
  await page.getByRole('textbox').last().fill(getWrongCode(code));
  await submitForm();
  await page.getByRole('alert').waitFor();
  await capture('delete-account-wrong-code');
  await page.getByRole('textbox').last().fill(code);
  await submitForm();
  await capture('account-deleted');
});

defineScene('privacy offline', async ({openApp, selectText, capture}) => {
  const app = await openApp({path: '/settings/privacy', account: 'member'});
  await app.page
    .getByRole('button', {
      name: selectText('Delete my account', 'Hesabımı sil'),
    })
    .waitFor();
  await app.goOffline();
  await app.page
    .getByText(selectText('You’re offline', 'Çevrimdışısın'))
    .last()
    .waitFor();
  await capture('offline');
});
