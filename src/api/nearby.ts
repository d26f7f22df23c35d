import {keepPreviousData, useQuery} from '@tanstack/react-query';

import type {Coordinates} from '../platform/types';
import {api, type Schemas} from './client';
import {useCursorQuery} from './useCursorQuery';

export type Pin = Schemas['MapPin'];
export type LocationTarget = Schemas['NearbyPage']['results'][number];

export interface NearbyFilters {
  radiusKm: number;
  category?: Pin['category'];
  isOpenNow: boolean;
}

export interface NearbyRequest {
  /** `null` measures from the city centre and sorts by name. */
  position: Coordinates | null;
  filters: NearbyFilters;
  isEnabled: boolean;
}

/** Four decimals are about 10 m. */
const COORDINATE_PRECISION = 10_000;
const OPEN_NOW_REFETCH_INTERVAL_MS = 60_000;

const nearbyKeys = {
  pins: (query: object) => ['nearby', 'pins', query] as const,
  list: (query: object) => ['nearby', 'list', query] as const,
  target: (pinId: string) => ['nearby', 'target', pinId] as const,
};

function roundDegrees(degrees: number): number {
  return Math.round(degrees * COORDINATE_PRECISION) / COORDINATE_PRECISION;
}

function buildQuery({position, filters}: NearbyRequest) {
  return {
    ...(position && {
      lat: roundDegrees(position.lat),
      lng: roundDegrees(position.lng),
    }),
    radius_km: filters.radiusKm,
    category: filters.category,
    open_now: filters.isOpenNow,
  };
}

function getSharedOptions({filters, isEnabled}: NearbyRequest) {
  return {
    enabled: isEnabled,
    refetchInterval: filters.isOpenNow
      ? OPEN_NOW_REFETCH_INTERVAL_MS
      : undefined,
  };
}

/** Every venue and place in the radius. The previous pins stay while new ones load. */
export function usePins(request: NearbyRequest) {
  const query = buildQuery(request);
  return useQuery({
    ...getSharedOptions(request),
    queryKey: nearbyKeys.pins(query),
    queryFn: async ({signal}) =>
      (await api.get('/api/v1/map-pins', {query, signal})).results,
    placeholderData: keepPreviousData,
  });
}

export function useNearbyList(request: NearbyRequest) {
  const query = buildQuery(request);
  return useCursorQuery({
    ...getSharedOptions(request),
    queryKey: nearbyKeys.list(query),
    fetchPage: (cursor, signal) =>
      api.get('/api/v1/venues', {query: {...query, cursor}, signal}),
  });
}

/** The summary behind a pin that the loaded pages of the list do not contain. */
export function usePinTarget(pinId: string, {isEnabled}: {isEnabled: boolean}) {
  return useQuery({
    queryKey: nearbyKeys.target(pinId),
    queryFn: ({signal}) =>
      api.get('/api/v1/map-pins/{pin_id}', {path: {pin_id: pinId}, signal}),
    enabled: isEnabled,
  });
}
