import {useImperativeHandle} from 'react';
import {View} from 'react-native';

import type {MapViewProps, PlatformServices} from '../src/platform/types';

export interface FakePlatform extends PlatformServices {
  setOnline(isOnline: boolean): void;
}

const subscribeToNothing = () => () => undefined;

function FakeMapView({ref, ...props}: MapViewProps) {
  useImperativeHandle(ref, () => ({animateToRegion: jest.fn()}));
  return <View testID="map" {...(props as object)} />;
}

/** An online phone in English with every permission granted. Its functions are Jest mocks. */
export function createFakePlatform(
  overrides: Partial<PlatformServices> = {},
): FakePlatform {
  const keychainItems = new Map<string, string>();
  const networkListeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  return {
    configuration: {
      apiBaseUrl: 'http://api.damga.test',
      appLinkOrigin: 'https://damga.test',
      appVersion: '1.0.0',
    },
    keychain: {
      getItem: async key => keychainItems.get(key) ?? null,
      setItem: async (key, value) => {
        keychainItems.set(key, value);
      },
      removeItem: async key => {
        keychainItems.delete(key);
      },
    },
    permissions: {
      getStatus: jest.fn().mockResolvedValue('granted'),
      request: jest.fn().mockResolvedValue('granted'),
      openSettings: jest.fn().mockResolvedValue(undefined),
    },
    location: {
      getCurrentPosition: jest
        .fn()
        .mockResolvedValue({lat: 39.7767, lng: 30.5206}),
    },
    haptics: {trigger: jest.fn()},
    imagePicker: {pickImages: jest.fn().mockResolvedValue([])},
    documentPicker: {pickSpreadsheet: jest.fn().mockResolvedValue(null)},
    sharing: {
      shareText: jest.fn().mockResolvedValue(undefined),
      shareFile: jest.fn().mockResolvedValue(undefined),
    },
    links: {
      openUrl: jest.fn().mockResolvedValue(undefined),
      getInitialUrl: jest.fn().mockResolvedValue(null),
      subscribeToUrls: jest.fn(subscribeToNothing),
    },
    keepAwake: {activate: jest.fn(), deactivate: jest.fn()},
    network: {
      subscribeToStatus: listener => {
        listener(isOnline);
        networkListeners.add(listener);
        return () => networkListeners.delete(listener);
      },
    },
    setOnline: value => {
      isOnline = value;
      networkListeners.forEach(listener => listener(value));
    },
    screenReader: {subscribeToStatus: subscribeToNothing},
    directionsPlatform: 'google',
    isMapAvailable: true,
    getDeviceLanguage: () => 'en',
    appendFile: async (formData, fieldName, file) =>
      formData.append(fieldName, file.uri),
    createPushGateway: () => ({
      registerToken: jest.fn().mockResolvedValue(undefined),
      showNotification: jest.fn().mockResolvedValue(undefined),
      subscribeToMessages: subscribeToNothing,
      subscribeToOpenedNotifications: subscribeToNothing,
    }),
    createBillingGateway: transport => ({
      requestUpgrade: transport.createUpgradeRequest,
    }),
    MapView: FakeMapView,
    QrScanner: props => <View testID="qr-scanner" {...props} />,
    DatePicker: props => <View testID="date-picker" {...props} />,
    Gradient: () => null,
    ...overrides,
  };
}
