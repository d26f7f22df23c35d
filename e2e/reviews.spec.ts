import type {Page} from '@playwright/test';

import {DEMO_CAFE_ID} from './support/businesses';
import {expect, test} from './support/fixtures';
import {createPhoto} from './support/images';
import {getCodeInput, requestSignInCode} from './support/signIn';

const CAFE_PATH = `/venues/${DEMO_CAFE_ID}`;
const CAFE_OVERVIEW_PATH = `/review-targets/venue/${DEMO_CAFE_ID}`;
const REVIEW_TEXT = 'Salep & tarçın <b>harika</b>';
const NEWEST_REVIEW_TEXT = 'Sabah dokuzda gittim';
const UPLOAD_RETRY_TIMEOUT_MS = 45_000;

function getReview(page: Page, text: string) {
  return page.getByTestId('review').filter({hasText: text, visible: true});
}

async function fillReview(page: Page) {
  await page.getByRole('radio', {name: '4 stars'}).click();
  await page.getByRole('textbox', {name: /Your experience/}).fill(REVIEW_TEXT);
}

function submitReview(page: Page) {
  return page.getByRole('button', {name: 'Post review'}).click();
}

function openOptions(page: Page) {
  return getReview(page, NEWEST_REVIEW_TEXT)
    .getByRole('button', {name: /Options/})
    .click();
}

test('a guest signs in and continues with the chosen stars', async ({
  openApp,
  server,
}) => {
  const {page} = await openApp({path: '/places/sazova0000000000'});

  await page.getByRole('radio', {name: '4 stars'}).click();
  const code = await requestSignInCode(page, server, 'member@damga.test');
  await getCodeInput(page).fill(code);
  await submitReview(page);

  await expect(
    getReview(page, 'Your review').getByRole('img', {name: '4 out of 5'}),
  ).toBeVisible();
});

test('a review written offline shows at once and is sent later', async ({
  openApp,
  server,
}) => {
  const app = await openApp({path: CAFE_PATH, account: 'member'});
  const member = await server.signIn('member');
  await fillReview(app.page);
  await app.goOffline();

  await submitReview(app.page);
  await expect(getReview(app.page, REVIEW_TEXT)).toContainText(
    'Waiting for a connection',
  );
  await app.goOnline();

  await expect
    .poll(async () => (await member.get(CAFE_OVERVIEW_PATH)).own_review)
    .toMatchObject({stars: 4, text: REVIEW_TEXT});
});

test('a photo with an EXIF rotation is stored upright', async ({
  openApp,
  server,
}) => {
  const {default: sharp} = await import('sharp');
  const photo = await createPhoto();
  const buffer = await sharp(photo.buffer)
    .withMetadata({orientation: 6})
    .toBuffer();
  const app = await openApp({path: CAFE_PATH, account: 'member'});
  const member = await server.signIn('member');
  await fillReview(app.page);

  await app.pickFiles(app.page.getByRole('button', {name: 'Add photo'}), {
    ...photo,
    buffer,
  });
  await app.page.getByRole('button', {name: 'Remove photo 1'}).waitFor();
  await submitReview(app.page);

  const getOwnReview = async () =>
    (await member.get(CAFE_OVERVIEW_PATH)).own_review;
  await expect.poll(getOwnReview).not.toBeNull();
  const response = await fetch((await getOwnReview()).photos[0].large_url);
  const {width, height} = await sharp(await response.arrayBuffer()).metadata();
  expect([width, height]).toEqual([600, 800]);
});

test('a failed upload keeps the draft', async ({openApp}) => {
  const app = await openApp({
    path: CAFE_PATH,
    account: 'member',
    allowedConsoleMessages: [/Failed to load resource/],
  });
  const {page} = app;
  await page.route('**/api/v1/uploads', route => route.abort());
  await fillReview(page);
  await app.pickFiles(
    page.getByRole('button', {name: 'Add photo'}),
    await createPhoto(),
  );
  await page.getByRole('button', {name: 'Remove photo 1'}).waitFor();
  await submitReview(page);

  await page
    .getByRole('button', {name: 'See the draft'})
    .click({timeout: UPLOAD_RETRY_TIMEOUT_MS});

  await expect(
    page.getByText(REVIEW_TEXT).filter({visible: true}),
  ).toBeVisible();
});

