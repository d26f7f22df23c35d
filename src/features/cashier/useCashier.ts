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
import {isNewScan, type ScanOutcome} from './scanOutcome';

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
  const qrValueRef = useRef<string | null>(null);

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
    qrValueRef.current = buildQrValue(code);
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
    if (!isNewScan(qrValue, qrValueRef.current, outcomeRef.current)) {
      return;
    }
    const code = parseQrValue(qrValue);
    if (code) {
      submitCode(code);
    } else {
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
