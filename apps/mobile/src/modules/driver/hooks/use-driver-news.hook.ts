import { timing, type Job } from '@cargo-ride/contract';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Vibration } from 'react-native';
import { queryClient } from '../../../core/query/query-client';
import {
  useOnSocketConnect,
  useServerEvent,
} from '../../../core/realtime/socket';
import { showToast } from '../../../shared/ui';
import { useNotify } from '../../settings';
import {
  driverStateQuery,
  refreshDriverState,
} from '../repositories/driver.repository';
import { newsOf } from '../rules/job';
import { useDriverState } from './use-driver-state.hook';

const offerBuzzMs = [0, 400, 200, 400];

/** Tells the driver of offers, cancellations and corrections, wherever in the app they are. */
export function useDriverNews(): void {
  const { t } = useTranslation();
  const job = useDriverState().data?.job;
  const notify = useNotify();
  const navigator = use(NavigationContainerRefContext);
  const openDriverTab = (): void =>
    navigator?.navigate('Tabs', { screen: 'Driver' }, { pop: true });

  useOnSocketConnect(refreshDriverState);
  useServerEvent('driver:changed', refreshDriverState);
  useServerEvent('offer', offer => {
    queryClient.setQueryData(
      driverStateQuery.queryKey,
      state => state && { ...state, offer },
    );
    // A read that began before the offer would wipe it out.
    void refreshDriverState();
    const title = t('driver.offer.title');
    Vibration.vibrate(offerBuzzMs);
    notify({
      id: 'offer',
      title,
      body: offer.pickup.address,
      urgentForS: timing.offerS,
    });
    if (navigator?.getCurrentRoute()?.name === 'Driver') return;
    showToast(title, 'info', {
      label: t('common.open'),
      onPress: openDriverTab,
    });
  });

  const onJobChange = useEffectEvent((before?: Job | null) => {
    // The app was started in the middle of a job.
    if (job && before === undefined) openDriverTab();
    const news = before && newsOf(before, job ?? null);
    if (!news) return;
    const title = t(`driver.job.${news}`);
    notify({ title, body: t('orders.number', { number: before.number }) });
    showToast(title, 'warning');
  });
  const previous = useRef<Job | null>(undefined);
  useEffect(() => {
    onJobChange(previous.current);
    previous.current = job;
  }, [job]);
}
