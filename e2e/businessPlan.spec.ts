import {registerBusiness} from './support/businesses';
import {expect, test} from './support/fixtures';

const OWNER = 'firinci@example.test';

let businessId: string;
let planPath: string;

test.beforeEach(async ({server}) => {
  businessId = await registerBusiness(await server.signIn(OWNER));
  planPath = `/console/${businessId}/plan`;
});

test('the trial starts without payment data', async ({openApp}) => {
  const {page} = await openApp({path: planPath, account: OWNER});
  await page.getByRole('button', {name: 'Try Pro free for 14 days'}).click();

  await page.getByRole('button', {name: 'Start the trial'}).click();

  await expect(page.getByText('14 days left')).toBeVisible();
  await expect(page.getByRole('button', {name: /^Try Pro/})).toHaveCount(0);
});

test('an upgrade applies once an editor records the payment', async ({
  openApp,
}) => {
  const ownerApp = await openApp({path: planPath, account: OWNER});
  await ownerApp.page.getByRole('button', {name: 'Upgrade to Pro'}).click();
  await ownerApp.page
    .getByRole('textbox', {name: 'Invoice details or a note'})
    .fill('VKN 1234567890');
  await ownerApp.page.getByRole('button', {name: 'Send the request'}).click();
  await ownerApp.page.getByText('Your request is with the editor').waitFor();

  const {page} = await openApp({path: '/admin/upgrades', account: 'editor'});
  await page.getByText('VKN 1234567890').waitFor();
  await page.getByRole('button', {name: 'Record payment'}).last().click();
  await page.getByRole('radio', {name: '12 months'}).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Record payment'})
    .click();
  await expect(page.getByText('VKN 1234567890')).toHaveCount(0);
  await ownerApp.restart(planPath);

  await expect(ownerApp.page.getByText(/^Paid until/)).toBeVisible();
});

test('plan changes say that they need a connection', async ({openApp}) => {
  const app = await openApp({path: planPath, account: OWNER});
  const upgradeButton = app.page.getByRole('button', {name: 'Upgrade to Pro'});
  await upgradeButton.waitFor();

  await app.goOffline();

  await expect(
    app.page.getByText(/Changing the plan needs a connection/),
  ).toBeVisible();
  await expect(upgradeButton).toBeDisabled();
});

test('an editor records a payment that has no request', async ({
  openApp,
  server,
}) => {
  const path = `/admin/businesses/${businessId}`;
  await (await server.signIn('editor')).post(`${path}/approve`);
  const {page} = await openApp({path, account: 'editor'});
  await page.getByRole('button', {name: /^Record payment/}).click();
  await page.getByRole('radio', {name: '3 months'}).click();

  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Record payment'})
    .click();

  await expect(
    page.getByRole('button', {name: /^Record payment Paid until/}),
  ).toBeVisible();
});
