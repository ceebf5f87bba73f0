import {
  combineReducers,
  configureStore,
  type EnhancedStore,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { FLUSH, PERSIST, persistStore, REHYDRATE } from 'redux-persist';
import { sessionSlice } from '../core/session/session.slice';
import { draftReducer } from '../modules/address/store/draft.slice';
import { positionReducer } from '../modules/driver/store/position.slice';
import { ratingQueueReducer } from '../modules/orders/store/rating-queue.slice';
import { bookingReducer } from '../modules/quote/store/booking.slice';
import { preferencesReducer } from '../modules/settings/store/preferences.slice';

/** Each under its slice's name, or its selectors fail the type check. */
const rootReducer = combineReducers({
  session: sessionSlice.reducer,
  draft: draftReducer,
  booking: bookingReducer,
  driverPosition: positionReducer,
  ratingQueue: ratingQueueReducer,
  preferences: preferencesReducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, undefined, UnknownAction>;
export type AppStore = EnhancedStore<RootState> & { dispatch: AppDispatch };

export const createStore = (): AppStore =>
  configureStore({
    reducer: rootReducer,
    devTools: __DEV__,
    middleware: defaults =>
      defaults({
        serializableCheck: { ignoredActions: [FLUSH, PERSIST, REHYDRATE] },
      }),
  });

/** Loads the stored slices, and keeps them saved from then on. */
export const restoreStore = (store: AppStore): Promise<void> =>
  new Promise(resolve => persistStore(store, null, resolve));
