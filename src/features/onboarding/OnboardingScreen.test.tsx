import {act, screen, userEvent, waitFor} from '@testing-library/react-native';

import {renderWithProviders} from '../../../test/renderWithProviders';
import {api} from '../../api/client';
import {store} from '../../store/store';

async function completeStepsAsMember() {
  const {navigation} = await renderWithProviders(<></>, {
    isMember: true,
    account: {interests: ['music']},
    preferences: {isOnboardingComplete: false},
  });
  await act(() => navigation.navigate('Onboarding'));
  await userEvent.press(screen.getByRole('checkbox', {name: 'Coffee'}));
  await userEvent.press(screen.getByRole('button', {name: /Continue/}));
  await userEvent.press(screen.getByRole('button', {name: 'Not now'}));
}

test('a member is not asked to sign in', async () => {
  await completeStepsAsMember();

  expect(store.getState().preferences.isOnboardingComplete).toBe(true);
});

test('the interests that a member picks are added to the account', async () => {
  await completeStepsAsMember();

  await waitFor(async () =>
    expect((await api.get('/api/v1/me')).interests).toEqual([
      'music',
      'coffee',
    ]),
  );
});
