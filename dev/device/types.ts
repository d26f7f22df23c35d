import type {components} from '../../src/api/schema.generated';
import type {
  Coordinates,
  HapticFeedback,
  PermissionName,
  PermissionStatus,
  PushMessage,
  SharedFile,
} from '../../src/platform/types';

/** The simulated phone's settings. They survive a restart of the app. */
export interface DeviceSettings {
  permissions: Record<PermissionName, PermissionStatus>;
  /** The status that an `undetermined` permission gets when it is requested. */
  promptResult: 'granted' | 'denied';
  /** `null` simulates a phone without a fix. */
  position: Coordinates | null;
  language: string;
  fontScale: number;
  isOnline: boolean;
  hasCamera: boolean;
  isMapAvailable: boolean;
}

/** What the app has asked of the phone since it started. */
export interface DeviceLog {
  openedUrls: string[];
  haptics: HapticFeedback[];
  shownNotifications: PushMessage[];
  sharedTexts: string[];
  sharedFiles: SharedFile[];
  isKeptAwake: boolean;
}

/** The response body of `auth/verify-code`. */
export type SignIn = components['schemas']['SignIn'];

/** Applied once, before the app starts. */
export interface LaunchOptions {
  signIn?: SignIn;
  isOnboardingComplete?: boolean;
}

/** How the panel and the end-to-end tests operate the simulated phone. */
export interface DeviceControls {
  log: DeviceLog;
  updateSettings(changes: Partial<DeviceSettings>): void;
  /** Returns `false` when no scanner is active. */
  scanCode(value: string): boolean;
  openLink(path: string): void;
  pressBack(): void;
  receivePushMessage(message: PushMessage): void;
  openNotification(message: PushMessage): void;
}

/** What the accessibility check reads of the navigator. */
export interface RouteInspector {
  names: string[];
  getFocusedName(): string | undefined;
}

declare global {
  interface Window {
    previewApiBaseUrl: string;
    previewDevice: DeviceControls;
    previewRoutes?: RouteInspector;
  }
}
