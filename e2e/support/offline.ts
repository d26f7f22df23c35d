import {expect, type Page} from '@playwright/test';

/** Waits until the stored query cache contains `text`, so that a restart keeps it. */
export async function waitForStoredCache(
  page: Page,
  text: string,
): Promise<void> {
  await expect
    .poll(() =>
      page.evaluate(
        value => localStorage.getItem('damga:v1:queryCache')?.includes(value),
        text,
      ),
    )
    .toBe(true);
}
