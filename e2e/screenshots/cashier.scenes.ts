import {
  CASHIER_PATH,
  DEMO_CAFE_ID,
  getMemberQr,
  rescanCode,
} from '../support/loyalty';
import {defineScene} from '../support/scenes';

defineScene('cashier', async ({openApp, server, selectText, capture}) => {
  const owner = await server.signIn('owner');
  const member = await server.signIn('member');
  await owner.post(`/businesses/${DEMO_CAFE_ID}/stamp-programs`, {
    name: 'Tatlı kartı',
    reward: 'Bir kurabiye',
    stamps_needed: 3,
  });
  const app = await openApp({path: CASHIER_PATH, account: 'cashier'});
  const pressButton = (en: string, tr: string) =>
    app.page.getByRole('button', {name: selectText(en, tr)}).click();

  const getHeading = (en: string, tr: string) =>
    app.page.getByRole('heading', {name: selectText(en, tr)});

  async function captureOutcome(name: string, en: string, tr: string) {
    await getHeading(en, tr).waitFor();
    await capture(name);
  }

  await app.scanCode(await getMemberQr(member));
  await captureOutcome('stamped', 'Stamp added', 'Damga basıldı');
  await pressButton('Scan next', 'Sıradaki');
  await capture('ready');
  await rescanCode(
    app,
    await getMemberQr(member),
    getHeading('Already stamped', 'Az önce'),
  );
  await capture('cooldown');
  await app.scanCode(await getMemberQr(member, 90));
  await captureOutcome('expired', 'has expired', 'süresi dolmuş');
  await pressButton('Scan next', 'Sıradaki');
  await app.scanCode(`${server.baseUrl}/t/DEM0CAFE`);
  await captureOutcome('wrong-kind', 'Not a member', 'kodu değil');

  const {cards} = await member.get('/passport');
  const voucher = await member.post(`/passport/cards/${cards[0].id}/redeem`);
  await app.scanCode(`DAMGA:V:${voucher.code}`);
  await captureOutcome('voucher', voucher.reward, voucher.reward);
  await pressButton('Mark as collected', 'Teslim ettim');
  await captureOutcome('collected', 'Reward collected', 'Ödül teslim edildi');
  await pressButton('Scan next', 'Sıradaki');
  await rescanCode(
    app,
    `DAMGA:V:${voucher.code}`,
    getHeading('Already collected', 'Daha önce'),
  );
  await capture('already-collected');

  await app.scanCode(await getMemberQr(member));
  await pressButton('Undo', 'Geri al');
  await captureOutcome('undone', 'Stamp undone', 'geri alındı');
  await pressButton('Scan next', 'Sıradaki');
  const memberQr = await getMemberQr(member);
  await app.goOffline();
  await capture('offline');
  await rescanCode(app, memberQr, getHeading('No connection', 'Bağlantı yok'));
  await capture('no-connection');

  await pressButton('Type a code', 'Kodu yaz');
  await app.page.getByRole('textbox').fill('DEM0CAFE');
  await pressButton('Check the code', 'Kodu kontrol et');
  await capture('typed-entry');
});

defineScene('cashier-denied', async ({openApp, selectText, capture}) => {
  const {page} = await openApp({
    path: CASHIER_PATH,
    account: 'cashier',
    permissions: {camera: 'denied'},
  });
  await page
    .getByText(selectText('Camera access is off', 'Kamera izni kapalı'))
    .waitFor();
  await capture('camera-denied');
});

defineScene(
  'cashier-full-card',
  async ({openApp, server, selectText, capture}) => {
    const app = await openApp({
      path: '/console/lale000000000000/cashier',
      account: 'lale@owners.damga.test',
    });
    await app.scanCode(await getMemberQr(await server.signIn('member')));
    await app.page
      .getByRole('heading', {
        name: selectText('This card is full', 'Bu kart dolu'),
      })
      .waitFor();
    await capture('card-full');
  },
);
