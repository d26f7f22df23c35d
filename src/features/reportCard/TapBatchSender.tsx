import {focusManager} from '@tanstack/react-query';
import {useEffect} from 'react';

import {sendTapBatch} from '../../api/taps';
import {useIsOnline} from '../../services/connectivity';
import {useAppSelector} from '../../store/hooks';

const TAP_BATCH_INTERVAL_MS = 5000;

/** Sends pending taps on an interval, and when the app enters or leaves the foreground. */
export function TapBatchSender() {
  const hasTaps = useAppSelector(state => state.pendingTaps.taps.length > 0);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!hasTaps || !isOnline) {
      return;
    }
    const intervalId = setInterval(sendTapBatch, TAP_BATCH_INTERVAL_MS);
    const unsubscribeFromFocus = focusManager.subscribe(sendTapBatch);
    return () => {
      clearInterval(intervalId);
      unsubscribeFromFocus();
    };
  }, [hasTaps, isOnline]);

  return null;
}
