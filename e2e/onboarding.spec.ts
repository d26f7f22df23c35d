import type {Page} from '@playwright/test';
import {expect, test} from './support/fixtures';
import {getCodeInput, requestSignInCode} from './support/signIn';

async function completeOnboardingAsGuest(page: Page) {
  await page.getByRole('checkbox', {name: 'Coffee'}).click();
  await page.getByRole('button', {name: 'Continue · 1 selected'}).click();
  await page.getByRole('button', {name: 'Not now'}).click();
  await page.getByRole('button', {name: 'Continue as a guest'}).click();
  await page.getByTestId('deck-card').waitFor();
}

test("a guest's interests shape the deck", async ({openApp}) => {
  const {page} = await openApp({isOnboardingComplete: false});
  const feedRequest = page.waitForRequest(/\/feed/);

  await completeOnboardingAsGuest(page);

  expect((await feedRequest).url()).toContain('interests=coffee');
});

test('onboarding is not repeated after a restart', async ({openApp}) => {
  const app = await openApp({isOnboardingComplete: false});
  await completeOnboardingAsGuest(app.page);

  await app.restart();

  await expect(app.page.getByTestId('deck-card')).toBeVisible();
});

test('interests move to the account at sign-in', async ({openApp, server}) => {
  const email = 'newcomer@example.test';
  const {page} = await openApp({isOnboardingComplete: false});
  await page.getByRole('checkbox', {name: 'History'}).click();
  await page.getByRole('button', {name: 'Continue'}).click();
  await page.getByRole('button', {name: 'Not now'}).click();
  await page.getByRole('button', {name: 'Sign in with email'}).click();

  const accountUpdate = page.waitForResponse(response =>
    Boolean(response.request().postData()?.includes('interests')),
  );
  await getCodeInput(page).fill(await requestSignInCode(page, server, email));

  expect(await (await accountUpdate).json()).toMatchObject({
    email,
    interests: ['history'],
  });
});

test('the back button returns to the previous step with its choices', async ({
  openApp,
}) => {
  const app = await openApp({isOnboardingComplete: false});
  const {page} = app;
  await page.getByRole('checkbox', {name: 'Music'}).click();
  await page.getByRole('button', {name: 'Continue'}).click();
  await page.getByRole('button', {name: 'Not now'}).waitFor();

  await app.pressBack();

  await expect(page.getByRole('checkbox', {name: 'Music'})).toBeChecked();
});

test('a table link opens the menu before onboarding', async ({openApp}) => {
  const {page} = await openApp({
    path: '/t/DEM0CAFE',
    isOnboardingComplete: false,
  });
  await expect(
    page.getByRole('heading', {name: 'Köprübaşı Kahve'}),
  ).toBeVisible();

  await page.getByRole('button', {name: 'Back'}).click();

  await expect(
    page.getByRole('heading', {name: 'What are you into?'}),
  ).toBeVisible();
});
