import {useEffect, useRef, useState} from 'react';
import {
  addStamp,
  checkVoucher,
  collectVoucher,
  type StampReceipt,
  undoStamp,
} from '../../api/cashier';
import {usePlatform} from '../../platform/PlatformContext';
import type {HapticFeedback} from '../../platform/types';
import {createId} from '../../utils/ids';
import {
  buildQrValue,
  type LoyaltyCode,
  parseQrValue,
} from '../../utils/loyaltyCodes';
import {type CameraFrame, isNewScan, isSameSource} from './cameraFrames';
import type {ScanOutcome} from './scanOutcome';

const hapticsByOutcome: Record<ScanOutcome['type'], HapticFeedback> = {
  checking: 'selection',
  stamped: 'success',
  undone: 'impact',
  validVoucher: 'impact',
  collectedVoucher: 'success',
  foreignCode: 'warning',
  noProgram: 'warning',
  failed: 'error',
};

export interface Cashier {
  /** `null` while waiting for a code. */
  outcome: ScanOutcome | null;
  /** The last stamp, until its undo window closes. */
  undoableStamp: StampReceipt | null;
  handleFrame: (qrValue: string) => void;
  submitCode: (code: LoyaltyCode) => void;
  undoLastStamp: () => void;
  confirmVoucher: (code: string) => void;
  clearOutcome: () => void;
}

export function useCashier(
  businessId: string,
  programId: string | undefined,
): Cashier {
  const {haptics} = usePlatform();
  const [outcome, setOutcome] = useState<ScanOutcome | null>(null);
  const [undoableStamp, setUndoableStamp] = useState<StampReceipt | null>(null);
  // Frames arrive faster than renders, so they read these refs instead of the state.
  const outcomeRef = useRef(outcome);
  const lastScanRef = useRef<CameraFrame | null>(null);

  // Choosing another program scans the code that is still in view.
  useEffect(() => {
    if (outcomeRef.current === null) {
      lastScanRef.current = null;
    }
  }, [programId]);

  useEffect(() => {
    if (undoableStamp) {
      const timer = setTimeout(
        () => setUndoableStamp(null),
        undoableStamp.undo_seconds * 1000,
      );
      return () => clearTimeout(timer);
    }
  }, [undoableStamp]);

  function showOutcome(nextOutcome: ScanOutcome | null) {
    outcomeRef.current = nextOutcome;
    setOutcome(nextOutcome);
    if (nextOutcome) {
      haptics.trigger(hapticsByOutcome[nextOutcome.type]);
    }
  }

  /** A retry sends the same key, so a lost response never causes a second effect. */
  async function runRequest(
    sendRequest: (idempotencyKey: string) => Promise<ScanOutcome>,
    idempotencyKey = createId(),
  ) {
    showOutcome({type: 'checking'});
    try {
      showOutcome(await sendRequest(idempotencyKey));
    } catch (error) {
      showOutcome({
        type: 'failed',
        error,
        retry: () => runRequest(sendRequest, idempotencyKey),
      });
    }
  }

  function submitCode(code: LoyaltyCode) {
    lastScanRef.current = {qrValue: buildQrValue(code), seenAt: Date.now()};
    if (code.kind === 'voucher') {
      runRequest(async () => ({
        type: 'validVoucher',
        voucher: await checkVoucher(businessId, code.value),
      }));
    } else if (programId) {
      runRequest(async idempotencyKey => {
        const body = {
          business_id: businessId,
          program_id: programId,
          member_code: code.value,
        };
        const receipt = await addStamp(body, idempotencyKey);
        setUndoableStamp(receipt);
        return {type: 'stamped', receipt};
      });
    } else {
      showOutcome({type: 'noProgram'});
    }
  }

  function handleFrame(qrValue: string) {
    const frame = {qrValue, seenAt: Date.now()};
    const lastScan = lastScanRef.current;
    if (!isNewScan(frame, lastScan, outcomeRef.current)) {
      if (lastScan && isSameSource(qrValue, lastScan.qrValue)) {
        lastScan.seenAt = frame.seenAt;
      }
      return;
    }
    const code = parseQrValue(qrValue);
    if (code) {
      submitCode(code);
    } else {
      lastScanRef.current = frame;
      showOutcome({type: 'foreignCode'});
    }
  }

  function undoLastStamp() {
    if (undoableStamp) {
      runRequest(async () => {
        const receipt = await undoStamp(businessId, undoableStamp.stamp_id);
        setUndoableStamp(null);
        return {type: 'undone', receipt};
      });
    }
  }

  function confirmVoucher(code: string) {
    runRequest(async idempotencyKey => ({
      type: 'collectedVoucher',
      voucher: await collectVoucher(businessId, code, idempotencyKey),
    }));
  }

  return {
    outcome,
    undoableStamp,
    handleFrame,
    submitCode,
    undoLastStamp,
    confirmVoucher,
    clearOutcome: () => showOutcome(null),
  };
}
