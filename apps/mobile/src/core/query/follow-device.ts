import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { watchConnectivity } from '../device/connectivity';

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
