import { combineReducers } from '@reduxjs/toolkit';
import {
  preferencesReducer,
  preferencesSlice,
} from '../modules/settings/store/preferences.slice';

export const rootReducer = combineReducers({
  [preferencesSlice.name]: preferencesReducer,
});

export type RootState = ReturnType<typeof rootReducer>;
