import {defineScene} from '../support/scenes';

defineScene('search', async ({openApp, selectText, capture}) => {
  const app = await openApp({path: '/search'});
  const {page} = app;
  const field = page.getByRole('searchbox');

  await field.fill('kahve');
  await page.getByRole('button', {name: 'Köprübaşı Kahve'}).first().waitFor();
  await field.press('Enter');
  await capture('venues');

  await field.fill('ciborek');
  await page
    .getByRole('tab', {name: selectText('Products', 'Ürünler')})
    .click();
  await page
    .getByRole('button', {name: /Çibörek.*₺/i})
    .first()
    .waitFor();
  await field.press('Enter');
  await capture('products');

  await page
    .getByRole('checkbox', {name: selectText('Allergens', 'Alerjenler')})
    .click();
  await page.getByRole('checkbox', {name: selectText('Milk', 'Süt')}).click();
  await capture('allergen-sheet');
  await page.getByRole('button', {name: selectText('Done', 'Tamam')}).click();
  await capture('allergens');

  await page
    .getByRole('tab', {name: selectText('Campaigns', 'Kampanyalar')})
    .click();
  await page
    .getByRole('button', {name: selectText('Clear search', 'Aramayı temizle')})
    .click();
  await capture('start');

  await app.restart('/search');
  await field.fill('konsre');
  await page.getByText('“konsre”').waitFor();
  await capture('typo');

  await page
    .getByRole('tab', {name: selectText('Products', 'Ürünler')})
    .click();
  await capture('empty-tab');

  await field.fill('zzzz');
  await page.getByRole('heading', {name: '“zzzz”'}).waitFor();
  await capture('empty');

  await app.goOffline();
  await field.fill('salep');
  await page
    .getByRole('button', {name: selectText('Try again', 'Tekrar dene')})
    .waitFor();
  await capture('offline');
});
