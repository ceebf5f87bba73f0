import { and, eq, inArray, lte, not, or } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { drivers, offers, orders } from '../../core/db/schema';
import type { OrderContext } from '../orders/context';
import { applyEvent, isMatching } from '../orders/order-store';
import { followUp } from '../orders/settlement';

const batchSize = 50;

/** Closes the offers whose window has passed or whose driver has gone offline. */
export async function lapseOffers({
  db,
  clock,
  realtime,
}: Core): Promise<void> {
  const lapsed = await db
    .update(offers)
    .set({ state: 'lapsed' })
    .where(
      inArray(
        offers.id,
        db
          .select({ id: offers.id })
          .from(offers)
          .innerJoin(drivers, eq(drivers.userId, offers.driverId))
          .where(
            and(
              eq(offers.state, 'open'),
              or(lte(offers.expiresAt, clock.now()), not(drivers.online)),
            ),
          )
          .for('update', { of: offers, skipLocked: true }),
      ),
    )
    .returning({ driverId: offers.driverId });
  for (const { driverId } of lapsed)
    realtime.emitTo(driverId, 'driver:changed');
}

export async function timeOutOrders(context: OrderContext): Promise<void> {
  const now = context.clock.now();
  const ended = await context.db.transaction(async tx => {
    const overdue = await tx
      .select()
      .from(orders)
      .where(and(isMatching, lte(orders.matchingEndsAt, now)))
      .limit(batchSize)
      .for('no key update', { skipLocked: true });
    for (const order of overdue) await applyEvent(tx, order, 'time_out', now);
    return overdue;
  });
  await Promise.all(ended.map(({ id }) => followUp(context, id)));
}
