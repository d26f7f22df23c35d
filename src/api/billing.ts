import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {i18n} from '../i18n/i18n';
import {usePlatform} from '../platform/PlatformContext';
import type {BillingTransport} from '../platform/types';
import {useIsMember} from '../store/sessionSlice';
import {adminBusinessKeys} from './adminBusinesses';
import {adminConsoleKeys} from './adminConsole';
import {api, buildRequest, type Schemas} from './client';
import {defineWrite, onWrite, useQueuedWrite} from './queuedWrites';
import {useCursorQuery} from './useCursorQuery';

export type PlanStatus = Schemas['PlanStatus'];
export type AdminUpgrade = Schemas['AdminUpgrade'];
export type UpgradeStatus = AdminUpgrade['status'];

const billingKeys = {
  plan: (businessId: string) => ['business', businessId, 'plan'] as const,
  upgrades: ['adminUpgrades'] as const,
};

/** The queries that an editor's decision on an upgrade makes stale. */
const DECISION_QUERY_KEYS = [
  billingKeys.upgrades,
  adminConsoleKeys.summary,
  adminBusinessKeys.all,
];

interface UpgradeRefusal {
  upgradeId: string;
  /** The business's name. */
  name: string;
  reason: string;
}

export const declineUpgradeWrite = defineWrite(
  'billing.declineUpgrade',
  ({upgradeId, name, reason}: UpgradeRefusal) => ({
    request: buildRequest(
      'post',
      '/api/v1/admin/upgrades/{upgrade_id}/decline',
      {
        path: {upgrade_id: upgradeId},
        body: {reason},
      },
    ),
    description: i18n.t('billing:admin.declineWrite', {name}),
    resourceKey: `upgrade:${upgradeId}`,
    invalidates: DECISION_QUERY_KEYS,
  }),
);

const upgradeUpdates = [
  onWrite(declineUpgradeWrite, (upgrades: AdminUpgrade[], {upgradeId}) =>
    upgrades.filter(({id, status}) => id !== upgradeId || status !== 'pending'),
  ),
];

const billingTransport: BillingTransport = {
  createUpgradeRequest: ({businessId, note}) =>
    api.post('/api/v1/businesses/{business_id}/plan/upgrade', {
      path: {business_id: businessId},
      body: {note},
    }),
};

export function usePlanStatus(businessId: string) {
  return useQuery({
    queryKey: billingKeys.plan(businessId),
    queryFn: ({signal}) =>
      api.get('/api/v1/businesses/{business_id}/plan', {
        path: {business_id: businessId},
        signal,
      }),
    enabled: useIsMember(),
    staleTime: 0,
  });
}

export function useStartTrial(businessId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      api.post('/api/v1/businesses/{business_id}/plan/trial', {
        path: {business_id: businessId},
      }),
    // The plan's limits are part of the campaign and stamp program queries too.
    onSettled: () => queryClient.invalidateQueries(),
  });
}

export function useRequestUpgrade(businessId: string) {
  const queryClient = useQueryClient();
  const {createBillingGateway} = usePlatform();
  return useMutation({
    mutationFn: (note: string) =>
      createBillingGateway(billingTransport).requestUpgrade({businessId, note}),
    onSuccess: () =>
      queryClient.invalidateQueries({queryKey: billingKeys.plan(businessId)}),
  });
}

export function useAdminUpgrades(status: UpgradeStatus) {
  return useCursorQuery(
    {
      queryKey: [...billingKeys.upgrades, status],
      fetchPage: (cursor, signal) =>
        api.get('/api/v1/admin/upgrades', {query: {status, cursor}, signal}),
      enabled: useIsMember(),
      staleTime: 0,
    },
    upgradeUpdates,
  );
}

export function useRecordPayment() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({
      businessId,
      paidUntil,
    }: {
      businessId: string;
      paidUntil: string;
    }) =>
      api.post('/api/v1/admin/businesses/{business_id}/payment', {
        path: {business_id: businessId},
        body: {paid_until: paidUntil},
      }),
    onSettled: () =>
      DECISION_QUERY_KEYS.forEach(queryKey =>
        queryClient.invalidateQueries({queryKey}),
      ),
  });
}

export const useDeclineUpgrade = () => useQueuedWrite(declineUpgradeWrite);
