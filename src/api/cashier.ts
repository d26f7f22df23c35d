import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {queryClient} from '../services/queryClient';
import {useIsMember} from '../store/sessionSlice';
import {businessKeys} from './businesses';
import {api, type RequestBody, type Schemas} from './client';
import {stampProgramKeys} from './stampPrograms';

export type CashierSession = Schemas['CashierSession'];
export type StampReceipt = Schemas['StampReceipt'];
export type ScannedVoucher = Schemas['ScannedVoucher'];

export function useCashierSession(
  businessId: string,
): UseQueryResult<CashierSession> {
  return useQuery({
    queryKey: stampProgramKeys.cashier(businessId),
    queryFn: ({signal}) =>
      api.get('/api/v1/businesses/{business_id}/cashier', {
        path: {business_id: businessId},
        signal,
      }),
    enabled: useIsMember(),
    staleTime: 0,
  });
}

/** A refusal also refetches: it can mean that the program was paused. */
function refetchStampData(businessId: string): void {
  queryClient.invalidateQueries({queryKey: stampProgramKeys.all(businessId)});
  queryClient.invalidateQueries({queryKey: businessKeys.summary(businessId)});
}

// These calls need a connection. Sending an `idempotencyKey` again returns its first success.

export function addStamp(
  body: RequestBody<'post', '/api/v1/stamps'>,
  idempotencyKey: string,
): Promise<StampReceipt> {
  return api
    .post('/api/v1/stamps', {body, idempotencyKey})
    .finally(() => refetchStampData(body.business_id));
}

export function undoStamp(
  businessId: string,
  stampId: string,
): Promise<StampReceipt> {
  return api
    .post('/api/v1/businesses/{business_id}/stamps/{stamp_id}/undo', {
      path: {business_id: businessId, stamp_id: stampId},
    })
    .finally(() => refetchStampData(businessId));
}

export function checkVoucher(
  businessId: string,
  code: string,
): Promise<ScannedVoucher> {
  return api.post('/api/v1/businesses/{business_id}/vouchers/check', {
    path: {business_id: businessId},
    body: {code},
  });
}

export function collectVoucher(
  businessId: string,
  code: string,
  idempotencyKey: string,
): Promise<ScannedVoucher> {
  return api.post('/api/v1/businesses/{business_id}/vouchers/collect', {
    path: {business_id: businessId},
    body: {code},
    idempotencyKey,
  });
}
