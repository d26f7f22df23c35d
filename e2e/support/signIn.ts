import type {Page} from '@playwright/test';

import type {TestServer} from './TestServer';

/** Asks for a code on the open sign-in screen and returns the code from the email. */
export async function requestSignInCode(
  page: Page,
  server: TestServer,
  email: string,
): Promise<string> {
  await page
    .getByRole('textbox', {name: /Email address|E-posta adresi/})
    .fill(email);
  await page.getByRole('button', {name: /Send code|Kod gönder/}).click();
  await getCodeInput(page).waitFor();
  return server.readSignInCode(email);
}

export function getCodeInput(page: Page) {
  return page.getByRole('textbox', {name: /Sign-in code|Giriş kodu/});
}

export function getWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}
