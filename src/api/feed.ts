import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {useAppSelector} from '../store/hooks';
import {useIsMember} from '../store/sessionSlice';
import type {Interest} from '../theme/visuals';
import {api, type Schemas} from './client';

export type Feed = Schemas['Feed'];
export type DeckCard = Schemas['DeckCard'];

export const feedKeys = {
  all: ['feed'] as const,
  home: (interests: readonly Interest[]) => ['feed', interests] as const,
};

/** Everything on Home. The server reads a member's interests from the account. */
export function useFeed(): UseQueryResult<Feed> {
  const guestInterests = useAppSelector(
    state => state.preferences.guestInterests,
  );
  const interests = useIsMember() ? [] : guestInterests;
  return useQuery({
    queryKey: feedKeys.home(interests),
    queryFn: ({signal}) =>
      api.get('/api/v1/feed', {query: {interests}, signal}),
    meta: {persistence: 'priority'},
  });
}
