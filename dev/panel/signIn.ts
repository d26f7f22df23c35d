import axios from 'axios';

import type {SignIn} from '../device/types';

/** Signs in without a code, because switching logins would soon reach the hourly limit of codes. */
export async function createSession(email: string): Promise<SignIn> {
  const url = `${window.previewApiBaseUrl}/dev/sessions`;
  return (await axios.post<SignIn>(url, {email})).data;
}
