import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** The accounts that were offered email at a Follow, so that each is asked once. */
export const followPromptsSlice = createSlice({
  name: 'followPrompts',
  initialState: {accountIds: [] as string[]},
  reducers: {
    recordFollowPrompt: (state, action: PayloadAction<string>) => {
      state.accountIds.push(action.payload);
    },
  },
});

export const {recordFollowPrompt} = followPromptsSlice.actions;
