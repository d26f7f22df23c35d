import {expect, test} from './support/fixtures';
import {
  addDemoStamp,
  CASHIER_PATH,
  DEMO_CAFE_ID,
  getMemberCode,
  getMemberQr,
} from './support/loyalty';

test('a code typed in lower case stamps without the camera', async ({
  openApp,
  server,
}) => {
  const {page} = await openApp({
    path: CASHIER_PATH,
    account: 'cashier',
    permissions: {camera: 'denied'},
  });
  const member = await server.signIn('member');

  await page.getByRole('button', {name: 'Type a code'}).last().click();
  await page
    .getByRole('textbox', {name: 'Member or reward code'})
    .fill((await getMemberCode(member)).toLowerCase());
  await page.getByRole('button', {name: 'Check the code'}).click();

  await expect(
    page.getByText('Deniz A. · 10th visit · card full'),
  ).toBeVisible();
});

test('an undo removes the stamp', async ({openApp, server}) => {
  const app = await openApp({path: CASHIER_PATH, account: 'cashier'});
  await app.scanCode(await getMemberQr(await server.signIn('member')));

  await app.page.getByRole('button', {name: 'Undo'}).click();

  await expect(
    app.page.getByRole('img', {name: '4 of 5 stamps'}),
  ).toBeVisible();
});

test('a collected reward is refused with the time of its collection', async ({
  openApp,
  server,
}) => {
  const member = await server.signIn('member');
  const cashier = await server.signIn('cashier');
  await addDemoStamp(cashier, member);
  const {cards} = await member.get('/passport');
  const {code} = await member.post(`/passport/cards/${cards[0].id}/redeem`);
  await cashier.post(`/businesses/${DEMO_CAFE_ID}/vouchers/collect`, {code});
  const app = await openApp({path: CASHIER_PATH, account: 'cashier'});

  await app.scanCode(`DAMGA:V:${code}`);

  await expect(
    app.page.getByText(/This reward was handed over on .* \d\d:\d\d/),
  ).toBeVisible();
});

test('the next customer is stamped with no tap in between', async ({
  openApp,
  server,
}) => {
  const app = await openApp({path: CASHIER_PATH, account: 'cashier'});
  await app.scanCode(await getMemberQr(await server.signIn('member')));
  await app.page.getByText('10th visit').waitFor();

  await app.scanCode(await getMemberQr(await server.signIn('new@damga.test')));

  await expect(app.page.getByText('1st visit · 4 more to go')).toBeVisible();
});

test('a scan whose response was lost is retried as the same stamp', async ({
  openApp,
  server,
}) => {
  const app = await openApp({
    path: CASHIER_PATH,
    account: 'cashier',
    allowedConsoleMessages: [/ERR_FAILED/],
  });
  await app.page.route(
    '**/api/v1/stamps',
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );

  await app.scanCode(await getMemberQr(await server.signIn('member')));
  await expect(
    app.page.getByRole('heading', {name: 'No connection'}),
  ).toBeVisible();
  await app.page.getByRole('button', {name: 'Try again'}).click();

  await expect(app.page.getByText('10th visit')).toBeVisible();
});

test('an expired code is named as expired', async ({openApp, server}) => {
  const app = await openApp({path: CASHIER_PATH, account: 'cashier'});

  await app.scanCode(await getMemberQr(await server.signIn('member'), 90));

  await expect(
    app.page.getByRole('heading', {name: 'This code has expired'}),
  ).toBeVisible();
});

test('a table code is named as the wrong kind of code', async ({
  openApp,
  server,
}) => {
  const app = await openApp({path: CASHIER_PATH, account: 'cashier'});

  await app.scanCode(`${server.baseUrl}/t/DEM0CAFE`);

  await expect(
    app.page.getByRole('heading', {name: 'Not a member or reward code'}),
  ).toBeVisible();
});

test('the chosen program survives a restart', async ({openApp, server}) => {
  const owner = await server.signIn('owner');
  await owner.post(`/businesses/${DEMO_CAFE_ID}/stamp-programs`, {
    name: 'Tatlı kartı',
    reward: 'Bir kurabiye',
    stamps_needed: 3,
  });
  const app = await openApp({path: CASHIER_PATH, account: 'cashier'});
  const programChip = app.page.getByRole('radio', {name: 'Tatlı kartı'});

  await programChip.click();
  await app.page.waitForFunction(() =>
    /programIdByBusinessId\W+koprubasi/.test(JSON.stringify({...localStorage})),
  );
  await app.restart(CASHIER_PATH);

  await expect(programChip).toBeChecked();
});
