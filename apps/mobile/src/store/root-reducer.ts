import { combineReducers } from '@reduxjs/toolkit';
import { sessionSlice } from '../core/session/session.slice';
import { draftReducer, draftSlice } from '../modules/address/store/draft.slice';
import {
  positionReducer,
  positionSlice,
} from '../modules/driver/store/position.slice';
import {
  ratingQueueReducer,
  ratingQueueSlice,
} from '../modules/orders/store/rating-queue.slice';
import {
  bookingReducer,
  bookingSlice,
} from '../modules/quote/store/booking.slice';
import {
  preferencesReducer,
  preferencesSlice,
} from '../modules/settings/store/preferences.slice';

export const rootReducer = combineReducers({
  [sessionSlice.name]: sessionSlice.reducer,
  [draftSlice.name]: draftReducer,
  [bookingSlice.name]: bookingReducer,
  [positionSlice.name]: positionReducer,
  [ratingQueueSlice.name]: ratingQueueReducer,
  [preferencesSlice.name]: preferencesReducer,
});

export type RootState = ReturnType<typeof rootReducer>;
