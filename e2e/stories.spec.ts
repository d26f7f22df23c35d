import type {Page} from '@playwright/test';

import {expect, test} from './support/fixtures';

const FIRST_CAPTION = 'Bu haftanın çekirdeği Etiyopya’dan';
const SECOND_CAPTION = 'Salep kazanı kaynadı';
const STORIES_PATH = '/stories/koprubasi0000000';

async function pauseStory(page: Page) {
  await page.getByRole('button', {name: 'Pause'}).click();
}

async function openFromRing(page: Page, venueName: string) {
  await page.getByRole('button', {name: `${venueName}, new story`}).click();
  await pauseStory(page);
}

test('a story advances by itself', async ({openApp}) => {
  const {page} = await openApp({path: STORIES_PATH});

  await expect(page.getByText(SECOND_CAPTION)).toBeVisible({timeout: 20_000});
});

test('tapping moves between a venue’s stories', async ({openApp}) => {
  const {page} = await openApp({path: STORIES_PATH});
  await pauseStory(page);

  await page.getByRole('button', {name: 'Next story'}).click();
  await expect(page.getByText(SECOND_CAPTION)).toBeVisible();
  await page.getByRole('button', {name: 'Previous story'}).click();

  await expect(page.getByText(FIRST_CAPTION)).toBeVisible();
});

test('holding keeps the story past its duration', async ({openApp}) => {
  const {page} = await openApp({path: STORIES_PATH});
  const storyDurationMs = 6000;

  await page
    .getByRole('button', {name: 'Next story'})
    .click({delay: storyDurationMs + 500});

  await expect(page.getByText(FIRST_CAPTION)).toBeVisible();
});

test('swiping left skips to the next venue', async ({openApp}) => {
  const {page} = await openApp({path: '/discover'});
  await openFromRing(page, 'Köprübaşı Kahve');

  await page.mouse.move(320, 400);
  await page.mouse.down();
  await page.mouse.move(60, 400, {steps: 8});
  await page.mouse.up();

  await expect(
    page.getByRole('progressbar', {name: 'Story 1 of 1'}),
  ).toBeVisible();
});

test('a watched venue is marked as seen in the ring', async ({openApp}) => {
  const {page} = await openApp({path: '/discover'});
  await page.getByRole('button', {name: 'Lale Pastanesi, new story'}).click();
  await expect(page.getByText('Çilekli pasta vitrinde')).toBeVisible();
  await expect(page.getByText('Çilekli pasta vitrinde')).toBeHidden({
    timeout: 20_000,
  });

  await page.getByRole('button', {name: 'Close'}).click();

  await expect(
    page.getByRole('button', {name: 'Lale Pastanesi, story seen'}),
  ).toBeAttached();
});

test('a report hides the story and reaches the editor', async ({
  openApp,
  server,
}) => {
  const editorApi = await server.signIn('editor');
  const {page} = await openApp({path: STORIES_PATH, account: 'member'});
  await pauseStory(page);

  await page.getByRole('button', {name: 'Report'}).click();
  await page.getByRole('button', {name: 'Misleading'}).click();

  await expect(
    page.getByRole('progressbar', {name: 'Story 1 of 1'}),
  ).toBeVisible();
  await expect
    .poll(() => editorApi.get('/admin/reported-stories').then(JSON.stringify))
    .toContain(FIRST_CAPTION);
});
