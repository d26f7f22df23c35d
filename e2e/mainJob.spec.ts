import {getOrderTotal} from './support/demoMenu';
import {expect, test} from './support/fixtures';
import {getButton} from './support/locators';
import {getCodeInput, requestSignInCode} from './support/signIn';

test('a guest goes from a table code to a collected reward', async ({
  openApp,
  server,
}) => {
  test.slow();
  const customer = await openApp({path: '/discover'});
  const cashier = await openApp({path: '/profile', account: 'cashier'});
  const {page} = customer;

  await test.step('the table code opens the menu with an estimate', async () => {
    await page.getByRole('tab', {name: 'Scan'}).click();
    await customer.scanCode(`${server.baseUrl}/t/DEM0CAFE`);
    await getButton(page, 'Add Latte (Büyük)').click();
    await expect(getOrderTotal(page)).toHaveText('Approximate total₺55');
  });

  await test.step('an email code signs the guest in to the passport', async () => {
    await customer.pressBack();
    await page.getByRole('tab', {name: 'Passport'}).click();
    await getButton(page, 'Sign in').click();
    await getCodeInput(page).fill(
      await requestSignInCode(page, server, 'member@damga.test'),
    );
    await expect(page.getByRole('img', {name: '4 of 5 stamps'})).toBeVisible();
  });

  await test.step('the cashier’s stamp lands on the open passport', async () => {
    await cashier.page.getByRole('button', {name: /Köprübaşı Kahve/}).click();
    await cashier.page.getByRole('button', {name: /Stamp a card/}).click();
    await cashier.scanCode(await customer.readQrCode());
    await expect(page.getByRole('img', {name: '5 of 5 stamps'})).toBeVisible();
  });

  await test.step('the redeemed reward is collected', async () => {
    await getButton(page, 'Redeem Bir kahve bizden').click();
    await page.getByTestId('voucher-code').waitFor();
    await cashier.scanCode(await customer.readQrCode());
    await getButton(cashier.page, 'Mark as collected').click();
    await expect(page.getByText('You collected this reward')).toBeVisible();
  });
});
