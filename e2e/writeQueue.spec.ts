import type {Page} from '@playwright/test';

import {fetchLatte} from './support/demoMenu';
import {expect, test} from './support/fixtures';
import {createPhoto} from './support/images';
import {
  editLattePrice,
  editName,
  followAndUnfollow,
  saveReview,
  toggleFavourites,
  type Place,
} from './support/mixedWrites';
import {waitForStoredCache} from './support/offline';
import {getCodeInput, requestSignInCode} from './support/signIn';
import type {TestApp} from './support/TestApp';
import type {Account, TestServer} from './support/TestServer';

const PLACE_COUNT = 4;

/** Makes ten writes of five kinds and returns their request lines in order. */
async function makeWrites(
  app: TestApp,
  places: Place[],
  latteId: string,
  batchNumber: number,
) {
  return [
    ...(await toggleFavourites(app, places)),
    ...(await editLattePrice(app, latteId, 700 + batchNumber)),
    ...(await followAndUnfollow(app)),
    ...(await saveReview(app, `Ziyaret ${batchNumber}`)),
    ...(await editLattePrice(app, latteId, 800 + batchNumber)),
    ...(await editName(app, `Elif ${batchNumber}`)),
  ];
}

/** Reads the idempotency records, which commit in the transaction of their write. */
function readAppliedWrites(server: TestServer, email: string): string[] {
  const script = `
import json
from apps.accounts.models import IdempotencyRecord
records = IdempotencyRecord.objects.filter(user__email="${email}").order_by("id")
print(json.dumps([record.request_line for record in records]))`;
  return JSON.parse(server.runCommand('shell', '--no-imports', '-c', script));
}

/** Lets the server apply every fifth write, then drops its response. */
async function dropResponses(page: Page) {
  let writeCount = 0;
  await page.route(/\/api\/v1\//, async route => {
    const isWrite = 'idempotency-key' in route.request().headers();
    if (isWrite && ++writeCount % 5 === 0) {
      await route.fetch();
      await route.abort();
    } else {
      await route.fallback();
    }
  });
}

function invalidateAccessToken(page: Page) {
  return page.evaluate(() => {
    const session = JSON.parse(localStorage.getItem('keychain.session')!);
    localStorage.setItem(
      'keychain.session',
      JSON.stringify({...session, accessToken: 'expired'}),
    );
  });
}

async function restartOnProfile(app: TestApp) {
  await app.restart('/profile');
  await app.page.getByRole('heading', {name: 'Profile'}).waitFor();
}

async function signOut({page}: TestApp) {
  await page.getByRole('button', {name: 'Sign out'}).click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Sign out'})
    .click();
  await page.getByText('You’re browsing as a guest').waitFor();
}

async function signIn(app: TestApp, server: TestServer, email: Account) {
  await app.openLink('/sign-in');
  const code = await requestSignInCode(app.page, server, email);
  await getCodeInput(app.page).fill(code);
  await expect(getCodeInput(app.page)).toBeHidden();
}

async function waitForEmptyQueue(app: TestApp) {
  await app.openLink('/pending-writes');
  await expect(app.page.getByText('Everything is sent')).toBeVisible({
    timeout: 90_000,
  });
}

test('fifty mixed writes are applied once and in order through every interruption', async ({
  openApp,
  server,
}) => {
  test.slow();
  const {results} = await server.api.get('/places');
  const places = results.slice(0, PLACE_COUNT);
  const latte = await fetchLatte(server);
  // Otherwise sign-in queues a change of language, and the first follow offers email.
  for (const account of ['member', 'owner'] as const) {
    await (
      await server.signIn(account)
    ).patch('/me', {language: 'en', notify_email: true});
  }
  const setupWrites = ['PATCH /api/v1/me'];
  const app = await openApp({
    path: '/places',
    account: 'owner',
    allowedConsoleMessages: [/ERR_FAILED/],
  });
  const expectedWrites: string[] = [];
  const makeBatch = async (batchNumber: number) =>
    expectedWrites.push(
      ...(await makeWrites(app, places, latte.id, batchNumber)),
    );
  await waitForStoredCache(app.page, places[0].name);
  await waitForStoredCache(app.page, '"favourites","keys"');
  await dropResponses(app.page);
  await makeBatch(1);
  await waitForStoredCache(app.page, 'owner@damga.test');

  await app.goOffline();
  await makeBatch(2);
  await restartOnProfile(app);
  await makeBatch(3);

  await invalidateAccessToken(app.page);
  await restartOnProfile(app);
  await app.goOnline();
  await makeBatch(4);

  await app.goOffline();
  await makeBatch(5);
  await signOut(app);
  await app.goOnline();
  await signIn(app, server, 'member@damga.test');
  await waitForEmptyQueue(app);
  await app.openLink('/profile');
  await signOut(app);
  await signIn(app, server, 'owner@damga.test');
  await waitForEmptyQueue(app);

  expect(expectedWrites).toHaveLength(50);
  expect(readAppliedWrites(server, 'owner@damga.test')).toEqual([
    ...setupWrites,
    ...expectedWrites,
  ]);
  expect(readAppliedWrites(server, 'member@damga.test')).toEqual(setupWrites);
  expect((await fetchLatte(server)).sizes[1].price_kurus).toBe(80_500);
});

test('an offline edit with a photo meets a newer edit, and the owner keeps theirs', async ({
  openApp,
  server,
}) => {
  const profilePath = '/businesses/koprubasi0000000/profile';
  const api = await server.signIn('owner');
  const profile = await api.get(profilePath);
  const app = await openApp({
    path: '/console/koprubasi0000000/profile?section=photos',
    account: 'owner',
  });
  const {page} = app;
  await app.pickFiles(
    page.getByRole('button', {name: 'Add photo'}),
    await createPhoto(),
  );
  await page.getByText(`${profile.photos.length + 1}/10`).waitFor();
  await app.goOffline();
  await page.getByRole('button', {name: 'Save'}).click();
  await expect(page.getByRole('button', {name: 'Add photo'})).toBeHidden();
  await app.restart('/pending-writes');
  await page.getByText('Waiting', {exact: true}).waitFor();

  await api.put(profilePath, {
    ...profile,
    photo_ids: [],
    base_version: profile.version,
  });
  await app.goOnline();
  await expect(page.getByText('Conflict', {exact: true})).toBeVisible();
  expect((await api.get(profilePath)).photos).toEqual([]);

  await page.getByRole('button', {name: 'Keep mine'}).click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Keep mine'})
    .click();
  await expect(page.getByText('Everything is sent')).toBeVisible();
  expect((await api.get(profilePath)).photos).toHaveLength(
    profile.photos.length + 1,
  );
});
