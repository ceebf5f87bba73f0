import type { Order } from '@cargo-ride/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { unfollowOrder } from '../repositories/order-cache';
import { followedOrdersQuery } from '../repositories/order.repository';
import { isActive } from '../rules/followed-orders';

export const useActiveOrders = (): UseQueryResult<Order[]> =>
  useQuery({
    ...followedOrdersQuery,
    select: orders => orders.filter(isActive),
  });

/** For a screen that shows how an order ended. It counts as seen when the screen is left. */
export function useEndingSeen(orderId: string, isShown: boolean): void {
  useEffect(() => {
    if (isShown) return () => unfollowOrder(orderId);
  }, [orderId, isShown]);
}
