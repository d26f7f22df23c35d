import Geolocation from 'react-native-geolocation-service';

import {locationService} from './location';

jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
}));

test('a fix gives its coordinates', async () => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({coords: {latitude: 39.77, longitude: 30.52}}),
  );

  expect(await locationService.getCurrentPosition({canPrompt: false})).toEqual({
    lat: 39.77,
    lng: 30.52,
  });
});

test('a denied permission rejects', async () => {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({code: 1, message: 'Location permission denied'}),
  );

  await expect(
    locationService.getCurrentPosition({canPrompt: false}),
  ).rejects.toThrow('denied');
});

test.each([true, false])(
  'the system dialog follows canPrompt: %s',
  canPrompt => {
    Geolocation.getCurrentPosition.mockReset();

    locationService.getCurrentPosition({canPrompt});

    const [, , options] = Geolocation.getCurrentPosition.mock.lastCall;
    expect(options.showLocationDialog).toBe(canPrompt);
  },
);
