import {act, screen, userEvent} from '@testing-library/react-native';

import {renderWithProviders} from '../../test/renderWithProviders';
import {ApiError, createNetworkError} from '../services/ApiError';
import {QueryBoundary} from './QueryBoundary';
import {Text} from './Text';

const NETWORK_ERROR = createNetworkError('network_error', 'Network Error');

async function renderBoundary(state: object) {
  const query = {
    data: undefined as string | undefined,
    error: null,
    isFetching: false,
    refetch: jest.fn(),
    ...state,
  };
  await renderWithProviders(
    <QueryBoundary query={query} skeleton={<Text>Skeleton</Text>}>
      {data => <Text>{data}</Text>}
    </QueryBoundary>,
  );
  return query;
}

afterEach(() => jest.useRealTimers());

test('cached data is shown despite a failed refetch', async () => {
  await renderBoundary({data: 'Latte', error: NETWORK_ERROR});

  expect(screen.getByText('Latte')).toBeOnTheScreen();
});

test('an error without data offers a retry', async () => {
  const query = await renderBoundary({error: NETWORK_ERROR});

  await userEvent.press(screen.getByRole('button', {name: 'Try again'}));

  expect(query.refetch).toHaveBeenCalledTimes(1);
});

test('cached data is hidden once the server says that it is gone', async () => {
  const error = new ApiError({status: 404, code: 'not_found', message: ''});

  await renderBoundary({data: 'Latte', error});

  expect(screen.getByText('No longer available')).toBeOnTheScreen();
});

test('a member query asks a guest to sign in', async () => {
  await renderBoundary({isEnabled: false});

  expect(screen.getByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
});

test('the skeleton gives way to a retry after 15 seconds', async () => {
  jest.useFakeTimers();
  await renderBoundary({isFetching: true});
  await act(() => jest.advanceTimersByTime(14_999));
  expect(screen.getByText('Skeleton')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTime(1));

  expect(screen.getByRole('button', {name: 'Try again'})).toBeOnTheScreen();
});
