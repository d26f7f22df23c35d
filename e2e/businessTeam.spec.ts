import {DEMO_CAFE_ID, registerBusiness} from './support/businesses';
import {expect, test} from './support/fixtures';

const CONSOLE_PATH = `/console/${DEMO_CAFE_ID}`;

test('an invited member joins as staff and sees no owner rows', async ({
  openApp,
  server,
}) => {
  const ownerApp = await openApp({
    path: `${CONSOLE_PATH}/team`,
    account: 'owner',
  });
  await ownerApp.page.getByRole('button', {name: 'Invite someone'}).click();
  await ownerApp.page
    .getByRole('textbox', {name: 'Email address'})
    .fill('Member@Damga.test ');
  await ownerApp.page.getByRole('radio', {name: /^Staff/}).click();
  await ownerApp.page
    .getByRole('button', {name: 'Send the invitation'})
    .click();
  await ownerApp.page.getByText(/Staff · valid until/).waitFor();
  const api = await server.signIn('member');
  const {invitations} = await api.get('/me/businesses');
  await api.post(`/me/invitations/${invitations[0].id}/accept`);

  const {page} = await openApp({path: CONSOLE_PATH, account: 'member'});

  await expect(
    page.getByRole('button', {name: 'Menu and prices'}),
  ).toBeVisible();
  await expect(page.getByRole('button', {name: /^(Team|Plan)/})).toHaveCount(0);
});

test('a cashier sees the scanner only', async ({openApp}) => {
  const {page} = await openApp({path: CONSOLE_PATH, account: 'cashier'});

  await expect(page.getByRole('button', {name: /^Stamp a card/})).toBeVisible();
  await expect(page.getByRole('button', {name: 'Menu and prices'})).toHaveCount(
    0,
  );
});

test('an offline role change is reported as waiting', async ({openApp}) => {
  const app = await openApp({path: `${CONSOLE_PATH}/team`, account: 'owner'});
  const {page} = app;
  await page.getByRole('button', {name: /Cashier$/}).click();
  await page.getByRole('radio', {name: /^Staff/}).click();
  await app.goOffline();

  await page.getByRole('button', {name: /^Save/}).click();

  await expect(page.getByText(/^Saved. It goes out once/)).toBeVisible();
});

test('a removed cashier loses the console', async ({openApp, server}) => {
  const {page} = await openApp({
    path: `${CONSOLE_PATH}/team`,
    account: 'owner',
  });
  await page.getByRole('button', {name: /Cashier$/}).click();
  await page.getByRole('button', {name: 'Remove from the team'}).click();

  await page
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Remove from the team'})
    .click();

  await expect(page.getByText('Share the work')).toBeVisible();
  const api = await server.signIn('cashier');
  await expect
    .poll(async () => (await api.get('/me/businesses')).businesses)
    .toEqual([]);
});

test('the last owner is told why they cannot leave', async ({openApp}) => {
  const {page} = await openApp({path: CONSOLE_PATH, account: 'owner'});
  await page.getByRole('button', {name: 'Leave the team'}).click();

  await page
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Leave the team'})
    .click();

  await expect(
    page.getByText(/Make someone else an owner first/),
  ).toBeVisible();
});

test('a cashier leaves the team offline', async ({openApp, server}) => {
  const api = await server.signIn('cashier');
  const app = await openApp({path: '/profile', account: 'cashier'});
  const {page} = app;
  const businessRow = page.getByRole('button', {name: /Köprübaşı Kahve/});
  await businessRow.click();
  await app.goOffline();

  await page.getByRole('button', {name: 'Leave the team'}).click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Leave the team'})
    .click();

  await expect(page.getByText(/^Saved\. It goes out/)).toBeVisible();
  await expect(businessRow).toHaveCount(0);
  await app.goOnline();
  await expect
    .poll(async () => (await api.get('/me/businesses')).businesses)
    .toEqual([]);
});

test('the switcher opens another business', async ({openApp, server}) => {
  await registerBusiness(await server.signIn('owner'), 'İkinci Şube');
  const {page} = await openApp({path: CONSOLE_PATH, account: 'owner'});
  await page.getByRole('button', {name: 'Switch business'}).click();

  await page.getByRole('radio', {name: /İkinci Şube/}).click();

  await expect(page.getByRole('heading', {name: 'İkinci Şube'})).toBeVisible();
});

test('a member outside the team is denied', async ({openApp}) => {
  const {page} = await openApp({path: CONSOLE_PATH, account: 'member'});

  await expect(page.getByText('This console isn’t yours')).toBeVisible();
});
