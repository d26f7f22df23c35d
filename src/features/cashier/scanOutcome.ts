import type {ScannedVoucher, StampReceipt} from '../../api/cashier';
import {parseQrValue} from '../../utils/loyaltyCodes';

export type ScanOutcome =
  | {type: 'checking'}
  | {type: 'stamped'; receipt: StampReceipt}
  | {type: 'undone'; receipt: StampReceipt}
  | {type: 'validVoucher'; voucher: ScannedVoucher}
  | {type: 'collectedVoucher'; voucher: ScannedVoucher}
  | {type: 'foreignCode'}
  | {type: 'noProgram'}
  | {type: 'failed'; error: unknown; retry: () => void};

const MEMBER_NUMBER_LENGTH = 6;

function getMemberNumber(qrValue: string | null): string | undefined {
  const code = qrValue === null ? null : parseQrValue(qrValue);
  return code?.kind === 'member'
    ? code.value.slice(0, MEMBER_NUMBER_LENGTH)
    : undefined;
}

/**
 * Decides whether a camera frame starts a new scan while `outcome`, the result of
 * `previousQrValue`, is shown. The next customer needs no tap in between.
 */
export function isNewScan(
  qrValue: string,
  previousQrValue: string | null,
  outcome: ScanOutcome | null,
): boolean {
  if (outcome === null) {
    return true;
  }
  if (
    qrValue === previousQrValue ||
    outcome.type === 'checking' ||
    outcome.type === 'validVoucher'
  ) {
    return false;
  }
  if (parseQrValue(qrValue) === null) {
    // A table card at the edge of the frame must not replace a result.
    return false;
  }
  // A member's code rotates while they are still holding it up.
  const hasReceipt = outcome.type === 'stamped' || outcome.type === 'undone';
  return (
    !hasReceipt || getMemberNumber(qrValue) !== getMemberNumber(previousQrValue)
  );
}
