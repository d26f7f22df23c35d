import {
  MENU_EDITOR_API_PATH,
  MENU_EDITOR_PATH,
  searchEditor,
} from '../support/demoMenu';
import {expect, test} from '../support/fixtures';
import {getButton} from '../support/locators';

test('deleting a combo lists its items, and cancelling keeps it', async ({
  openApp,
  server,
}) => {
  const {page} = await openApp({path: MENU_EDITOR_PATH, account: 'owner'});
  await searchEditor(page, 'sabah');
  await page.getByRole('button', {name: 'Sabah molası'}).click();

  await getButton(page, 'Delete combo').click();
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('1 × Haşhaşlı çörek');
  await expect(dialog).toContainText('1 × Latte (Normal)');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('button', {name: 'Sabah molası'})).toBeVisible();
  const ownerApi = await server.signIn('owner');
  expect((await ownerApi.get(MENU_EDITOR_API_PATH)).combos).toHaveLength(2);
});
