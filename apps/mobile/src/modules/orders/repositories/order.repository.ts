import {
  endpoints,
  type Order,
  type Rating,
  type StopCorrection,
  type StopRole,
} from '@cargo-ride/contract';
import {
  infiniteQueryOptions,
  queryOptions,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { differenceBy } from 'es-toolkit';
import { reasonOf } from '../../../core/api/api-error';
import { request } from '../../../core/api/request';
import { keptOffline } from '../../../core/query/query-client';
import { followOrders, isActive } from '../rules/followed-orders';
import type { QueuedRating } from '../store/rating-queue.slice';
import {
  cachedOrder,
  cacheOrder,
  followedOrders,
  orderKeys,
  reconciled,
  unfollowOrder,
} from './order-cache';

const getOrder = (id: string, signal: AbortSignal): Promise<Order> =>
  request(endpoints.getOrder, { params: { id } }, { signal });

export const orderQuery = (id: string): UseQueryOptions<Order> => ({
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

/** The active orders, and those that have ended unseen. */
export const followedOrdersQuery = queryOptions({
  ...keptOffline,
  queryKey: orderKeys.active,
  async queryFn({ signal }) {
    const { orders } = await request(
      endpoints.listOrders,
      { query: { status: 'active' } },
      { signal },
    );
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

export const recentOrdersQuery = infiniteQueryOptions({
  ...keptOffline,
  queryKey: orderKeys.recent,
  queryFn: ({ pageParam: cursor, signal }) =>
    request(endpoints.listOrders, { query: { cursor } }, { signal }),
  initialPageParam: undefined as string | undefined,
  getNextPageParam: page => page.nextCursor,
  select: ({ pages }) => pages.flatMap(page => page.orders),
});

export const correctStop = (
  id: string,
  role: StopRole,
  details: StopCorrection,
): Promise<void> =>
  request(endpoints.correctStop, {
    params: { id },
    body: { ...details, role },
  }).then(cacheOrder);

export const getCancelFee = async (
  id: string,
  signal: AbortSignal,
): Promise<number> =>
  (await request(endpoints.getCancelFee, { params: { id } }, { signal })).fee;

export const cancelOrder = (id: string, acceptedFee: number): Promise<void> =>
  request(endpoints.cancelOrder, {
    params: { id },
    body: { acceptedFee },
  }).then(cacheOrder);

export async function sendRating({
  orderId,
  rating,
  idempotencyKey,
  isEdit,
}: QueuedRating): Promise<Rating> {
  const input = { params: { id: orderId }, body: rating };
  const create = () => request(endpoints.rateOrder, input, { idempotencyKey });
  if (!isEdit) return create();

  return request(endpoints.editRating, input).catch(error => {
    // Version 0.1.0 queued an edit in place of a rating that had not left the phone.
    if (reasonOf(error) === 'not_found') return create();
    throw error;
  });
}
