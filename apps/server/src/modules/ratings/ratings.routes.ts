import {
  endpoints,
  timing,
  type NewRating,
  type Rating,
} from '@cargo-ride/contract';
import { eq, inArray, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { addSeconds } from '../../core/clock';
import type { Db } from '../../core/db/database';
import {
  drivers,
  orders,
  ratings,
  type OrderRow,
  type RatingRow,
} from '../../core/db/schema';
import { route, type Call } from '../../core/http/route';
import type { ServerModule } from '../../core/module';
import { refusal, RefusalError } from '../../core/refusal';
import { lockUser } from '../account/users';
import { announceOrder } from '../orders/announcements';
import type { OrderContext } from '../orders/context';
import {
  lockOrder,
  placedBy,
  reviseOrder,
  wrongStatus,
} from '../orders/order-store';
import { presentRating } from '../orders/order-views';

const contentOf = ({ stars, tags = [], comment }: NewRating) => ({
  stars,
  tags: uniq(tags),
  comment: comment || null,
});

/** Writes over any earlier rating, and moves the driver's average with it. */
async function storeRating(
  tx: Db,
  { id, driverId }: OrderRow,
  rating: RatingRow,
  earlier?: RatingRow,
): Promise<void> {
  await reviseOrder(tx, id);
  await tx
    .insert(ratings)
    .values(rating)
    .onConflictDoUpdate({ target: ratings.id, set: rating });
  if (!driverId) return;
  await tx
    .update(drivers)
    .set({
      ratingSum: sql`${drivers.ratingSum} + ${rating.stars - (earlier?.stars ?? 0)}`,
      ratingCount: sql`${drivers.ratingCount} + ${earlier ? 0 : 1}`,
    })
    .where(eq(drivers.userId, driverId));
}

/** `decide` refuses, or gives the rating that the order is to have. */
async function rate(
  context: OrderContext,
  { userId, params }: Call<typeof endpoints.editRating>,
  decide: (order: OrderRow, earlier?: RatingRow) => RatingRow,
): Promise<Rating> {
  const stored = await context.db.transaction(async tx => {
    await lockUser(tx, userId);
    const order = await lockOrder(tx, params.id, { customerId: userId });
    const earlier = await tx.query.ratings.findFirst({
      where: eq(ratings.orderId, order.id),
    });
    const rating = decide(order, earlier);
    if (rating !== earlier) await storeRating(tx, order, rating, earlier);
    return rating;
  });
  await announceOrder(context, stored.orderId);
  return presentRating(stored);
}

/** The stars stay, as part of each driver's average. */
async function eraseFeedback(tx: Db, userId: string): Promise<void> {
  const ownOrders = tx
    .select({ id: orders.id })
    .from(orders)
    .where(placedBy(userId));
  await tx
    .update(ratings)
    .set({ comment: null, tags: [] })
    .where(inArray(ratings.orderId, ownOrders));
}

export const ratingsModule = (context: OrderContext): ServerModule => ({
  routes: [
    route(endpoints.rateOrder, ({ creationId: id, ...call }) =>
      rate(context, call, (order, earlier) => {
        if (earlier?.id === id) return earlier;
        if (earlier) throw refusal('already_rated');
        if (order.status !== 'delivered') throw wrongStatus(order);
        const createdAt = context.clock.now();
        return { id, orderId: order.id, ...contentOf(call.body), createdAt };
      }),
    ),
    route(endpoints.editRating, call =>
      rate(context, call, (_order, earlier) => {
        if (!earlier)
          throw new RefusalError('not_found', 'This order has no rating.');
        const lockedAt = addSeconds(earlier.createdAt, timing.ratingEditS);
        if (context.clock.now() >= lockedAt) throw refusal('rating_locked');
        return { ...earlier, ...contentOf(call.body) };
      }),
    ),
  ],
  eraseUser: eraseFeedback,
});
