import { silence, timing } from '@cargo-ride/contract';
import { and, eq, inArray, lte, not, or, type SQL } from 'drizzle-orm';
import { addSeconds, secondsBetween } from '../../core/clock';
import type { Core } from '../../core/core';
import { driverLocations, drivers, offers, orders } from '../../core/db/schema';
import type { OrderContext } from '../orders/context';
import type { OrderEvent } from '../orders/order-states';
import { applyEvent, isActive, isMatching } from '../orders/order-store';
import { followUp } from '../orders/settlement';

const batchSize = 50;

/** Closes the offers whose window has passed or whose driver has gone offline. */
export async function lapseOffers(core: Core): Promise<void> {
  const { db, clock, realtime } = core;
  const isOver = or(lte(offers.expiresAt, clock.now()), not(drivers.online));
  const overdue = db
    .select({ id: offers.id })
    .from(offers)
    .innerJoin(drivers, eq(drivers.userId, offers.driverId))
    .where(and(eq(offers.state, 'open'), isOver))
    .for('update', { of: offers, skipLocked: true });
  const lapsed = await db
    .update(offers)
    .set({ state: 'lapsed' })
    .where(inArray(offers.id, overdue))
    .returning({ driverId: offers.driverId });
  for (const { driverId } of lapsed)
    realtime.emitTo(driverId, 'driver:changed');
}

async function endOverdue(
  context: OrderContext,
  isOverdue: SQL | undefined,
  event: OrderEvent,
): Promise<void> {
  const ended = await context.db.transaction(async tx => {
    const overdue = await tx
      .select()
      .from(orders)
      .where(isOverdue)
      .limit(batchSize)
      .for('no key update', { skipLocked: true });
    for (const order of overdue)
      await applyEvent(tx, order, event, context.clock.now());
    return overdue;
  });
  await Promise.all(ended.map(({ id }) => followUp(context, id)));
}

export const timeOutOrders = (context: OrderContext): Promise<void> =>
  endOverdue(
    context,
    and(isMatching, lte(orders.matchingEndsAt, context.clock.now())),
    'time_out',
  );

/**
 * Gives the job that cancels orders whose driver has long been silent before pickup. After
 * a start or a database outage the silence was the server's, so drivers get time to be heard.
 */
export function createSilenceWatch(context: OrderContext): () => Promise<void> {
  const { db, clock } = context;
  let listeningSince = clock.now();
  return async () => {
    const now = clock.now();
    if (secondsBetween(listeningSince, now) < timing.fixLifetimeS) return;
    const silentDrivers = db
      .select({ id: driverLocations.driverId })
      .from(driverLocations)
      .where(lte(driverLocations.at, addSeconds(now, -silence.fatalS)));
    const isAbandoned = and(
      isActive,
      inArray(orders.status, ['accepted', 'arrived']),
      inArray(orders.driverId, silentDrivers),
    );
    await endOverdue(context, isAbandoned, 'time_out_driver').catch(error => {
      listeningSince = clock.now();
      throw error;
    });
  };
}
