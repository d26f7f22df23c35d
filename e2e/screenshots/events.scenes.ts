import {waitForStoredCache} from '../support/offline';
import {defineScene, expect} from '../support/scenes';

defineScene('events', async ({openApp, server, selectText, capture}) => {
  const app = await openApp({path: '/events', account: 'member'});
  const {page} = app;
  const getButton = (english: string, turkish: string) =>
    page.getByRole('button', {name: selectText(english, turkish)});

  await page.getByText('Lületaşı Oyma Atölyesi').waitFor({state: 'attached'});
  await capture('week');

  await page
    .getByRole('radio', {name: selectText('Month', 'Ay'), exact: true})
    .click();
  await capture('month');

  await getButton('Next month', 'Sonraki ay').first().click();
  await getButton('Next month', 'Sonraki ay').first().click();
  await page
    .getByText(selectText('Nothing planned', 'Henüz etkinlik yok'))
    .scrollIntoViewIfNeeded();
  await capture('empty');

  await getButton('Subscribe to the city', 'Şehir takvimine').click();
  await getButton('Share the link', 'Bağlantıyı paylaş').waitFor();
  await capture('feed');

  await app.restart('/events/anadolurock00000');
  await getButton('Add to calendar', 'Takvime ekle').waitFor();
  await capture('detail');

  const ownerApi = await server.signIn('owner');
  await ownerApi.post(
    '/businesses/koprubasi0000000/events/akustik000000000/cancel',
  );
  await app.openLink('/events/akustik000000000');
  await getButton('See other events', 'Diğer etkinliklere').waitFor();
  await capture('cancelled');

  await app.openLink('/events/0000000000000000');
  await expect(
    getButton('See other events', 'Diğer etkinliklere'),
  ).toBeHidden();
  await capture('missing');

  await app.goOffline();
  await app.openLink('/events/anadolurock00000');
  await getButton('Add to calendar', 'Takvime ekle').waitFor();
  await capture('offline');
});

defineScene('cached events', async ({openApp, selectText, capture}) => {
  const app = await openApp();
  await waitForStoredCache(app.page, 'Lületaşı Oyma Atölyesi');
  await app.goOffline();
  await app.restart('/events');
  await app.page
    .getByText(selectText('connect to see them all', 'tümünü görmek için'))
    .scrollIntoViewIfNeeded();
  await capture('offline-calendar');
});
