import {buildDirectionsUrl} from './directions';

test.each([
  ['apple', 'https://maps.apple.com/?daddr=39.7647,30.5225'],
  [
    'google',
    'https://www.google.com/maps/dir/?api=1&destination=39.7647,30.5225',
  ],
] as const)('directions in %s maps', (platform, expectedUrl) => {
  expect(buildDirectionsUrl({lat: 39.7647, lng: 30.5225}, platform)).toBe(
    expectedUrl,
  );
});
