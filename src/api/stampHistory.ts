import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useIsMember} from '../store/sessionSlice';
import {api, type Schemas} from './client';
import {stampProgramKeys} from './stampPrograms';
import {type CursorQueryResult, useCursorQuery} from './useCursorQuery';

export type BusinessHistoryEntry = Schemas['BusinessHistoryEntry'];
type CashierTotals = Schemas['CashierTotals'];

export function useCashierTotals(
  businessId: string,
): UseQueryResult<CashierTotals> {
  return useQuery({
    queryKey: stampProgramKeys.totals(businessId),
    queryFn: ({signal}) =>
      api.get('/api/v1/businesses/{business_id}/stamps/totals', {
        path: {business_id: businessId},
        signal,
      }),
    enabled: useIsMember(),
    staleTime: 0,
  });
}

export function useStampHistory(
  businessId: string,
  staffId: string | undefined,
): CursorQueryResult<BusinessHistoryEntry> {
  return useCursorQuery({
    queryKey: stampProgramKeys.history(businessId, staffId),
    fetchPage: (cursor, signal) =>
      api.get('/api/v1/businesses/{business_id}/stamps', {
        path: {business_id: businessId},
        query: {cursor, staff_id: staffId},
        signal,
      }),
    enabled: useIsMember(),
    staleTime: 0,
  });
}
