import {Platform} from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  type PermissionStatus as LibraryStatus,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import type {PermissionName, Permissions, PermissionStatus} from '../types';

function listSystemPermissions(name: 'camera' | 'location') {
  const {ANDROID, IOS} = PERMISSIONS;
  if (Platform.OS === 'ios') {
    return [name === 'camera' ? IOS.CAMERA : IOS.LOCATION_WHEN_IN_USE];
  }
  // Android lets the user grant the approximate location alone.
  return name === 'camera'
    ? [ANDROID.CAMERA]
    : [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
}

async function checkStatuses(name: PermissionName): Promise<LibraryStatus[]> {
  return name === 'notifications'
    ? [(await checkNotifications()).status]
    : Object.values(await checkMultiple(listSystemPermissions(name)));
}

async function requestStatuses(name: PermissionName): Promise<LibraryStatus[]> {
  return name === 'notifications'
    ? [(await requestNotifications(['alert', 'badge', 'sound'])).status]
    : Object.values(await requestMultiple(listSystemPermissions(name)));
}

export function createPermissions(): Permissions {
  // Android reports a refused permission like one that was never requested.
  const requestedNames = new Set<PermissionName>();

  function convertStatuses(
    name: PermissionName,
    statuses: LibraryStatus[],
  ): PermissionStatus {
    if (statuses.includes('granted') || statuses.includes('limited')) {
      return 'granted';
    }
    const canPrompt = statuses.includes('denied') && !requestedNames.has(name);
    return canPrompt ? 'undetermined' : 'denied';
  }

  return {
    getStatus: async name => convertStatuses(name, await checkStatuses(name)),
    async request(name) {
      const statuses = await requestStatuses(name);
      requestedNames.add(name);
      return convertStatuses(name, statuses);
    },
    openSettings: () => openSettings('application'),
  };
}
