import {TABLE_MENU_PATH} from '../support/demoMenu';
import {expect, test} from '../support/fixtures';
import {getButton} from '../support/locators';

const SIZES_WITH_NUTS =
  /Fındıklı kupa|Serpme kahvaltı|Fıstık ezmeli kurabiye|Şöbiyet/;
const SIZES_WITHOUT_DECLARATION = /Boza/;

test('suggestions avoid nuts and give their reasons', async ({openApp}) => {
  const {page} = await openApp({path: TABLE_MENU_PATH, account: 'member'});
  await getButton(page, 'What should I eat?').click();

  await page.getByRole('textbox', {name: 'Total budget'}).fill('2000');
  await getButton(page, 'Add a person').click();
  await page.getByRole('checkbox', {name: 'Nuts', exact: true}).click();
  await page.getByRole('radio', {name: 'Sweet'}).click();
  await getButton(page, 'Show ideas').click();

  const suggestions = page.getByTestId('meal-suggestion');
  await expect(suggestions).toHaveCount(3);
  for (const suggestion of await suggestions.all()) {
    await expect(suggestion).not.toContainText(SIZES_WITH_NUTS);
    await expect(suggestion).not.toContainText(SIZES_WITHOUT_DECLARATION);
    await expect(suggestion).toContainText('under budget');
    await expect(suggestion).toContainText('Avoids nuts');
  }
});
