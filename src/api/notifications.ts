import {useQuery} from '@tanstack/react-query';

import {useIsMember} from '../store/sessionSlice';
import {api} from './client';

const REFETCH_INTERVAL_MS = 60_000;

export const notificationKeys = {
  unreadCount: ['notifications', 'unreadCount'] as const,
};

/** Zero for a guest, and until the count has loaded. */
export function useUnreadCount(): number {
  const {data} = useQuery({
    queryKey: notificationKeys.unreadCount,
    queryFn: ({signal}) =>
      api.get('/api/v1/me/notifications/unread-count', {signal}),
    enabled: useIsMember(),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
  return data?.unread_count ?? 0;
}
