import {formatDistance, getDistanceMeters} from './distance';

test('one degree of latitude is about 111 km', () => {
  expect(getDistanceMeters({lat: 39, lng: 30}, {lat: 40, lng: 30})).toBeCloseTo(
    111195,
    0,
  );
});

test('one degree of longitude at 60° is half as long', () => {
  expect(getDistanceMeters({lat: 60, lng: 30}, {lat: 60, lng: 31})).toBeCloseTo(
    55597,
    0,
  );
});

test.each([
  [648, 'en', '650 m'],
  [996, 'en', '1 km'],
  [1240, 'tr', '1,2 km'],
  [14400, 'en', '14 km'],
] as const)('formatDistance(%p, %p) is %p', (meters, language, expected) => {
  expect(formatDistance(meters, language)).toBe(expected);
});
