import type {Page} from '@playwright/test';

import {registerBusiness} from './support/businesses';
import {
  editLargeLattePrice,
  fetchLatte,
  getVisibleText,
  MENU_EDITOR_API_PATH,
  MENU_EDITOR_PATH,
  searchEditor,
  sendLargeLattePrice,
} from './support/demoMenu';
import {expect, test} from './support/fixtures';
import {createPhoto} from './support/images';
import {getButton} from './support/locators';
import type {TestServer} from './support/TestServer';

const OWNER_IN_EDITOR = {path: MENU_EDITOR_PATH, account: 'owner'};

function fetchPublicMenu(server: TestServer) {
  return server.api.get('/table-codes/DEM0CAFE/menu');
}

function pollLargeLatte(server: TestServer) {
  return expect.poll(async () => (await fetchLatte(server)).sizes[1]);
}

test('a section and an item with a photo, created offline, are sent on reconnection', async ({
  openApp,
  server,
}) => {
  const app = await openApp(OWNER_IN_EDITOR);
  const {page} = app;
  await getButton(page, 'Add a section').click();
  await app.goOffline();
  await page.getByRole('textbox', {name: 'Section name'}).fill('Tostlar');
  await getButton(page, 'Save').click();
  await getButton(page, 'Add an item').click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Kaşarlı tost');
  await page.getByRole('textbox', {name: 'Price'}).fill('1.250,50');
  await page.getByRole('button', {name: 'Allergens'}).click();
  await page.getByRole('checkbox', {name: 'Milk'}).click();
  await getButton(page, 'Done').click();
  await app.pickFiles(
    page.getByRole('button', {name: /Add.*photo/}),
    await createPhoto(),
  );
  await getButton(page, 'Change photo').waitFor();
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, '15 items')).toBeVisible();

  await app.goOnline();

  await expect
    .poll(async () => (await fetchPublicMenu(server)).sections.at(-1))
    .toMatchObject({
      name: 'Tostlar',
      items: [
        {
          name: 'Kaşarlı tost',
          photo: {id: expect.any(String)},
          sizes: [{price_kurus: 125050, allergens: ['milk']}],
        },
      ],
    });
});

test('an item without a price is refused beside the field', async ({
  openApp,
}) => {
  const {page} = await openApp(OWNER_IN_EDITOR);

  await editLargeLattePrice(page, '');

  await expect(getVisibleText(page, 'Enter a price such as')).toBeVisible();
});

test('two edits of one item in a row do not conflict with each other', async ({
  openApp,
  server,
}) => {
  const {page} = await openApp(OWNER_IN_EDITOR);

  await editLargeLattePrice(page, '60');
  await editLargeLattePrice(page, '65');

  await pollLargeLatte(server).toMatchObject({price_kurus: 6500});
});

test('a queued price edit that meets a newer edit shows a conflict', async ({
  openApp,
  server,
}) => {
  const app = await openApp(OWNER_IN_EDITOR);
  await getButton(app.page, 'Edit Latte').waitFor();
  await app.goOffline();
  await editLargeLattePrice(app.page, '60');
  await sendLargeLattePrice(server, 7000);

  await app.goOnline();

  await expect(
    getVisibleText(app.page, /^Not sent: .*Latte/).first(),
  ).toBeVisible();
  await pollLargeLatte(server).toMatchObject({price_kurus: 7000});
});

test('one tap marks a size as sold out', async ({openApp, server}) => {
  const {page} = await openApp(OWNER_IN_EDITOR);

  await page.getByRole('switch', {name: 'Latte (Büyük): sold out'}).click();

  await pollLargeLatte(server).toMatchObject({sold_out: true});
});

test('the undeclared count leads to its sizes and clears once they are declared', async ({
  openApp,
}) => {
  const {page} = await openApp(OWNER_IN_EDITOR);
  await getButton(page, 'Show them').click();

  await getButton(page, 'Edit Boza').click();
  await page.getByRole('button', {name: 'Allergens'}).click();
  await page.getByRole('checkbox', {name: 'Contains none'}).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Edit Çay')).toBeVisible();
  await expect(getVisibleText(page, 'no allergen declaration')).toHaveCount(0);
});

test('removing a size warns with its combos, which become unavailable', async ({
  openApp,
  server,
}) => {
  const {page} = await openApp(OWNER_IN_EDITOR);
  await getButton(page, 'Edit Latte').click();

  await getButton(page, 'Remove').first().click();
  await expect(page.getByRole('dialog')).toContainText('Sabah molası');
  await page.getByRole('dialog').getByRole('button', {name: 'Remove'}).click();
  await getButton(page, 'Save').click();

  await expect
    .poll(async () => (await fetchPublicMenu(server)).combos[1])
    .toMatchObject({
      name: 'Sabah molası',
      is_available: false,
      lines: [{}, {size_id: null}],
    });
});

test('a new combo reaches the menu', async ({openApp, server}) => {
  const {page} = await openApp(OWNER_IN_EDITOR);
  await searchEditor(page, 'sabah');
  await getButton(page, 'Add a combo').click();

  await page.getByRole('textbox', {name: 'Combo name'}).fill('İki çay');
  await getButton(page, 'Add a product').click();
  const addTea = page
    .getByRole('dialog')
    .getByRole('button', {name: 'Add Çay (Fincan)'});
  await addTea.click();
  await addTea.click();
  await getButton(page, 'Done').click();
  await page.getByRole('textbox', {name: 'Combo price'}).fill('60');
  await getButton(page, 'Save').click();

  await expect
    .poll(async () => (await fetchPublicMenu(server)).combos.at(-1))
    .toMatchObject({name: 'İki çay', savings_kurus: 1000});
});

