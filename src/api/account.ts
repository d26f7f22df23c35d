import type {UseQueryResult} from '@tanstack/react-query';
import {z} from 'zod';

import {i18n} from '../i18n/i18n';
import {useIsMember} from '../store/sessionSlice';
import {api, buildRequest, type RequestBody, type Schemas} from './client';
import {feedKeys} from './feed';
import {
  defineWrite,
  onWrite,
  useOptimisticQuery,
  useQueuedWrite,
} from './queuedWrites';

export type Account = Schemas['Account'];
type AccountChanges = RequestBody<'patch', '/api/v1/me'>;

export const displayNameSchema = z.string().trim().min(1).max(60);

export const accountKeys = {me: ['account'] as const};

export const updateAccountWrite = defineWrite(
  'account.update',
  (changes: AccountChanges) => ({
    request: buildRequest('patch', '/api/v1/me', {body: changes}),
    description: i18n.t('app:writes.updateAccount'),
    resourceKey: 'account',
    invalidates: changes.interests
      ? [accountKeys.me, feedKeys.all]
      : [accountKeys.me],
  }),
);

const accountUpdates = [
  onWrite(updateAccountWrite, (account: Account, changes) => ({
    ...account,
    ...changes,
  })),
];

/** The signed-in member. Disabled for a guest. */
export function useAccount(): UseQueryResult<Account> {
  return useOptimisticQuery(
    {
      queryKey: accountKeys.me,
      queryFn: ({signal}) => api.get('/api/v1/me', {signal}),
      enabled: useIsMember(),
      meta: {persistence: 'priority'},
    },
    accountUpdates,
  );
}

export function useUpdateAccount(): (changes: AccountChanges) => Promise<void> {
  return useQueuedWrite(updateAccountWrite);
}
