import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {components} from '../api/schema.generated';

export type DeckDecision = 'favourite' | 'skip';

export interface DeckProgress {
  /** The city date of the deck. */
  date: string;
  /** `null` for a guest. */
  accountId: string | null;
  /** Kept whole, because the server drops a favourited card and Undo shows it again. */
  seenCards: components['schemas']['DeckCard'][];
  /** One per card, from the first element of `seenCards`. */
  decisions: DeckDecision[];
}

const initialState: DeckProgress = {
  date: '',
  accountId: null,
  seenCards: [],
  decisions: [],
};

export const deckProgressSlice = createSlice({
  name: 'deckProgress',
  initialState,
  reducers: {
    setDeckProgress: (_state, action: PayloadAction<DeckProgress>) =>
      action.payload,
  },
});

export const {setDeckProgress} = deckProgressSlice.actions;
