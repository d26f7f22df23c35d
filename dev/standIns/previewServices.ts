import {version} from '../../package.json';
import type {
  Keychain,
  Links,
  LocationService,
  Network,
  Permissions,
  PlatformServices,
  PushGateway,
  PushTransport,
  ScreenReader,
} from '../../src/platform/types';
import {buildAppUrl} from '../device/controls';
import {
  deviceLog,
  incomingUrls,
  openedNotifications,
  pushMessages,
} from '../device/events';
import {getSettings, settingsChanges, updateSettings} from '../device/settings';
import {DatePicker} from './DatePicker';
import {appendFile, documentPicker, imagePicker} from './files';
import {Gradient} from './Gradient';
import {MapView} from './map/MapView';
import {QrScanner} from './QrScanner';

const keychain: Keychain = {
  getItem: async key => localStorage.getItem(`keychain.${key}`),
  setItem: async (key, value) => localStorage.setItem(`keychain.${key}`, value),
  removeItem: async key => localStorage.removeItem(`keychain.${key}`),
};

const permissions: Permissions = {
  getStatus: async name => getSettings().permissions[name],
  async request(name) {
    const {permissions: statuses, promptResult} = getSettings();
    if (statuses[name] !== 'undetermined') {
      return statuses[name];
    }
    updateSettings({permissions: {...statuses, [name]: promptResult}});
    return promptResult;
  },
  async openSettings() {
    deviceLog.openedUrls.push('app-settings:');
  },
};

const locationService: LocationService = {
  async getCurrentPosition() {
    const settings = getSettings();
    if (settings.permissions.location !== 'granted' || !settings.position) {
      throw new Error('The device has no location permission or no position.');
    }
    return settings.position;
  },
};

const network: Network = {
  subscribeToStatus(listener) {
    listener(getSettings().isOnline);
    return settingsChanges.subscribe(({isOnline}) => {
      if (isOnline !== undefined) {
        listener(isOnline);
      }
    });
  },
};

/** A browser does not reveal whether a screen reader is running. */
const screenReader: ScreenReader = {
  subscribeToStatus(listener) {
    listener(false);
    return () => undefined;
  },
};

function createLinks(launchPath: string): Links {
  return {
    async openUrl(url) {
      deviceLog.openedUrls.push(url);
    },
    getInitialUrl: async () =>
      launchPath === '/' ? null : buildAppUrl(launchPath),
    subscribeToUrls: incomingUrls.subscribe,
  };
}

/** Delivers the server's messages and those fired from the panel or a test. */
function createPushGateway(transport: PushTransport): PushGateway {
  return {
    registerToken: () => transport.connect(),
    subscribeToMessages(listener) {
      const unsubscribeFromServer = transport.subscribeToMessages(listener);
      const unsubscribeFromDevice = pushMessages.subscribe(listener);
      return () => {
        unsubscribeFromServer();
        unsubscribeFromDevice();
      };
    },
    async showNotification(message) {
      if (getSettings().permissions.notifications === 'granted') {
        deviceLog.shownNotifications.push(message);
      }
    },
    subscribeToOpenedNotifications: openedNotifications.subscribe,
  };
}

export function createPreviewServices(launchPath: string): PlatformServices {
  return {
    configuration: {
      apiBaseUrl: window.previewApiBaseUrl,
      appLinkOrigin: window.previewApiBaseUrl,
      appVersion: version,
    },
    keychain,
    permissions,
    location: locationService,
    haptics: {trigger: feedback => deviceLog.haptics.push(feedback)},
    imagePicker,
    documentPicker,
    sharing: {
      async shareText(message) {
        deviceLog.sharedTexts.push(message);
      },
      async shareFile(file) {
        deviceLog.sharedFiles.push(file);
      },
    },
    links: createLinks(launchPath),
    keepAwake: {
      activate() {
        deviceLog.isKeptAwake = true;
      },
      deactivate() {
        deviceLog.isKeptAwake = false;
      },
    },
    network,
    screenReader,
    directionsPlatform: 'google',
    isMapAvailable: getSettings().isMapAvailable,
    getDeviceLanguage: () => getSettings().language,
    appendFile,
    createPushGateway,
    createBillingGateway: transport => ({
      requestUpgrade: order => transport.createUpgradeRequest(order),
    }),
    MapView,
    QrScanner,
    DatePicker,
    Gradient,
  };
}