test('a confirmed deletion removes the combo', async ({openApp, server}) => {
  const {page} = await openApp(OWNER_IN_EDITOR);
  await searchEditor(page, 'sabah');
  await page.getByRole('button', {name: 'Sabah molası'}).click();

  await getButton(page, 'Delete combo').click();
  await getButton(page, 'Delete').click();

  await expect
    .poll(async () => (await fetchPublicMenu(server)).combos)
    .toMatchObject([{name: 'Çibörek menü'}]);
});

test('a moved section keeps its new position', async ({openApp, server}) => {
  const {page} = await openApp(OWNER_IN_EDITOR);
  await getButton(page, 'Reorder').click();

  await getButton(page, 'Move Soğuk İçecekler up').click();

  const ownerApi = await server.signIn('owner');
  await expect
    .poll(
      async () => (await ownerApi.get(MENU_EDITOR_API_PATH)).sections[0].name,
    )
    .toBe('Soğuk İçecekler');
});

async function previewRepricing(page: Page) {
  await getButton(page, 'Change prices').click();
  await page.getByRole('textbox', {name: 'By how many percent?'}).fill('15');
  await getButton(page, 'Preview').click();
  await getButton(page, 'Apply new prices').waitFor();
}

test('a repricing is previewed, applied and undone', async ({
  openApp,
  server,
}) => {
  const {page} = await openApp(OWNER_IN_EDITOR);
  await previewRepricing(page);
  await expect(getVisibleText(page, '20 prices will change')).toBeVisible();

  await getButton(page, 'Apply new prices').click();
  await pollLargeLatte(server).toMatchObject({price_kurus: 6500});
  await getButton(page, 'Undo').click();
  await getButton(page, 'Restore prices').click();

  await pollLargeLatte(server).toMatchObject({price_kurus: 5500});
});

test('a repricing applied offline shows at once, and an edit after it does not conflict', async ({
  openApp,
  server,
}) => {
  const app = await openApp(OWNER_IN_EDITOR);
  const {page} = app;
  await previewRepricing(page);
  await app.goOffline();

  await getButton(page, 'Apply new prices').click();
  await editLargeLattePrice(page, '70');
  await app.goOnline();

  await expect
    .poll(async () => (await fetchLatte(server)).sizes)
    .toMatchObject([{price_kurus: 4500}, {price_kurus: 7000}]);
});

test('an edit made while an undo waits conflicts instead of restoring the undone prices', async ({
  openApp,
  server,
}) => {
  const app = await openApp(OWNER_IN_EDITOR);
  const {page} = app;
  await previewRepricing(page);
  await getButton(page, 'Apply new prices').click();
  await getButton(page, 'Edit Latte').waitFor();
  await pollLargeLatte(server).toMatchObject({price_kurus: 6500});
  await app.goOffline();

  await getButton(page, 'Undo').click();
  await getButton(page, 'Restore prices').click();
  await editLargeLattePrice(page, '70');
  await app.goOnline();

  await expect(
    getVisibleText(page, /^Not sent: .*Latte.*₺70/).first(),
  ).toBeVisible();
  await pollLargeLatte(server).toMatchObject({price_kurus: 5500});
});

test('an outdated repricing changes no price and reopens with its rule', async ({
  openApp,
  server,
}) => {
  const {page} = await openApp(OWNER_IN_EDITOR);
  await previewRepricing(page);
  await sendLargeLattePrice(server, 10000);
  await getButton(page, 'Apply new prices').click();
  await getVisibleText(page, /^The menu changed after your preview/).waitFor();

  await getButton(page, 'Review').first().click();
  await getButton(page, /^Edit$/).click();
  await getButton(page, 'Preview').click();
  await getButton(page, 'Apply new prices').click();

  await pollLargeLatte(server).toMatchObject({price_kurus: 11500});
});

test('the back key returns from the repricing preview to the form', async ({
  openApp,
}) => {
  const app = await openApp(OWNER_IN_EDITOR);
  const {page} = app;
  await getButton(page, 'Change prices').click();
  await page.getByRole('radio', {name: '10%'}).click();
  await getButton(page, 'Preview').click();
  await getButton(page, 'Apply new prices').waitFor();

  await app.pressBack();

  await expect(
    page.getByRole('textbox', {name: 'By how many percent?'}),
  ).toHaveValue('10');
});

test('an owner previews the menu before the business is approved', async ({
  openApp,
  server,
}) => {
  const account = 'new-owner@damga.test';
  const ownerApi = await server.signIn(account);
  const businessId = await registerBusiness(ownerApi);
  server.runCommand(
    'import_menu',
    'apps/menu_import/tests/samples/clean.csv',
    '--business',
    businessId,
  );
  const {page} = await openApp({path: `/console/${businessId}/menu`, account});

  await getButton(page, 'See as a guest').click();

  await expect(getButton(page, 'Add Latte (Büyük)')).toBeVisible();
});
