import type {DeviceSettings} from './types';

export const SETTINGS_STORAGE_KEY = 'preview.settings';
export const LAUNCH_STORAGE_KEY = 'preview.launch';

export const CITY_CENTER = {lat: 39.7767, lng: 30.5206};

export const DEFAULT_SETTINGS: DeviceSettings = {
  permissions: {
    camera: 'undetermined',
    location: 'undetermined',
    notifications: 'undetermined',
  },
  promptResult: 'granted',
  position: CITY_CENTER,
  language: 'en',
  fontScale: 1,
  isOnline: true,
  hasCamera: true,
  isMapAvailable: true,
};

/** The accounts that `seed_demo` creates. */
export const TEST_LOGINS = {
  member: 'member@damga.test',
  owner: 'owner@damga.test',
  cashier: 'cashier@damga.test',
  editor: 'editor@damga.test',
} as const;

export const DEMO_TABLE_CODE = 'DEM0CAFE';
export const DEMO_CAFE_ID = 'koprubasi0000000';
