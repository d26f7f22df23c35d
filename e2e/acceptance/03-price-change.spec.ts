import {
  editLargeLattePrice,
  getOrderTotal,
  getVisibleText,
  MENU_EDITOR_PATH,
} from '../support/demoMenu';
import {expect, test} from '../support/fixtures';
import {getButton} from '../support/locators';

test('the same table code shows a price that the owner changed', async ({
  openApp,
  server,
}) => {
  const {public_base_url: baseUrl} = await server.api.get('/city');
  const printedLink = `${baseUrl}/t/DEM0CAFE`;
  const diner = await openApp({path: '/scan'});
  await diner.scanCode(printedLink);
  await getButton(diner.page, 'Add Latte (Büyük)').click();
  await getButton(diner.page, 'Add Latte (Büyük)').click();
  await getButton(diner.page, 'Back').click();

  const owner = await openApp({path: MENU_EDITOR_PATH, account: 'owner'});
  const savedItem = owner.page.waitForResponse(
    response => response.request().method() === 'PUT',
  );
  await editLargeLattePrice(owner.page, '60');
  await savedItem;
  await diner.scanCode(printedLink);

  await expect(getOrderTotal(diner.page)).toContainText('₺120');
  await expect(
    getVisibleText(diner.page, 'Latte (Büyük): ₺55 → ₺60'),
  ).toBeVisible();
});
