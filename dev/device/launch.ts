import type {Keychain} from '../../src/platform/types';
import {readStoredValue, writeStoredValue} from '../../src/store/storage';
import {LAUNCH_STORAGE_KEY} from './defaults';
import type {LaunchOptions} from './types';

/** Stores the session and preferences that the panel or a test asked for. */
export async function applyLaunchOptions(keychain: Keychain): Promise<void> {
  const {signIn, isOnboardingComplete}: LaunchOptions = JSON.parse(
    localStorage.getItem(LAUNCH_STORAGE_KEY) ?? '{}',
  );
  localStorage.removeItem(LAUNCH_STORAGE_KEY);

  if (signIn) {
    const {account, tokens} = signIn;
    await keychain.setItem(
      'session',
      JSON.stringify({
        accountId: account.id,
        accessToken: tokens.access_token,
        refreshToken: tokens.refresh_token,
        accessTokenExpiresAt: Date.now() + tokens.expires_in_seconds * 1000,
      }),
    );
  }
  if (isOnboardingComplete) {
    const preferences = await readStoredValue<object>('preferences');
    await writeStoredValue('preferences', {
      ...preferences,
      isOnboardingComplete,
    });
  }
}
