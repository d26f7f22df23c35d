import {useQuery} from '@tanstack/react-query';

import {api, type Schemas} from './client';

export type VenueDetail = Schemas['VenueDetail'];

export const venueKeys = {
  details: ['venues', 'detail'] as const,
  detail: (venueId: string) => ['venues', 'detail', venueId] as const,
};

export function useVenue(venueId: string) {
  return useQuery({
    queryKey: venueKeys.detail(venueId),
    queryFn: ({signal}) =>
      api.get('/api/v1/venues/{venue_id}', {path: {venue_id: venueId}, signal}),
    // The stamp count changes at the till, so each visit refetches behind the cached page.
    staleTime: 0,
  });
}
