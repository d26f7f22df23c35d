import {dragCard} from './support/deck';
import {expect, test} from './support/fixtures';
import {waitForStoredCache} from './support/offline';
import {getCodeInput, requestSignInCode} from './support/signIn';

const NEW_MEMBER = 'swiper@example.test';

async function countFavourites(api) {
  return (await api.get('/me/favourite-keys')).keys.length;
}

test('swiping right favourites a card', async ({openApp, server}) => {
  const api = await server.signIn(NEW_MEMBER);
  const {page} = await openApp({account: NEW_MEMBER, isMotionReduced: false});

  await dragCard(page, 150);
  await page.mouse.up();

  await expect(page.getByText('2 of 10')).toBeVisible();
  await expect.poll(() => countFavourites(api)).toBe(1);
});

test('undo takes back a favourited card', async ({openApp, server}) => {
  const api = await server.signIn(NEW_MEMBER);
  const {page} = await openApp({account: NEW_MEMBER});
  const heartButton = page.getByRole('button', {name: /to favourites$/});
  const firstLabel = await heartButton.getAttribute('aria-label');
  await heartButton.click();
  await expect.poll(() => countFavourites(api)).toBe(1);

  await page.getByRole('button', {name: 'Undo'}).click();

  await expect(heartButton).toHaveAttribute('aria-label', firstLabel!);
  await expect.poll(() => countFavourites(api)).toBe(0);
});

test('a card that was swiped left stays skipped after a restart', async ({
  openApp,
}) => {
  const app = await openApp();

  await dragCard(app.page, -150);
  await app.page.mouse.up();
  await expect(app.page.getByText('2 of 10')).toBeVisible();
  await app.restart();

  await expect(app.page.getByText('2 of 10')).toBeVisible();
});

test('the deck ends after ten cards', async ({openApp}) => {
  const {page} = await openApp();

  for (let index = 1; index <= 10; index++) {
    await expect(page.getByText(`${index} of 10`)).toBeVisible();
    await page.getByRole('button', {name: /^Skip /}).click();
  }

  await expect(page.getByText('That’s all for today')).toBeVisible();
});

test('a guest who favourites a card signs in and keeps the favourite', async ({
  openApp,
  server,
}) => {
  const api = await server.signIn(NEW_MEMBER);
  await api.patch('/me', {display_name: 'Ece'});
  const {page} = await openApp();

  await page.getByRole('button', {name: /to favourites$/}).click();
  await getCodeInput(page).fill(
    await requestSignInCode(page, server, NEW_MEMBER),
  );

  await expect(page.getByText('2 of 10')).toBeVisible();
  await expect.poll(() => countFavourites(api)).toBe(1);
});

test('pressing a card opens its page', async ({openApp}) => {
  const {page} = await openApp();

  await page.getByTestId('deck-card').click();

  await expect(page).toHaveURL(/\/(venues|places|events)\/\w+/);
});

test('Home needs no request but the feed', async ({openApp}) => {
  const app = await openApp({account: 'member', isOnline: false});
  await app.page.getByRole('button', {name: 'Try again'}).waitFor();
  // Every other request stays pending.
  await app.page.route(/\/api\/v1\/(?!feed)/, () => undefined);

  await app.goOnline();

  await expect(app.page.getByTestId('deck-card')).toBeVisible();
});

test('a cached Home opens without a connection', async ({openApp}) => {
  const app = await openApp();
  await app.page.getByTestId('deck-card').waitFor();
  await waitForStoredCache(app.page, 'story_groups');

  await app.goOffline();
  await app.restart();

  await expect(app.page.getByTestId('deck-card')).toBeVisible();
});

test('the header shows the unread count', async ({openApp, server}) => {
  const api = await server.signIn('member');
  const {unread_count} = await api.get('/me/notifications/unread-count');

  const {page} = await openApp({account: 'member'});

  await expect(
    page.getByRole('button', {name: `Inbox, ${unread_count} unread`}),
  ).toBeVisible();
});

test.describe('in an empty city', () => {
  test.use({city: 'empty'});

  test('Home invites the first business', async ({openApp}) => {
    const {page} = await openApp({account: NEW_MEMBER});

    await page.getByRole('button', {name: 'Add your business'}).click();

    await expect(page).toHaveURL(/regist/);
  });
});
