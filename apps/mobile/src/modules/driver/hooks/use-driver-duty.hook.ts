import { timing } from '@cargo-ride/contract';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { reasonOf } from '../../../core/api/api-error';
import { serviceQuery } from '../../../core/query/service.query';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useNotificationPrompt } from '../../settings';
import { useSimulatedPosition } from '../demo/use-simulated-position.hook';
import { positionSlice } from '../store/position.slice';
import { useDevicePosition } from './use-device-position.hook';
import { useDriverNews } from './use-driver-news.hook';
import { useDriverState } from './use-driver-state.hook';
import { usePositionReports } from './use-position-reports.hook';

const { actions, selectors } = positionSlice;

/** Runs for the whole sign-in. It tracks only a driver who is online or on a job. */
export function useDriverDuty(): void {
  const dispatch = useAppDispatch();
  const { data: driver, error } = useDriverState();
  const { data: service, isPending } = useQuery(serviceQuery());
  const simulates =
    useAppSelector(selectors.prefersSimulation) && !!service?.demo;
  const isSuspended = reasonOf(error) === 'not_a_driver';
  const onDuty =
    !isPending && !isSuspended && !!(driver?.online || driver?.job);

  // Not before a fix, since a phone shows one permission dialog at a time.
  useNotificationPrompt(useAppSelector(selectors.hasFix));
  useDriverNews(driver?.job);
  useDevicePosition(onDuty && !simulates);
  useSimulatedPosition(onDuty && simulates, driver);
  usePositionReports(
    onDuty,
    driver?.job ? timing.jobFixIntervalS : timing.idleFixIntervalS,
  );

  useEffect(() => {
    if (!onDuty) return;
    activateKeepAwake();
    return deactivateKeepAwake;
  }, [onDuty]);

  // A fix left over from the last shift or source must not be reported as new.
  useEffect(
    () => () => void dispatch(actions.lost(null)),
    [onDuty, simulates, dispatch],
  );
}
