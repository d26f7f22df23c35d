import type {QueryKey} from '@tanstack/react-query';

import {campaignKeys} from '../../api/campaigns';
import {contestKeys} from '../../api/contest';
import {eventKeys} from '../../api/events';
import {favouriteKeys} from '../../api/favourites';
import {feedKeys} from '../../api/feed';
import {notificationKeys} from '../../api/notifications';
import {venueKeys} from '../../api/venues';
import {weeklyPickKeys} from '../../api/weeklyPicks';
import {queryClient} from '../../services/queryClient';

/** By the first segment of a broadcast's link. Many phones refetch these at once. */
const BROADCAST_QUERY_KEYS: Record<string, QueryKey[]> = {
  campaigns: [campaignKeys.all, feedKeys.all, venueKeys.details],
  events: [eventKeys.all, feedKeys.all, venueKeys.details, favouriteKeys.all],
  contest: [contestKeys.all, feedKeys.all],
  'weekly-picks': [weeklyPickKeys.all],
};

/**
 * Refreshes the inbox and the data behind `path`. A personal notification, such
 * as a new role or plan, can change any screen and so invalidates every query.
 */
export function invalidateNotifiedQueries(path: string): void {
  const queryKeys = BROADCAST_QUERY_KEYS[path.split('/')[1] ?? ''];
  if (!queryKeys) {
    queryClient.invalidateQueries();
    return;
  }
  for (const queryKey of [notificationKeys.all, ...queryKeys]) {
    queryClient.invalidateQueries({queryKey});
  }
}
