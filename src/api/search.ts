import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';

import type {Coordinates} from '../platform/types';
import type {Allergen} from '../utils/allergens';
import {matchesQuery} from '../utils/text';
import {api, type Schemas} from './client';

export type SearchTab = Schemas['SearchTab'];
/** `text` is the query that was answered, which is an earlier one in placeholder data. */
export type SearchResults = Schemas['SearchResults'] & {text: string};
export type SearchHit = Schemas['SearchTabPage']['results'][number];
export type ProductSummary = Schemas['ProductSummary'];
export type ProductOrder = 'relevance' | 'price' | 'distance';

/** The filters apply to products. */
export interface SearchInput {
  text: string;
  order: ProductOrder;
  /** Needed for the `distance` order only. */
  position: Coordinates | null;
  isOpenNow: boolean;
  excludedAllergens: Allergen[];
}

/** `null` asks for the first page of every tab. */
type PageParam = {tab: SearchTab; cursor: string} | null;

const CACHE_LIFETIME_MS = 5 * 60_000;

function fetchResults(
  input: SearchInput,
  page: PageParam,
  signal: AbortSignal,
) {
  const query = {
    q: input.text,
    order: input.order,
    open_now: input.isOpenNow,
    ...input.position,
    ...page,
  };
  // Exclusions are health data: a URL would put them in access logs.
  return input.excludedAllergens.length > 0
    ? api.post('/api/v1/search', {
        body: {...query, excluded_allergens: input.excludedAllergens},
        signal,
      })
    : api.get('/api/v1/search', {query, signal});
}

export function getTabPages(
  responses: readonly SearchResults[],
  tab: SearchTab,
) {
  return responses.flatMap(({pages}) => pages.filter(page => page.tab === tab));
}

function hasNameMatch(page: Schemas['SearchTabPage'], text: string): boolean {
  return page.results.some(
    ({summary}) => 'name' in summary && matchesQuery(summary.name, text),
  );
}

/**
 * Prefers the first tab with a hit whose name matches, so that a dish opens on
 * its prices although venues mention it in their descriptions.
 */
function getDefaultTab({pages, text}: SearchResults): SearchTab | undefined {
  const defaultPage =
    pages.find(page => hasNameMatch(page, text)) ??
    pages.find(page => page.count > 0);
  return defaultPage?.tab;
}

export function getActiveTab(
  [firstResponse]: readonly SearchResults[],
  chosenTab: SearchTab | undefined,
): SearchTab {
  return (
    chosenTab ?? (firstResponse && getDefaultTab(firstResponse)) ?? 'venues'
  );
}

/** The first response covers every tab; each later one continues the active tab. */
export function useSearch(
  input: SearchInput,
  chosenTab: SearchTab | undefined,
) {
  return useInfiniteQuery({
    queryKey: ['search', input],
    queryFn: async ({pageParam, signal}): Promise<SearchResults> => ({
      ...(await fetchResults(input, pageParam, signal)),
      text: input.text,
    }),
    initialPageParam: null as PageParam,
    getNextPageParam: (_lastResponse, responses) => {
      const tab = getActiveTab(responses, chosenTab);
      const cursor = getTabPages(responses, tab).pop()?.next_cursor;
      return cursor ? {tab, cursor} : null;
    },
    select: data => data.pages,
    enabled: input.text !== '',
    placeholderData: input.text === '' ? undefined : keepPreviousData,
    gcTime: CACHE_LIFETIME_MS,
    meta: {persistence: 'never'},
  });
}
