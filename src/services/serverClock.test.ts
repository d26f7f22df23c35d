import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  getServerNow,
  recordServerTime,
  restoreServerClock,
} from './serverClock';

const PHONE_TIME = Date.parse('2027-05-10T12:00:00Z');

beforeEach(async () => {
  jest.spyOn(Date, 'now').mockReturnValue(PHONE_TIME);
  await AsyncStorage.clear();
  await restoreServerClock();
});

afterEach(() => jest.restoreAllMocks());

function recordOffset(offsetMs: number, roundTripMs = 0) {
  recordServerTime({
    serverTime: PHONE_TIME + offsetMs,
    precisionMs: 0,
    requestedAt: PHONE_TIME - roundTripMs,
  });
}

test('a phone clock that is five minutes slow is corrected', () => {
  recordOffset(300_000);

  expect(getServerNow().toISOString()).toBe('2027-05-10T12:05:00.000Z');
});

test('a slow response does not degrade a consistent offset', () => {
  recordOffset(300_000);

  recordOffset(291_000, 10_000);

  expect(getServerNow().toISOString()).toBe('2027-05-10T12:05:00.000Z');
});

test('the offset survives a restart', async () => {
  recordOffset(-60_000);

  await restoreServerClock();

  expect(getServerNow().toISOString()).toBe('2027-05-10T11:59:00.000Z');
});
