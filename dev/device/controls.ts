import {pressBackButton} from '../browser/backButton';
import {
  cameraFrames,
  deviceLog,
  incomingUrls,
  openedNotifications,
  pushMessages,
} from './events';
import {updateSettings} from './settings';
import type {DeviceControls} from './types';

// A real camera reports one code in several consecutive frames.
const REPEATED_FRAME_DELAYS_MS = [30, 60];

export function buildAppUrl(path: string): string {
  return `damga:/${path}`;
}

function scanCode(value: string): boolean {
  if (!cameraFrames.hasListeners()) {
    return false;
  }
  cameraFrames.emit(value);
  for (const delayMs of REPEATED_FRAME_DELAYS_MS) {
    setTimeout(() => cameraFrames.emit(value), delayMs);
  }
  return true;
}

function openLink(path: string): void {
  incomingUrls.emit(buildAppUrl(path));
  // In a browser, React Navigation follows the history instead of `Links`.
  history.pushState(null, '', path);
  window.dispatchEvent(new PopStateEvent('popstate'));
}

export const deviceControls: DeviceControls = {
  log: deviceLog,
  updateSettings,
  scanCode,
  openLink,
  pressBack: pressBackButton,
  receivePushMessage: pushMessages.emit,
  openNotification: openedNotifications.emit,
};
