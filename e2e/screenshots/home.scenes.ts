import {dragCard} from '../support/deck';
import {waitForStoredCache} from '../support/offline';
import {defineScene, expect} from '../support/scenes';

defineScene('home', async ({openApp, selectText, capture}) => {
  const app = await openApp({path: '/discover', account: 'member'});
  const {page} = app;
  const card = page.getByTestId('deck-card');
  await card.waitFor();
  await capture('deck');

  await dragCard(page, 130);
  await capture('swipe');
  await page.mouse.up();

  const skipName = new RegExp(selectText('^Skip ', '^Geç: '));
  for (let index = 2; index <= 10; index++) {
    await expect(
      page.getByText(selectText(`${index} of 10`, `${index}/10`)),
    ).toBeVisible();
    await page.getByRole('button', {name: skipName}).click();
  }
  await page
    .getByText(selectText('That’s all for today', 'Bugünlük bu kadar'))
    .waitFor();
  await capture('deck-end');

  for (const [name, heading] of [
    ['campaigns', selectText('Campaigns', 'Kampanyalar')],
    ['places', selectText('Places to visit', 'Gezilecek yerler')],
  ] as const) {
    await page
      .getByRole('heading', {name: heading})
      .evaluate(element => element.scrollIntoView());
    await capture(name);
  }

  await waitForStoredCache(page, 'story_groups');
  await app.goOffline();
  await app.restart('/discover');
  await page
    .getByRole('heading', {name: selectText('This week', 'Bu hafta')})
    .waitFor();
  await capture('offline');
});

defineScene('home without a feed', async ({openApp, selectText, capture}) => {
  const app = await openApp({path: '/discover', isOnline: false});
  const retryButton = app.page.getByRole('button', {
    name: selectText('Try again', 'Tekrar dene'),
  });
  await retryButton.waitFor();
  await capture('error');

  // The request stays pending, which keeps the skeleton on screen.
  await app.page.route('**/api/v1/feed*', () => undefined);
  await app.goOnline();
  await app.page.getByRole('progressbar').first().waitFor();
  await capture('loading');
});
