import type {Page} from '@playwright/test';

/** Answers each write whose body contains `text` with a validation error in `field`. */
export async function refuseWrites(
  page: Page,
  text: string,
  field = 'name',
): Promise<void> {
  await page.route('**/api/v1/**', route =>
    route.request().postData()?.includes(text)
      ? route.fulfill({
          status: 400,
          json: {
            code: 'validation_failed',
            message: 'The request is invalid.',
            params: {},
            fields: [{field, code: 'invalid', message: 'Invalid value.'}],
          },
        })
      : route.fallback(),
  );
}
