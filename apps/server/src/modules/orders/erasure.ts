import type { Route, Stop } from '@cargo-ride/contract';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../../core/db/database';
import { drivers, orders } from '../../core/db/schema';
import { RefusalError } from '../../core/refusal';
import { refuseIfOnJob } from '../drivers/approval';
import { drivenBy, isActive, placedBy } from './order-store';

const erasedStop: Stop = { lat: 0, lng: 0, address: '–' };
const erasedPath: Partial<Route> = { polyline: '', gaps: [] };

/** Leaves amounts, distances and times for accounting. */
export async function eraseCustomer(tx: Db, userId: string): Promise<void> {
  if (await tx.$count(orders, and(placedBy(userId), isActive))) {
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
