import { timing } from '@cargo-ride/contract';
import { noop, queryOptions } from '@tanstack/react-query';
import { keepRunningInBackground } from '../../../core/device/foreground-service';
import { trackDevice } from '../../../core/device/location';
import { askForLocation } from '../../../core/device/location-permission';
import { queryClient } from '../../../core/query/query-client';
import { sendEvent } from '../../../core/realtime/socket';
import { i18n } from '../../../shared/i18n';
import type { AppStore } from '../../../store/store';
import { positionSlice, type TimedFix } from '../store/position.slice';

const { actions, selectors } = positionSlice;

export const trackingPermissionQuery = queryOptions({
  queryKey: ['tracking-permission'],
  queryFn: askForLocation,
  networkMode: 'always',
  // The permission dialog itself takes the focus, so this would ask in a loop.
  refetchOnWindowFocus: false,
});

export const askToTrackAgain = (): Promise<void> =>
  queryClient.resetQueries(trackingPermissionQuery);

/** Follows the phone's position until stopped, also behind other apps and the lock screen. */
export function followDevice({ dispatch }: AppStore): () => void {
  const stopService = keepRunningInBackground({
    title: i18n.t('driver.title'),
    body: i18n.t('driver.location.sharing'),
  });
  const stopTracking = trackDevice(
    fix => dispatch(actions.found({ ...fix, at: Date.now() })),
    failure => dispatch(actions.lost(failure)),
  );
  return () => {
    stopTracking();
    stopService();
  };
}

/** The server dates a fix by its arrival, so an old one is not sent. Never rejects: the next makes up for a lost one. */
export async function reportFix({ at, ...fix }: TimedFix): Promise<void> {
  if (Date.now() - at > timing.idleFixIntervalS * 1000) return;
  await sendEvent('driver:location', fix).catch(noop);
}

/** Sends the latest fix at a steady beat, and none twice, so that a stalled receiver does not look alive. */
export function keepReporting(store: AppStore, intervalS: number): () => void {
  let reported: TimedFix | null = null;
  function report(): void {
    const fix = selectors.fix(store.getState());
    if (fix && fix !== reported) void reportFix(fix);
    reported = fix;
  }
  report();
  const timer = setInterval(report, intervalS * 1000);
  return () => clearInterval(timer);
}
