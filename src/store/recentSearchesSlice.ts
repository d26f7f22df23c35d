import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {foldText} from '../utils/text';

const MAX_QUERY_COUNT = 8;

interface RecentSearches {
  /** Newest first. */
  queries: string[];
}

const initialState: RecentSearches = {queries: []};

function omitQuery(queries: string[], query: string): string[] {
  return queries.filter(other => foldText(other) !== foldText(query));
}

export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState,
  reducers: {
    addRecentSearch: (state, {payload}: PayloadAction<string>) => ({
      queries: [payload, ...omitQuery(state.queries, payload)].slice(
        0,
        MAX_QUERY_COUNT,
      ),
    }),
    removeRecentSearch: (state, {payload}: PayloadAction<string>) => ({
      queries: omitQuery(state.queries, payload),
    }),
    clearRecentSearches: () => initialState,
  },
});

export const {addRecentSearch, removeRecentSearch, clearRecentSearches} =
  recentSearchesSlice.actions;
