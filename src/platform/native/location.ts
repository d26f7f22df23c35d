import Geolocation from 'react-native-geolocation-service';

import type {LocationService} from '../types';

export const locationService: LocationService = {
  getCurrentPosition: ({canPrompt}) =>
    new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
        ({code, message}) =>
          reject(new Error(`Location error ${code}: ${message}`)),
        {
          accuracy: {android: 'balanced', ios: 'hundredMeters'},
          maximumAge: 60_000,
          timeout: 15_000,
          showLocationDialog: canPrompt,
          // Otherwise Android gives no fix while Google's location accuracy is off.
          forceRequestLocation: true,
        },
      );
    }),
};
