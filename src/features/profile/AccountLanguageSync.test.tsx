import {act, waitFor} from '@testing-library/react-native';

import {renderWithProviders} from '../../../test/renderWithProviders';
import {MEMBER_EMAIL} from '../../../test/testServices';
import {updatePreferences} from '../../store/preferencesSlice';
import {store} from '../../store/store';
import {AccountLanguageSync} from './AccountLanguageSync';

test('a language that changed while the app was closed is sent at launch', async () => {
  const {server} = await renderWithProviders(<AccountLanguageSync />, {
    isMember: true,
    platform: {getDeviceLanguage: () => 'tr'},
    preferences: {lastAppliedLanguage: 'en'},
  });

  await waitFor(() =>
    expect(server.accounts.getOrCreateAccount(MEMBER_EMAIL).language).toBe(
      'tr',
    ),
  );
});

test('a language chosen in the settings is sent', async () => {
  const {server} = await renderWithProviders(<AccountLanguageSync />, {
    isMember: true,
  });

  await act(async () => {
    store.dispatch(updatePreferences({language: 'tr'}));
  });

  await waitFor(() =>
    expect(server.accounts.getOrCreateAccount(MEMBER_EMAIL).language).toBe(
      'tr',
    ),
  );
});

test('a launch in an unchanged language keeps the one set on another phone', async () => {
  const {server} = await renderWithProviders(<AccountLanguageSync />, {
    isMember: true,
    account: {language: 'tr'},
    preferences: {lastAppliedLanguage: 'en'},
  });

  expect(store.getState().writeQueue.writes).toEqual([]);
  expect(server.accounts.getOrCreateAccount(MEMBER_EMAIL).language).toBe('tr');
});
