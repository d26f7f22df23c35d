import {useQuery} from '@tanstack/react-query';

import {i18n} from '../i18n/i18n';
import {useIsMember} from '../store/sessionSlice';
import {api, buildRequest, type Schemas} from './client';
import {
  defineWrite,
  onWrite,
  useOptimisticQuery,
  useQueuedWrite,
} from './queuedWrites';
import {useCursorQuery} from './useCursorQuery';

export type InboxEntry = Schemas['InboxEntry'];

interface MarkReadInput {
  notificationId: string;
  /** The unread count once this write is applied. */
  remainingCount: number;
}

const REFETCH_INTERVAL_MS = 60_000;

export const notificationKeys = {
  all: ['notifications'] as const,
  inbox: ['notifications', 'inbox'] as const,
  latest: ['notifications', 'latest'] as const,
  unreadCount: ['notifications', 'unreadCount'] as const,
};

const markReadWrite = defineWrite(
  'notifications.markRead',
  ({notificationId}: MarkReadInput) => ({
    request: buildRequest('post', '/api/v1/me/notifications/read', {
      body: {notification_ids: [notificationId]},
    }),
    description: i18n.t('notifications:writes.markRead'),
    resourceKey: `notification:${notificationId}`,
    invalidates: [notificationKeys.all],
  }),
);

const markAllReadWrite = defineWrite(
  'notifications.markAllRead',
  (newestEntry: Pick<InboxEntry, 'id' | 'created_at'>) => ({
    request: buildRequest('post', '/api/v1/me/notifications/read-all', {
      body: {newest_notification_id: newestEntry.id},
    }),
    description: i18n.t('notifications:writes.markAllRead'),
    resourceKey: `notification:${newestEntry.id}`,
    invalidates: [notificationKeys.all],
  }),
);

const inboxUpdates = [
  onWrite(markReadWrite, (entries: InboxEntry[], {notificationId}) =>
    entries.map(entry =>
      entry.id === notificationId ? {...entry, is_read: true} : entry,
    ),
  ),
  onWrite(markAllReadWrite, (entries: InboxEntry[], newestEntry) =>
    entries.map(entry =>
      Date.parse(entry.created_at) <= Date.parse(newestEntry.created_at)
        ? {...entry, is_read: true}
        : entry,
    ),
  ),
];

const unreadCountUpdates = [
  onWrite(markReadWrite, (count: number, {remainingCount}) =>
    Math.min(count, remainingCount),
  ),
  onWrite(markAllReadWrite, (): number => 0),
];

export function useInbox() {
  return useCursorQuery(
    {
      queryKey: notificationKeys.inbox,
      fetchPage: (cursor, signal) =>
        api.get('/api/v1/me/notifications', {query: {cursor}, signal}),
      enabled: useIsMember(),
      staleTime: 0,
      refetchInterval: REFETCH_INTERVAL_MS,
    },
    inboxUpdates,
  );
}

/** The inbox's first page, which reveals the messages that the socket missed. */
export function useLatestNotifications(): InboxEntry[] | undefined {
  return useQuery({
    queryKey: notificationKeys.latest,
    queryFn: async ({signal}) =>
      (await api.get('/api/v1/me/notifications', {query: {}, signal})).results,
    enabled: useIsMember(),
    staleTime: 0,
    refetchInterval: REFETCH_INTERVAL_MS,
    meta: {persistence: 'never'},
  }).data;
}

/** Zero for a guest, and until the count has loaded. */
export function useUnreadCount(): number {
  const {data} = useOptimisticQuery(
    {
      queryKey: notificationKeys.unreadCount,
      queryFn: async ({signal}) =>
        (await api.get('/api/v1/me/notifications/unread-count', {signal}))
          .unread_count,
      enabled: useIsMember(),
      staleTime: 0,
      refetchInterval: REFETCH_INTERVAL_MS,
    },
    unreadCountUpdates,
  );
  return data ?? 0;
}

/** Returns a function that marks one unread notification as read. */
export function useMarkRead(): (notificationId: string) => Promise<void> {
  const markRead = useQueuedWrite(markReadWrite);
  const remainingCount = Math.max(useUnreadCount() - 1, 0);
  return notificationId => markRead({notificationId, remainingCount});
}

export function useMarkAllRead() {
  return useQueuedWrite(markAllReadWrite);
}
