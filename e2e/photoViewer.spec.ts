import type {Page} from '@playwright/test';

import {DEMO_CAFE_ID} from './support/businesses';
import {expect, test} from './support/fixtures';

const TOUCH_STEP_COUNT = 10;
const TOUCH_Y = 400;

async function openViewer(page: Page) {
  await page.getByRole('button', {name: 'Open photo 1 of 3'}).click();
  await expect(getPhoto(page)).toBeInViewport();
}

function getPhoto(page: Page) {
  return page.getByRole('dialog').getByAltText('Photo 1 of 3');
}

/** Returns the first photo's width as a multiple of the screen's. */
async function getScale(page: Page) {
  const box = await getPhoto(page).boundingBox();
  return box!.width / page.viewportSize()!.width;
}

async function zoomByDoubleTap(page: Page) {
  await page.mouse.dblclick(200, TOUCH_Y, {delay: 20});
  await expect.poll(() => getScale(page)).toBeCloseTo(2.5);
}

/** Moves one finger per `[startX, endX]` pair, all at once. */
async function dispatchTouchDrag(page: Page, ...paths: [number, number][]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= TOUCH_STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([startX, endX], id) => ({
        id,
        x: startX + ((endX - startX) * step) / TOUCH_STEP_COUNT,
        y: TOUCH_Y,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test('a pinch enlarges the photo', async ({openApp}) => {
  const {page} = await openApp({path: `/venues/${DEMO_CAFE_ID}`});
  await openViewer(page);

  await dispatchTouchDrag(page, [170, 40], [220, 350]);

  await expect.poll(() => getScale(page)).toBeGreaterThan(1.5);
});

test('a second double tap restores the photo', async ({openApp}) => {
  const {page} = await openApp({path: `/venues/${DEMO_CAFE_ID}`});
  await openViewer(page);
  await zoomByDoubleTap(page);

  await page.mouse.dblclick(200, TOUCH_Y, {delay: 20});

  await expect.poll(() => getScale(page)).toBeCloseTo(1);
});

test('a swipe turns the page', async ({openApp}) => {
  const {page} = await openApp({path: `/venues/${DEMO_CAFE_ID}`});
  await openViewer(page);

  await dispatchTouchDrag(page, [350, 40]);

  await expect(page.getByRole('dialog').getByText('2 / 3')).toBeVisible();
});

test('a swipe moves an enlarged photo to its edge and keeps the page', async ({
  openApp,
}) => {
  const {page} = await openApp({path: `/venues/${DEMO_CAFE_ID}`});
  await openViewer(page);
  await zoomByDoubleTap(page);

  await dispatchTouchDrag(page, [5, 385]);

  await expect
    .poll(async () => (await getPhoto(page).boundingBox())!.x)
    .toBeCloseTo(0);
  await expect(page.getByRole('dialog').getByText('1 / 3')).toBeVisible();
});

test('leaving an enlarged photo restores it', async ({openApp}) => {
  const {page} = await openApp({path: `/venues/${DEMO_CAFE_ID}`});
  await openViewer(page);
  await zoomByDoubleTap(page);

  await page.getByRole('button', {name: 'Next photo'}).click();
  await page.getByRole('button', {name: 'Previous photo'}).click();

  await expect.poll(() => getScale(page)).toBeCloseTo(1);
});
