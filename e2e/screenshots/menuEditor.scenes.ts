import {registerBusiness} from '../support/businesses';
import {
  getVisibleText,
  MENU_EDITOR_PATH,
  sendLargeLattePrice,
} from '../support/demoMenu';
import {getButton} from '../support/locators';
import {defineScene} from '../support/scenes';

defineScene('items', async ({openApp, selectText, capture}) => {
  const {page} = await openApp({path: MENU_EDITOR_PATH, account: 'owner'});
  await getButton(page, selectText('Show them', 'Eksikleri göster')).waitFor();
  await capture('overview');
  await getButton(page, selectText('Show them', 'Eksikleri göster')).click();
  await page.getByRole('switch', {name: 'Boza'}).click();
  await capture('undeclared');
  await getButton(page, selectText('Show everything', 'Tümünü göster')).click();

  await getButton(page, selectText('Edit Çay', 'Çay: düzenle')).click();
  await capture('item-form');
  await page
    .getByRole('button', {name: selectText('Allergens', 'Alerjenler')})
    .last()
    .click();
  await capture('allergen-sheet');
  await getButton(page, selectText('Done', 'Tamam')).click();
  await getButton(
    page,
    selectText('Delete item', 'Ürünü sil'),
  ).scrollIntoViewIfNeeded();
  await capture('item-details');
  await getButton(page, selectText('Back', 'Geri')).click();

  await page
    .getByRole('button', {
      name: selectText('Edit the section Sıcak', 'Sıcak İçecekler bölümünü'),
    })
    .click();
  await capture('section-form');
  await getButton(page, selectText('Delete section', 'Bölümü sil')).click();
  await capture('section-deletion');
  await getButton(page, selectText('Cancel', 'Vazgeç')).click();
  await getButton(page, selectText('Back', 'Geri')).click();
  await getButton(page, selectText('Reorder', 'Menüyü sırala')).click();
  await capture('reorder');
  await getButton(page, selectText('Back', 'Geri')).click();
  await getButton(
    page,
    selectText('See as a guest', 'Müşteri gözüyle bak'),
  ).click();
  await getVisibleText(page, selectText('Preview:', 'Önizleme:')).waitFor();
  await capture('guest-preview');
});

defineScene('combos', async ({openApp, selectText, capture}) => {
  const {page} = await openApp({path: MENU_EDITOR_PATH, account: 'owner'});
  const searchLabel = selectText('Search your items', 'Ürünlerinde ara');
  await getButton(page, searchLabel).click();
  await page.getByPlaceholder(searchLabel).fill('cibo');
  await capture('search');
  await page.getByRole('button', {name: 'Çibörek menü'}).click();
  await capture('combo-form');
  await getButton(page, selectText('Add a product', 'Ürün seç')).click();
  await capture('combo-picker');
  await getButton(page, selectText('Done', 'Tamam')).click();
  await getButton(page, selectText('Delete combo', 'Set menüyü sil')).click();
  await capture('combo-deletion');
});

defineScene('repricing', async ({openApp, selectText, capture}) => {
  const app = await openApp({path: MENU_EDITOR_PATH, account: 'owner'});
  const {page} = app;
  await getButton(
    page,
    selectText('Change prices', 'Fiyatları güncelle'),
  ).click();
  await page.getByRole('textbox').fill('15');
  await capture('repricing-form');
  await getButton(page, selectText('Preview', 'Önizle')).click();
  const applyButton = getButton(
    page,
    selectText('Apply new prices', 'Yeni fiyatları uygula'),
  );
  await applyButton.waitFor();
  await capture('repricing-preview');
  await applyButton.click();
  await getButton(page, selectText('Reorder', 'Menüyü sırala')).waitFor();
  await capture('repricing-applied');

  await app.goOffline();
  await getButton(page, selectText('Undo', 'Geri al')).click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', {
      name: selectText('Restore prices', 'Eski fiyatlara dön'),
    })
    .click();
  await getVisibleText(page, selectText('Saved.', 'Kaydedildi.')).waitFor();
  await capture('repricing-undo-queued');
});

defineScene('empty menu', async ({openApp, server, selectText, capture}) => {
  const ownerApi = await server.signIn('new-owner@damga.test');
  const businessId = await registerBusiness(ownerApi);
  const {page} = await openApp({
    path: `/console/${businessId}/menu`,
    account: 'new-owner@damga.test',
  });
  await getVisibleText(
    page,
    selectText('Start your menu', 'Menünü oluştur'),
  ).waitFor();
  await capture('empty');
});

defineScene('conflict', async ({openApp, server, selectText, capture}) => {
  const app = await openApp({path: MENU_EDITOR_PATH, account: 'owner'});
  const {page} = app;
  const searchLabel = selectText('Search your items', 'Ürünlerinde ara');
  await getButton(page, searchLabel).click();
  await page.getByPlaceholder(searchLabel).fill('latte');
  await getButton(page, selectText('Edit Latte', 'Latte: düzenle')).click();
  await sendLargeLattePrice(server, 7000);
  await page
    .getByRole('textbox', {name: selectText('Price', 'Fiyat')})
    .nth(1)
    .fill('60');
  await getButton(page, selectText('Save', 'Kaydet')).click();
  await getButton(page, selectText('Close search', 'Aramayı kapat')).click();
  await getButton(page, selectText('Review', 'İncele')).first().waitFor();
  await capture('conflict');
  await getButton(page, selectText('Review', 'İncele')).first().click();
  await capture('conflict-review');
});
