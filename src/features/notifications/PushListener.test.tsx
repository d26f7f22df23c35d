import {act, waitFor} from '@testing-library/react-native';

import {handle} from '../../../dev/inMemoryServer/handlers';
import {renderWithProviders} from '../../../test/renderWithProviders';
import {contestKeys} from '../../api/contest';
import type {InboxEntry} from '../../api/notifications';
import type {PushTransport} from '../../platform/types';
import {queryClient} from '../../services/queryClient';
import {isSocketConnected} from '../../services/socketClient';
import {store} from '../../store/store';
import {PushListener} from './PushListener';

function buildEntry(id: string, changes?: Partial<InboxEntry>): InboxEntry {
  return {
    id,
    kind: 'contest_started',
    title: 'A new season has started',
    body: 'Five questions.',
    link: '/contest',
    image: null,
    is_read: false,
    created_at: '2027-01-11T09:00:00Z',
    ...changes,
  };
}

async function renderListener(inbox: InboxEntry[] = []) {
  const shownIds: string[] = [];
  const createPushGateway = (transport: PushTransport) => ({
    registerToken: transport.connect,
    subscribeToMessages: transport.subscribeToMessages,
    showNotification: async ({id}: {id: string}) => {
      shownIds.push(id);
    },
    subscribeToOpenedNotifications: () => () => {},
  });
  const {sockets} = await renderWithProviders(<PushListener />, {
    isMember: true,
    platform: {createPushGateway},
    handlers: [
      handle('get', '/api/v1/me/notifications', () => ({
        results: [...inbox],
        next_cursor: null,
      })),
    ],
  });
  await waitFor(() => {
    expect(isSocketConnected()).toBe(true);
    expect(store.getState().notifications.trackedAccountId).not.toBeNull();
  });

  async function sendSocketMessage(type: string, payload?: InboxEntry) {
    await act(async () => sockets.sendMessage(type, payload));
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  }
  return {inbox, shownIds, sendSocketMessage};
}

test('a message that is pushed and then fetched is shown once', async () => {
  const {inbox, shownIds, sendSocketMessage} = await renderListener();
  inbox.unshift(buildEntry('pushed'));

  await sendSocketMessage('notification', buildEntry('pushed'));

  expect(shownIds).toEqual(['pushed']);
});

test('messages that the socket missed are shown after a reconnect, oldest first', async () => {
  const {inbox, shownIds, sendSocketMessage} = await renderListener();
  inbox.unshift(buildEntry('newer'), buildEntry('older'));

  await sendSocketMessage('ready');

  await waitFor(() => expect(shownIds).toEqual(['older', 'newer']));
});

test('a message that was read on another phone is not shown', async () => {
  const {inbox, shownIds, sendSocketMessage} = await renderListener();
  inbox.unshift(buildEntry('unread'), buildEntry('read', {is_read: true}));

  await sendSocketMessage('ready');

  await waitFor(() => expect(shownIds).toEqual(['unread']));
});

test('messages from before the sign-in are not shown', async () => {
  const {shownIds, sendSocketMessage} = await renderListener([
    buildEntry('earlier'),
  ]);

  await sendSocketMessage('ready');

  expect(shownIds).toEqual([]);
});

test('a message invalidates the data behind its link', async () => {
  const {sendSocketMessage} = await renderListener();
  queryClient.setQueryData(contestKeys.all, {live_season: null});

  await sendSocketMessage('notification', buildEntry('pushed'));

  expect(queryClient.getQueryState(contestKeys.all)?.isInvalidated).toBe(true);
});
