import {expect, test} from './support/fixtures';
import type {TestServer} from './support/TestServer';

async function inviteMemberAsStaff(server: TestServer) {
  const ownerApi = await server.signIn('owner');
  await ownerApi.post('/businesses/koprubasi0000000/invitations', {
    email: 'member@damga.test',
    role: 'staff',
  });
}

test('a name edited offline survives a restart and reaches the server', async ({
  openApp,
  server,
}) => {
  const app = await openApp({path: '/profile', account: 'member'});
  const {page} = app;
  await expect(
    page.getByText('Deniz Aksoy').filter({visible: true}),
  ).toBeVisible();
  await app.goOffline();

  await page.getByRole('button', {name: 'Your name'}).click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Deniz Yıldız');
  await page.getByRole('button', {name: 'Save'}).click();
  await expect(
    page.getByText('1 change is waiting').filter({visible: true}),
  ).toBeVisible();
  await app.restart('/profile');
  await expect(
    page.getByText('Deniz Yıldız').filter({visible: true}),
  ).toBeVisible();

  await app.goOnline();
  const api = await server.signIn('member');
  await expect
    .poll(() => api.get('/me'))
    .toMatchObject({display_name: 'Deniz Yıldız'});
});

test('language and allergen settings survive a restart', async ({openApp}) => {
  const app = await openApp({path: '/settings'});
  const {page} = app;

  await page.getByRole('checkbox', {name: 'Nuts', exact: true}).click();
  await page.getByText('Türkçe').click();
  await expect(page.getByRole('heading', {name: 'Ayarlar'})).toBeVisible();
  await app.restart('/settings');

  await expect(page.getByRole('checkbox', {name: 'Yer fıstığı'})).toBeChecked();
  await expect(
    page.getByRole('checkbox', {name: 'Sert kabuklu yemiş'}),
  ).toBeChecked();
});

test('an invited member joins the team from the profile', async ({
  openApp,
  server,
}) => {
  await inviteMemberAsStaff(server);
  const {page} = await openApp({path: '/profile', account: 'member'});

  await page.getByRole('button', {name: 'Join'}).click();

  await expect(
    page.getByRole('button', {name: /Köprübaşı Kahve.*Staff/}),
  ).toBeVisible();
});

test('an invitation accepted offline is sent on reconnect', async ({
  openApp,
  server,
}) => {
  await inviteMemberAsStaff(server);
  const app = await openApp({path: '/profile', account: 'member'});
  const joinButton = app.page.getByRole('button', {name: 'Join'});
  await joinButton.waitFor();
  await app.goOffline();
  await joinButton.click();
  await joinButton.waitFor({state: 'hidden'});

  await app.goOnline();

  await expect(
    app.page.getByRole('button', {name: /Köprübaşı Kahve.*Staff/}),
  ).toBeVisible();
});

test('a link opens its screen while the app is running', async ({openApp}) => {
  const app = await openApp({path: '/profile'});
  await expect(app.page.getByRole('heading', {name: 'Profile'})).toBeVisible();

  await app.openLink('/settings');

  await expect(app.page.getByRole('heading', {name: 'Settings'})).toBeVisible();
});

test('an unknown link leads back to Discover', async ({openApp}) => {
  const {page} = await openApp({path: '/no/such/page'});

  await page.getByRole('button', {name: 'Go to Discover'}).click();

  await expect(
    page.getByRole('tab', {name: 'Discover', selected: true}),
  ).toBeVisible();
});
