import { configureStore, createSlice } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { z } from 'zod';
import { storage } from '../device/storage';
import { flushStoredState, signedOut, storedReducer } from './stored-slice';

const slice = createSlice({
  name: 'memo',
  initialState: { text: '', isEditing: false },
  reducers: { typed: (_, { payload }) => ({ text: payload, isEditing: true }) },
});

async function launch(format = {}) {
  const store = configureStore({
    reducer: storedReducer(slice, {
      version: 1,
      schema: z.object({ text: z.string() }),
      ...format,
    }),
    middleware: defaults => defaults({ serializableCheck: false }),
  });
  await new Promise<void>(resolve => persistStore(store, null, resolve));
  return store;
}

async function launchAndType(text: unknown) {
  const store = await launch();
  store.dispatch(slice.actions.typed(text));
  await flushStoredState(store.dispatch);
  return store;
}

test("only the schema's keys survive a restart", async () => {
  await launchAndType('gate 4');

  expect((await launch()).getState()).toMatchObject({
    text: 'gate 4',
    isEditing: false,
  });
});

test('a later version migrates what an earlier one stored', async () => {
  await launchAndType('gate 4');

  const store = await launch({
    version: 2,
    migrations: { 2: state => ({ ...state, text: state.text.toUpperCase() }) },
  });

  expect(store.getState().text).toBe('GATE 4');
});

test('state of the wrong shape starts afresh', async () => {
  await launchAndType(42);

  expect((await launch()).getState().text).toBe('');
});

test('sign-out wipes it from memory and from storage', async () => {
  const store = await launchAndType('gate 4');

  store.dispatch(signedOut());
  await flushStoredState(store.dispatch);

  expect(store.getState().text).toBe('');
  expect(await storage.getItem('persist:memo')).not.toContain('gate');
});
