import { createAction, type Dispatch, type Reducer } from '@reduxjs/toolkit';
import {
  createMigrate,
  FLUSH,
  persistReducer,
  type MigrationManifest,
  type PersistState,
} from 'redux-persist';
import type { z } from 'zod';
import { storage } from '../device/storage';

export type Farewell = 'deleted' | 'ended';

export const signedOut = createAction<Farewell | undefined>(
  'session/signedOut',
);

/** Makes a reducer forget its state at sign-out. */
const perUserReducer =
  <State>(reducer: Reducer<State>): Reducer<State> =>
  (state, action) =>
    reducer(signedOut.match(action) ? undefined : state, action);

interface StoredFormat<State> {
  version: number;
  /** Names the keys to store, and checks them when they are read back. */
  schema: z.ZodObject & z.ZodType<Partial<State>>;
  /** Each leads from the version before to the version that is its key. */
  migrations?: MigrationManifest;
  /** For state that belongs to the phone, and not to whoever is signed in. */
  outlivesSignOut?: boolean;
}

/** A slice's reducer whose state survives a restart. Damaged state starts afresh. */
export function storedReducer<State extends object>(
  { name, reducer }: { name: string; reducer: Reducer<State> },
  format: StoredFormat<NoInfer<State>>,
): Reducer<State & { _persist: PersistState }> {
  const { version, schema, migrations = {}, outlivesSignOut } = format;
  const upgrade = createMigrate(migrations);

  return persistReducer(
    {
      key: name,
      version,
      storage,
      whitelist: Object.keys(schema.shape),
      // With a timeout, a slow read ends in the initial state overwriting it.
      timeout: 0,
      async migrate(stored) {
        const { data } = schema.safeParse(await upgrade(stored, version));
        return data && { ...data, _persist: { version, rehydrated: false } };
      },
    },
    outlivesSignOut ? reducer : perUserReducer(reducer),
  );
}

/** Resolves once every change dispatched so far is written to the phone. */
export async function flushStoredState(dispatch: Dispatch): Promise<void> {
  const writes: Promise<unknown>[] = [];
  dispatch({
    type: FLUSH,
    result: (write: Promise<unknown>) => writes.push(write),
  });
  await Promise.all(writes);
}
