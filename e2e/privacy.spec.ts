import {expect, test} from './support/fixtures';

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
