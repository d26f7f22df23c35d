import {onlineManager, QueryClient} from '@tanstack/react-query';

import {ApiError, isTransientError} from './ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** `never` keeps the query out of storage; `priority` is evicted last. */
      persistence?: 'never' | 'priority';
    };
  }
}

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;
/** Within the range of `setTimeout`, which is about 24 days. */
export const CACHE_LIFETIME_MS = 21 * 24 * 60 * 60 * 1000;

function shouldRetryQuery(retryCount: number, error: Error): boolean {
  // After a timeout the screen offers the retry instead of waiting again.
  const isTimeout = error instanceof ApiError && error.code === 'timeout';
  return (
    retryCount < MAX_RETRY_COUNT &&
    onlineManager.isOnline() &&
    isTransientError(error) &&
    !isTimeout
  );
}

export const queryClient = new QueryClient({
  defaultOptions: {
    // `always` makes an offline call fail at once instead of pausing silently.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: STALE_TIME_MS,
      gcTime: CACHE_LIFETIME_MS,
      retry: shouldRetryQuery,
    },
    mutations: {networkMode: 'always', gcTime: 0},
  },
});
