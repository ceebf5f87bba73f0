import type { Route, Stop } from '@cargo-ride/contract';
import { and, eq, inArray, or, sql } from 'drizzle-orm';
import type { Db } from '../../core/db/database';
import { drivers, isBinding, offers, orders } from '../../core/db/schema';
import { RefusalError } from '../../core/refusal';
import { refuseIfOnJob } from '../drivers/approval';
import { drivenBy, isActive, placedBy } from './order-store';

const erasedStop: Stop = { lat: 0, lng: 0, address: '–' };
const erasedPath: Partial<Route> = { polyline: '', gaps: [] };

/** Leaves amounts, distances and times for accounting. Goods still in a van need their addresses. */
export async function eraseCustomer(tx: Db, userId: string): Promise<void> {
  const jobs = tx
    .select({ id: offers.orderId })
    .from(offers)
    .where(isBinding(offers));
  const awaitsReturn = and(
    eq(orders.status, 'cancelled'),
    inArray(orders.id, jobs),
  );
  if (
    await tx.$count(orders, and(placedBy(userId), or(isActive, awaitsReturn)))
  ) {
    throw new RefusalError(
      'active_order',
      'An order is still active. Delete the profile once it ends.',
    );
  }
  await tx
    .update(orders)
    .set({
      pickup: erasedStop,
      dropoff: erasedStop,
      route: sql`${orders.route} || ${sql.param(erasedPath, orders.route)}`,
      goodsNote: null,
      paymentMethodId: null,
    })
    .where(placedBy(userId));
}

/** The last fix and the offers go with the driver's row. Receipts keep the vehicle, without its photo. */
export async function eraseDriver(tx: Db, userId: string): Promise<void> {
  await refuseIfOnJob(tx, userId);
  await tx
    .update(orders)
    .set({ vehicle: sql`${orders.vehicle} || '{"photoUrl": null}'` })
    .where(drivenBy(userId));
  await tx.delete(drivers).where(eq(drivers.userId, userId));
}
