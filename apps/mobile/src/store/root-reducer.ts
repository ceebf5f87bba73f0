import { combineReducers } from '@reduxjs/toolkit';
import {
  positionReducer,
  positionSlice,
} from '../modules/driver/store/position.slice';
import {
  ratingQueueReducer,
  ratingQueueSlice,
} from '../modules/orders/store/rating-queue.slice';
import {
  preferencesReducer,
  preferencesSlice,
} from '../modules/settings/store/preferences.slice';

export const rootReducer = combineReducers({
  [positionSlice.name]: positionReducer,
  [ratingQueueSlice.name]: ratingQueueReducer,
  [preferencesSlice.name]: preferencesReducer,
});

export type RootState = ReturnType<typeof rootReducer>;
