import type { Order } from '@cargo-ride/contract';
import { queryClient } from '../../../core/query/query-client';
import {
  useOnSocketConnect,
  useServerEvent,
} from '../../../core/realtime/socket';
import { useNotificationPrompt } from '../../settings';
import {
  cacheDriverPosition,
  cachedOrder,
  cacheOrder,
  orderKeys,
  reconciled,
} from '../order-cache';
import { stageOf, type Stage } from '../order-stage';
import { useOrderAnnouncer } from './use-order-announcer.hook';
import { useActiveOrders } from './use-orders.hook';

const customersOwnDoing: Stage[] = ['matching', 'cancelled_by_customer'];

const isNews = (order: Order): boolean =>
  reconciled(order).status !== cachedOrder(order.id)?.status &&
  !customersOwnDoing.includes(stageOf(order));

/** Keeps the customer's orders current for the whole sign-in. */
export function useOrderUpdates(): void {
  const announce = useOrderAnnouncer();
  useNotificationPrompt(!!useActiveOrders().data?.length);

  useServerEvent('order:update', order => {
    if (isNews(order)) announce(order);
    cacheOrder(order);
  });
  useServerEvent('driver:location', cacheDriverPosition);
  useOnSocketConnect(() =>
    queryClient.invalidateQueries({ queryKey: orderKeys.all }),
  );
}
