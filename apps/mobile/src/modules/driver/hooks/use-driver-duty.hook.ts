import { timing } from '@cargo-ride/contract';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { serviceQuery } from '../../../core/query/service.query';
import { useIsLive } from '../../../core/realtime/socket';
import { useAppSelector, useAppStore } from '../../../store/hooks';
import { useNotificationPrompt } from '../../settings';
import { driveSimulatedVan } from '../demo/simulated-van';
import {
  followDevice,
  keepReporting,
  trackingPermissionQuery,
} from '../repositories/position.repository';
import { cityCentreOf, unlessSuspended } from '../rules/duty';
import { positionSlice } from '../store/position.slice';
import { useDriverState } from './use-driver-state.hook';

const { actions, selectors } = positionSlice;

/** Runs for the whole sign-in. It tracks only a driver who is online or on a job. */
export function useDriverDuty(): void {
  const store = useAppStore();
  const isLive = useIsLive();
  const hasFix = useAppSelector(selectors.hasFix);
  const driver = unlessSuspended(useDriverState());
  const { data: service, isPending } = useQuery(serviceQuery());
  const simulates =
    useAppSelector(selectors.prefersSimulation) && !!service?.demo;
  const job = driver?.job;
  const onDuty = !isPending && !!(driver?.online || job);

  // Not before a fix, since a phone shows one permission dialog at a time.
  useNotificationPrompt(hasFix);

  const tracks = onDuty && !simulates;
  const isAllowed = useQuery({
    ...trackingPermissionQuery,
    enabled: tracks,
  }).data;
  useEffect(() => {
    if (!tracks || isAllowed === undefined) return;
    if (isAllowed) return followDevice(store);
    store.dispatch(actions.lost('denied'));
  }, [tracks, isAllowed, store]);

  // Each step of a job begins a new leg, from wherever the van stands.
  const depot = onDuty && simulates && isLive && cityCentreOf(driver, service);
  useEffect(() => {
    if (!depot) return;
    return driveSimulatedVan(selectors.fix(store.getState()) ?? depot, fix =>
      store.dispatch(actions.found({ ...fix, at: Date.now() })),
    );
  }, [depot, job?.id, job?.status, store]);

  const intervalS = job ? timing.jobFixIntervalS : timing.idleFixIntervalS;
  useEffect(() => {
    if (onDuty && hasFix && isLive) return keepReporting(store, intervalS);
  }, [onDuty, hasFix, isLive, intervalS, store]);

  useEffect(() => {
    if (!onDuty) return;
    activateKeepAwake();
    return deactivateKeepAwake;
  }, [onDuty]);

  // A fix left over from the last shift or source must not be reported as new.
  useEffect(
    () => () => void store.dispatch(actions.lost(null)),
    [onDuty, simulates, store],
  );
}
