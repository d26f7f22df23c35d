import {AccessibilityInfo} from 'react-native';

import type {ScreenReader} from '../types';

export const screenReader: ScreenReader = {
  subscribeToStatus(listener) {
    AccessibilityInfo.isScreenReaderEnabled().then(listener);
    const subscription = AccessibilityInfo.addEventListener(
      'screenReaderChanged',
      listener,
    );
    return () => subscription.remove();
  },
};
