import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { builtOnce } from '../../core/db/built-once';
import type { Db } from '../../core/db/database';
import { isBinding, offers, orders, type OrderRow } from '../../core/db/schema';
import { noSuch, RefusalError } from '../../core/refusal';
import { billOrder } from '../payments/billing';
import { readLastFix, restartCounts } from './last-fix';
import { allows, changeOn, type OrderEvent } from './order-states';

export const isActive = isNull(orders.endedAt);
export const isMatching = and(isActive, eq(orders.status, 'matching'));
export const placedBy = (userId: string): SQL => eq(orders.customerId, userId);
export const drivenBy = (userId: string): SQL => eq(orders.driverId, userId);

export const wrongStatus = ({ status }: OrderRow): RefusalError =>
  new RefusalError(
    'wrong_order_status',
    `That cannot be done while the order's status is ${status}.`,
  );

/** Whose order a caller asks for. To anyone else it does not exist. */
export type Party = { customerId: string } | { driverId: string };

export const belongsTo = (order: OrderRow, party: Party): boolean =>
  'driverId' in party
    ? order.driverId === party.driverId
    : order.customerId === party.customerId;

const lockedOrder = builtOnce(db =>
  db
    .select()
    .from(orders)
    .where(eq(orders.id, sql.placeholder('id')))
    .for('no key update')
    .prepare('locked_order'),
);

/** Every change to an order, its job or its payments takes this lock first. */
export async function lockOrder(
  tx: Db,
  id: string,
  party?: Party,
): Promise<OrderRow> {
  const [order] = await lockedOrder(tx).execute({ id });
  if (!order || (party && !belongsTo(order, party))) throw noSuch('order');
  return order;
}

/** Raises the order's version, which also marks it for announcing. */
export async function reviseOrder(
  tx: Db,
  id: string,
  change: Partial<OrderRow> = {},
): Promise<void> {
  await tx
    .update(orders)
    .set({ ...change, version: sql`${orders.version} + 1` })
    .where(eq(orders.id, id));
}

/** Frees whichever driver has the order as an offer or a job. False if none had. */
export async function releaseDriver(
  tx: Db,
  { id, driverId }: OrderRow,
): Promise<boolean> {
  const released = await tx
    .update(offers)
    .set({ state: driverId ? 'finished' : 'withdrawn' })
    .where(and(eq(offers.orderId, id), isBinding(offers)))
    .returning({ id: offers.id });
  return released.length > 0;
}

const awaitsCash = (order: OrderRow): boolean =>
  order.paymentType === 'cash' && Boolean(order.finalAmount);

export const endedWithGoodsAboard = (order: OrderRow): boolean =>
  order.status === 'cancelled' && order.pickedUpAt !== null;

/** The only way that a status changes. The order must be locked. */
export async function applyEvent(
  tx: Db,
  order: OrderRow,
  event: OrderEvent,
  at: Date,
  assignment?: Pick<OrderRow, 'driverId' | 'vehicle'>,
): Promise<OrderRow> {
  if (!allows(order.status, event)) throw wrongStatus(order);
  const fix = await readLastFix(tx, order);
  const change = { ...changeOn(event, order, at, fix), ...assignment };
  await reviseOrder(tx, order.id, change);
  const changed = { ...order, ...change, version: order.version + 1 };
  if (changed.endedAt) {
    await billOrder(tx, changed, at);
    if (!awaitsCash(changed) && !endedWithGoodsAboard(changed))
      await releaseDriver(tx, changed);
  } else if (fix) await restartCounts(tx, fix);
  return changed;
}
