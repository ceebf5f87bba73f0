import type {
  DriverPosition,
  Order,
  OrderPage,
  Rating,
} from '@cargo-ride/contract';
import type { InfiniteData } from '@tanstack/react-query';
import { queryClient } from '../../../core/query/query-client';
import { followOrders, isActive } from '../rules/followed-orders';

export const orderKeys = {
  all: ['orders'],
  lists: ['orders', 'list'],
  active: ['orders', 'list', 'active'],
  recent: ['orders', 'list', 'recent'],
  one: (id: string): string[] => ['orders', id],
};

export const followedOrders = (): Order[] =>
  queryClient.getQueryData(orderKeys.active) ?? [];

/** Takes an order off Home, once its ending has been seen. */
export function unfollowOrder(id: string): void {
  queryClient.setQueryData<Order[]>(orderKeys.active, followed =>
    followed?.filter(order => order.id !== id),
  );
}

/** The newest copy of an order on this phone. */
export function cachedOrder(id: string): Order | undefined {
  const recent = queryClient.getQueryData<InfiniteData<OrderPage>>(
    orderKeys.recent,
  );
  return [
    queryClient.getQueryData<Order>(orderKeys.one(id)) ?? [],
    followedOrders(),
    recent?.pages.flatMap(page => page.orders) ?? [],
  ]
    .flat()
    .filter(order => order.id === id)
    .sort((a, b) => b.version - a.version)[0];
}

const latestPosition = (
  incoming: DriverPosition,
  known: DriverPosition | null,
): DriverPosition =>
  known && Date.parse(known.at) > Date.parse(incoming.at) ? known : incoming;

/** Replies and socket events overtake each other, so neither may undo what is known. */
export function reconciled(incoming: Order): Order {
  const known = cachedOrder(incoming.id) ?? incoming;
  if (known.version > incoming.version) return known;
  const driverPosition =
    incoming.driverPosition &&
    latestPosition(incoming.driverPosition, known.driverPosition);
  return { ...incoming, driverPosition };
}

/** Shows a new or changed order on every screen. */
export function cacheOrder(incoming: Order): void {
  const statusBefore = cachedOrder(incoming.id)?.status;
  const order = reconciled(incoming);
  queryClient.setQueryData(orderKeys.one(order.id), order);
  queryClient.setQueryData(
    orderKeys.active,
    followOrders(followedOrders(), [order]),
  );
  if (order.status !== statusBefore) {
    void queryClient.invalidateQueries({ queryKey: orderKeys.lists });
  }
}

export function cacheDriverPosition(position: DriverPosition): void {
  const order = cachedOrder(position.orderId);
  if (!order || !isActive(order)) return;
  cacheOrder({ ...order, driverPosition: position });
}

export function cacheRating(rating: Rating): void {
  const order = cachedOrder(rating.orderId);
  if (order) cacheOrder({ ...order, rating });
  // The driver's average has changed too.
  void queryClient.invalidateQueries({ queryKey: orderKeys.all });
}
