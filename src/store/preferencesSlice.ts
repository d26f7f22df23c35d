import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Interest} from '../theme/visuals';
import type {Allergen} from '../utils/allergens';
import {createId} from '../utils/ids';
import type {Language} from '../utils/language';

export interface Preferences {
  language: 'system' | 'tr' | 'en';
  /** What `language` last resolved to. It reveals a change of the phone's language. */
  lastAppliedLanguage: Language | null;
  theme: 'system' | 'light' | 'dark';
  /** Health data: send it to the server only in a POST body. */
  allergenExclusions: Allergen[];
  guestInterests: Interest[];
  isOnboardingComplete: boolean;
  /** Identifies a guest to the server, for example to seed the daily deck. */
  installationId: string;
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: (): Preferences => ({
    language: 'system',
    lastAppliedLanguage: null,
    theme: 'system',
    allergenExclusions: [],
    guestInterests: [],
    isOnboardingComplete: false,
    installationId: createId(),
  }),
  reducers: {
    updatePreferences: (
      state,
      action: PayloadAction<Partial<Preferences>>,
    ) => ({...state, ...action.payload}),
  },
});

export const {updatePreferences} = preferencesSlice.actions;
