import type {Locator, Page} from '@playwright/test';

import type {Account, TestServer} from './TestServer';

/** Asks for a code on the open sign-in screen and returns the code from the email. */
export async function requestSignInCode(
  page: Page,
  server: TestServer,
  email: Account,
): Promise<string> {
  await page
    .getByRole('textbox', {name: /Email address|E-posta adresi/})
    .fill(email);
  await page.getByRole('button', {name: /Send code|Kod gönder/}).click();
  await getCodeInput(page).waitFor();
  const code = await server.readSignInCode(email);
  if (code === undefined) {
    throw new Error(`The mailbox has no sign-in code for ${email}.`);
  }
  return code;
}

export function getCodeInput(page: Page): Locator {
  return page.getByRole('textbox', {name: /Sign-in code|Giriş kodu/});
}

export function getWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}

/** Signs in an address that has no name yet, from a guest's profile screen. */
export async function signUp(
  page: Page,
  server: TestServer,
  {email, name}: {email: Account; name: string},
): Promise<void> {
  await page.getByRole('button', {name: 'Sign in'}).click();
  const code = await requestSignInCode(page, server, email);
  await getCodeInput(page).fill(code);
  await page.getByRole('textbox', {name: 'Your name'}).fill(name);
  await page.getByRole('button', {name: 'Get started'}).click();
}
