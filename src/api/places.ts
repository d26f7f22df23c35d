import {useQuery} from '@tanstack/react-query';

import type {PlaceKind} from '../theme/visuals';
import {api, type Schemas} from './client';
import {useCursorQuery} from './useCursorQuery';

export type PlaceSummary = Schemas['PlaceSummary'];

export const placeKeys = {
  all: ['places'] as const,
  list: (kind?: PlaceKind) => ['places', 'list', {kind}] as const,
  detail: (placeId: string) => ['places', 'detail', placeId] as const,
};

export function usePlaces(kind?: PlaceKind) {
  return useCursorQuery({
    queryKey: placeKeys.list(kind),
    fetchPage: (cursor, signal) =>
      api.get('/api/v1/places', {query: {kind, cursor}, signal}),
  });
}

export function usePlace(placeId: string, options?: {staleTime: number}) {
  return useQuery({
    ...options,
    queryKey: placeKeys.detail(placeId),
    queryFn: ({signal}) =>
      api.get('/api/v1/places/{place_id}', {path: {place_id: placeId}, signal}),
  });
}
