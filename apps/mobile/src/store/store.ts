import {
  configureStore,
  type EnhancedStore,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { FLUSH, PERSIST, persistStore, REHYDRATE } from 'redux-persist';
import { rootReducer, type RootState } from './root-reducer';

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
