import {act, screen, userEvent, waitFor} from '@testing-library/react-native';

import {ErrorResponse, handle} from '../../dev/inMemoryServer/handlers';
import {renderWithProviders} from '../../test/renderWithProviders';
import {Button} from '../components/Button';
import {queryClient} from '../services/queryClient';
import {store} from '../store/store';
import {useAccount, useUpdateAccount} from './account';

function RenameButton() {
  const account = useAccount().data;
  const updateAccount = useUpdateAccount();
  return (
    <Button
      label={account?.display_name ?? 'Loading'}
      onPress={() => updateAccount({display_name: 'Ece Kaya'})}
    />
  );
}

async function renderButton() {
  const services = await renderWithProviders(<RenameButton />, {
    isMember: true,
  });
  const button = await screen.findByRole('button', {name: 'Deniz Aksoy'});
  return {...services, rename: () => userEvent.press(button)};
}

const waitForStatus = (status: string) =>
  waitFor(() =>
    expect(store.getState().writeQueue.writes[0]?.status).toBe(status),
  );

test('a pending write stays visible across a refetch', async () => {
  const {platform, rename} = await renderButton();
  await act(() => platform.setOnline(false));
  await rename();

  await act(() => queryClient.refetchQueries());

  expect(await screen.findByText('Ece Kaya')).toBeOnTheScreen();
});

test('a sent write stays visible when the refetch after it fails', async () => {
  const {server, rename} = await renderButton();
  server.shouldDropResponse = ({method}) => method === 'get';

  await rename();
  await waitForStatus('sent');

  expect(screen.getByText('Ece Kaya')).toBeOnTheScreen();
});

test('a refused write is no longer applied', async () => {
  const {server, rename} = await renderButton();
  server.addHandlers(
    handle('patch', '/api/v1/me', () => {
      throw new ErrorResponse(400, 'validation_failed');
    }),
  );

  await rename();
  await waitForStatus('failed');

  expect(screen.getByText('Deniz Aksoy')).toBeOnTheScreen();
});
