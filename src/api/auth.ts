import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import {sendHttpRequest} from '../services/httpClient';
import {queryClient} from '../services/queryClient';
import {startSession} from '../services/session';
import {accountKeys, type Account} from './account';
import {buildRequest, type RequestBody, type Schemas} from './client';

type VerifyCodeBody = RequestBody<'post', '/api/v1/auth/verify-code'>;

// Both calls bypass `api`, which sends nothing while the session is expired.

export function useRequestCode(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: email =>
      sendHttpRequest<void>(
        buildRequest('post', '/api/v1/auth/request-code', {body: {email}}),
      ),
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
      const {account, tokens} = await sendHttpRequest<Schemas['SignIn']>(
        buildRequest('post', '/api/v1/auth/verify-code', {body}),
      );
      await startSession(account.id, tokens);
      queryClient.setQueryData(accountKeys.me, account);
      return account;
    },
  });
}
