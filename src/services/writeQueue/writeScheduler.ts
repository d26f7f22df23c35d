import {focusManager, onlineManager} from '@tanstack/react-query';

import {selectAuthenticatedAccountId} from '../../store/sessionSlice';
import {store, subscribeToState} from '../../store/store';
import {setActiveWriteId} from '../../store/writeQueueSlice';
import {getBackoffDelayMs} from '../backoff';
import {getAuthenticatedAccountId} from '../session';
import {deliverWrite, type DeliveryResult} from './writeDelivery';
import {getNextWrite, isRateLimited} from './writeOrdering';

/**
 * Sends the signed-in account's pending writes, one at a time, whenever the
 * phone is online. Returns a stop function.
 */
export function startWriteScheduler(): () => void {
  let isStopped = false;
  let isSending = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function sendNextWrite() {
    const accountId = getAuthenticatedAccountId();
    if (isStopped || isSending || !accountId || !onlineManager.isOnline()) {
      return;
    }
    clearTimeout(retryTimer);
    const now = Date.now();
    const write = getNextWrite(store.getState().writeQueue.writes, now);
    if (!write) {
      scheduleRateLimitedWrites(now);
      return;
    }

    isSending = true;
    store.dispatch(setActiveWriteId(write.id));
    const result = await deliverWrite(accountId, write).catch(
      (error): DeliveryResult => {
        console.warn(`Failed to store the result of write ${write.id}.`, error);
        return 'backOff';
      },
    );
    store.dispatch(setActiveWriteId(null));
    isSending = false;

    if (result === 'continue') {
      failureCount = 0;
      sendNextWrite();
    } else if (!isStopped) {
      failureCount += 1;
      retryTimer = setTimeout(sendNextWrite, getBackoffDelayMs(failureCount));
    }
  }

  function scheduleRateLimitedWrites(now: number) {
    const retryTimes = store
      .getState()
      .writeQueue.writes.filter(write => isRateLimited(write, now))
      .map(write => write.retryAt ?? now);
    if (retryTimes.length > 0) {
      retryTimer = setTimeout(sendNextWrite, Math.min(...retryTimes) - now);
    }
  }

  const stopFunctions = [
    subscribeToState(state => state.writeQueue.writes, sendNextWrite),
    subscribeToState(selectAuthenticatedAccountId, sendNextWrite),
    onlineManager.subscribe(sendNextWrite),
    focusManager.subscribe(sendNextWrite),
  ];
  sendNextWrite();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    stopFunctions.forEach(stop => stop());
  };
}
