import type { Order } from '@cargo-ride/contract';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { queryClient } from '../../../core/query/query-client';
import {
  useOnSocketConnect,
  useServerEvent,
} from '../../../core/realtime/socket';
import { showToast } from '../../../shared/ui';
import { useNotificationPrompt, useNotify } from '../../settings';
import {
  cacheDriverPosition,
  cachedOrder,
  cacheOrder,
  orderKeys,
  reconciled,
} from '../repositories/order-cache';
import { newsOf, stageTones } from '../rules/order-stage';
import { useActiveOrders } from './use-orders.hook';

/** Keeps the customer's orders current for the whole sign-in. */
export function useOrderUpdates(): void {
  const { t } = useTranslation();
  const notify = useNotify();
  const navigator = use(NavigationContainerRefContext);
  useNotificationPrompt(!!useActiveOrders().data?.length);

  /** By notification outside the app, and by toast on its other screens. */
  function announce(order: Order): void {
    const { id: orderId, pickup, dropoff } = order;
    const news = newsOf(cachedOrder(orderId), order);
    if (!news) return;
    const title =
      news === 'problem'
        ? t('orders.problem.title')
        : t(`orders.stages.${news}`);
    notify({
      id: orderId,
      title,
      body: `${pickup.address} → ${dropoff.address}`,
    });

    const shown: { orderId?: string } =
      navigator?.getCurrentRoute()?.params ?? {};
    if (shown.orderId === orderId) return;
    showToast(
      `${title} · ${dropoff.address}`,
      news === 'problem' ? 'warning' : stageTones[news],
      {
        label: t('common.open'),
        onPress: () => navigator?.navigate('Trip', { orderId }),
      },
    );
  }

  useServerEvent('order:update', order => {
    announce(reconciled(order));
    cacheOrder(order);
  });
  useServerEvent('driver:location', cacheDriverPosition);
  useOnSocketConnect(() =>
    queryClient.invalidateQueries({ queryKey: orderKeys.all }),
  );
}
