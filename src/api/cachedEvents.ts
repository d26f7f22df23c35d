import type {InfiniteData} from '@tanstack/react-query';

import {queryClient} from '../services/queryClient';
import {eventKeys, type EventSummary} from './events';
import {type Feed, feedKeys} from './feed';

/**
 * Returns the events in every cached calendar range and feed that end after
 * `now`, ordered by start. Each is the copy that was fetched last.
 */
export function listCachedEvents(now: Date): EventSummary[] {
  const ranges = queryClient
    .getQueriesData<InfiniteData<{results: EventSummary[]}>>({
      queryKey: eventKeys.lists,
    })
    .map(([queryKey, data]) => ({
      queryKey,
      events: data?.pages.flatMap(page => page.results),
    }));
  const feeds = queryClient
    .getQueriesData<Feed>({queryKey: feedKeys.all})
    .map(([queryKey, data]) => ({queryKey, events: data?.events}));

  const eventsById = new Map(
    [...ranges, ...feeds]
      .map(({queryKey, events = []}) => ({
        events,
        fetchedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0,
      }))
      .sort((first, second) => first.fetchedAt - second.fetchedAt)
      .flatMap(({events}) => events.map(event => [event.id, event] as const)),
  );
  return [...eventsById.values()]
    .filter(event => new Date(event.ends_at) > now)
    .sort(
      (first, second) =>
        Date.parse(first.starts_at) - Date.parse(second.starts_at),
    );
}
