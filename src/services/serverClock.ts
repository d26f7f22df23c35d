import {readStoredValue, writeStoredValue} from '../store/storage';

const STORAGE_NAME = 'serverClockOffset';

let offsetMs = 0;

/** The current time by the server's clock, from the last known offset. */
export function getServerNow(): Date {
  return new Date(Date.now() + offsetMs);
}

interface ServerTimeSample {
  /** The server's timestamp, truncated to `precisionMs`. */
  serverTime: number;
  precisionMs: number;
  /** `Date.now()` before the request was sent. */
  requestedAt: number;
}

/**
 * Call it when the response arrives. The sample bounds the true offset; an
 * offset within those bounds is kept, so a slow response never degrades it.
 */
export function recordServerTime({
  serverTime,
  precisionMs,
  requestedAt,
}: ServerTimeSample): void {
  const minimumOffsetMs = serverTime - Date.now();
  const maximumOffsetMs = serverTime + precisionMs - requestedAt;
  if (offsetMs < minimumOffsetMs || offsetMs > maximumOffsetMs) {
    offsetMs = Math.round((minimumOffsetMs + maximumOffsetMs) / 2);
    writeStoredValue(STORAGE_NAME, offsetMs).catch(error =>
      console.warn('Failed to persist the server clock offset.', error),
    );
  }
}

export async function restoreServerClock(): Promise<void> {
  offsetMs = (await readStoredValue<number>(STORAGE_NAME)) ?? 0;
}
