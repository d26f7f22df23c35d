import {expect, type Locator, type Page} from '@playwright/test';
import {TOTP} from 'otpauth';

import {DEMO_CAFE_ID} from '../../dev/device/defaults';
import type {Schemas} from '../../src/api/client';
import type {ApiClient} from './ApiClient';
import type {TestApp} from './TestApp';

export {DEMO_CAFE_ID};
export const DEMO_PROGRAM_ID = 'koprubasicard000';
export const DEMO_SEASON_ID = 'demoseason000000';
export const CASHIER_PATH = `/console/${DEMO_CAFE_ID}/cashier`;
export const CORRECT_ANSWERS = [
  'Porsuk Çayı',
  'Lületaşı',
  'Devrim',
  'Çibörek',
  'Sazova Parkı',
];

/** Returns the code that the member's phone showed `ageSeconds` ago. */
export async function getMemberCode(
  member: ApiClient,
  ageSeconds = 0,
): Promise<string> {
  const {member_number, secret}: Schemas['MemberCredentialDetail'] =
    await member.get('/passport/credential');
  const timestamp = Date.now() - ageSeconds * 1000;
  return member_number + new TOTP({secret}).generate({timestamp});
}

export async function getMemberQr(
  member: ApiClient,
  ageSeconds = 0,
): Promise<string> {
  return `DAMGA:M:${await getMemberCode(member, ageSeconds)}`;
}

export async function addDemoStamp(
  cashier: ApiClient,
  member: ApiClient,
): Promise<void> {
  await cashier.post('/stamps', {
    business_id: DEMO_CAFE_ID,
    program_id: DEMO_PROGRAM_ID,
    member_code: await getMemberCode(member),
  });
}

/** Shows `qrValue` until `outcome` appears. The scanner ignores a code that never left its view. */
export async function rescanCode(
  cashier: TestApp,
  qrValue: string,
  outcome: Locator,
): Promise<void> {
  await expect(async () => {
    await cashier.scanCode(qrValue);
    await expect(outcome).toBeVisible({timeout: 2_000});
  }).toPass({timeout: 30_000});
}

/** Starts the quiz on the open contest screen and answers up to the review step. */
export async function answerQuiz(page: Page, answers: string[]): Promise<void> {
  await page
    .getByRole('button', {name: /Start the quiz|Yarışmaya başla/})
    .click();
  for (const answer of answers) {
    await page.getByRole('radio', {name: answer}).click();
    await page.getByRole('button', {name: /^(Continue|Devam)/}).click();
  }
}
