import type {Page} from '@playwright/test';
import {
  getOrderTotal,
  getVisibleText,
  MEAL_HELPER_PATH,
  MENU_EDITOR_API_PATH,
  TABLE_MENU_PATH,
} from './support/demoMenu';
import {expect, test} from './support/fixtures';
import {getButton} from './support/locators';

const UNKNOWN_CODE_MESSAGE = 'This code isn’t a menu of this app.';

test('a foreign QR code is refused and never opened', async ({openApp}) => {
  const app = await openApp({path: '/scan'});

  await app.scanCode('https://other.example/t/DEM0CAFE');

  await expect(getVisibleText(app.page, UNKNOWN_CODE_MESSAGE)).toBeVisible();
  expect(await app.readDeviceLog('openedUrls')).toEqual([]);
});

test('without the camera, a code typed in lower case opens the menu', async ({
  openApp,
}) => {
  const {page} = await openApp({
    path: '/scan',
    permissions: {camera: 'denied'},
  });

  await page.getByRole('textbox', {name: 'Table code'}).fill('demo cafe');
  await getButton(page, 'Open the menu').click();

  await expect(getVisibleText(page, 'Masa 7')).toBeVisible();
});

test('an unknown table code says so', async ({openApp}) => {
  const {page} = await openApp({path: '/t/ZZZZZZZZ'});

  await expect(getVisibleText(page, UNKNOWN_CODE_MESSAGE)).toBeVisible();
});

test('a table link opens the menu before onboarding', async ({openApp}) => {
  const {page} = await openApp({
    path: TABLE_MENU_PATH,
    isOnboardingComplete: false,
  });

  await expect(getButton(page, 'Add Latte (Büyük)')).toBeVisible();
});

test('an uncached code needs a connection', async ({openApp}) => {
  const {page} = await openApp({path: TABLE_MENU_PATH, isOnline: false});

  await expect(getVisibleText(page, 'needs a connection')).toBeVisible();
});

test('a cached menu and its order list are readable offline', async ({
  openApp,
}) => {
  const app = await openApp({path: TABLE_MENU_PATH});
  await getButton(app.page, 'Add Latte (Büyük)').click();
  await getButton(app.page, 'Back').click();

  await app.goOffline();
  await app.openLink(TABLE_MENU_PATH);
  await getButton(app.page, 'Show to staff · 1').click();

  await expect(getOrderTotal(app.page)).toContainText('₺55');
});

async function searchMenu(page: Page, query: string) {
  await getButton(page, 'Search this menu').click();
  await page.getByPlaceholder('Search this menu').fill(query);
}

test('search in the menu folds Turkish letters', async ({openApp}) => {
  const {page} = await openApp({path: TABLE_MENU_PATH});

  await searchMenu(page, 'AYRANI yayik');

  await expect(getButton(page, 'Add Yayık ayranı')).toBeInViewport();
});

test('three items at 19.99 total 59.97', async ({openApp}) => {
  const {page} = await openApp({path: TABLE_MENU_PATH});
  await searchMenu(page, 'Yayık');

  await getButton(page, 'Add Yayık ayranı').click({clickCount: 3, delay: 100});

  await expect(getOrderTotal(page)).toContainText('₺59.97');
});

test('a link to an item scrolls to it', async ({openApp, server}) => {
  const menu = await server.api.get('/table-codes/DEM0CAFE/menu');
  const item = menu.sections.at(-1).items.at(-1);

  const {page} = await openApp({
    path: `/venues/${menu.venue.id}/menu?itemId=${item.id}`,
  });

  await expect(getButton(page, `Add ${item.name}`)).toBeInViewport();
});

test('Ask opens the messaging app with a text that names the service', async ({
  openApp,
}) => {
  const app = await openApp({path: '/venues/sacfon0000000000/menu'});

  await getButton(app.page, 'Ask about Saç & Fön').click();

  await expect.poll(() => app.readDeviceLog('openedUrls')).toHaveLength(1);
  const [url = ''] = await app.readDeviceLog('openedUrls');
  expect(url).toMatch(/^https:\/\/wa\.me\/90\d{10}\?/);
  expect(new URL(url).searchParams.get('text')).toContain('Saç & Fön');
});

test('a budget that is too low is raised in one tap, and the meal joins the list', async ({
  openApp,
}) => {
  const {page} = await openApp({path: TABLE_MENU_PATH, account: 'member'});
  await getButton(page, 'What should I eat?').click();
  await page.getByRole('textbox', {name: 'Total budget'}).fill('5');
  await getButton(page, 'Show ideas').click();

  await getButton(page, 'Try ₺19.99').click();
  await getButton(page, 'Add to my list: Best match').click();

  await expect(getOrderTotal(page)).toContainText('₺19.99');
});

test('a guest is asked to sign in before seeing ideas', async ({openApp}) => {
  const {page} = await openApp({path: MEAL_HELPER_PATH});
  await page.getByRole('textbox', {name: 'Total budget'}).fill('400');

  await getButton(page, 'Sign in and show ideas').click();

  await expect(
    page.getByRole('textbox', {name: 'Email address'}),
  ).toBeVisible();
});

test('a venue that switched the helper off does not offer it', async ({
  openApp,
  server,
}) => {
  const ownerApi = await server.signIn('owner');
  await ownerApi.put(`${MENU_EDITOR_API_PATH}/meal-helper`, {is_on: false});

  const {page} = await openApp({path: TABLE_MENU_PATH});

  await expect(getButton(page, 'Add Latte (Büyük)')).toBeVisible();
  await expect(getButton(page, 'What should I eat?')).toHaveCount(0);
});
