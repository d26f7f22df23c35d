import type {components} from '../api/schema.generated';
import {setSession} from '../store/sessionSlice';
import {store} from '../store/store';
import {hasErrorStatus} from './ApiError';
import {sendHttpRequest} from './httpClient';
import {getPlatformServices} from './platformServices';
import {removeStoredWrites} from './writeQueue/writeStorage';

type Tokens = components['schemas']['Tokens'];

const KEYCHAIN_KEY = 'session';
/** Public routes answer an expired token as a guest, so it is replaced early. */
const EXPIRY_MARGIN_MS = 30_000;

interface Credentials {
  accountId: string;
  accessToken: string;
  refreshToken: string;
  /** By the phone's clock. */
  accessTokenExpiresAt: number;
}

let credentials: Credentials | null = null;
let activeRefresh: Promise<void> | null = null;

export function getAccountId(): string | null {
  return store.getState().session.accountId;
}

export async function restoreSession(): Promise<void> {
  // Android can lose its keystore key. The member then signs in again.
  const json = await getPlatformServices()
    .keychain.getItem(KEYCHAIN_KEY)
    .catch(error => {
      console.warn('Failed to read the session from the keychain.', error);
      return null;
    });
  credentials = json === null ? null : (JSON.parse(json) as Credentials);
  activeRefresh = null;
  store.dispatch(
    setSession({accountId: credentials?.accountId ?? null, isExpired: false}),
  );
}

export async function startSession(
  accountId: string,
  tokens: Tokens,
): Promise<void> {
  await saveCredentials(accountId, tokens);
  store.dispatch(setSession({accountId, isExpired: false}));
}

/**
 * Ends the session on this phone, also offline. The account's unsent writes
 * stay in storage for its next sign-in unless `isAccountDeleted`.
 */
export async function signOut({isAccountDeleted = false} = {}): Promise<void> {
  if (!credentials) {
    return;
  }
  const {accountId, refreshToken} = credentials;
  await endSession({isExpired: false});
  if (isAccountDeleted) {
    await removeStoredWrites(accountId);
    return;
  }
  sendHttpRequest({
    method: 'post',
    url: '/api/v1/auth/sign-out',
    body: {refresh_token: refreshToken},
  }).catch(() => {
    // The tokens are already erased, and the server's session row expires.
  });
}

/** Resolves to an unexpired token, or to `undefined` for a guest. */
export async function getAccessToken(): Promise<string | undefined> {
  if (
    credentials &&
    credentials.accessTokenExpiresAt - Date.now() < EXPIRY_MARGIN_MS
  ) {
    return replaceAccessToken(credentials.accessToken);
  }
  return credentials?.accessToken;
}

/**
 * Resolves to the successor of `staleToken`, or to `undefined` if the server
 * ended the session. Concurrent callers share one refresh. Any failure other
 * than a 401 rejects and keeps the session.
 */
export async function replaceAccessToken(
  staleToken: string,
): Promise<string | undefined> {
  if (credentials?.accessToken === staleToken) {
    activeRefresh ??= refreshCredentials(credentials).finally(() => {
      activeRefresh = null;
    });
    await activeRefresh;
  }
  return credentials?.accessToken;
}

async function refreshCredentials(staleCredentials: Credentials) {
  // The member can sign out while the request is in flight.
  const isSameSession = () => credentials === staleCredentials;
  try {
    const tokens = await sendHttpRequest<Tokens>({
      method: 'post',
      url: '/api/v1/auth/refresh',
      body: {refresh_token: staleCredentials.refreshToken},
    });
    if (isSameSession()) {
      await saveCredentials(staleCredentials.accountId, tokens);
    }
  } catch (error) {
    if (!hasErrorStatus(error, 401)) {
      throw error;
    }
    if (isSameSession()) {
      await endSession({isExpired: true});
    }
  }
}

async function saveCredentials(accountId: string, tokens: Tokens) {
  const previousCredentials = credentials;
  const nextCredentials: Credentials = {
    accountId,
    accessToken: tokens.access_token,
    refreshToken: tokens.refresh_token,
    accessTokenExpiresAt: Date.now() + tokens.expires_in_seconds * 1000,
  };
  // Using the new tokens revokes the previous ones, so they are stored first.
  await getPlatformServices().keychain.setItem(
    KEYCHAIN_KEY,
    JSON.stringify(nextCredentials),
  );
  if (credentials === previousCredentials) {
    credentials = nextCredentials;
  }
}

async function endSession({isExpired}: {isExpired: boolean}) {
  credentials = null;
  store.dispatch(setSession({accountId: null, isExpired}));
  await getPlatformServices().keychain.removeItem(KEYCHAIN_KEY);
}
