import {useMemo} from 'react';
import {useEventDays, useEvents} from '../../api/events';
import {listCachedEvents} from '../../api/cachedEvents';
import {useIsOnline} from '../../services/connectivity';
import {getServerNow} from '../../services/serverClock';
import type {EventType} from '../../theme/visuals';
import {buildAgenda} from './agenda';
import type {DateRange} from './calendarRanges';

/** Returns the agenda of `range` from whatever the cache holds, or undefined if that is nothing. */
function buildCachedAgenda(range: DateRange, type: EventType | undefined) {
  const events = listCachedEvents(getServerNow()).filter(
    event => !type || event.type === type,
  );
  const rows = buildAgenda(events, range, false);
  return rows.length > 0 ? rows : undefined;
}

/**
 * Returns the rows of `listRange` and the days of `pageRange` that have an event.
 * Offline, a range that was never fetched is built from cached events and `isPartial`.
 */
export function useAgenda(
  listRange: DateRange,
  pageRange: DateRange,
  type: EventType | undefined,
) {
  const isOffline = !useIsOnline();
  const daysQuery = useEventDays({...pageRange, type});
  const eventsQuery = useEvents({...listRange, type});
  const {data: events, hasNextPage} = eventsQuery;

  const rows = useMemo(() => {
    if (events) {
      return buildAgenda(events, listRange, hasNextPage);
    }
    return isOffline ? buildCachedAgenda(listRange, type) : undefined;
  }, [events, listRange, hasNextPage, isOffline, type]);
  const eventDays =
    isOffline && !daysQuery.data
      ? buildCachedAgenda(pageRange, type)?.map(row => row.day)
      : daysQuery.data?.days;

  return {
    rows,
    eventDays,
    isPartial: !events && rows !== undefined,
    eventsQuery,
    refetchDays: daysQuery.refetch,
  };
}
