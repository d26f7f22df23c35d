import {MENU_EDITOR_PATH, fetchLatte} from './support/demoMenu';
import {refuseWrites} from './support/failedWrites';
import {expect, test, type OpenApp} from './support/fixtures';
import {getButton} from './support/locators';
import {revokeSession} from './support/session';
import {getCodeInput, requestSignInCode} from './support/signIn';
import type {TestServer} from './support/TestServer';

const DESCRIPTION = 'Yulaf sütüyle de yapılır';

async function expireSessionInItemForm(openApp: OpenApp, server: TestServer) {
  const {page} = await openApp({path: MENU_EDITOR_PATH, account: 'owner'});
  await getButton(page, 'Edit Latte').click();
  await page.getByRole('textbox', {name: /Description/}).fill(DESCRIPTION);
  await revokeSession(page, server);
  await page.getByText('Your session has ended').waitFor();
  return page;
}

test('a form keeps its input through the end of a session', async ({
  openApp,
  server,
}) => {
  const page = await expireSessionInItemForm(openApp, server);

  const code = await requestSignInCode(page, server, 'owner@damga.test');
  await getCodeInput(page).fill(code);
  await getButton(page, 'Save').click();

  await expect
    .poll(async () => (await fetchLatte(server)).description)
    .toBe(DESCRIPTION);
});

test('another account that signs in does not get the form', async ({
  openApp,
  server,
}) => {
  const page = await expireSessionInItemForm(openApp, server);

  const code = await requestSignInCode(page, server, 'member@damga.test');
  await getCodeInput(page).fill(code);

  await expect(getCodeInput(page)).toBeHidden();
  await expect(page.getByRole('textbox', {name: /Description/})).toBeHidden();
});

test('declining to sign in again leaves a guest', async ({openApp, server}) => {
  const {page} = await openApp({path: '/profile', account: 'member'});
  await page.getByText('member@damga.test').waitFor();
  await revokeSession(page, server);

  await page.getByRole('button', {name: /Continue as/}).click();

  await expect(page.getByText('You’re browsing as a guest')).toBeVisible();
});

test('an open sheet keeps its input through the end of a session', async ({
  openApp,
  server,
}) => {
  const {page} = await openApp({path: '/settings', account: 'member'});
  const nameInput = page.getByRole('textbox', {name: 'Name'});
  await page.getByRole('button', {name: /^Name/}).click();
  await nameInput.fill('Deniz Yıldız');
  await revokeSession(page, server);

  const code = await requestSignInCode(page, server, 'member@damga.test');
  await getCodeInput(page).fill(code);

  await expect(nameInput).toHaveValue('Deniz Yıldız');
});

test('another account that signs in does not get the correction of a failed write', async ({
  openApp,
  server,
}) => {
  const {page} = await openApp({path: '/settings', account: 'member'});
  await refuseWrites(page, 'Deniz Yıldız', 'display_name');
  await page.getByRole('button', {name: /^Name/}).click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Deniz Yıldız');
  await getButton(page, 'Save').click();
  await getButton(page, 'Review').click();
  await getButton(page, /^Edit$/).click();
  await page.getByRole('textbox', {name: 'Name'}).waitFor();
  await revokeSession(page, server);

  const code = await requestSignInCode(page, server, 'owner@damga.test');
  await getCodeInput(page).fill(code);

  await expect(page.getByText('Everything is sent')).toBeVisible();
  await expect(page.getByRole('textbox', {name: 'Name'})).toBeHidden();
});
