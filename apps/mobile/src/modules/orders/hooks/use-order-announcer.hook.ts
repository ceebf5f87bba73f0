import type { Order } from '@cargo-ride/contract';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../shared/ui';
import { useNotify } from '../../settings';
import { stageOf, stageTones } from '../order-stage';

/** Tells of an order's new stage: by notification outside the app, and by toast on its other screens. */
export function useOrderAnnouncer(): (order: Order) => void {
  const { t } = useTranslation();
  const notify = useNotify();
  const navigator = use(NavigationContainerRefContext);

  return order => {
    const { id: orderId, pickup, dropoff } = order;
    const stage = stageOf(order);
    const title = t(`orders.stages.${stage}`);
    notify({
      id: orderId,
      title,
      body: `${pickup.address} → ${dropoff.address}`,
    });

    const shown: { orderId?: string } =
      navigator?.getCurrentRoute()?.params ?? {};
    if (shown.orderId === orderId) return;
    showToast(`${title} · ${dropoff.address}`, stageTones[stage], {
      label: t('common.open'),
      onPress: () => navigator?.navigate('Trip', { orderId }),
    });
  };
}
