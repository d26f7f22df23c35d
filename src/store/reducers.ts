import {preferencesSlice} from './preferencesSlice';
import {sessionSlice} from './sessionSlice';
import {writeQueueSlice} from './writeQueueSlice';

/** Slices that belong to the installation and survive a restart. */
export const persistedReducers = {
  preferences: preferencesSlice.reducer,
};

export const transientReducers = {
  session: sessionSlice.reducer,
  writeQueue: writeQueueSlice.reducer,
};
