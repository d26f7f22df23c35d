import {execFileSync} from 'node:child_process';

import {PYTHON_PATH} from '../scripts/paths';
import {expect, test} from './support/fixtures';

const TABLE_CODES_PATH = '/console/koprubasi0000000/table-codes';

// The PDF renderer and the decoder are the server's development packages.
const DECODE_PDF_SCRIPT = `
import sys, pypdfium2, zxingcpp
page = pypdfium2.PdfDocument(sys.stdin.buffer.read())[0]
print(zxingcpp.read_barcode(page.render(scale=2).to_pil()).text)
`;

function decodeQrCode(pdf: ArrayBuffer): string {
  return execFileSync(PYTHON_PATH, ['-c', DECODE_PDF_SCRIPT], {
    input: Buffer.from(pdf),
    encoding: 'utf8',
  }).trim();
}

test('the printed card of a new table opens the menu on the web and in the app', async ({
  openApp,
}) => {
  const owner = await openApp({path: TABLE_CODES_PATH, account: 'owner'});
  await owner.page.getByRole('button', {name: 'Add tables'}).click();
  await owner.page.getByLabel('Name', {exact: true}).fill('Garden');
  await owner.page.getByLabel('How many?').fill('3');
  await owner.page.getByRole('button', {name: 'Create codes'}).click();
  await owner.page.getByRole('button', {name: /Garden 3/}).click();
  await owner.page.getByRole('button', {name: 'Print this card'}).click();
  await expect.poll(() => owner.readDeviceLog('sharedFiles')).toHaveLength(1);
  const [file] = await owner.readDeviceLog('sharedFiles');

  const url = decodeQrCode(await (await fetch(file!.url)).arrayBuffer());

  expect(await (await fetch(url)).text()).toContain('Garden 3');
  const guest = await openApp({path: new URL(url).pathname});
  await expect(guest.page.getByText(/Garden 3/)).toBeVisible();
});

test('a table shows its QR code on screen', async ({openApp}) => {
  const app = await openApp({path: TABLE_CODES_PATH, account: 'owner'});

  await app.page.getByRole('button', {name: /Masa 7/}).click();

  await app.page.getByLabel('QR code of Masa 7').waitFor();
  expect(await app.readQrCode()).toMatch(/\/t\/DEM0CAFE$/);
});

test('renaming a table keeps its code', async ({openApp, server}) => {
  const {page} = await openApp({path: TABLE_CODES_PATH, account: 'owner'});

  await page.getByRole('button', {name: /Masa 7/}).click();
  await page.getByRole('button', {name: 'Rename'}).click();
  await page.getByLabel('Table name').fill('Cam kenarı');
  await page.getByRole('button', {name: 'Save'}).click();

  await expect
    .poll(() => server.api.get('/table-codes/DEM0CAFE/menu'))
    .toMatchObject({table_label: 'Cam kenarı'});
});

test('an archived table moves to the archive', async ({openApp}) => {
  const {page} = await openApp({path: TABLE_CODES_PATH, account: 'owner'});
  const tableButton = page.getByRole('button', {name: /Masa 7/});

  await tableButton.click();
  await page.getByRole('button', {name: 'Archive', exact: true}).click();

  await expect(tableButton).toHaveCount(0);
  await page.getByText('Archived', {exact: true}).click();
  await expect(tableButton).toBeVisible();
});

test('a table added offline gets its code after reconnecting', async ({
  openApp,
}) => {
  const app = await openApp({path: TABLE_CODES_PATH, account: 'owner'});
  await app.page.getByText('Masa 7').waitFor();
  await app.goOffline();
  await app.page.getByRole('button', {name: 'Add tables'}).click();
  await app.page.getByRole('button', {name: 'Create codes'}).click();
  await expect(app.page.getByText('Code pending')).toBeVisible();

  await app.goOnline();

  await expect(app.page.getByRole('button', {name: /Table 1/})).toBeVisible();
});

for (const title of ['Table cards', 'Price list']) {
  test(`"${title}" shares a PDF`, async ({openApp}) => {
    const app = await openApp({path: TABLE_CODES_PATH, account: 'owner'});

    await app.page.getByRole('button', {name: title}).click();

    await expect.poll(() => app.readDeviceLog('sharedFiles')).toHaveLength(1);
    const [file] = await app.readDeviceLog('sharedFiles');
    expect(await (await fetch(file!.url)).text()).toMatch(/^%PDF/);
  });
}

test('a text that the PDF cannot print is shown before sharing', async ({
  openApp,
  server,
}) => {
  const api = await server.signIn('owner');
  await api.post('/businesses/koprubasi0000000/table-codes', {
    table_labels: ['Bahçe 🌿'],
  });
  const app = await openApp({path: TABLE_CODES_PATH, account: 'owner'});

  await app.page.getByRole('button', {name: 'Table cards'}).click();

  await expect(app.page.getByRole('dialog')).toContainText('Bahçe 🌿');
  expect(await app.readDeviceLog('sharedFiles')).toEqual([]);
  await app.page.getByRole('button', {name: 'Print without them'}).click();
  await expect.poll(() => app.readDeviceLog('sharedFiles')).toHaveLength(1);
});
