import type { EarningPage } from '@cargo-ride/contract';
import { and, desc, eq, gt, or, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../core/db/database';
import { orders } from '../../core/db/schema';
import { drivenBy } from '../orders/order-store';
import { pageOf, rowsForPage } from '../orders/paging';
import { billOf } from '../payments/billing';

/** Fares and cancellation fees, newest first. */
export async function listEarnings(
  db: Db,
  driverId: string,
  cursor?: string,
): Promise<EarningPage> {
  const { endedAt, serial } = orders;
  const endedBefore = (id: string): SQL =>
    sql`(${endedAt}, ${serial}) < ${db
      .select({ endedAt, serial })
      .from(orders)
      .where(and(eq(orders.id, id), drivenBy(driverId)))}`;
  const rows = await db
    .select({ order: orders, endedAt: sql`${endedAt}`.mapWith(endedAt) })
    .from(orders)
    .where(
      and(
        drivenBy(driverId),
        or(eq(orders.status, 'delivered'), gt(orders.cancelFee, 0)),
        cursor ? endedBefore(cursor) : undefined,
      ),
    )
    .orderBy(desc(endedAt), desc(serial))
    .limit(rowsForPage);

  const { items, nextCursor } = pageOf(rows, ({ order }) => order.id);
  const earnings = items.map(({ order, endedAt }) => ({
    ...billOf(order),
    paymentType: order.paymentType,
    distanceM: order.route.distanceM,
    endedAt: endedAt.toISOString(),
  }));
  return { earnings, nextCursor };
}
