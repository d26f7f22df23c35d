import {
  checkMultiple,
  checkNotifications,
  requestMultiple,
} from 'react-native-permissions';

import {createPermissions} from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('the library status %s is %s', async (libraryStatus, expected) => {
  checkMultiple.mockResolvedValue({camera: libraryStatus});

  expect(await createPermissions().getStatus('camera')).toBe(expected);
});

test('the approximate location alone counts as granted', async () => {
  requestMultiple.mockResolvedValue({fine: 'denied', coarse: 'granted'});

  expect(await createPermissions().request('location')).toBe('granted');
});

test('a refusal stays denied although Android reports it as requestable', async () => {
  const permissions = createPermissions();
  requestMultiple.mockResolvedValue({camera: 'denied'});
  checkMultiple.mockResolvedValue({camera: 'denied'});

  await permissions.request('camera');

  expect(await permissions.getStatus('camera')).toBe('denied');
});

test('blocked notifications are denied', async () => {
  checkNotifications.mockResolvedValue({status: 'blocked', settings: {}});

  expect(await createPermissions().getStatus('notifications')).toBe('denied');
});
