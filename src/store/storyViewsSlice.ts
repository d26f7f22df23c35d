import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface StoryView {
  expiresAt: string;
  isReported: boolean;
}

/** The stories seen on this installation, by story ID. */
export type StoryViews = Partial<Record<string, StoryView>>;

export const storyViewsSlice = createSlice({
  name: 'storyViews',
  initialState: {} as StoryViews,
  reducers: {
    /** Also drops the views of stories that expired before `now`. */
    recordStoryView: (
      state,
      action: PayloadAction<{storyId: string; view: StoryView; now: number}>,
    ) => {
      const {storyId, view, now} = action.payload;
      const currentViews = Object.entries(state).filter(
        ([, other]) => other && Date.parse(other.expiresAt) > now,
      );
      return {...Object.fromEntries(currentViews), [storyId]: view};
    },
  },
});

export const {recordStoryView} = storyViewsSlice.actions;