test('an edit replaces the review', async ({openApp}) => {
  const {page} = await openApp({
    path: '/venues/tatarevi00000000',
    account: 'member',
  });

  await page.getByRole('button', {name: 'Edit your review'}).click();
  await page.getByRole('textbox', {name: /Your experience/}).fill(REVIEW_TEXT);
  await page.getByRole('button', {name: 'Save', exact: true}).click();

  await expect(getReview(page, REVIEW_TEXT)).toContainText('edited');
});

test('a deleted review gives way to the invitation', async ({openApp}) => {
  const {page} = await openApp({
    path: '/venues/tatarevi00000000',
    account: 'member',
  });

  await page.getByRole('button', {name: 'Edit your review'}).click();
  await page.getByRole('button', {name: 'Delete review'}).click();
  await page.getByRole('button', {name: 'Delete', exact: true}).click();

  await expect(page.getByText('Been here?')).toBeVisible();
});

async function reportNewestReview(page: Page) {
  await openOptions(page);
  await page.getByRole('button', {name: /Report this review/}).click();
  await page.getByRole('button', {name: 'Not a real visit'}).click();
}

test('a reported review is hidden from everyone', async ({openApp, server}) => {
  const {page} = await openApp({path: CAFE_PATH, account: 'member'});

  await reportNewestReview(page);

  await expect(page.getByText(/^Thanks/)).toBeVisible();
  await expect(getReview(page, NEWEST_REVIEW_TEXT)).toHaveCount(0);
  await expect
    .poll(async () => JSON.stringify(await server.api.get(CAFE_OVERVIEW_PATH)))
    .not.toContain(NEWEST_REVIEW_TEXT);
});

test('a report is not thanked for before the server refuses it', async ({
  openApp,
}) => {
  const {page} = await openApp({path: CAFE_PATH, account: 'member'});
  let wasThanked: boolean | undefined;
  await page.route('**/reports', async route => {
    await expect(getReview(page, NEWEST_REVIEW_TEXT)).toHaveCount(0);
    wasThanked = await page.getByText(/^Thanks/).isVisible();
    await route.fulfill({
      status: 409,
      json: {
        code: 'report_limit_reached',
        message: '',
        params: {limit: 5},
        fields: [],
      },
    });
  });

  await reportNewestReview(page);

  await expect(page.getByText('Not sent: Report a review')).toBeVisible();
  expect(wasThanked).toBe(false);
});

test('an offline report says that it is waiting', async ({openApp}) => {
  const app = await openApp({path: CAFE_PATH, account: 'member'});
  await getReview(app.page, NEWEST_REVIEW_TEXT).waitFor();
  await app.goOffline();

  await reportNewestReview(app.page);

  await expect(app.page.getByText(/^Your report is waiting/)).toBeVisible();
});

test('a blocked author is hidden until unblocked in settings', async ({
  openApp,
}) => {
  const app = await openApp({path: CAFE_PATH, account: 'member'});
  const {page} = app;

  await openOptions(page);
  await page.getByRole('button', {name: /^Block/}).click();
  await expect(getReview(page, NEWEST_REVIEW_TEXT)).toHaveCount(0);
  await app.openLink('/settings/blocked-members');
  await page.getByRole('button', {name: /^Unblock/}).click();
  await app.pressBack();

  await expect(getReview(page, NEWEST_REVIEW_TEXT)).toBeVisible();
});

test('an owner’s reply shows on the venue page', async ({openApp}) => {
  const app = await openApp({
    path: `/console/${DEMO_CAFE_ID}/reviews`,
    account: 'owner',
  });
  const {page} = app;

  await getReview(page, NEWEST_REVIEW_TEXT)
    .getByRole('button', {name: 'Reply'})
    .click();
  await page.getByRole('textbox', {name: /Your reply/}).fill('Yine bekleriz!');
  await page.getByRole('button', {name: 'Post reply'}).click();
  await expect(getReview(page, NEWEST_REVIEW_TEXT)).toContainText('Edit reply');
  await app.openLink(CAFE_PATH);

  await page.getByRole('button', {name: 'See the menu'}).waitFor();
  await expect(getReview(page, NEWEST_REVIEW_TEXT)).toContainText(
    'Yine bekleriz!',
  );
});
