import type {Locator} from '@playwright/test';

import {defineScene} from '../support/scenes';

const CAFE_PATH = '/venues/koprubasi0000000';

function scrollToCentre(locator: Locator) {
  return locator.evaluate(element => element.scrollIntoView({block: 'center'}));
}

defineScene('venue', async ({openApp, selectText, capture}) => {
  const app = await openApp({path: CAFE_PATH, account: 'member'});
  const {page} = app;
  await page.getByTestId('review').first().waitFor();
  await capture('top');

  await scrollToCentre(
    page.getByRole('heading', {name: selectText('Reviews', 'Yorumlar')}),
  );
  await capture('offers');

  await scrollToCentre(page.getByTestId('review').first());
  await capture('reviews');

  await scrollToCentre(page.getByTestId('map'));
  await capture('information');

  await page
    .getByRole('button', {name: /Open photo 1 of 3|Fotoğrafı aç, 1\/3/})
    .click();
  await capture('photo-viewer');
  await page.mouse.dblclick(120, 380, {delay: 20});
  await capture('photo-viewer-zoomed');
  await page.getByRole('button', {name: selectText('Close', 'Kapat')}).click();

  await page
    .getByRole('button', {
      name: /^(Open|Closed|Closes|Açık|Kapalı|Kapan)(?! photo)/,
    })
    .click();
  await page.getByRole('dialog').waitFor();
  await capture('hours');
  await page.keyboard.press('Escape');

  await app.goOffline();
  await capture('offline');
  await app.goOnline();

  await app.restart('/venues/terzi00000000000');
  await page.getByRole('radiogroup').waitFor();
  await capture('services-without-reviews');

  await app.restart('/venues/zeytin0000000000');
  await page.getByRole('heading').nth(1).waitFor();
  await capture('not-listed');

  await page.route('**/api/v1/venues/*', () => undefined);
  await app.restart('/venues/lale000000000000');
  await page.getByRole('heading').first().waitFor();
  await capture('loading');
});
