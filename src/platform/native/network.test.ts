import NetInfo from '@react-native-community/netinfo';

import {createNetwork} from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('reachability is probed at the health route', () => {
  createNetwork('https://damga.test');

  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(
    'https://damga.test/api/v1/health',
  );
});

test.each([
  [{isConnected: true, isInternetReachable: true}, true],
  [{isConnected: true, isInternetReachable: null}, true],
  [{isConnected: true, isInternetReachable: false}, false],
  [{isConnected: false, isInternetReachable: null}, false],
])('the state %j gives the online status %s', (state, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation(onChange => onChange(state));

  createNetwork('https://damga.test').subscribeToStatus(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
