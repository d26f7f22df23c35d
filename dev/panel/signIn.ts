import type {SignIn} from '../device/types';
import {fetchMailbox, findSignInCode} from '../mailbox';

async function postJson(path: string, body: object): Promise<Response> {
  const response = await fetch(`${window.previewApiBaseUrl}/api/v1/${path}`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error((await response.json()).message);
  }
  return response;
}

/** Signs in as a person would: requests a code and reads it in the mailbox. */
export async function signInByEmail(email: string): Promise<SignIn> {
  await postJson('auth/request-code', {email});
  const code = findSignInCode(
    await fetchMailbox(window.previewApiBaseUrl, email),
  );
  const response = await postJson('auth/verify-code', {email, code});
  return response.json();
}
