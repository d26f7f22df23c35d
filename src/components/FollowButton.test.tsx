import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {venueTarget} from '../../dev/inMemoryServer/fixtures';
import {handle} from '../../dev/inMemoryServer/handlers';
import {renderWithProviders} from '../../test/renderWithProviders';
import {accountKeys} from '../api/account';
import {queryClient} from '../services/queryClient';
import {FollowButton} from './FollowButton';

async function renderFollowButton() {
  let venueIds: string[] = [];
  const services = await renderWithProviders(
    <FollowButton venue={venueTarget.summary} />,
    {
      isMember: true,
      handlers: [
        handle('get', '/api/v1/me/followed-venue-ids', () => ({
          venue_ids: venueIds,
        })),
        handle('put', '/api/v1/me/follows/{venue_id}', () => {
          venueIds = [venueTarget.summary.id];
        }),
        handle('delete', '/api/v1/me/follows/{venue_id}', () => {
          venueIds = [];
        }),
      ],
    },
  );
  await waitFor(() =>
    expect(queryClient.getQueryData(accountKeys.me)).toBeDefined(),
  );
  return services;
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', {name}));
}

test('accepting the offer at the first Follow gives email consent', async () => {
  const {server} = await renderFollowButton();

  await pressButton('Follow');
  await pressButton('Email me');

  await waitFor(() =>
    expect(server.getRequests('patch', '/api/v1/me')).toMatchObject([
      {body: {notify_email: true}},
    ]),
  );
});

test('a declined offer is not repeated', async () => {
  await renderFollowButton();
  await pressButton('Follow');
  await pressButton('Only in the app');
  await pressButton('Following');

  await pressButton('Follow');

  await screen.findByRole('button', {name: 'Following'});
  expect(screen.queryByText('Email me')).toBeNull();
});
