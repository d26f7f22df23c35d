import {expect, test} from '../support/fixtures';
import {CASHIER_PATH} from '../support/loyalty';

test('a scan fills the card and shows a toast on the open passport within 3 s', async ({
  openApp,
}) => {
  const member = await openApp({path: '/passport', account: 'member'});
  const cashier = await openApp({path: CASHIER_PATH, account: 'cashier'});
  const card = member.page.getByRole('button', {
    name: /Köprübaşı Kahve.*stamps/,
  });
  await expect(card).toContainText('4 of 5');
  await cashier.page.getByText('Ready to scan').waitFor();

  await cashier.scanCode(await member.readQrCode());

  await expect(
    member.page.getByText('Your card at Köprübaşı Kahve is full.'),
  ).toBeVisible({timeout: 3_000});
  await expect(card).toContainText('5 of 5');
  await expect(
    cashier.page.getByRole('heading', {name: 'Stamp added'}),
  ).toBeVisible();
  expect(await member.readDeviceLog('haptics')).toEqual(['success']);
});
