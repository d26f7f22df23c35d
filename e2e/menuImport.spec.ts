import type {Page} from '@playwright/test';
import {expect, test} from './support/fixtures';

const BUSINESS_ID = 'koprubasi0000000';
const IMPORT_PATH = `/console/${BUSINESS_ID}/menu-import`;
const SAMPLE_DIRECTORY = 'server/apps/menu_import/tests/samples';

async function pasteCells(page: Page, cells: string) {
  await page.getByLabel('Or paste cells').fill(cells);
  await page.getByRole('button', {name: 'Continue'}).click();
}

test('an owner corrects a column of pasted cells and the table code shows the new price', async ({
  openApp,
  server,
}) => {
  const {page} = await openApp({path: IMPORT_PATH, account: 'owner'});
  const continueButton = page.getByRole('button', {name: 'Continue'});

  await pasteCells(page, 'Ürün\tBoy\tOcak 2027\nLatte\tBüyük\t62,50');
  await page.getByRole('button', {name: /Ocak 2027/}).click();
  await page.getByRole('radio', {name: /Price/}).click();
  await continueButton.click();
  await page.getByText('Confirm the sections').waitFor();
  await continueButton.click();
  await expect(page.getByText('was ₺55')).toBeVisible();
  await page.getByRole('button', {name: 'Import', exact: true}).click();

  await expect(page.getByTestId('import-counts')).toHaveText(/^0Added1Changed/);
  const webMenu = await fetch(`${server.baseUrl}/t/DEM0CAFE?lang=tr`);
  expect(await webMenu.text()).toContain('₺62,50');
});

test('a section confirmed as alcoholic labels its items', async ({
  openApp,
  server,
}) => {
  const {page} = await openApp({path: IMPORT_PATH, account: 'owner'});
  const continueButton = page.getByRole('button', {name: 'Continue'});
  await pasteCells(page, 'Bölüm\tÜrün\tFiyat\nAkşam\tIrish coffee\t240');
  await page.getByText('Check the columns').waitFor();
  await continueButton.click();

  await page.getByRole('button', {name: /Akşam/}).click();
  await page.getByRole('switch', {name: /Alcoholic/}).click();
  await page.getByRole('button', {name: 'Done'}).click();
  await continueButton.click();
  await page.getByRole('button', {name: 'Import', exact: true}).click();

  await page.getByText('Your menu is up to date').waitFor();
  const webMenu = await fetch(`${server.baseUrl}/t/DEM0CAFE?lang=en`);
  expect(await webMenu.text()).toContain('Contains alcohol');
});

test('a file with invalid rows names them and cannot be imported', async ({
  openApp,
}) => {
  const app = await openApp({path: IMPORT_PATH, account: 'owner'});
  const {page} = app;

  await app.pickFiles(
    page.getByRole('button', {name: 'Choose a file'}),
    `${SAMPLE_DIRECTORY}/invalid-rows.csv`,
  );
  await page.getByText('Check the columns').waitFor();
  await page.getByRole('button', {name: 'Continue'}).click();
  await page.getByText('Confirm the sections').waitFor();
  await page.getByRole('button', {name: 'Continue'}).click();

  await expect(page.getByText('5 rows need fixing')).toBeVisible();
  await expect(page.getByText(/“günlük” isn’t a price/)).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'Import', exact: true}),
  ).toHaveCount(0);
});

test('an exported workbook imports back with no changes', async ({openApp}) => {
  const app = await openApp({path: IMPORT_PATH, account: 'owner'});
  const {page} = app;
  await page.getByRole('button', {name: 'Export for Excel'}).click();
  await expect.poll(() => app.readDeviceLog('sharedFiles')).toHaveLength(1);
  const [file] = await app.readDeviceLog('sharedFiles');
  const download = await fetch(file!.url);

  await app.pickFiles(page.getByRole('button', {name: 'Choose a file'}), {
    name: file!.fileName,
    mimeType: file!.mimeType,
    buffer: Buffer.from(await download.arrayBuffer()),
  });
  await page.getByText('Check the columns').waitFor();
  await page.getByRole('button', {name: 'Continue'}).click();
  await page.getByText('Confirm the sections').waitFor();
  await page.getByRole('button', {name: 'Continue'}).click();

  await expect(page.getByText('18 rows are already up to date.')).toBeVisible();
});

test('a file over 5 MB is refused with the limit', async ({openApp}) => {
  const app = await openApp({path: IMPORT_PATH, account: 'owner'});

  await app.pickFiles(app.page.getByRole('button', {name: 'Choose a file'}), {
    name: 'menu.csv',
    mimeType: 'text/csv',
    buffer: Buffer.alloc(5 * 1024 * 1024 + 1, 'a'),
  });

  await expect(app.page.getByText(/larger than 5 MB/)).toBeVisible();
});
