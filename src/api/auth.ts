import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import {queryClient} from '../services/queryClient';
import {startSession} from '../services/session';
import {accountKeys, type Account} from './account';
import {api, type RequestBody} from './client';

type VerifyCodeBody = RequestBody<'post', '/api/v1/auth/verify-code'>;

export function useRequestCode(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: email => api.post('/api/v1/auth/request-code', {body: {email}}),
  });
}

/** Starts the session. The account of a first sign-in has an empty `display_name`. */
export function useVerifyCode(): UseMutationResult<
  Account,
  Error,
  VerifyCodeBody
> {
  return useMutation({
    mutationFn: async body => {
      const {account, tokens} = await api.post('/api/v1/auth/verify-code', {
        body,
      });
      await startSession(account.id, tokens);
      queryClient.setQueryData(accountKeys.me, account);
      return account;
    },
  });
}
