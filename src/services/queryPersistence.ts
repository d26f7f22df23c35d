import {focusManager, type DehydratedState} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
  type Persister,
} from '@tanstack/react-query-persist-client';

import {
  readStoredValue,
  removeStoredValue,
  writeStoredValue,
} from '../store/storage';
import {subscribeToState} from '../store/store';
import {isUnavailableError} from './ApiError';
import {getPlatformServices} from './platformServices';
import {CACHE_LIFETIME_MS, queryClient} from './queryClient';
import {getAccountId} from './session';

type StoredQuery = DehydratedState['queries'][number];

const STORAGE_NAME = 'queryCache';
const SAVE_DELAY_MS = 500;
/** In JSON characters. Android cannot read a stored value larger than 2 MB. */
const MAX_CACHE_LENGTH = 1_500_000;

/** Keeps `priority` queries, then the most recently fetched, within `maximumLength`. */
export function selectQueriesToStore(
  queries: StoredQuery[],
  maximumLength: number,
): StoredQuery[] {
  const getRank = (query: StoredQuery) =>
    query.meta?.persistence === 'priority' ? 1 : 0;
  let remainingLength = maximumLength;
  return [...queries]
    .sort(
      (first, second) =>
        getRank(second) - getRank(first) ||
        second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    )
    .filter(query => {
      const length = JSON.stringify(query).length;
      if (length > remainingLength) {
        return false;
      }
      remainingLength -= length;
      return true;
    });
}

/** Drops the error of a failed refetch, and makes the next start revalidate. */
function resetFetchState(query: StoredQuery): StoredQuery {
  return {
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

const persister: Persister = {
  persistClient: client =>
    writeStoredValue(STORAGE_NAME, {
      ...client,
      clientState: {
        mutations: [],
        queries: selectQueriesToStore(
          client.clientState.queries.map(resetFetchState),
          MAX_CACHE_LENGTH,
        ),
      },
    }),
  restoreClient: () => readStoredValue<PersistedClient>(STORAGE_NAME),
  removeClient: () => removeStoredValue(STORAGE_NAME),
};

/** A cache stored by another account or app version is discarded on restore. */
function getCacheOwner(): string {
  const {appVersion} = getPlatformServices().configuration;
  return `${appVersion}:${getAccountId() ?? 'guest'}`;
}

export async function restoreQueryCache(): Promise<void> {
  queryClient.clear();
  await persistQueryClientRestore({
    queryClient,
    persister,
    buster: getCacheOwner(),
    maxAge: CACHE_LIFETIME_MS,
  }).catch(error => console.warn('Failed to restore the query cache.', error));
}

/** Stores the cache now. It never rejects, because the cache can be refetched. */
export function saveQueryCache(): Promise<void> {
  return persistQueryClientSave({
    queryClient,
    persister,
    buster: getCacheOwner(),
    dehydrateOptions: {
      shouldDehydrateQuery: ({state, meta}) =>
        state.data !== undefined &&
        meta?.persistence !== 'never' &&
        !isUnavailableError(state.error),
    },
  }).catch(error => console.warn('Failed to store the query cache.', error));
}

function switchCacheAccount(previousAccountId: string | null) {
  if (previousAccountId === null) {
    // A guest's data is public. Keeping it keeps the open screens mounted.
    queryClient.cancelQueries().then(() => queryClient.invalidateQueries());
  } else {
    queryClient.removeQueries({
      predicate: query => query.getObserversCount() === 0,
    });
    // `resetQueries` would refetch now, while a member's queries are still
    // enabled. `useAccountRefetch` refetches after the next render.
    queryClient
      .getQueryCache()
      .getAll()
      .forEach(query => query.reset());
  }
  saveQueryCache();
}

/** Stores the cache as it changes and clears it at sign-out. Returns a stop function. */
export function startQueryPersistence(): () => void {
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  const flushSave = () => {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    saveQueryCache();
  };
  const stopFunctions = [
    queryClient.getQueryCache().subscribe(event => {
      const hasResultChanged =
        event.type === 'removed' ||
        (event.type === 'updated' &&
          ['success', 'error'].includes(event.action.type));
      if (hasResultChanged) {
        saveTimer ??= setTimeout(flushSave, SAVE_DELAY_MS);
      }
    }),
    focusManager.subscribe(isFocused => {
      if (!isFocused && saveTimer) {
        flushSave();
      }
    }),
    subscribeToState(
      state => state.session.accountId,
      (_accountId, previousAccountId) => switchCacheAccount(previousAccountId),
    ),
    () => clearTimeout(saveTimer),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
