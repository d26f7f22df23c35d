import {deckProgressSlice} from './deckProgressSlice';
import {cashierSlice} from './cashierSlice';
import {followPromptsSlice} from './followPromptsSlice';
import {notificationsSlice} from './notificationsSlice';
import {orderListSlice} from './orderListSlice';
import {pendingTapsSlice} from './pendingTapsSlice';
import {preferencesSlice} from './preferencesSlice';
import {recentSearchesSlice} from './recentSearchesSlice';
import {sessionSlice} from './sessionSlice';
import {storyViewsSlice} from './storyViewsSlice';
import {writeQueueSlice} from './writeQueueSlice';

/** Slices that belong to the installation and survive a restart. */
export const persistedReducers = {
  orderList: orderListSlice.reducer,
  cashier: cashierSlice.reducer,
  preferences: preferencesSlice.reducer,
  deckProgress: deckProgressSlice.reducer,
  recentSearches: recentSearchesSlice.reducer,
  storyViews: storyViewsSlice.reducer,
  followPrompts: followPromptsSlice.reducer,
  notifications: notificationsSlice.reducer,
  pendingTaps: pendingTapsSlice.reducer,
};

export const transientReducers = {
  session: sessionSlice.reducer,
  writeQueue: writeQueueSlice.reducer,
};
