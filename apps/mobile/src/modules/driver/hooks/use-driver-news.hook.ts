import type { Job } from '@cargo-ride/contract';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { queryClient } from '../../../core/query/query-client';
import {
  useOnSocketConnect,
  useServerEvent,
} from '../../../core/realtime/socket';
import { showToast } from '../../../shared/ui';
import { useNotify } from '../../settings';
import { driverStateQuery, refreshDriverState } from './use-driver-state.hook';

/** Tells the driver of offers and cancellations, wherever in the app they are. */
export function useDriverNews(job?: Job | null): void {
  const { t } = useTranslation();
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
    notify({ id: 'offer', title, body: offer.pickup.address });
    if (navigator?.getCurrentRoute()?.name === 'Driver') return;
    showToast(title, 'info', {
      label: t('common.open'),
      onPress: openDriverTab,
    });
  });

  const onJobChange = useEffectEvent((before?: Job | null) => {
    // The app was started in the middle of a job.
    if (job && before === undefined) openDriverTab();
    // A job that ends while it could still be cancelled was not delivered.
    if (job === null && before?.nextSteps.includes('cancel')) {
      const title = t('driver.job.cancelled');
      notify({ title, body: before.pickup.address });
      showToast(title, 'warning');
    }
  });
  const previous = useRef(job);
  useEffect(() => {
    onJobChange(previous.current);
    previous.current = job;
  }, [job]);
}
