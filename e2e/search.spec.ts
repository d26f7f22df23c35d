import {expect, test} from './support/fixtures';

async function searchProducts(page, text) {
  await page.getByRole('searchbox').fill(text);
  await page.getByRole('tab', {name: 'Products'}).click();
}

test('a folded query finds a dish with its price and opens its menu', async ({
  openApp,
}) => {
  const {page} = await openApp();
  await page.getByRole('button', {name: 'Search'}).click();
  await searchProducts(page, 'ciborek');

  await page
    .getByRole('button', {name: /Çibörek.*₺\d+.*Tatar Evi/})
    .first()
    .click();

  await expect(page.getByRole('heading', {name: 'Tatar Evi'})).toBeVisible();
});

test('the first tab with results opens', async ({openApp}) => {
  const {page} = await openApp({path: '/search'});

  await page.getByRole('searchbox').fill('sutlac');

  await expect(page.getByRole('tab', {name: 'Venues 0'})).toBeVisible();
  await expect(page.getByRole('tab', {selected: true})).toHaveText(/Products/);
});

test('a dish that venues also mention opens on its prices', async ({
  openApp,
}) => {
  const {page} = await openApp({path: '/search'});

  await page.getByRole('searchbox').fill('ciborek');

  await expect(page.getByRole('tab', {name: /Venues [1-9]/})).toBeVisible();
  await expect(page.getByRole('tab', {selected: true})).toHaveText(/Products/);
});

test("a word of a venue's name opens the venues", async ({openApp}) => {
  const {page} = await openApp({path: '/search'});

  await page.getByRole('searchbox').fill('kahve');

  await expect(page.getByRole('tab', {name: /Products [1-9]/})).toBeVisible();
  await expect(page.getByRole('tab', {selected: true})).toHaveText(/Venues/);
});

test('Nearest lists the closest venue first', async ({openApp}) => {
  const {page} = await openApp({path: '/search'});
  await searchProducts(page, 'ciborek');

  await page.getByRole('checkbox', {name: 'Nearest'}).click();

  await expect(page.getByRole('button', {name: '₺'}).first()).toContainText(
    'Köprübaşı Kahve',
  );
});

test('allergen exclusions hide products', async ({openApp}) => {
  const {page} = await openApp({path: '/search'});
  await searchProducts(page, 'salep');
  await page.getByRole('button', {name: '₺'}).first().waitFor();

  await page.getByRole('checkbox', {name: 'Allergens'}).click();
  await page.getByRole('checkbox', {name: 'Milk'}).click();
  await page.getByRole('button', {name: 'Done'}).click();

  await expect(page.getByText('No product fits your filters')).toBeVisible();
});

test('allergen exclusions stay out of the URL', async ({openApp}) => {
  const {page} = await openApp({path: '/search'});
  await searchProducts(page, 'salep');
  await page.getByRole('checkbox', {name: 'Allergens'}).click();
  const request = page.waitForRequest(candidate =>
    Boolean(candidate.postData()?.includes('milk')),
  );

  await page.getByRole('checkbox', {name: 'Milk'}).click();

  expect((await request).url()).toMatch(/\/search$/);
});

test('scrolling loads the next page', async ({openApp}) => {
  const {page} = await openApp({path: '/search'});
  await searchProducts(page, 'k');
  await page.getByRole('button', {name: '₺'}).first().hover();
  const nextPage = page.waitForResponse(/tab=products&cursor=20/);

  await page.mouse.wheel(0, 5000);

  expect((await nextPage).status()).toBe(200);
});

test('a submitted search is offered again until it is removed', async ({
  openApp,
}) => {
  const app = await openApp({path: '/search'});
  const {page} = app;
  await page.getByRole('searchbox').fill('met helvası');
  await page.getByRole('searchbox').press('Enter');
  await app.restart('/search');

  await page.getByRole('button', {name: 'met helvası', exact: true}).click();
  await expect(page.getByRole('searchbox')).toHaveValue('met helvası');

  await page.getByRole('button', {name: 'Clear search'}).click();
  await page.getByRole('button', {name: 'Remove met helvası'}).click();
  await expect(page.getByText('Recent searches')).toHaveCount(0);
});
