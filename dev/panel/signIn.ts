import axios, {HttpStatusCode} from 'axios';

import type {SignIn} from '../device/types';
import {fetchMailbox, findSignInCode} from '../mailbox';

/** Signs in as a person would: requests a code and reads it in the mailbox. */
export async function signInByEmail(email: string): Promise<SignIn> {
  const baseURL = window.previewApiBaseUrl;
  const client = axios.create({baseURL});
  const {status} = await client.post(
    '/api/v1/auth/request-code',
    {email},
    {
      validateStatus: code =>
        code < 300 || code === HttpStatusCode.TooManyRequests,
    },
  );
  // Switching between logins soon reaches the hourly limit of codes.
  if (status === HttpStatusCode.TooManyRequests) {
    return (await client.post('/dev/sessions', {email})).data;
  }
  const code = findSignInCode(await fetchMailbox(baseURL, email));
  return (await client.post('/api/v1/auth/verify-code', {email, code})).data;
}
