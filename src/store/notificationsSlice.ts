import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** Several inbox pages, so that no ID on the first page is forgotten. */
const MAX_HANDLED_ID_COUNT = 200;

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: {
    /** The notifications that this installation must not show again, oldest first. */
    handledIds: [] as string[],
    /** The account whose inbox was read at least once since it signed in. */
    trackedAccountId: null as string | null,
    isPermissionBannerDismissed: false,
  },
  reducers: {
    recordHandledIds: (state, action: PayloadAction<string[]>) => {
      state.handledIds = [
        ...new Set([...state.handledIds, ...action.payload]),
      ].slice(-MAX_HANDLED_ID_COUNT);
    },
    setTrackedAccountId: (state, action: PayloadAction<string | null>) => {
      state.trackedAccountId = action.payload;
    },
    dismissPermissionBanner: state => {
      state.isPermissionBannerDismissed = true;
    },
  },
});

export const {recordHandledIds, setTrackedAccountId, dismissPermissionBanner} =
  notificationsSlice.actions;
