import type {Page} from '@playwright/test';

import {expect, test, type OpenApp} from './support/fixtures';
import {getButton} from './support/locators';

/** Returns a list that receives the URL of each later 4xx or 5xx response. */
function collectRefusedUrls(page: Page): string[] {
  const urls: string[] = [];
  page.on('response', response => {
    if (response.status() >= 400) {
      urls.push(response.url());
    }
  });
  return urls;
}

async function openTab(page: Page, name: string) {
  await page.getByRole('tab', {name}).click();
}

/** Visited tabs stay mounted, so their queries are active at sign-out. */
async function openProfileAfterOtherTabs(openApp: OpenApp) {
  const {page} = await openApp({account: 'member'});
  await openTab(page, 'Passport');
  await openTab(page, 'Discover');
  await getButton(page, 'Profile').click();
  await page.getByText('member@damga.test').waitFor();
  return page;
}

async function waitForGuestDiscover(page: Page) {
  await page.getByText('You’re browsing as a guest').waitFor();
  await getButton(page, 'Back').click();
  await page.getByRole('heading', {name: 'This week', exact: true}).waitFor();
}

test('signing out causes no refused request', async ({openApp}) => {
  const page = await openProfileAfterOtherTabs(openApp);
  const refusedUrls = collectRefusedUrls(page);

  await getButton(page, 'Sign out').click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Sign out'})
    .click();
  await waitForGuestDiscover(page);

  expect(refusedUrls).toEqual([]);
});

test('deleting the account causes no refused request', async ({openApp}) => {
  const page = await openProfileAfterOtherTabs(openApp);
  const refusedUrls = collectRefusedUrls(page);

  await getButton(page, 'Settings').click();
  await page.getByRole('button', {name: 'Your data'}).click();
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();
  await page.getByText('Your account is deleted').waitFor();

  expect(refusedUrls).toEqual([]);
});
