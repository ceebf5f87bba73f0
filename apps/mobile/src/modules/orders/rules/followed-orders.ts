import {
  isActiveStatus,
  maxActiveOrders,
  type Order,
} from '@cargo-ride/contract';
import { orderBy, uniqBy } from 'es-toolkit';

export const isActive = ({ status }: Order): boolean => isActiveStatus(status);

/** What Home lists: the active orders, and then the endings that the customer has yet to see. */
export function followOrders(followed: Order[], news: Order[]): Order[] {
  const isUnseenEnding = (order: Order): boolean =>
    order.cancelledBy !== 'customer' &&
    followed.some(({ id }) => id === order.id);
  const orders = uniqBy([...news, ...followed], order => order.id).filter(
    order => isActive(order) || isUnseenEnding(order),
  );
  return orderBy(orders, [isActive, 'requestedAt'], ['desc', 'desc']).slice(
    0,
    maxActiveOrders,
  );
}
