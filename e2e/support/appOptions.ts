import type {BrowserContextOptions} from '@playwright/test';

import {
  DEFAULT_SETTINGS,
  LAUNCH_STORAGE_KEY,
  SETTINGS_STORAGE_KEY,
} from '../../dev/device/defaults';
import type {
  DeviceSettings,
  LaunchOptions,
  SignIn,
} from '../../dev/device/types';
import type {Account} from './TestServer';

export interface AppOptions extends Partial<
  Omit<DeviceSettings, 'permissions'>
> {
  /** A link path. Default: `/`. */
  path?: string;
  /** Default: a guest. */
  account?: Account;
  /** Default: `true`. */
  isOnboardingComplete?: boolean;
  /** Default: every permission is granted. */
  permissions?: Partial<DeviceSettings['permissions']>;
  theme?: 'light' | 'dark';
  viewport?: {width: number; height: number};
  pixelRatio?: number;
  /** The phone's time zone. Default: the demo city's. */
  timeZone?: string;
  /** Default: `true`. */
  isMotionReduced?: boolean;
  /** Console errors and warnings that this test provokes. */
  allowedConsoleMessages?: RegExp[];
}

export function buildContextOptions(
  options: AppOptions,
  previewUrl: string,
  signIn: SignIn | undefined,
): BrowserContextOptions {
  const settings: DeviceSettings = {
    ...DEFAULT_SETTINGS,
    ...options,
    permissions: {
      camera: 'granted',
      location: 'granted',
      notifications: 'granted',
      ...options.permissions,
    },
  };
  const launchOptions: LaunchOptions = {
    signIn,
    isOnboardingComplete: options.isOnboardingComplete ?? true,
  };
  const localStorage = [
    {name: SETTINGS_STORAGE_KEY, value: JSON.stringify(settings)},
    {name: LAUNCH_STORAGE_KEY, value: JSON.stringify(launchOptions)},
  ];
  return {
    baseURL: previewUrl,
    viewport: options.viewport ?? {width: 390, height: 844},
    deviceScaleFactor: options.pixelRatio ?? 1,
    colorScheme: options.theme ?? 'light',
    timezoneId: options.timeZone ?? 'Europe/Istanbul',
    reducedMotion:
      options.isMotionReduced === false ? 'no-preference' : 'reduce',
    storageState: {cookies: [], origins: [{origin: previewUrl, localStorage}]},
  };
}
