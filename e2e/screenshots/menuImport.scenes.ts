import {getButton} from '../support/locators';
import {defineScene} from '../support/scenes';

const IMPORT_PATH = '/console/koprubasi0000000/menu-import';
const PASTED_CELLS = [
  'Kategori\tÜrün adı\tPorsiyon\tMaliyet\tSatış fiyatı\tAlerjenler',
  'Sıcak İçecekler\tLatte\tNormal\t16\t45\tsüt',
  'Sıcak İçecekler\tLatte\tBüyük\t22\t62,50\tsüt, soya',
  'Sıcak İçecekler\tTürk kahvesi\t\t18\t60\tyok',
  'Tatlılar\tFırında sütlaç\t\t40\t110\tsüt, yumurta, fındık',
  'Tatlılar\tMet helvası\t\t26\t65\tgluten',
  'Kahvaltılıklar\tMenemen\tTek kişilik\t55\t165\tyumurta',
  'Şaraplar\tKalecik Karası\tKadeh\t90\t260\t',
].join('\n');

defineScene('import', async ({openApp, selectText, capture}) => {
  const {page} = await openApp({path: IMPORT_PATH, account: 'owner'});
  const continueButton = getButton(page, selectText('Continue', 'Devam'));
  const pasteInput = page.getByRole('textbox');

  await pasteInput.waitFor();
  await capture('source');
  await getButton(
    page,
    selectText('Export as CSV', 'CSV olarak indir'),
  ).scrollIntoViewIfNeeded();
  await pasteInput.fill(PASTED_CELLS);
  await capture('export');

  await continueButton.click();
  await page.getByRole('button', {name: /Maliyet/}).waitFor();
  await capture('columns');
  await page.getByRole('button', {name: /Maliyet/}).click();
  await capture('column-field');
  await page.getByRole('radio').first().click();

  await continueButton.click();
  await page.getByText(selectText('Confirm the', 'Bölümleri onayla')).waitFor();
  await capture('sections');
  await page.getByRole('button', {name: /Şaraplar/}).click();
  await capture('section-settings');
  await page.keyboard.press('Escape');

  await continueButton.click();
  await page.getByText('Türk kahvesi').waitFor();
  await capture('preview-new');
  await page.getByRole('radio').last().click();
  await capture('preview-changed');

  await getButton(page, selectText('Import', 'İçe aktar')).click();
  await page.getByText(selectText('is up to date', 'Menün güncel')).waitFor();
  await capture('result');
});

defineScene('import problems', async ({openApp, selectText, capture}) => {
  const app = await openApp({path: IMPORT_PATH, account: 'owner'});
  const {page} = app;
  const continueButton = getButton(page, selectText('Continue', 'Devam'));

  await page.getByRole('textbox').fill('Ürün;Fiyat;Yeni fiyat\nÇay;20;25');
  await continueButton.click();
  await page.getByRole('alert').waitFor();
  await capture('ambiguous-columns');

  await page
    .getByRole('button', {name: selectText('Previous', 'Önceki')})
    .click();
  await app.pickFiles(
    getButton(page, selectText('Choose a file', 'Dosya seç')),
    'server/apps/menu_import/tests/samples/invalid-rows.csv',
  );
  await page.getByRole('button', {name: /allergens/}).waitFor();
  await continueButton.click();
  await page.getByText(selectText('Confirm the', 'Bölümleri onayla')).waitFor();
  await continueButton.click();
  await page.getByText(/günlük/).waitFor();
  await capture('invalid-rows');

  await getButton(page, selectText('Fix and retry', 'Düzeltip yükle')).click();
  await app.pickFiles(
    getButton(page, selectText('Choose a file', 'Dosya seç')),
    {
      name: 'menu.xlsx',
      mimeType: 'application/octet-stream',
      buffer: Buffer.from('PK\x03\x04'),
    },
  );
  await page.getByRole('alert').waitFor();
  await app.goOffline();
  await capture('unreadable-file-offline');
});

defineScene('several sheets', async ({openApp, selectText, capture}) => {
  const app = await openApp({path: IMPORT_PATH, account: 'owner'});
  const {page} = app;
  await app.pickFiles(
    getButton(page, selectText('Choose a file', 'Dosya seç')),
    'server/apps/menu_import/tests/samples/several-sheets.xlsx',
  );
  await page.getByRole('radio', {name: 'Kahveler'}).click();
  await page.getByRole('button', {name: /Küçük/}).waitFor();
  await capture('sheets-and-size-prices');
});
