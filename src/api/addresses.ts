import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {api, type Schemas} from './client';

export type AddressMatch = Schemas['AddressMatch'];

export const MIN_ADDRESS_QUERY_LENGTH = 2;

export function useAddressSearch(query: string) {
  return useQuery({
    queryKey: ['addresses', query],
    queryFn: ({signal}) =>
      api.get('/api/v1/addresses', {query: {q: query}, signal}),
    select: response => response.results,
    enabled: query.length >= MIN_ADDRESS_QUERY_LENGTH,
    placeholderData: keepPreviousData,
    meta: {persistence: 'never'},
  });
}
