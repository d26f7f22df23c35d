import {TOTP} from 'otpauth';
import type {MemberCredential} from '../../api/memberCredential';

export const STEP_SECONDS = 30;

/** Returns the member number followed by the RFC 6238 password for `epochSeconds`. */
export function generateMemberCode(
  credential: MemberCredential,
  epochSeconds: number,
): string {
  const totp = new TOTP({secret: credential.secret, period: STEP_SECONDS});
  return (
    credential.member_number + totp.generate({timestamp: epochSeconds * 1000})
  );
}

export function getSecondsUntilNextCode(epochSeconds: number): number {
  return STEP_SECONDS - (epochSeconds % STEP_SECONDS);
}
