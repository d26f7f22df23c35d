import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {recordServerTime} from '../services/serverClock';
import {api, type Schemas} from './client';

export type City = Schemas['City'];

const CITY_STALE_TIME_MS = 60 * 60 * 1000;

async function fetchCity(signal: AbortSignal): Promise<City> {
  const requestedAt = Date.now();
  const city = await api.get('/api/v1/city', {signal});
  recordServerTime({
    serverTime: Date.parse(city.server_time),
    precisionMs: 1,
    requestedAt,
  });
  return city;
}

/** The deployment's city: name, centre, time zone and legal links. */
export function useCity(): UseQueryResult<City> {
  return useQuery({
    queryKey: ['city'],
    queryFn: ({signal}) => fetchCity(signal),
    staleTime: CITY_STALE_TIME_MS,
    meta: {persistence: 'priority'},
  });
}
