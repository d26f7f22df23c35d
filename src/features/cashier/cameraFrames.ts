import {parseQrValue} from '../../utils/loyaltyCodes';
import type {ScanOutcome} from './scanOutcome';

export interface CameraFrame {
  qrValue: string;
  /** Epoch milliseconds. */
  seenAt: number;
}

const MEMBER_NUMBER_LENGTH = 6;
/** A code that no frame has shown for this long has left the camera's view. */
const OUT_OF_VIEW_MS = 1_000;
/** A code that returns after this long is scanned even if its last result is still shown. */
const RESULT_LIFETIME_MS = 60_000;

/** A member's code rotates while they hold it up, so its member number identifies it. */
function getSourceKey(qrValue: string): string {
  const code = parseQrValue(qrValue);
  return code?.kind === 'member'
    ? code.value.slice(0, MEMBER_NUMBER_LENGTH)
    : qrValue;
}

export function isSameSource(qrValue: string, otherQrValue: string): boolean {
  return getSourceKey(qrValue) === getSourceKey(otherQrValue);
}

/**
 * Decides whether `frame` starts a new scan while `outcome`, the result of `lastScan`,
 * is shown or after it was dismissed (`null`). The next customer needs no tap in between.
 */
export function isNewScan(
  frame: CameraFrame,
  lastScan: CameraFrame | null,
  outcome: ScanOutcome | null,
): boolean {
  if (outcome?.type === 'checking' || outcome?.type === 'validVoucher') {
    return false;
  }
  if (lastScan === null) {
    return true;
  }
  const isOtherSource = !isSameSource(frame.qrValue, lastScan.qrValue);
  const absenceMs = frame.seenAt - lastScan.seenAt;
  if (outcome === null) {
    // Otherwise a code that stayed in view would stamp again right after an undo.
    return isOtherSource || absenceMs >= OUT_OF_VIEW_MS;
  }
  if (parseQrValue(frame.qrValue) === null) {
    // A table card at the edge of the frame must not replace a result.
    return false;
  }
  if (absenceMs >= RESULT_LIFETIME_MS) {
    return true;
  }
  const hasReceipt = outcome.type === 'stamped' || outcome.type === 'undone';
  return hasReceipt ? isOtherSource : frame.qrValue !== lastScan.qrValue;
}
