import {i18n} from '../i18n/i18n';
import type {PlatformServices} from '../platform/types';
import {
  restoreStore,
  startStorePersistence,
  store,
  subscribeToState,
} from '../store/store';
import {startConnectivityTracking} from './connectivity';
import {getPlatformServices, setPlatformServices} from './platformServices';
import {queryClient} from './queryClient';
import {restoreQueryCache, startQueryPersistence} from './queryPersistence';
import {restoreServerClock} from './serverClock';
import {restoreSession} from './session';
import {startSocketClient} from './socketClient';
import {loadWriteQueue} from './writeQueue/writeQueue';
import {startWriteScheduler} from './writeQueue/writeScheduler';

async function applyLanguagePreference(): Promise<void> {
  const {language} = store.getState().preferences;
  const deviceLanguage =
    getPlatformServices().getDeviceLanguage() === 'tr' ? 'tr' : 'en';
  await i18n.changeLanguage(language === 'system' ? deviceLanguage : language);
}

/**
 * Restores everything that the first screen needs from storage, without a
 * request, and starts the background services. Resolves to a stop function.
 */
export async function startServices(
  platformServices: PlatformServices,
): Promise<() => void> {
  setPlatformServices(platformServices);
  await Promise.all([restoreStore(), restoreServerClock()]);
  await Promise.all([restoreSession(), applyLanguagePreference()]);
  await restoreQueryCache();
  await loadWriteQueue();

  const stopFunctions = [
    startStorePersistence(),
    startConnectivityTracking(),
    startQueryPersistence(),
    startWriteScheduler(),
    startSocketClient(),
    subscribeToState(state => state.session.accountId, loadWriteQueue),
    subscribeToState(
      state => state.session.isExpired,
      isExpired => {
        if (!isExpired) {
          queryClient.invalidateQueries();
        }
      },
    ),
    subscribeToState(
      state => state.preferences.language,
      // Responses contain text in the language of the request.
      () =>
        applyLanguagePreference().then(() => queryClient.invalidateQueries()),
    ),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
