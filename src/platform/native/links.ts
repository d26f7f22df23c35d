import {Linking} from 'react-native';

import type {Links} from '../types';

/** Listens from the start, because navigation mounts only after storage is restored. */
export function createLinks(): Links {
  let startupUrl: string | null = null;
  const startupSubscription = Linking.addEventListener('url', ({url}) => {
    startupUrl = url;
  });

  return {
    openUrl: url => Linking.openURL(url),
    async getInitialUrl() {
      const launchUrl = await Linking.getInitialURL();
      startupSubscription.remove();
      return startupUrl ?? launchUrl ?? null;
    },
    subscribeToUrls(listener) {
      const subscription = Linking.addEventListener('url', ({url}) =>
        listener(url),
      );
      return () => subscription.remove();
    },
  };
}
