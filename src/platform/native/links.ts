import {Linking} from 'react-native';

import type {Links} from '../types';

export const links: Links = {
  openUrl: url => Linking.openURL(url),
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
