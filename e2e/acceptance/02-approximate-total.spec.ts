import {getOrderTotal, TABLE_MENU_PATH} from '../support/demoMenu';
import {expect, test} from '../support/fixtures';
import {getButton} from '../support/locators';

test('two large drinks at 55 show an approximate total of 110', async ({
  openApp,
}) => {
  const {page} = await openApp({path: TABLE_MENU_PATH, account: 'member'});

  await getButton(page, 'Add Latte (Büyük)').click();
  await getButton(page, 'Add Latte (Büyük)').click();

  await expect(getOrderTotal(page)).toHaveText('Approximate total₺110');
});
