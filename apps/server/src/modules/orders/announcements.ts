import type { Order } from '@cargo-ride/contract';
import { and, eq, lt, sql } from 'drizzle-orm';
import { builtOnce } from '../../core/db/built-once';
import type { Db } from '../../core/db/database';
import { offers, orders } from '../../core/db/schema';
import type { OrderContext } from './context';
import { viewOrder } from './order-views';

const batchSize = 200;

/** The job's driver, or the one whose offer the order's end took away. */
async function driverConcerned(db: Db, order: Order): Promise<string | null> {
  if (order.driverId || !order.endedAt) return order.driverId;
  const [offer] = await db
    .select({ driverId: offers.driverId })
    .from(offers)
    .where(and(eq(offers.orderId, order.id), eq(offers.state, 'withdrawn')));
  return offer?.driverId ?? null;
}

const markAnnounced = builtOnce(db => {
  const version = sql`${sql.placeholder('version')}`;
  return db
    .update(orders)
    .set({ announcedVersion: version })
    .where(
      and(
        eq(orders.id, sql.placeholder('id')),
        lt(orders.announcedVersion, version),
      ),
    )
    .prepare('mark_announced');
});

/** Tells an order's customer and driver how it stands, after the change has committed. */
export async function announceOrder(
  context: OrderContext,
  id: string,
): Promise<Order> {
  const { db, realtime } = context;
  const order = await viewOrder(context, id);
  realtime.emitTo(order.customerId, 'order:update', order);
  const driverId = await driverConcerned(db, order);
  if (driverId) realtime.emitTo(driverId, 'driver:changed');

  await markAnnounced(db).execute({ id, version: order.version });
  return order;
}

/** Sends the news that a crash or an operator's command left unsent. */
export async function announceMissedChanges(
  context: OrderContext,
): Promise<void> {
  const missed = await context.db
    .select({ id: orders.id })
    .from(orders)
    .where(lt(orders.announcedVersion, orders.version))
    .orderBy(orders.serial)
    .limit(batchSize);
  for (const { id } of missed) await announceOrder(context, id);
}
