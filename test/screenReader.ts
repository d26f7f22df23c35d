import {AccessibilityInfo} from 'react-native';

import type {ScreenReader} from '../src/platform/types';

const announce = jest.mocked(
  AccessibilityInfo.announceForAccessibilityWithOptions,
);
const sendEvent = jest.mocked(AccessibilityInfo.sendAccessibilityEvent);

export const runningScreenReader: ScreenReader = {
  subscribeToStatus(listener) {
    listener(true);
    return () => undefined;
  },
};

export function getAnnouncements(): string[] {
  return announce.mock.calls.map(([message]) => message);
}

/** Returns the element that the app last gave the screen reader's focus to. */
export function getFocusedElement(): unknown {
  return sendEvent.mock.lastCall?.[0];
}

export function clearScreenReaderCalls(): void {
  announce.mockClear();
  sendEvent.mockClear();
}
