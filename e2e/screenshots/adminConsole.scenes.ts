import {DEMO_CAFE_ID, PENDING_BUSINESS_ID} from '../support/businesses';
import {defineScene} from '../support/scenes';

defineScene('editor console', async ({openApp, selectText, capture}) => {
  const app = await openApp({path: '/admin', account: 'editor'});
  const {page} = app;
  const getButton = (english: string, turkish: string) =>
    page.getByRole('button', {name: selectText(english, turkish)}).last();
  await getButton('Decision log', 'Karar geçmişi').waitFor();
  await capture('01-home');

  await getButton('Businesses', 'İşletmeler').click();
  await getButton('Zeytin', 'Zeytin').waitFor();
  await capture('02-applications');
  await page.getByRole('tab').nth(1).click();
  await getButton('Adalar Sahne', 'Adalar Sahne').waitFor();
  await capture('03-listed');
  await page.getByRole('tab').nth(3).click();
  await page
    .getByText(
      selectText('No suspended businesses', 'Askıya alınan işletme yok'),
    )
    .waitFor();
  await capture('04-empty');

  await app.openLink(`/admin/businesses/${PENDING_BUSINESS_ID}`);
  await getButton('Assign an owner', 'İşletme sahibi ata').waitFor();
  await capture('05-application');
  await getButton('Reject', 'Reddet').click();
  await capture('06-reason');
  await getButton('Close', 'Kapat').click();

  await app.openLink('/admin/upgrades');
  await page
    .getByText(/Yıllık fatura/)
    .first()
    .waitFor();
  await capture('07-upgrades');
  await getButton('Record payment', 'Ödemeyi kaydet').click();
  await page.getByRole('radio').last().click();
  await capture('08-payment');
  await getButton('Record payment', 'Ödemeyi kaydet').click();
  await page.getByRole('dialog').waitFor({state: 'detached'});

  await app.openLink('/admin/decisions');
  await page
    .getByText(/^Sevgi Uçar ·/)
    .first()
    .waitFor();
  await capture('09-decision-log');
});

defineScene('editor venues', async ({openApp, server, selectText, capture}) => {
  const path = `/admin/businesses/${DEMO_CAFE_ID}`;
  const api = await server.signIn('editor');
  await api.post(`${path}/owners`, {email: 'ortak@example.test'});
  const app = await openApp({path, account: 'editor'});
  const {page} = app;
  await page.getByText('ortak@example.test').waitFor();
  await capture('11-venue');
  await page
    .getByRole('button', {
      name: selectText('Edit the profile', 'Profili düzenle'),
    })
    .click();
  await page.getByRole('tab', {name: selectText('Location', 'Konum')}).click();
  await capture('12-edit-venue');
  await app.openLink('/admin/new-venue');
  await page
    .getByRole('button', {name: selectText('Continue', 'Devam')})
    .waitFor();
  await capture('13-add-venue');
});

defineScene(
  'editor console as a member',
  async ({openApp, selectText, capture}) => {
    const {page} = await openApp({path: '/admin', account: 'member'});
    await page
      .getByText(selectText('You don’t have access', 'Buraya erişimin yok'))
      .waitFor();
    await capture('10-denied');
  },
);

defineScene('payment offline', async ({openApp, selectText, capture}) => {
  const app = await openApp({path: '/admin/upgrades', account: 'editor'});
  await app.page
    .getByRole('button', {name: selectText('Record payment', 'Ödemeyi kaydet')})
    .last()
    .click();
  await app.goOffline();
  await app.page
    .getByRole('dialog')
    .getByText(selectText('Recording a payment', 'Ödeme kaydetmek'))
    .waitFor();
  await capture('payment-offline');
});
