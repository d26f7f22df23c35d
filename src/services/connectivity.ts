import {focusManager, onlineManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

import {getPlatformServices} from './platformServices';

/**
 * Feeds the network status and the app state to react-query's `onlineManager`
 * and `focusManager`, which every other service observes.
 */
export function startConnectivityTracking(): () => void {
  const unsubscribeFromNetwork =
    getPlatformServices().network.subscribeToStatus(isOnline =>
      onlineManager.setOnline(isOnline),
    );
  const appStateSubscription = AppState.addEventListener('change', state =>
    focusManager.setFocused(state !== 'background'),
  );
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline(),
  );
}
