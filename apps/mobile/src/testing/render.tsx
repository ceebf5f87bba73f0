import { render, renderHook } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { Providers } from '../app/providers.component';
import { useSocketConnection } from '../core/realtime/socket';
import { createStore, type AppStore } from '../store/store';

/** The app's providers and, after `signInAs`, its socket. */
const wrapperFor = (store: AppStore) =>
  function Wrapper({ children }: { children: ReactNode }) {
    useSocketConnection();
    return <Providers store={store}>{children}</Providers>;
  };

export function renderWithProviders(ui: ReactElement, store = createStore()) {
  return { store, ...render(ui, { wrapper: wrapperFor(store) }) };
}

export function renderHookWithProviders<Result>(
  hook: () => Result,
  store = createStore(),
) {
  return { store, ...renderHook(hook, { wrapper: wrapperFor(store) }) };
}
