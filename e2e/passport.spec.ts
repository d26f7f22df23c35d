import {expect, test} from './support/fixtures';
import {addDemoStamp} from './support/loyalty';

test('a full card is listed once', async ({openApp}) => {
  const {page} = await openApp({path: '/passport', account: 'member'});

  await expect(page.getByText('Lale Pastanesi')).toHaveCount(1);
});

test('a card that another phone has redeemed opens the same voucher', async ({
  openApp,
  server,
}) => {
  const app = await openApp({path: '/passport', account: 'member'});
  const redeemButton = app.page.getByRole('button', {name: /^Redeem/});
  await redeemButton.waitFor();
  await app.goOffline();
  const member = await server.signIn('member');
  const {cards} = await member.get('/passport');
  const fullCard = cards.find(card => card.status === 'full');
  const voucher = await member.post(`/passport/cards/${fullCard.id}/redeem`);

  await redeemButton.click();
  await app.goOnline();

  await app.page.getByTestId('voucher-code').waitFor();
  expect(await app.readQrCode()).toBe(`DAMGA:V:${voucher.code}`);
});

test('a new stamp lands enlarged and settles', async ({openApp, server}) => {
  const {page} = await openApp({
    path: '/passport',
    account: 'member',
    isMotionReduced: false,
  });
  const grid = page.getByRole('img', {name: 'of 5 stamps'});
  const recordedScales = await grid.evaluateHandle(element => {
    const scales: number[] = [];
    new MutationObserver(() => {
      const stamps = element.querySelectorAll('[style*="scale"]');
      const match = /scale\(([\d.]+)\)/.exec(
        stamps[4]?.getAttribute('style') ?? '',
      );
      if (match) {
        scales.push(Number(match[1]));
      }
    }).observe(element, {subtree: true, childList: true, attributes: true});
    return scales;
  });

  await addDemoStamp(
    await server.signIn('cashier'),
    await server.signIn('member'),
  );

  await expect
    .poll(async () => (await recordedScales.jsonValue()).at(-1))
    .toBe(1);
  expect((await recordedScales.jsonValue())[0]).toBeGreaterThan(1.5);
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

test('the last of 150 cards is reached by scrolling', async ({
  openApp,
  server,
}) => {
  const {cards} = await (await server.signIn('member')).get('/passport');
  const manyCards = Array.from({length: 150}, (_card, index) => ({
    ...cards[0],
    id: `card${index}`,
    venue: {...cards[0].venue, name: `Venue ${index + 1}`},
  }));
  const app = await openApp({
    path: '/passport',
    account: 'member',
    isOnline: false,
  });
  const {page} = app;
  await page.route('**/api/v1/passport', route =>
    route.fulfill({json: {cards: manyCards, vouchers: []}}),
  );
  await app.goOnline();
  await page.getByText('Venue 1', {exact: true}).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5_000);
    await expect(page.getByText('Venue 150')).toBeVisible({timeout: 200});
  }).toPass({intervals: [100]});

  expect(await page.getByText(/^Venue \d+$/).count()).toBeLessThan(75);
});
