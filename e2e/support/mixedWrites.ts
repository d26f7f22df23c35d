import {expect} from '@playwright/test';

import {
  editLargeLattePrice,
  getVisibleText,
  MENU_EDITOR_API_PATH,
  MENU_EDITOR_PATH,
} from './demoMenu';
import {getButton} from './locators';
import type {TestApp} from './TestApp';

export const OTHER_VENUE_ID = 'lale000000000000';

export interface Place {
  id: string;
  name: string;
}

// Each function makes writes as the demo owner and returns their request lines in order.

export async function toggleFavourites(app: TestApp, places: Place[]) {
  const requestLines: string[] = [];
  await app.openLink('/places');
  for (const {id, name} of places) {
    const addButton = app.page.getByRole('button', {name: `Add ${name} to`});
    const removeButton = app.page.getByRole('button', {
      name: `Remove ${name} from`,
    });
    await addButton.or(removeButton).waitFor();
    const isFavourite = await removeButton.isVisible();
    await (isFavourite ? removeButton : addButton).click();
    await expect(isFavourite ? addButton : removeButton).toBeVisible();
    requestLines.push(
      `${isFavourite ? 'DELETE' : 'PUT'} /api/v1/me/favourites/place/${id}`,
    );
  }
  return requestLines;
}

export async function followAndUnfollow(app: TestApp) {
  await app.openLink(`/venues/${OTHER_VENUE_ID}`);
  await getButton(app.page, 'Follow').click();
  await getButton(app.page, 'Following').click();
  await getButton(app.page, 'Follow').waitFor();
  return ['PUT', 'DELETE'].map(
    method => `${method} /api/v1/me/follows/${OTHER_VENUE_ID}`,
  );
}

export async function saveReview(app: TestApp, text: string) {
  const textInput = app.page.getByRole('textbox', {name: /Your experience/});
  await app.openLink(`/reviews/venue/${OTHER_VENUE_ID}/write`);
  await textInput.fill(text);
  await app.page.getByRole('radio', {name: '4 stars'}).click();
  await app.page.getByRole('button', {name: /^(Post review|Save)$/}).click();
  await expect(textInput).toBeHidden();
  return [`POST /api/v1/me/reviews/venue/${OTHER_VENUE_ID}`];
}

export async function editLattePrice(
  app: TestApp,
  latteId: string,
  price: number,
) {
  await app.openLink(MENU_EDITOR_PATH);
  await editLargeLattePrice(app.page, String(price));
  await expect(getVisibleText(app.page, `₺${price}`)).toBeVisible();
  return [`PUT /api/v1${MENU_EDITOR_API_PATH}/items/${latteId}`];
}

export async function editName(app: TestApp, displayName: string) {
  await app.openLink('/profile');
  await app.page.getByRole('button', {name: 'Your name'}).click();
  await app.page.getByRole('textbox', {name: 'Name'}).fill(displayName);
  await app.page.getByRole('button', {name: 'Save'}).click();
  await expect(app.page.getByRole('textbox')).toBeHidden();
  return ['PATCH /api/v1/me'];
}
