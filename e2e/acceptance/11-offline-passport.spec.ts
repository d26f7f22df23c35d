import {expect, test} from '../support/fixtures';
import {waitForStoredCache} from '../support/offline';

test('the cached passport opens offline with its cards, its code and a banner', async ({
  openApp,
}) => {
  const app = await openApp({path: '/passport', account: 'member'});
  const card = app.page.getByRole('button', {name: /Köprübaşı Kahve.*stamps/});
  await card.waitFor();
  await app.readQrCode();
  await waitForStoredCache(app.page, 'stamps_needed');

  await app.goOffline();
  await app.restart('/passport');

  await expect(
    app.page.getByText('You’re offline. Your code still works'),
  ).toBeVisible();
  await expect(card).toContainText('4 of 5');
  expect(await app.readQrCode()).toMatch(/^DAMGA:M:\w{12}$/);
});
