import {i18n} from '../i18n/i18n';
import {useIsMember} from '../store/sessionSlice';
import {api, buildRequest, type Schemas} from './client';
import {feedKeys} from './feed';
import {
  defineWrite,
  onWrite,
  useOptimisticQuery,
  useQueuedWrite,
} from './queuedWrites';
import {useCursorQuery} from './useCursorQuery';

export type FollowedVenue = Schemas['FollowedVenue'];

interface SetFollowInput {
  entry: FollowedVenue;
  isFollowed: boolean;
}

export const followKeys = {
  all: ['follows'] as const,
  venueIds: ['follows', 'venueIds'] as const,
  list: ['follows', 'list'] as const,
};

const setFollowWrite = defineWrite(
  'follows.set',
  ({entry: {venue_id, name}, isFollowed}: SetFollowInput) => ({
    request: buildRequest(
      isFollowed ? 'put' : 'delete',
      '/api/v1/me/follows/{venue_id}',
      {path: {venue_id}},
    ),
    description: i18n.t(
      isFollowed ? 'favourites:writes.follow' : 'favourites:writes.unfollow',
      {name},
    ),
    resourceKey: `follow:${venue_id}`,
    invalidates: [followKeys.all, feedKeys.all],
  }),
);

const venueIdUpdates = [
  onWrite(setFollowWrite, (venueIds: string[], {entry, isFollowed}) => {
    const otherIds = venueIds.filter(id => id !== entry.venue_id);
    return isFollowed ? [entry.venue_id, ...otherIds] : otherIds;
  }),
];

const listUpdates = [
  onWrite(setFollowWrite, (entries: FollowedVenue[], {entry, isFollowed}) => {
    const others = entries.filter(other => other.venue_id !== entry.venue_id);
    return isFollowed ? [entry, ...others] : others;
  }),
];

export function useFollowedVenues() {
  return useCursorQuery(
    {
      queryKey: followKeys.list,
      fetchPage: (cursor, signal) =>
        api.get('/api/v1/me/follows', {query: {cursor}, signal}),
      enabled: useIsMember(),
      meta: {persistence: 'priority'},
    },
    listUpdates,
  );
}

/** Undefined for a guest and while loading. */
export function useFollowedVenueIds(): string[] | undefined {
  return useOptimisticQuery(
    {
      queryKey: followKeys.venueIds,
      queryFn: async ({signal}) =>
        (await api.get('/api/v1/me/followed-venue-ids', {signal})).venue_ids,
      enabled: useIsMember(),
      meta: {persistence: 'priority'},
    },
    venueIdUpdates,
  ).data;
}

export function useSetFollow() {
  return useQueuedWrite(setFollowWrite);
}
