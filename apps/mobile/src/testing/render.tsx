import { render, renderHook } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { Providers } from '../app/providers.component';
import { useSocketConnection } from '../core/realtime/socket';
import { activeSession, reportSessionTo } from '../core/session/session';
import { sessionSlice } from '../core/session/session.slice';
import { createStore, type AppStore } from '../store/store';

function Socket() {
  useSocketConnection();
  return null;
}

/** The app's providers and, after `signInAs`, its socket. */
function wrapperFor(store: AppStore) {
  reportSessionTo(store.dispatch);
  if (activeSession()) store.dispatch(sessionSlice.actions.signedIn());
  return function Wrapper({ children }: { children: ReactNode }) {
    return (
      <Providers store={store}>
        {children}
        <Socket />
      </Providers>
    );
  };
}

export function renderWithProviders(ui: ReactElement, store = createStore()) {
  return { store, ...render(ui, { wrapper: wrapperFor(store) }) };
}

export function renderHookWithProviders<Result>(
  hook: () => Result,
  store = createStore(),
) {
  return { store, ...renderHook(hook, { wrapper: wrapperFor(store) }) };
}
