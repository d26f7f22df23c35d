import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {components} from '../api/schema.generated';

export type Tap = components['schemas']['TapRequest'];

const MAX_PENDING_TAP_COUNT = 200;

/** The report card taps that await the next batch, oldest first. */
export const pendingTapsSlice = createSlice({
  name: 'pendingTaps',
  initialState: {taps: [] as Tap[]},
  reducers: {
    addTap: (state, action: PayloadAction<Tap>) => {
      if (state.taps.length < MAX_PENDING_TAP_COUNT) {
        state.taps.push(action.payload);
      }
    },
    removeOldestTaps: (state, action: PayloadAction<number>) => {
      state.taps.splice(0, action.payload);
    },
  },
});

export const {addTap, removeOldestTaps} = pendingTapsSlice.actions;
