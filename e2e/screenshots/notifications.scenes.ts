import {DEMO_CAFE_ID} from '../support/loyalty';
import {publishDemoCampaign} from '../support/demoCampaign';
import {defineScene} from '../support/scenes';

defineScene('inbox', async ({openApp, selectText, capture}) => {
  const {page} = await openApp({
    path: '/inbox',
    account: 'member',
    permissions: {notifications: 'undetermined'},
    promptResult: 'denied',
  });
  const getButton = (englishName: string, turkishName: string) =>
    page.getByRole('button', {name: selectText(englishName, turkishName)});
  await getButton('Mark all as read', 'Tümünü okundu').waitFor();
  await capture('inbox-permission');

  await getButton('Turn on notifications', 'Bildirimleri aç').click();
  await getButton('Email me', 'E-posta gönder').waitFor();
  await capture('inbox-email-offer');

  await getButton('Close', 'Kapat').click();
  await capture('inbox');

  await getButton('Notification settings', 'Bildirim ayarları').click();
  await page.getByRole('switch').first().waitFor();
  await capture('settings-denied');
});

defineScene('empty inbox', async ({openApp, selectText, capture}) => {
  const app = await openApp({path: '/inbox', account: 'new@example.test'});
  await app.page
    .getByText(selectText('Nothing new yet', 'Henüz bildirim yok'))
    .waitFor();
  await capture('inbox-empty');

  await app.openLink('/settings/notifications');
  await app.page.getByRole('switch').first().click();
  await capture('settings');

  const guestApp = await openApp({path: '/inbox'});
  await guestApp.page
    .getByText(selectText('Hear it first', 'İlk senin haberin olsun'))
    .waitFor();
  await capture('inbox-guest');
});

defineScene('campaign email', async ({openApp, server, capture}) => {
  const memberApi = await server.signIn('member');
  await memberApi.patch('/me', {notify_email: true});
  await memberApi.put(`/me/follows/${DEMO_CAFE_ID}`);
  await publishDemoCampaign(server, 'Akşam kahvesi');
  const [email] = await server.readMail('member');

  const {page} = await openApp();
  await page.goto('about:blank');
  await page.setContent(email!.html);
  await capture('email');
});
