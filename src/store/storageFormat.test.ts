import AsyncStorage from '@react-native-async-storage/async-storage';
import {waitFor} from '@testing-library/react-native';

import storedValues from '../../test/storageFormat1.json';
import {startTestServices} from '../../test/testServices';
import {store} from './store';

/** Installed phones hold this format. Never edit the fixture: migrate from it. */
async function startFromFormat1() {
  const services = await startTestServices({
    isMember: true,
    account: {id: 'member0000000000'},
  });
  for (const [key, value] of Object.entries(storedValues)) {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  }
  await services.restart();
  return services;
}

test('a pending write in format 1 is sent with its photo and its idempotency key', async () => {
  const {server} = await startFromFormat1();

  await waitFor(() =>
    expect(server.requests).toMatchObject([
      {path: '/api/v1/uploads'},
      {
        path: '/api/v1/me/reviews/venue/koprubasi0000000',
        body: {stars: 4, text: 'Salep harika', photo_ids: ['photo00000000000']},
        idempotencyKey: 'pending000000000',
      },
    ]),
  );
});

test('a failed write in format 1 keeps its input and its error', async () => {
  await startFromFormat1();

  expect(store.getState().writeQueue.writes[0]).toMatchObject({
    status: 'failed',
    request: {body: {display_name: 'Deniz Yıldız'}},
    error: {code: 'server_error'},
  });
});

test('preferences in format 1 keep the allergen exclusions', async () => {
  await startFromFormat1();

  expect(store.getState().preferences.allergenExclusions).toEqual(['peanuts']);
});
