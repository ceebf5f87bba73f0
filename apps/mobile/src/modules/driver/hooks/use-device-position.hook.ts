import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { keepRunningInBackground } from '../../../core/device/foreground-service';
import { trackDevice } from '../../../core/device/location';
import { askForLocation } from '../../../core/device/location-permission';
import { queryClient } from '../../../core/query/query-client';
import { useAppDispatch } from '../../../store/hooks';
import { positionSlice } from '../store/position.slice';

const { found, lost } = positionSlice.actions;
const queryKey = ['tracking-permission'];

export const askToTrackAgain = (): Promise<void> =>
  queryClient.resetQueries({ queryKey });

/** Follows the phone's position while `active`, also behind other apps and the lock screen. */
export function useDevicePosition(active: boolean): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { data: isAllowed } = useQuery({
    queryKey,
    queryFn: askForLocation,
    enabled: active,
    networkMode: 'always',
    // The permission dialog itself takes the focus, so this would ask in a loop.
    refetchOnWindowFocus: false,
  });

  const startService = useEffectEvent(() =>
    keepRunningInBackground({
      title: t('driver.title'),
      body: t('driver.location.sharing'),
    }),
  );

  useEffect(() => {
    if (!active || isAllowed === undefined) return;
    if (!isAllowed) return void dispatch(lost('denied'));

    const stopService = startService();
    const stopTracking = trackDevice(
      fix => dispatch(found({ ...fix, at: Date.now() })),
      failure => dispatch(lost(failure)),
    );
    return () => {
      stopTracking();
      stopService();
    };
  }, [active, isAllowed, dispatch]);
}
