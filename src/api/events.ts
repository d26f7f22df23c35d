import {keepPreviousData, useQuery} from '@tanstack/react-query';

import {buildApiUrl} from '../services/httpClient';
import type {EventType} from '../theme/visuals';
import {api, type Schemas} from './client';
import {useCursorQuery} from './useCursorQuery';

export type EventSummary = Schemas['EventSummary'];

/** Inclusive `yyyy-MM-dd` city dates. */
interface EventRange {
  start_date: string;
  end_date: string;
  type?: EventType;
}

export const eventKeys = {
  all: ['events'] as const,
  lists: ['events', 'list'] as const,
  list: (range: EventRange) => ['events', 'list', range] as const,
  days: (range: EventRange) => ['events', 'days', range] as const,
  detail: (eventId: string) => ['events', 'detail', eventId] as const,
};

export function useEvents(range: EventRange) {
  return useCursorQuery({
    queryKey: eventKeys.list(range),
    fetchPage: (cursor, signal) =>
      api.get('/api/v1/events', {query: {...range, cursor}, signal}),
  });
}

/** The dates in `range` that have an event. */
export function useEventDays(range: EventRange) {
  return useQuery({
    queryKey: eventKeys.days(range),
    queryFn: ({signal}) =>
      api.get('/api/v1/event-days', {query: range, signal}),
    placeholderData: keepPreviousData,
  });
}

export function useEvent(eventId: string) {
  return useQuery({
    queryKey: eventKeys.detail(eventId),
    queryFn: ({signal}) =>
      api.get('/api/v1/events/{event_id}', {path: {event_id: eventId}, signal}),
  });
}

export function getEventCalendarUrl(eventId: string): string {
  return buildApiUrl(`/api/v1/events/${eventId}/calendar.ics`);
}

export function getCityCalendarUrl(): string {
  return buildApiUrl('/api/v1/calendar.ics');
}
