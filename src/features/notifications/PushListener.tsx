import {useEffect, useEffectEvent, useMemo} from 'react';

import {
  notificationKeys,
  useLatestNotifications,
  useMarkRead,
  type InboxEntry,
} from '../../api/notifications';
import {usePlatform} from '../../platform/PlatformContext';
import type {PushMessage} from '../../platform/types';
import {queryClient} from '../../services/queryClient';
import {useOpenLink} from '../../services/useOpenLink';
import {useSocketMessage} from '../../services/useSocket';
import {
  recordHandledIds,
  setTrackedAccountId,
} from '../../store/notificationsSlice';
import {useAccountId} from '../../store/sessionSlice';
import {store} from '../../store/store';
import {invalidateNotifiedQueries} from './invalidation';
import {buildPushMessage, pushTransport} from './pushTransport';

/** Shows each new notification once, whether it is pushed or fetched, and opens pressed ones. */
export function PushListener() {
  const {createPushGateway, permissions} = usePlatform();
  const gateway = useMemo(
    () => createPushGateway(pushTransport),
    [createPushGateway],
  );
  const accountId = useAccountId();
  const latestEntries = useLatestNotifications();
  const markRead = useMarkRead();
  const openLink = useOpenLink();

  async function showMessage(message: PushMessage) {
    if ((await permissions.getStatus('notifications')) === 'granted') {
      await gateway.showNotification(message);
    }
  }

  const handleMessage = useEffectEvent((message: PushMessage) => {
    if (store.getState().notifications.handledIds.includes(message.id)) {
      return;
    }
    store.dispatch(recordHandledIds([message.id]));
    invalidateNotifiedQueries(message.path);
    showMessage(message).catch(error =>
      console.warn(`Failed to show the notification ${message.id}.`, error),
    );
  });

  const handleEntries = useEffectEvent((entries: InboxEntry[]) => {
    const oldestFirst = [...entries].reverse();
    // Entries that the inbox held at sign-in are recorded without being shown.
    if (store.getState().notifications.trackedAccountId === accountId) {
      oldestFirst
        .filter(entry => !entry.is_read)
        .forEach(entry => handleMessage(buildPushMessage(entry)));
    }
    store.dispatch(recordHandledIds(oldestFirst.map(entry => entry.id)));
    store.dispatch(setTrackedAccountId(accountId));
  });

  const handlePress = useEffectEvent((message: PushMessage) => {
    openLink(message.path);
    if (accountId) {
      markRead(message.id);
    }
  });

  useEffect(() => {
    if (!accountId) {
      store.dispatch(setTrackedAccountId(null));
      return;
    }
    gateway
      .registerToken()
      .catch(error => console.warn('Failed to register for push.', error));
    return gateway.subscribeToMessages(message => handleMessage(message));
  }, [gateway, accountId]);

  useEffect(
    () =>
      gateway.subscribeToOpenedNotifications(message => handlePress(message)),
    [gateway],
  );

  useEffect(() => {
    if (latestEntries) {
      handleEntries(latestEntries);
    }
  }, [latestEntries]);

  useSocketMessage('ready', () =>
    queryClient.invalidateQueries({queryKey: notificationKeys.all}),
  );

  return null;
}
