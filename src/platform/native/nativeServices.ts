import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {Platform} from 'react-native';
import {getLocales} from 'react-native-localize';

import type {PlatformServices} from '../types';
import {createConfiguration} from './configuration';
import {DatePicker} from './DatePicker';
import {documentPicker, imagePicker} from './filePickers';
import {Gradient} from './Gradient';
import {haptics} from './haptics';
import {keychain} from './keychain';
import {createLinks} from './links';
import {locationService} from './location';
import {MapView} from './MapView';
import {createNetwork} from './network';
import {createPermissions} from './permissions';
import {createPushGateway} from './pushGateway';
import {QrScanner} from './QrScanner';
import {screenReader} from './screenReader';
import {sharing} from './sharing';

interface BuildConfiguration {
  serverHost: string;
  isMapAvailable: boolean;
}

export function createNativeServices({
  serverHost,
  isMapAvailable,
}: BuildConfiguration): PlatformServices {
  const configuration = createConfiguration(serverHost);
  return {
    configuration,
    keychain,
    permissions: createPermissions(),
    location: locationService,
    haptics,
    imagePicker,
    documentPicker,
    sharing,
    links: createLinks(),
    keepAwake: {activate: activateKeepAwake, deactivate: deactivateKeepAwake},
    network: createNetwork(configuration.apiBaseUrl),
    screenReader,
    directionsPlatform: Platform.OS === 'ios' ? 'apple' : 'google',
    isMapAvailable,
    getDeviceLanguage: () => getLocales()[0]?.languageCode ?? 'tr',
    async appendFile(formData, fieldName, {uri, name, mimeType}) {
      formData.append(fieldName, {uri, name, type: mimeType});
    },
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
