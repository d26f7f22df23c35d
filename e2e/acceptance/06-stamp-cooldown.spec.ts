import {expect, test} from '../support/fixtures';
import {addDemoStamp, CASHIER_PATH, getMemberQr} from '../support/loyalty';

test('a second scan within 10 minutes is refused with a message', async ({
  openApp,
  server,
}) => {
  const cashier = await openApp({path: CASHIER_PATH, account: 'cashier'});
  const member = await server.signIn('member');
  await addDemoStamp(await server.signIn('cashier'), member);

  await cashier.scanCode(await getMemberQr(member));

  await expect(
    cashier.page.getByRole('heading', {name: 'Already stamped'}),
  ).toBeVisible();
  await expect(
    cashier.page.getByText(
      /Deniz A\. can get the next stamp on this card in (9|10) min/,
    ),
  ).toBeVisible();
});
