import NetInfo from '@react-native-community/netinfo';

import type {Network} from '../types';

export function createNetwork(apiBaseUrl: string): Network {
  // NetInfo would otherwise probe a third party's address.
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/api/v1/health`,
    reachabilityTest: async response => response.status === 200,
  });
  return {
    // `null` means not yet known, which must not hold back the first requests.
    subscribeToStatus: listener =>
      NetInfo.addEventListener(({isConnected, isInternetReachable}) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
