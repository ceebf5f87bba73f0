import { useSyncExternalStore } from 'react';

interface Observable<Value> {
  get: () => Value;
  set: (value: Value) => void;
  subscribe: (listener: (value: Value) => void) => () => void;
}

/** A value that lives outside React, and that components can follow. */
export function observable<Value>(initial: Value): Observable<Value> {
  const listeners = new Set<(value: Value) => void>();
  let current = initial;

  return {
    get: () => current,
    set(value) {
      current = value;
      listeners.forEach(listener => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export const useObservable = <Value>(source: Observable<Value>): Value =>
  useSyncExternalStore(source.subscribe, source.get);
