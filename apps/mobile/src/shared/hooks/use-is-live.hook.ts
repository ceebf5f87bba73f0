import { useIsOnline } from '../../core/network';
import { useIsSocketConnected } from '../../core/realtime/socket';

/** Whether events flow. The phone knows of a lost network long before the socket does. */
export function useIsLive(): boolean {
  const online = useIsOnline();
  return useIsSocketConnected() && online;
}
