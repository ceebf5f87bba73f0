import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { watchConnectivity } from './device/connectivity';

export const isOnline = (): boolean => onlineManager.isOnline();

export const onOnlineChange = (
  listener: (online: boolean) => void,
): (() => void) => onlineManager.subscribe(listener);

export const useIsOnline = (): boolean =>
  useSyncExternalStore(onOnlineChange, isOnline);

/** Makes queries pause offline, and refresh when the network or the user returns. */
export function makeQueriesFollowDevice(): void {
  onlineManager.setEventListener(watchConnectivity);
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', state =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}
