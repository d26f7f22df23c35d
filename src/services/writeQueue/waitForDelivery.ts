import {onlineManager} from '@tanstack/react-query';

import {store, subscribeToState, type RootState} from '../../store/store';
import type {QueuedWrite} from '../../store/writeQueueSlice';

const DELIVERY_TIMEOUT_MS = 5_000;

/**
 * Resolves with the status of write `writeId` once it is sent or has failed. It
 * resolves with `pending` at once while offline, and otherwise after a timeout.
 */
export function waitForDelivery(
  writeId: string,
): Promise<QueuedWrite['status']> {
  const selectStatus = ({writeQueue}: RootState) =>
    writeQueue.writes.find(({id}) => id === writeId)?.status ?? 'pending';

  return new Promise(resolve => {
    const timer = setTimeout(finishWaiting, DELIVERY_TIMEOUT_MS);
    const unsubscribe = subscribeToState(selectStatus, finishWaiting);

    function finishWaiting() {
      clearTimeout(timer);
      unsubscribe();
      resolve(selectStatus(store.getState()));
    }

    const isPending = selectStatus(store.getState()) === 'pending';
    if (!isPending || !onlineManager.isOnline()) {
      finishWaiting();
    }
  });
}
