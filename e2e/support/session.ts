import type {Page} from '@playwright/test';

import type {TestServer} from './TestServer';

/** Revokes the app's session on the server, without the app's knowledge. */
export async function revokeSession(page: Page, server: TestServer) {
  const refreshToken = await page.evaluate(
    () => JSON.parse(localStorage.getItem('keychain.session')!).refreshToken,
  );
  await server.api.post('/auth/sign-out', {refresh_token: refreshToken});
}
