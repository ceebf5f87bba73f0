import { useCallback, useSyncExternalStore } from 'react';
import { serverNow } from '../../core/api/server-clock';

const tickMs = 250;

const secondsUntil = (deadlineMs: number): number =>
  Math.max(0, Math.ceil((deadlineMs - serverNow()) / 1000));

function useTicking<Value>(deadlineMs: number, read: () => Value): Value {
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = setInterval(() => {
        onTick();
        if (secondsUntil(deadlineMs) === 0) clearInterval(timer);
      }, tickMs);
      return () => clearInterval(timer);
    },
    [deadlineMs],
  );
  return useSyncExternalStore(subscribe, read);
}

/** Whole seconds left until a time on the server's clock; 0 with no deadline. */
export const useCountdown = (deadlineMs = 0): number =>
  useTicking(deadlineMs, () => secondsUntil(deadlineMs));

/** True until `windowS` after `since`, or while there is no `since`. Renders again only then. */
export function useIsWithin(windowS: number, since?: string | null): boolean {
  const endMs = since ? Date.parse(since) + windowS * 1000 : 0;
  return useTicking(endMs, () => !since || secondsUntil(endMs) > 0);
}
