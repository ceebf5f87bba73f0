import type { Order } from '@cargo-ride/contract';
import {
  queryOptions,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { differenceBy } from 'es-toolkit';
import { useEffect } from 'react';
import { reasonOf } from '../../../core/api/api-error';
import { keptOffline } from '../../../core/query/query-client';
import {
  cachedOrder,
  followedOrders,
  orderKeys,
  reconciled,
  unfollowOrder,
} from '../order-cache';
import { getOrder, listOrders } from '../repositories/order.repository';
import { followOrders, isActive } from '../rules/followed-orders';

export const useOrder = (id: string): UseQueryResult<Order> =>
  useQuery({
    queryKey: orderKeys.one(id),
    queryFn: ({ signal }) => getOrder(id, signal).then(reconciled),
    initialData: () => cachedOrder(id),
  });

/** One that the server no longer has must not fail the whole list. */
const readEnding = (id: string, signal: AbortSignal): Promise<Order | []> =>
  getOrder(id, signal).catch(error => {
    if (reasonOf(error) !== 'not_found') throw error;
    unfollowOrder(id);
    return [];
  });

const followedQuery = queryOptions({
  ...keptOffline,
  queryKey: orderKeys.active,
  async queryFn({ signal }) {
    const { orders } = await listOrders({ status: 'active' }, signal);
    const missing = differenceBy(
      followedOrders().filter(isActive),
      orders,
      order => order.id,
    );
    const ended = await Promise.all(
      missing.map(({ id }) => readEnding(id, signal)),
    );
    return followOrders(
      followedOrders(),
      [...orders, ...ended.flat()].map(reconciled),
    );
  },
});

export const useFollowedOrders = (): UseQueryResult<Order[]> =>
  useQuery(followedQuery);

export const useActiveOrders = (): UseQueryResult<Order[]> =>
  useQuery({ ...followedQuery, select: orders => orders.filter(isActive) });

/** For a screen that shows how an order ended. It counts as seen when the screen is left. */
export function useEndingSeen(orderId: string, isShown: boolean): void {
  useEffect(() => {
    if (isShown) return () => unfollowOrder(orderId);
  }, [orderId, isShown]);
}

export const useRecentOrders = (): UseInfiniteQueryResult<Order[]> =>
  useInfiniteQuery({
    ...keptOffline,
    queryKey: orderKeys.recent,
    queryFn: ({ pageParam, signal }) =>
      listOrders({ cursor: pageParam }, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.orders),
  });
