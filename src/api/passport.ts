import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {i18n} from '../i18n/i18n';
import {useIsOnline} from '../services/connectivity';
import {useIsSocketConnected} from '../services/useSocket';
import {useIsMember} from '../store/sessionSlice';
import {api, buildRequest, type Schemas} from './client';
import {
  defineWrite,
  onWrite,
  useOptimisticQuery,
  useQueuedWrite,
} from './queuedWrites';
import {type CursorQueryResult, useCursorQuery} from './useCursorQuery';

export type PassportCard = Schemas['PassportCard'];
export type Voucher = Schemas['VoucherDetail'];
export type PassportHistoryEntry = Schemas['PassportHistoryEntry'];

export type Passport = Schemas['Passport'] & {
  /** Cards whose redemption is in the write queue. Each one's voucher will take its ID. */
  pendingRedemptions?: PassportCard[];
};

const POLL_INTERVAL_MS = 2_000;

export const passportKeys = {
  all: ['passport'] as const,
  contents: ['passport', 'contents'] as const,
  history: ['passport', 'history'] as const,
  voucher: (voucherId: string) => ['passport', 'voucher', voucherId] as const,
};

export const passportQueryOptions = {
  queryKey: passportKeys.contents,
  queryFn: ({signal}: {signal: AbortSignal}): Promise<Passport> =>
    api.get('/api/v1/passport', {signal}),
  meta: {persistence: 'priority'},
} as const;

const redeemCardWrite = defineWrite(
  'passport.redeemCard',
  (card: PassportCard) => ({
    request: buildRequest('post', '/api/v1/passport/cards/{card_id}/redeem', {
      path: {card_id: card.id},
    }),
    description: i18n.t('passport:writes.redeem', {reward: card.reward}),
    resourceKey: `stampCard:${card.id}`,
    invalidates: [passportKeys.all],
  }),
);

const passportUpdates = [
  onWrite(redeemCardWrite, (passport: Passport, card) => {
    const cards = passport.cards.filter(({id}) => id !== card.id);
    if (cards.length === passport.cards.length) {
      return passport;
    }
    const pendingRedemptions = [...(passport.pendingRedemptions ?? []), card];
    return {...passport, cards, pendingRedemptions};
  }),
];

/** Changes arrive over the socket. A visible screen polls only while the socket is down. */
function usePollInterval(isVisible: boolean): number | false {
  const isOnline = useIsOnline();
  const isSocketConnected = useIsSocketConnected();
  return isVisible && isOnline && !isSocketConnected && POLL_INTERVAL_MS;
}

export function usePassport({
  isVisible,
}: {
  isVisible: boolean;
}): UseQueryResult<Passport> {
  return useOptimisticQuery<Passport>(
    {
      ...passportQueryOptions,
      enabled: useIsMember(),
      refetchInterval: usePollInterval(isVisible),
    },
    passportUpdates,
  );
}

export function useRedeemCard(): (card: PassportCard) => Promise<void> {
  return useQueuedWrite(redeemCardWrite);
}

/** Reads a voucher that is no longer in the passport, such as a collected one. */
export function useVoucher(
  voucherId: string,
  {isEnabled}: {isEnabled: boolean},
): UseQueryResult<Voucher> {
  return useQuery({
    queryKey: passportKeys.voucher(voucherId),
    queryFn: ({signal}) =>
      api.get('/api/v1/me/vouchers/{voucher_id}', {
        path: {voucher_id: voucherId},
        signal,
      }),
    enabled: useIsMember() && isEnabled,
  });
}

export function usePassportHistory(): CursorQueryResult<PassportHistoryEntry> {
  return useCursorQuery({
    queryKey: passportKeys.history,
    fetchPage: (cursor, signal) =>
      api.get('/api/v1/passport/history', {query: {cursor}, signal}),
    enabled: useIsMember(),
  });
}
