import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useIsMember} from '../store/sessionSlice';
import {api, type RequestBody, type Schemas} from './client';

export type MealRequest = Required<
  RequestBody<'post', '/api/v1/venues/{venue_id}/meal-suggestions'>
>;
export type MealSuggestions = Schemas['MealSuggestions'];
export type MealSuggestion = Schemas['MealSuggestion'];
export type MealReason = Schemas['MealReason'];

/** Never cached: an old answer could miss a new allergen, and the key holds health data. */
export function useMealSuggestions(
  venueId: string,
  request: MealRequest,
): UseQueryResult<MealSuggestions> {
  return useQuery({
    queryKey: ['mealSuggestions', venueId, request],
    queryFn: ({signal}) =>
      api.post('/api/v1/venues/{venue_id}/meal-suggestions', {
        path: {venue_id: venueId},
        body: request,
        signal,
      }),
    enabled: useIsMember(),
    gcTime: 0,
    meta: {persistence: 'never'},
  });
}
