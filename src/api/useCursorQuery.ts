import {
  useInfiniteQuery,
  type QueryKey,
  type QueryMeta,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {useMemo} from 'react';

import {useOptimisticData, type OptimisticUpdate} from './queuedWrites';

interface CursorQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (
    cursor: string | undefined,
    signal: AbortSignal,
  ) => Promise<{results: Item[]; next_cursor: string | null}>;
  enabled?: boolean;
  staleTime?: number;
  refetchInterval?: number;
  meta?: QueryMeta;
}

export type CursorQueryResult<Item> = UseInfiniteQueryResult<Item[]> & {
  /** For a list's `onEndReached`. Does nothing while fetching or on the last page. */
  loadMore: () => void;
};

const NO_UPDATES: never[] = [];

/** Reads a cursor-paginated route. `data` is the items of all loaded pages. */
export function useCursorQuery<Item>(
  {fetchPage, ...options}: CursorQueryOptions<Item>,
  updates: readonly OptimisticUpdate<Item[]>[] = NO_UPDATES,
): CursorQueryResult<Item> {
  const query = useInfiniteQuery({
    ...options,
    // `null`, unlike `undefined`, survives the JSON of the stored cache.
    initialPageParam: null as string | null,
    queryFn: ({pageParam, signal}) => fetchPage(pageParam ?? undefined, signal),
    getNextPageParam: page => page.next_cursor,
  });
  const items = useMemo(
    () => query.data?.pages.flatMap(page => page.results),
    [query.data],
  );
  const data = useOptimisticData(
    {data: items, dataUpdatedAt: query.dataUpdatedAt},
    options.queryKey,
    updates,
  );
  const loadMore = () => {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  };
  return {...query, data, loadMore} as unknown as CursorQueryResult<Item>;
}
