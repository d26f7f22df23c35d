import type {ApiClient} from './support/ApiClient';
import {DEMO_CAFE_ID} from './support/businesses';
import {expect, test} from './support/fixtures';

const CAFE_PATH = `/venues/${DEMO_CAFE_ID}`;
const TAP_BATCH_TIMEOUT_MS = 30_000;

async function getTodayTapCounts(owner: ApiClient) {
  const summary = await owner.get(`/businesses/${DEMO_CAFE_ID}/summary`);
  return summary.today.tap_counts as Record<string, number>;
}

test('shows the member’s stamp card and leads to the menu', async ({
  openApp,
}) => {
  const {page} = await openApp({path: CAFE_PATH, account: 'member'});
  await expect(page.getByText('4 of 5')).toBeVisible();

  await page.getByRole('button', {name: 'See the menu'}).click();

  await expect(page).toHaveURL(/\/venues\/koprubasi0000000\/menu/);
});

test('pages through the gallery in the viewer', async ({openApp}) => {
  const {page} = await openApp({path: CAFE_PATH});
  await page.getByRole('button', {name: 'Open photo 1 of 3'}).click();
  const viewer = page.getByRole('dialog');

  await viewer.getByRole('button', {name: 'Next photo'}).click();

  await expect(viewer.getByAltText('Photo 2 of 3')).toBeInViewport();
  await expect(viewer.getByText('2 / 3')).toBeVisible();
});

test('hands directions, calls and questions to other apps', async ({
  openApp,
}) => {
  const app = await openApp({path: CAFE_PATH});

  for (const name of ['Directions', 'Call', 'Ask']) {
    await app.page.getByRole('button', {name, exact: true}).click();
  }

  await expect
    .poll(() => app.readDeviceLog('openedUrls'))
    .toEqual([
      expect.stringContaining('39.7762'),
      expect.stringMatching(/^tel:\+90\d{10}$/),
      expect.stringMatching(/^https:\/\/wa\.me\/90\d{10}\?text=Hello/),
    ]);
});

test('counts each kind of tap once for the report card', async ({
  openApp,
  server,
}) => {
  const owner = await server.signIn('owner');
  const countsBefore = await getTodayTapCounts(owner);
  const {page} = await openApp({path: CAFE_PATH});

  for (const name of ['Directions', 'Call', 'Call', 'Ask', 'See the menu']) {
    await page.getByRole('button', {name, exact: true}).click();
  }

  const expectedCounts = Object.fromEntries(
    Object.entries(countsBefore).map(([metric, count]) => [metric, count + 1]),
  );
  await expect
    .poll(() => getTodayTapCounts(owner), {timeout: TAP_BATCH_TIMEOUT_MS})
    .toEqual(expectedCounts);
});

test('sends a tap made offline after a restart', async ({openApp, server}) => {
  const owner = await server.signIn('owner');
  const {call: callCount = 0} = await getTodayTapCounts(owner);
  const app = await openApp({path: CAFE_PATH});
  const callButton = app.page.getByRole('button', {name: 'Call', exact: true});
  await callButton.waitFor();
  await app.goOffline();
  await callButton.click();

  await app.restart('/profile');
  await app.page.getByRole('heading', {name: 'Profile'}).waitFor();
  await app.goOnline();

  await expect
    .poll(() => getTodayTapCounts(owner), {timeout: TAP_BATCH_TIMEOUT_MS})
    .toMatchObject({call: callCount + 1});
});
