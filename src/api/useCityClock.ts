import {useMemo, useSyncExternalStore} from 'react';
import {getServerNow} from '../services/serverClock';
import {getCityDate, getCityTime} from '../utils/cityTime';
import type {WallClock} from '../utils/openingHours';
import {useCity} from './city';

/** Turkey has one time zone, so this is right even before the city has loaded. */
const DEFAULT_TIME_ZONE = 'Europe/Istanbul';
const MS_PER_MINUTE = 60_000;
const POLL_INTERVAL_MS = 5_000;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

/** All subscribers share one timer, so a long list re-renders once a minute. */
function subscribeToClock(listener: () => void): () => void {
  if (listeners.size === 0) {
    timer = setInterval(
      () => listeners.forEach(notify => notify()),
      POLL_INTERVAL_MS,
    );
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(timer);
    }
  };
}

function getEpochMinute(): number {
  return Math.floor(getServerNow().getTime() / MS_PER_MINUTE);
}

export function useTimeZone(): string {
  return useCity().data?.time_zone ?? DEFAULT_TIME_ZONE;
}

/** The city's date and time. The caller re-renders when the minute changes. */
export function useCityClock(): WallClock & {timeZone: string} {
  const timeZone = useTimeZone();
  const epochMinute = useSyncExternalStore(subscribeToClock, getEpochMinute);
  return useMemo(() => {
    const now = new Date(epochMinute * MS_PER_MINUTE);
    return {
      timeZone,
      date: getCityDate(now, timeZone),
      time: getCityTime(now, timeZone),
    };
  }, [epochMinute, timeZone]);
}
