import { isActiveStatus, type Order } from '@cargo-ride/contract';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { keptOffline } from '../../../core/query/query-client';
import { cachedOrder, orderKeys, reconciled } from '../order-cache';
import { getOrder, listOrders } from '../repositories/order.repository';

export const useOrder = (id: string): UseQueryResult<Order> =>
  useQuery({
    queryKey: orderKeys.one(id),
    queryFn: ({ signal }) => getOrder(id, signal).then(reconciled),
    initialData: () => cachedOrder(id),
  });

export const useActiveOrders = (): UseQueryResult<Order[]> =>
  useQuery({
    ...keptOffline,
    queryKey: orderKeys.active,
    async queryFn({ signal }) {
      const { orders } = await listOrders({ status: 'active' }, signal);
      return orders
        .map(reconciled)
        .filter(({ status }) => isActiveStatus(status));
    },
  });

export const useRecentOrders = (): UseInfiniteQueryResult<Order[]> =>
  useInfiniteQuery({
    queryKey: orderKeys.recent,
    queryFn: ({ pageParam, signal }) =>
      listOrders({ cursor: pageParam }, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.orders),
  });
