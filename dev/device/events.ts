import type {PushMessage} from '../../src/platform/types';
import {createEmitter} from './emitter';
import type {DeviceLog} from './types';

export const cameraFrames = createEmitter<string>();
export const incomingUrls = createEmitter<string>();
export const pushMessages = createEmitter<PushMessage>();
export const openedNotifications = createEmitter<PushMessage>();

export const deviceLog: DeviceLog = {
  openedUrls: [],
  haptics: [],
  shownNotifications: [],
  sharedTexts: [],
  sharedFiles: [],
  isKeptAwake: false,
};
