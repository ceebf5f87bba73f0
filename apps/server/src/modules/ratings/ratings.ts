import { timing, type NewRating } from '@cargo-ride/contract';
import { eq, inArray, sql } from 'drizzle-orm';
import { addSeconds } from '../../core/clock';
import type { Core } from '../../core/core';
import type { Db } from '../../core/db/database';
import { onlyRow } from '../../core/db/rows';
import {
  drivers,
  orders,
  ratings,
  type OrderRow,
  type RatingRow,
} from '../../core/db/schema';
import { RefusalError } from '../../core/refusal';
import { lockUser } from '../account/users';
import {
  lockOrder,
  placedBy,
  reviseOrder,
  wrongStatus,
} from '../orders/order-store';

interface RatingRequest extends NewRating {
  customerId: string;
  orderId: string;
}

const contentOf = ({
  stars,
  tags,
  comment,
}: NewRating): Pick<RatingRow, 'stars' | 'tags' | 'comment'> => ({
  stars,
  tags: [...new Set(tags)],
  comment: comment || null,
});

async function lockRatedOrder(
  tx: Db,
  { customerId, orderId }: RatingRequest,
): Promise<{ order: OrderRow; rating?: RatingRow }> {
  await lockUser(tx, customerId);
  const order = await lockOrder(tx, orderId, { customerId });
  const [rating] = await tx
    .select()
    .from(ratings)
    .where(eq(ratings.orderId, orderId));
  return { order, rating };
}

async function addToAverage(
  tx: Db,
  order: OrderRow,
  added: { stars: number; count: number },
): Promise<void> {
  await reviseOrder(tx, order.id);
  if (!order.driverId) return;
  await tx
    .update(drivers)
    .set({
      ratingSum: sql`${drivers.ratingSum} + ${added.stars}`,
      ratingCount: sql`${drivers.ratingCount} + ${added.count}`,
    })
    .where(eq(drivers.userId, order.driverId));
}

export const rateOrder = (
  { db, clock }: Core,
  id: string,
  request: RatingRequest,
): Promise<RatingRow> =>
  db.transaction(async tx => {
    const { order, rating } = await lockRatedOrder(tx, request);
    if (rating?.id === id) return rating;
    if (rating)
      throw new RefusalError('already_rated', 'This order has been rated.');
    if (order.status !== 'delivered') throw wrongStatus(order);

    await addToAverage(tx, order, { stars: request.stars, count: 1 });
    return tx
      .insert(ratings)
      .values({
        ...contentOf(request),
        id,
        orderId: order.id,
        createdAt: clock.now(),
      })
      .returning()
      .then(onlyRow);
  });

export const editRating = (
  { db, clock }: Core,
  request: RatingRequest,
): Promise<RatingRow> =>
  db.transaction(async tx => {
    const { order, rating } = await lockRatedOrder(tx, request);
    if (!rating)
      throw new RefusalError('not_found', 'This order has no rating.');
    if (clock.now() >= addSeconds(rating.createdAt, timing.ratingEditS)) {
      throw new RefusalError(
        'rating_locked',
        'A rating can be edited for only 24 hours.',
      );
    }

    await addToAverage(tx, order, {
      stars: request.stars - rating.stars,
      count: 0,
    });
    return tx
      .update(ratings)
      .set(contentOf(request))
      .where(eq(ratings.id, rating.id))
      .returning()
      .then(onlyRow);
  });

/** The stars stay, as part of each driver's average. */
export async function eraseFeedback(tx: Db, userId: string): Promise<void> {
  const ownOrders = tx
    .select({ id: orders.id })
    .from(orders)
    .where(placedBy(userId));
  await tx
    .update(ratings)
    .set({ comment: null, tags: [] })
    .where(inArray(ratings.orderId, ownOrders));
}
