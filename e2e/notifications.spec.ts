import {publishDemoCampaign} from './support/demoCampaign';
import {expect, test, type OpenApp} from './support/fixtures';
import {DEMO_CAFE_ID} from './support/loyalty';
import type {TestServer} from './support/TestServer';

const FOLLOWER = 'follower@example.test';

async function openFollowerInbox(openApp: OpenApp, server: TestServer) {
  await (await server.signIn(FOLLOWER)).put(`/me/follows/${DEMO_CAFE_ID}`);
  const app = await openApp({path: '/inbox', account: FOLLOWER});
  await app.page.getByText('Nothing new yet').waitFor();
  return app;
}

test('a pressed notification opens its target and is marked as read', async ({
  openApp,
  server,
}) => {
  const app = await openFollowerInbox(openApp, server);
  await publishDemoCampaign(server, 'Akşam kahvesi');
  await expect
    .poll(() => app.readDeviceLog('shownNotifications'))
    .toHaveLength(1);
  const [message] = await app.readDeviceLog('shownNotifications');

  await app.openNotification(message!);

  await expect(
    app.page.getByRole('heading', {name: 'Akşam kahvesi'}),
  ).toBeVisible();
  const followerApi = await server.signIn(FOLLOWER);
  await expect
    .poll(() => followerApi.get('/me/notifications/unread-count'))
    .toEqual({unread_count: 0});
});

test('a notification that was sent offline is shown after reconnecting', async ({
  openApp,
  server,
}) => {
  const app = await openFollowerInbox(openApp, server);
  await app.goOffline();
  await publishDemoCampaign(server, 'Akşam kahvesi');

  await app.goOnline();

  await expect
    .poll(() => app.readDeviceLog('shownNotifications'))
    .toMatchObject([{title: expect.stringContaining('Akşam kahvesi')}]);
});

test('an opened inbox entry no longer counts as unread', async ({openApp}) => {
  const app = await openApp({path: '/inbox', account: 'member'});
  await app.page.getByText('3 unread').waitFor();

  await app.page.getByRole('button', {name: /This week's picks/}).click();
  await app.page.getByRole('heading', {name: 'Weekly picks'}).waitFor();
  await app.pressBack();

  await expect(app.page.getByText('2 unread')).toBeVisible();
});

test('marking all as read works offline and reaches the server later', async ({
  openApp,
  server,
}) => {
  const app = await openApp({path: '/inbox', account: 'member'});
  const markAllButton = app.page.getByRole('button', {
    name: 'Mark all as read',
  });
  await markAllButton.waitFor();
  await app.goOffline();

  await markAllButton.click();
  await expect(app.page.getByText('New', {exact: true})).toHaveCount(0);
  await app.goOnline();

  const memberApi = await server.signIn('member');
  await expect
    .poll(() => memberApi.get('/me/notifications/unread-count'))
    .toEqual({unread_count: 0});
});

test('denying the permission offers email', async ({openApp, server}) => {
  const {page} = await openApp({
    path: '/inbox',
    account: 'member',
    permissions: {notifications: 'undetermined'},
    promptResult: 'denied',
  });

  await page.getByRole('button', {name: 'Turn on notifications'}).click();
  await page.getByRole('button', {name: 'Email me'}).click();

  const memberApi = await server.signIn('member');
  await expect
    .poll(() => memberApi.get('/me'))
    .toMatchObject({notify_email: true});
});

test('a settings switch changes its own consent only', async ({
  openApp,
  server,
}) => {
  const {page} = await openApp({
    path: '/settings/notifications',
    account: 'member',
  });

  await page.getByRole('switch', {name: 'City contest'}).click();

  const memberApi = await server.signIn('member');
  await expect
    .poll(() => memberApi.get('/me'))
    .toMatchObject({
      contest_notify: true,
      notify_email: false,
      weekly_digest: false,
    });
});
