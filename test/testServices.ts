import AsyncStorage from '@react-native-async-storage/async-storage';

import type {Handler} from '../dev/inMemoryServer/handlers';
import {InMemoryServer} from '../dev/inMemoryServer/InMemoryServer';
import {createInMemorySockets} from '../dev/inMemoryServer/sockets';
import type {Account} from '../src/api/account';
import type {PlatformServices} from '../src/platform/types';
import {httpClient} from '../src/services/httpClient';
import {queryClient} from '../src/services/queryClient';
import {startSession} from '../src/services/session';
import {startServices} from '../src/services/startServices';
import {
  updatePreferences,
  type Preferences,
} from '../src/store/preferencesSlice';
import {store} from '../src/store/store';
import {addCleanup} from './cleanups';
import {createFakePlatform} from './fakePlatform';

export const MEMBER_EMAIL = 'deniz@example.com';

export interface TestServicesOptions {
  isMember?: boolean;
  /** Overrides the details of the member's account. */
  account?: Partial<Account>;
  handlers?: Handler[];
  platform?: Partial<PlatformServices>;
  preferences?: Partial<Preferences>;
}

/** Starts the app's real services on a fake phone, against the in-memory server. */
export async function startTestServices(options: TestServicesOptions = {}) {
  const server = new InMemoryServer();
  const sockets = createInMemorySockets(server.accounts);
  const platform = createFakePlatform(options.platform);
  server.addHandlers(...(options.handlers ?? []));
  httpClient.defaults.adapter = server.adapter;
  Object.assign(globalThis, {WebSocket: sockets.WebSocket});

  await AsyncStorage.clear();
  let stopServices = await startServices(platform);
  addCleanup(() => {
    stopServices();
    queryClient.clear();
  });
  store.dispatch(
    updatePreferences({isOnboardingComplete: true, ...options.preferences}),
  );

  async function signIn(email = MEMBER_EMAIL): Promise<Account> {
    const account = server.accounts.getOrCreateAccount(email, {
      display_name: 'Deniz Aksoy',
      ...options.account,
    });
    await startSession(account.id, server.accounts.issueTokens(account.id));
    return account;
  }

  /** Keeps only what storage and the keychain hold, as after an app kill. */
  async function restart(): Promise<void> {
    stopServices();
    stopServices = await startServices(platform);
  }

  function setOnline(isOnline: boolean): void {
    server.isReachable = isOnline;
    platform.setOnline(isOnline);
  }

  if (options.isMember) {
    await signIn();
  }
  return {server, sockets, platform, signIn, restart, setOnline};
}
