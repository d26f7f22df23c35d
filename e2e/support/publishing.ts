import type {Page} from '@playwright/test';
import type {ApiClient} from './ApiClient';
import {getButton} from './locators';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the demo city's `yyyy-MM-dd` date `dayCount` days from now. */
export function getFutureDate(dayCount: number): string {
  return new Date(Date.now() + dayCount * DAY_MS).toLocaleDateString('sv-SE', {
    timeZone: 'Europe/Istanbul',
  });
}

export function createCampaign(
  api: ApiClient,
  businessId: string,
  title: string,
) {
  return api.post(`/businesses/${businessId}/campaigns`, {
    title,
    body: '',
    photo_id: null,
    starts_at: null,
    last_day: getFutureDate(5),
  });
}

/** Opens the options of the row named `title` and chooses `action`. */
export async function chooseRowAction(
  page: Page,
  title: string,
  action: string,
): Promise<void> {
  await getButton(page, `Options for ${title}`).click();
  await page.getByRole('dialog').getByRole('button', {name: action}).click();
}

/** Goes from the registration form's first step to the new business's console. */
export async function completeRegistration(
  page: Page,
  name: string,
): Promise<void> {
  await completeRequiredSteps(page, name);
  for (const stepNumber of [4, 5]) {
    await getButton(page, 'Continue').click();
    await page.getByText(`Step ${stepNumber} of 5`).waitFor();
  }
  await getButton(page, 'Send for approval').click();
  await getButton(page, 'Start setting up').click();
  await page.getByText('An editor is reviewing your application').waitFor();
}

/** Completes the details and the location of a new business, and stops on the hours step. */
export async function completeRequiredSteps(
  page: Page,
  name: string,
): Promise<void> {
  await fillRequiredProfileSteps(page, name);
  await getButton(page, 'Continue').click();
  await page.getByText('Step 3 of 5').waitFor();
}

/** Fills in the details and the location of a new business, and stays on the location step. */
export async function fillRequiredProfileSteps(
  page: Page,
  name: string,
): Promise<void> {
  await page.getByRole('textbox', {name: 'Business name'}).fill(name);
  await page.getByRole('radio', {name: 'Bakery'}).click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Use my location').click();
  await page.getByText('Location set').waitFor();
  await page
    .getByRole('textbox', {name: 'Address', exact: true})
    .fill('Fırın Sokak 4');
}
