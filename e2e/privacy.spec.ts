import {expect, test} from './support/fixtures';
import {getUnsubscribePath} from './support/unsubscribe';

const path = '/settings/privacy';

test('a member downloads their data', async ({openApp}) => {
  const app = await openApp({path, account: 'member'});

  await app.page.getByRole('button', {name: 'Download my data'}).click();

  await expect.poll(() => app.readDeviceLog('sharedFiles')).toHaveLength(1);
  const [file] = await app.readDeviceLog('sharedFiles');
  const accountExport = await (await fetch(file!.url)).json();
  expect(accountExport.account.email).toBe('member@damga.test');
});

test('deleting the account leaves an empty passport for the address', async ({
  openApp,
  server,
}) => {
  const {page} = await openApp({path, account: 'member'});

  await page.getByRole('button', {name: 'Delete my account'}).click();
  await page.getByRole('button', {name: 'Delete for good'}).click();

  await expect(page.getByText('Your account is deleted')).toBeVisible();
  const api = await server.signIn('member');
  expect(await api.get('/passport')).toMatchObject({cards: [], vouchers: []});
});

test('a sole owner is sent to the team first', async ({openApp}) => {
  const {page} = await openApp({path, account: 'owner'});

  await page.getByRole('button', {name: 'Open the team'}).click();

  await expect(page.getByRole('heading', {name: 'Team'}).first()).toBeVisible();
});

test('the web page deletes an account with an emailed code', async ({
  openApp,
  server,
}) => {
  const api = await server.signIn('member');
  const {page} = await openApp();
  await page.goto(`${server.baseUrl}/delete-account?lang=en`);

  await page.getByLabel('Email address').fill('member@damga.test');
  await page.getByRole('button', {name: 'Send code'}).click();
  await page
    .getByLabel('Verification code')
    .fill(await server.readSignInCode('member'));
  await page.getByRole('button', {name: 'Delete my account'}).click();

  await expect(page.getByText('Your account is deleted')).toBeVisible();
  expect((await api.send('GET', '/me')).status).toBe(401);
});

test('the link in an email withdraws the consent', async ({
  openApp,
  server,
}) => {
  const api = await server.signIn('member');
  await api.patch('/me', {notify_email: true});
  const {page} = await openApp();
  await page.goto(`${server.baseUrl}${getUnsubscribePath(server)}?lang=en`);

  await page.getByRole('button', {name: 'Unsubscribe'}).click();

  await expect(page.getByText('You are unsubscribed')).toBeVisible();
  expect((await api.get('/me')).notify_email).toBe(false);
});
