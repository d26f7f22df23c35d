/** Plays the member's or the cashier's phone through the API, opposite the one in the preview. */
import axios, {type AxiosInstance} from 'axios';

import type {Schemas} from '../../src/api/client';
import {generateMemberCode} from '../../src/features/passport/memberCode';
import {DEMO_CAFE_ID, TEST_LOGINS} from '../device/defaults';
import {createSession} from './signIn';

const CAFE_PATH = `/businesses/${DEMO_CAFE_ID}`;

async function createClient(email: string): Promise<AxiosInstance> {
  const {tokens} = await createSession(email);
  return axios.create({
    baseURL: `${window.previewApiBaseUrl}/api/v1`,
    headers: {Authorization: `Bearer ${tokens.access_token}`},
  });
}

export async function fetchMemberCode(): Promise<string> {
  const member = await createClient(TEST_LOGINS.member);
  const {data} = await member.get<Schemas['MemberCredentialDetail']>(
    '/passport/credential',
  );
  return generateMemberCode(data, Math.floor(Date.now() / 1000));
}

/** Returns the code of the member's voucher at the demo café, redeeming a full card if needed. */
export async function obtainVoucherCode(): Promise<string> {
  const member = await createClient(TEST_LOGINS.member);
  const {data: passport} = await member.get<Schemas['Passport']>('/passport');
  const voucher = passport.vouchers.find(
    ({venue}) => venue.id === DEMO_CAFE_ID,
  );
  if (voucher) {
    return voucher.code;
  }
  const card = passport.cards.find(
    ({venue, status}) => venue.id === DEMO_CAFE_ID && status === 'full',
  );
  if (!card) {
    throw new Error('The member has no voucher or full card at the demo café.');
  }
  const {data} = await member.post<Schemas['VoucherDetail']>(
    `/passport/cards/${card.id}/redeem`,
  );
  return data.code;
}

export async function stampMember(): Promise<void> {
  const cashier = await createClient(TEST_LOGINS.cashier);
  const {data: session} = await cashier.get<Schemas['CashierSession']>(
    `${CAFE_PATH}/cashier`,
  );
  await cashier.post('/stamps', {
    business_id: DEMO_CAFE_ID,
    program_id: session.programs[0]?.id,
    member_code: await fetchMemberCode(),
  });
}

export async function collectMemberReward(): Promise<void> {
  const cashier = await createClient(TEST_LOGINS.cashier);
  await cashier.post(`${CAFE_PATH}/vouchers/collect`, {
    code: await obtainVoucherCode(),
  });
}
