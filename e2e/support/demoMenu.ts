import type {Page} from '@playwright/test';

import {getButton} from './locators';
import type {TestServer} from './TestServer';

export const CAFE_ID = 'koprubasi0000000';
export const TABLE_MENU_PATH = '/t/DEM0CAFE';
export const MENU_EDITOR_PATH = `/console/${CAFE_ID}/menu`;
export const MENU_EDITOR_API_PATH = `/businesses/${CAFE_ID}/menu`;
export const MEAL_HELPER_PATH = `/venues/${CAFE_ID}/meal-helper`;

export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({visible: true});
}

export function getOrderTotal(page: Page) {
  return page.getByTestId('order-total').filter({visible: true});
}

/** Sets the price of the large latte in the item form of an open menu editor. */
export async function editLargeLattePrice(page: Page, price: string) {
  await getButton(page, 'Edit Latte').click();
  await page.getByRole('textbox', {name: 'Price'}).nth(1).fill(price);
  await getButton(page, 'Save').click();
}

/** Finds an item or combo that may be outside the editor's virtualised window. */
export async function searchEditor(page: Page, query: string) {
  await getButton(page, 'Search your items').click();
  await page.getByPlaceholder('Search your items').fill(query);
}

export async function fetchLatte(server: TestServer) {
  const menu = await server.api.get('/table-codes/DEM0CAFE/menu');
  const [hotDrinks] = menu.sections;
  const latte = hotDrinks.items.find(
    ({name}: {name: string}) => name === 'Latte',
  );
  return {...latte, section_id: hotDrinks.id};
}

/** Edits the large latte's price through the API, as a colleague's phone would. */
export async function sendLargeLattePrice(
  server: TestServer,
  priceKurus: number,
) {
  const latte = await fetchLatte(server);
  latte.sizes[1].price_kurus = priceKurus;
  const ownerApi = await server.signIn('owner');
  await ownerApi.put(`${MENU_EDITOR_API_PATH}/items/${latte.id}`, {
    ...latte,
    photo_id: latte.photo.id,
    base_version: latte.version,
  });
}
