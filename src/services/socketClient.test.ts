import {waitFor} from '@testing-library/react-native';

import {addCleanup} from '../../test/cleanups';
import {startTestServices} from '../../test/testServices';
import {isSessionExpired, signOut} from './session';
import {
  isSocketConnected,
  runWithSocketClosed,
  subscribeToSocketMessages,
} from './socketClient';

const waitForConnection = () =>
  waitFor(() => expect(isSocketConnected()).toBe(true));

async function startConnected() {
  const services = await startTestServices({isMember: true});
  await waitForConnection();
  return services;
}

test('a listener receives only the messages of its type', async () => {
  const {sockets} = await startConnected();
  const listener = jest.fn();
  addCleanup(subscribeToSocketMessages('passport_changed', listener));

  sockets.sendMessage('notification', {id: 'first'});
  sockets.sendMessage('passport_changed', {id: 'second'});

  expect(listener.mock.calls).toEqual([[{id: 'second'}]]);
});

test('the socket reconnects after the server closes it', async () => {
  const {sockets} = await startConnected();

  sockets.closeAll(1006);

  expect(isSocketConnected()).toBe(false);
  await waitForConnection();
});

test('close code 4401 refreshes the token and reconnects', async () => {
  const {server, sockets} = await startConnected();
  server.accounts.accessTokens.clear();

  sockets.closeAll(4401);

  await waitForConnection();
  expect(server.getRequests('post', '/api/v1/auth/refresh')).toHaveLength(1);
});

test('close code 4401 for a revoked session expires the session', async () => {
  const {server, sockets} = await startConnected();
  server.accounts.refreshTokens.clear();

  sockets.closeAll(4401);

  await waitFor(() => expect(isSessionExpired()).toBe(true));
});

test('the socket follows the network status', async () => {
  const {setOnline} = await startConnected();

  setOnline(false);
  expect(isSocketConnected()).toBe(false);

  setOnline(true);
  await waitForConnection();
});

test('the socket is closed during a runWithSocketClosed task', async () => {
  await startConnected();
  let isConnectedDuringTask: boolean | undefined;

  await runWithSocketClosed(async () => {
    isConnectedDuringTask = isSocketConnected();
  });

  expect(isConnectedDuringTask).toBe(false);
});

test('the socket reconnects after a runWithSocketClosed task fails', async () => {
  await startConnected();

  await expect(
    runWithSocketClosed(() => Promise.reject(new Error('refused'))),
  ).rejects.toThrow('refused');

  await waitForConnection();
});

describe('an idle socket', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function countReconnections(durationMs: number) {
    const listener = jest.fn();
    addCleanup(subscribeToSocketMessages('ready', listener));
    await jest.advanceTimersByTimeAsync(durationMs);
    return listener.mock.calls.length;
  }

  test('stays open while the server answers its pings', async () => {
    await startConnected();

    expect(await countReconnections(60_000)).toBe(0);
  });

  test('is replaced after it dies without a close event', async () => {
    const {sockets} = await startConnected();

    sockets.dropAll();

    expect(await countReconnections(16_000)).toBe(1);
  });
});

test('sign-out closes the socket', async () => {
  await startConnected();

  await signOut();

  expect(isSocketConnected()).toBe(false);
});
