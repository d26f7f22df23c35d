import type {components} from '../api/schema.generated';
import {
  selectAuthenticatedAccountId,
  setAccountId,
  setIsExpired,
} from '../store/sessionSlice';
import {store} from '../store/store';
import {hasErrorStatus} from './ApiError';
import {sendHttpRequest} from './httpClient';
import {getPlatformServices} from './platformServices';
import {readKeychainValue} from './readKeychainValue';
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

export function getAuthenticatedAccountId(): string | null {
  return selectAuthenticatedAccountId(store.getState());
}

export function isSessionExpired(): boolean {
  return store.getState().session.isExpired;
}

export async function restoreSession(): Promise<void> {
  credentials = await readKeychainValue<Credentials>(KEYCHAIN_KEY);
  activeRefresh = null;
  store.dispatch(setAccountId(credentials?.accountId ?? null));
}

export async function startSession(
  accountId: string,
  tokens: Tokens,
): Promise<void> {
  await saveCredentials(accountId, tokens);
  store.dispatch(
    accountId === getAccountId()
      ? setIsExpired(false)
      : setAccountId(accountId),
  );
}

/**
 * Ends the session on this phone, also offline. The account's unsent writes
 * stay in storage for its next sign-in unless `isAccountDeleted`.
 */
export async function signOut({isAccountDeleted = false} = {}): Promise<void> {
  const accountId = getAccountId();
  const refreshToken = credentials?.refreshToken;
  if (!accountId) {
    return;
  }
  credentials = null;
  store.dispatch(setAccountId(null));
  if (isAccountDeleted) {
    await removeStoredWrites(accountId);
  } else if (refreshToken) {
    revokeSession(refreshToken);
  }
  await getPlatformServices().keychain.removeItem(KEYCHAIN_KEY);
}

function revokeSession(refreshToken: string) {
  sendHttpRequest({
    method: 'post',
    url: '/api/v1/auth/sign-out',
    body: {refresh_token: refreshToken},
  }).catch(() => {
    // The phone erases the tokens, and the server's session row expires.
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
      await expireSession();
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

async function expireSession() {
  credentials = null;
  store.dispatch(setIsExpired(true));
  await getPlatformServices().keychain.removeItem(KEYCHAIN_KEY);
}
