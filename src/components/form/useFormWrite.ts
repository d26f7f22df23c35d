import {useRoute} from '@react-navigation/native';
import {useState} from 'react';
import {
  correctWrite,
  type DeliveryListener,
  queueWrite,
  type WriteDefinition,
} from '../../api/queuedWrites';
import {getLatestInput} from '../../services/writeQueue/writeOrdering';
import {store} from '../../store/store';
import type {QueuedWrite} from '../../store/writeQueueSlice';

/** Added to the params of a form's screen to open a failed write in it. */
export interface CorrectionParams {
  failedWriteId?: string;
}

interface FormWrite<Input> {
  /** What the form starts with, if its screen was opened to correct a failed write. */
  failedInput: Input | undefined;
  /** Queues `input`, instead of the failed write if there is one. */
  saveInput: (input: Input, onDelivery?: DeliveryListener) => Promise<void>;
}

/** The result carries the record's latest queued input, which a correction supersedes too. */
function findFailedWrite(writeId: string | undefined): QueuedWrite | undefined {
  const {writes} = store.getState().writeQueue;
  const failedWrite = writes.find(
    ({id, status}) => id === writeId && status === 'failed',
  );
  return (
    failedWrite && {...failedWrite, input: getLatestInput(writes, failedWrite)}
  );
}

/** Returns the failed write that the screen was opened to correct, also after it is replaced. */
export function useFailedWrite(): QueuedWrite | undefined {
  const params: CorrectionParams | undefined = useRoute().params;
  const [failedWrite] = useState(() => findFailedWrite(params?.failedWriteId));
  return failedWrite;
}

/** `useQueuedWrite` for a form that can reopen a failed `definition` write. */
export function useFormWrite<Input>(
  definition: WriteDefinition<Input>,
): FormWrite<Input> {
  const failedWrite = useFailedWrite();
  return failedWrite?.type === definition.type
    ? {
        failedInput: failedWrite.input as Input,
        saveInput: (input, onDelivery) =>
          correctWrite(failedWrite.id, definition, input, onDelivery),
      }
    : {
        failedInput: undefined,
        saveInput: (input, onDelivery) =>
          queueWrite(definition, input, onDelivery),
      };
}
