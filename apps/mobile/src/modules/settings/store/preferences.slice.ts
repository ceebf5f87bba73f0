import { languageSchema, type Language } from '@cargo-ride/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { signedOut, storedReducer } from '../../../core/storage/stored-slice';

const schema = z.object({
  /** Chosen on Welcome. It is the phone's, and the rest is the user's. */
  language: languageSchema.nullable(),
  /** Chosen while signed in, and not yet in the profile. */
  unsentLanguage: languageSchema.nullable().default(null),
  wantsNotifications: z.boolean(),
});

const initialState: z.infer<typeof schema> = {
  language: null,
  unsentLanguage: null,
  wantsNotifications: true,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    welcomeLanguageChosen(state, { payload }: PayloadAction<Language>) {
      state.language = payload;
    },
    profileLanguageChosen(state, { payload }: PayloadAction<Language>) {
      state.unsentLanguage = payload;
    },
    languageSent(state, { payload }: PayloadAction<Language>) {
      if (state.unsentLanguage === payload) state.unsentLanguage = null;
    },
    notificationsSwitched(state, { payload }: PayloadAction<boolean>) {
      state.wantsNotifications = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(signedOut, ({ language }) => ({
      ...initialState,
      language,
    })),
  selectors: {
    welcomeLanguage: state => state.language,
    unsentLanguage: state => state.unsentLanguage,
    wantsNotifications: state => state.wantsNotifications,
  },
});

export const preferencesReducer = storedReducer(preferencesSlice, {
  version: 1,
  schema,
  outlivesSignOut: true,
});
