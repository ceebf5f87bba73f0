import { languageSchema, type Language } from '@cargo-ride/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { storedReducer } from '../../../core/storage/stored-slice';

const schema = z.object({
  /** Null follows the device's language. */
  language: languageSchema.nullable(),
  wantsNotifications: z.boolean(),
});

const initialState: z.infer<typeof schema> = {
  language: null,
  wantsNotifications: true,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageChosen(state, { payload }: PayloadAction<Language>) {
      state.language = payload;
    },
    notificationsSwitched(state, { payload }: PayloadAction<boolean>) {
      state.wantsNotifications = payload;
    },
  },
  selectors: {
    chosenLanguage: state => state.language,
    wantsNotifications: state => state.wantsNotifications,
  },
});

export const preferencesReducer = storedReducer(preferencesSlice, {
  version: 1,
  schema,
  outlivesSignOut: true,
});
