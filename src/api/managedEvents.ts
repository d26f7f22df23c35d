import {i18n} from '../i18n/i18n';
import {useIsMember} from '../store/sessionSlice';
import {api, buildRequest, type Schemas} from './client';
import {eventKeys} from './events';
import {feedKeys} from './feed';
import type {ListPeriod} from './listUpdates';
import {buildPeriodUpdates} from './periodUpdates';
import {defineWrite, useQueuedWrite} from './queuedWrites';
import {useCursorQuery} from './useCursorQuery';
import {venueKeys} from './venues';

/** A `business_id` of null marks a city event, which editors manage. */
export type ManagedEvent = Schemas['ManagedEvent'];

const managedEventKeys = {
  all: (businessId: string | null) => ['managedEvents', businessId] as const,
};

function buildWriteScope({id, business_id: businessId}: ManagedEvent) {
  return {
    resourceKey: `event:${id}`,
    invalidates: [
      managedEventKeys.all(businessId),
      eventKeys.all,
      feedKeys.all,
      ...(businessId ? [venueKeys.detail(businessId)] : []),
    ],
  };
}

function buildEventBody(event: ManagedEvent) {
  return {
    title: event.title,
    description: event.description,
    type: event.type,
    start_date: event.start_date,
    start_time: event.start_time,
    end_date: event.end_date,
    end_time: event.end_time,
    venue_name: event.venue_name,
    address: event.address,
    lat: event.lat,
    lng: event.lng,
    photo_id: event.photo?.id ?? null,
  };
}

function buildCreateRequest(event: ManagedEvent) {
  const body = {...buildEventBody(event), id: event.id};
  return event.business_id
    ? buildRequest('post', '/api/v1/businesses/{business_id}/events', {
        path: {business_id: event.business_id},
        body,
      })
    : buildRequest('post', '/api/v1/admin/events', {body});
}

function buildUpdateRequest(event: ManagedEvent) {
  const body = {...buildEventBody(event), base_version: event.version};
  return event.business_id
    ? buildRequest(
        'put',
        '/api/v1/businesses/{business_id}/events/{event_id}',
        {
          path: {business_id: event.business_id, event_id: event.id},
          body,
        },
      )
    : buildRequest('put', '/api/v1/admin/events/{event_id}', {
        path: {event_id: event.id},
        body,
      });
}

function buildCancelRequest(event: ManagedEvent) {
  return event.business_id
    ? buildRequest(
        'post',
        '/api/v1/businesses/{business_id}/events/{event_id}/cancel',
        {
          path: {business_id: event.business_id, event_id: event.id},
        },
      )
    : buildRequest('post', '/api/v1/admin/events/{event_id}/cancel', {
        path: {event_id: event.id},
      });
}

export const saveEventWrite = defineWrite(
  'events.save',
  ({event, isNew}: {event: ManagedEvent; isNew: boolean}) => ({
    ...buildWriteScope(event),
    request: isNew ? buildCreateRequest(event) : buildUpdateRequest(event),
    description: i18n.t('eventManager:writes.save', {title: event.title}),
    photos: event.photo ? [event.photo] : [],
  }),
);

const cancelEventWrite = defineWrite(
  'events.cancel',
  (event: ManagedEvent) => ({
    ...buildWriteScope(event),
    request: buildCancelRequest(event),
    description: i18n.t('eventManager:writes.cancel', {title: event.title}),
  }),
);

const updatesByPeriod = buildPeriodUpdates({
  saveWrite: saveEventWrite,
  getSavedItem: ({event}) => event,
  endWrite: cancelEventWrite,
  getEndedItem: event => ({...event, is_cancelled: true}),
});

/** A business's events, or the city's when `businessId` is null. */
export function useManagedEvents(
  businessId: string | null,
  period: ListPeriod,
) {
  return useCursorQuery(
    {
      queryKey: [...managedEventKeys.all(businessId), period],
      fetchPage: (cursor, signal) =>
        businessId
          ? api.get('/api/v1/businesses/{business_id}/events', {
              path: {business_id: businessId},
              query: {period, cursor},
              signal,
            })
          : api.get('/api/v1/admin/events', {query: {period, cursor}, signal}),
      enabled: useIsMember(),
      staleTime: 0,
    },
    updatesByPeriod[period],
  );
}

export const useCancelEvent = () => useQueuedWrite(cancelEventWrite);
