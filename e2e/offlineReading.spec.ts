import {expect, test} from './support/fixtures';
import {waitForStoredCache} from './support/offline';

const CACHED_SCREENS = [
  {name: 'a menu', path: '/t/DEM0CAFE', text: 'Köprübaşı Kahve'},
  {name: 'the favourites', path: '/favourites', text: 'Çekirdek'},
  {name: 'the passport', path: '/passport', text: 'Köprübaşı Kahve'},
  {name: 'a venue', path: '/venues/lale000000000000', text: 'Lale Pastanesi'},
];

for (const {name, path, text} of CACHED_SCREENS) {
  test(`a member reads ${name} after a restart without a connection`, async ({
    openApp,
  }) => {
    const app = await openApp({path, account: 'member'});
    const content = app.page.getByText(text).filter({visible: true}).first();
    await content.waitFor();
    await waitForStoredCache(app.page, text);

    await app.goOffline();
    await app.restart(path);

    await expect(content).toBeVisible();
    await expect(
      app.page
        .getByText(/offline/i)
        .filter({visible: true})
        .first(),
    ).toBeVisible();
  });
}

test('a screen that was never opened loads once the connection returns', async ({
  openApp,
}) => {
  const app = await openApp({path: '/places', isOnline: false});
  await expect(
    app.page
      .getByText(/needs a connection the first time/)
      .filter({visible: true}),
  ).toBeVisible();

  await app.goOnline();

  await expect(
    app.page.getByText('Devrim Arabası Müzesi').filter({visible: true}),
  ).toBeVisible();
});

test('a calendar that was never opened lists the feed’s events offline', async ({
  openApp,
}) => {
  const app = await openApp();
  const {page} = app;
  await waitForStoredCache(page, 'Lületaşı Oyma Atölyesi');
  await app.goOffline();

  await app.restart('/events');

  await expect(page.getByText(/connect to see them all/)).toBeVisible();
  await expect(page.getByText('Lületaşı Oyma Atölyesi')).toBeVisible();
});
