import {act, screen, userEvent} from '@testing-library/react-native';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {enqueueWrite} from '../../../services/writeQueue/writeQueue';
import {SignOutRow} from './SignOutRow';

test('sign-out warns about a pending write', async () => {
  const {setOnline} = await renderWithProviders(<SignOutRow />, {
    isMember: true,
  });
  await act(() => setOnline(false));
  await act(() =>
    enqueueWrite({
      type: 'account.update',
      input: {},
      request: {method: 'patch', url: '/api/v1/me', body: {}},
      description: 'Edit the profile',
      resourceKey: 'account',
      dependsOn: [],
      invalidates: [],
      uploads: [],
    }),
  );

  await userEvent.press(screen.getByRole('button', {name: /Sign out/}));

  expect(
    await screen.findByText(/^1 change hasn’t been sent/),
  ).toBeOnTheScreen();
});
