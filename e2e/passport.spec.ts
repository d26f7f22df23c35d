import {expect, test} from './support/fixtures';
import {addDemoStamp, CASHIER_PATH} from './support/loyalty';

test('a full card is redeemed, collected at the till and then refused', async ({
  openApp,
  server,
}) => {
  await addDemoStamp(
    await server.signIn('cashier'),
    await server.signIn('member'),
  );
  const member = await openApp({path: '/passport', account: 'member'});
  const cashier = await openApp({path: CASHIER_PATH, account: 'cashier'});

  await member.page
    .getByRole('button', {name: 'Redeem Bir kahve bizden'})
    .click();
  await member.page.getByTestId('voucher-code').waitFor();
  const voucherQr = await member.readQrCode();
  await cashier.scanCode(voucherQr);
  await cashier.page.getByRole('button', {name: 'Mark as collected'}).click();

  await expect(
    member.page.getByText('You collected this reward'),
  ).toBeVisible();

  await cashier.page.getByRole('button', {name: 'Scan next'}).click();
  await cashier.scanCode(voucherQr);

  await expect(
    cashier.page.getByText(/This reward was handed over on .* \d\d:\d\d/),
  ).toBeVisible();
});

test('an offline redeem is not valid until the phone reconnects', async ({
  openApp,
}) => {
  const app = await openApp({path: '/passport', account: 'member'});
  const redeemButton = app.page.getByRole('button', {name: /^Redeem/});
  await redeemButton.waitFor();
  await app.goOffline();

  await redeemButton.click();
  await expect(
    app.page.getByText('Not valid yet', {exact: true}),
  ).toBeVisible();
  await app.goOnline();

  await expect(app.page.getByTestId('voucher-code')).toBeVisible();
});

test('a stamp arrives by polling while the socket is down', async ({
  openApp,
  server,
}) => {
  const app = await openApp({account: 'member'});
  await app.page.routeWebSocket(/\/ws$/, socket => socket.close());
  await app.restart('/passport');
  await app.page.getByText('4 of 5').waitFor();

  await addDemoStamp(
    await server.signIn('cashier'),
    await server.signIn('member'),
  );

  await expect(
    app.page.getByText('Your card at Köprübaşı Kahve is full.'),
  ).toBeVisible();
});

test('interests chosen in the passport reach the account', async ({
  openApp,
  server,
}) => {
  const {page} = await openApp({path: '/passport', account: 'member'});
  const member = await server.signIn('member');

  await page.getByRole('button', {name: /^Edit/}).click();
  await page.getByRole('checkbox', {name: 'Nature'}).click();
  await page.getByRole('button', {name: 'Done'}).click();

  await expect
    .poll(() => member.get('/me'))
    .toMatchObject({interests: expect.arrayContaining(['coffee', 'nature'])});
});
