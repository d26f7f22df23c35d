import {useCallback, useEffect} from 'react';

import {isTransientError} from '../services/ApiError';
import {getServerNow} from '../services/serverClock';
import {useAppDispatch} from '../store/hooks';
import {addTap, removeOldestTaps} from '../store/pendingTapsSlice';
import {store} from '../store/store';
import {api, type Schemas} from './client';

export type TapMetric = Schemas['TapMetric'];

const MAX_BATCH_SIZE = 50;

let isSendingBatch = false;

/** Returns a stable function that counts a tap for a venue's report card. It makes no request. */
export function useTapCounter(): (venueId: string, metric: TapMetric) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    (venueId, metric) => {
      const occurredAt = getServerNow().toISOString();
      dispatch(addTap({venue_id: venueId, metric, occurred_at: occurredAt}));
    },
    [dispatch],
  );
}

/** Counts one `metric` tap when a screen first has `venueId`. */
export function useScreenTap(venueId: string | undefined, metric: TapMetric) {
  const countTap = useTapCounter();
  useEffect(() => {
    if (venueId) {
      countTap(venueId, metric);
    }
  }, [countTap, metric, venueId]);
}

/** Sends the oldest pending taps. They stay pending after a transient error. */
export async function sendTapBatch(): Promise<void> {
  const taps = store.getState().pendingTaps.taps.slice(0, MAX_BATCH_SIZE);
  if (isSendingBatch || taps.length === 0) {
    return;
  }
  isSendingBatch = true;
  try {
    await api.post('/api/v1/taps', {body: {taps}});
  } catch (error) {
    if (isTransientError(error)) {
      return;
    }
  } finally {
    isSendingBatch = false;
  }
  store.dispatch(removeOldestTaps(taps.length));
}
