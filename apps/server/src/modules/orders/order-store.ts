import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../core/db/database';
import { onlyRow } from '../../core/db/rows';
import { isBinding, offers, orders, type OrderRow } from '../../core/db/schema';
import { RefusalError } from '../../core/refusal';
import { billOrder } from '../payments/billing';
import { allows, changeOn, type OrderEvent } from './order-states';

export const isActive = isNull(orders.endedAt);
export const isMatching = and(isActive, eq(orders.status, 'matching'));
export const placedBy = (userId: string): SQL => eq(orders.customerId, userId);
export const drivenBy = (userId: string): SQL => eq(orders.driverId, userId);

export const noSuchOrder = (): RefusalError =>
  new RefusalError('not_found', 'There is no such order.');

export const wrongStatus = ({ status }: OrderRow): RefusalError =>
  new RefusalError(
    'wrong_order_status',
    `That cannot be done while the order's status is ${status}.`,
  );

/** Every change to an order, its job or its payments takes this lock first. */
export async function lockOrder(
  tx: Db,
  id: string,
  isCallers?: SQL,
): Promise<OrderRow> {
  const [order] = await tx
    .select()
    .from(orders)
    .where(and(eq(orders.id, id), isCallers))
    .for('no key update');
  if (!order) throw noSuchOrder();
  return order;
}

/** Raises the order's version, which also marks it for announcing. */
export const reviseOrder = (
  tx: Db,
  id: string,
  change: Partial<OrderRow> = {},
): Promise<OrderRow> =>
  tx
    .update(orders)
    .set({ ...change, version: sql`${orders.version} + 1` })
    .where(eq(orders.id, id))
    .returning()
    .then(onlyRow);

/** Frees whichever driver has the order as an offer or a job. */
export async function releaseDriver(
  tx: Db,
  { id, driverId }: OrderRow,
): Promise<void> {
  await tx
    .update(offers)
    .set({ state: driverId ? 'finished' : 'withdrawn' })
    .where(and(eq(offers.orderId, id), isBinding(offers)));
}

const awaitsCash = (order: OrderRow): boolean =>
  order.paymentType === 'cash' && Boolean(order.finalAmount);

/** The only way that a status changes. The order must be locked. */
export async function applyEvent(
  tx: Db,
  order: OrderRow,
  event: OrderEvent,
  at: Date,
  assignment?: Pick<OrderRow, 'driverId' | 'vehicle'>,
): Promise<OrderRow> {
  if (!allows(order.status, event)) throw wrongStatus(order);
  const changed = await reviseOrder(tx, order.id, {
    ...changeOn(event, order, at),
    ...assignment,
  });
  if (changed.endedAt) {
    await billOrder(tx, changed, at);
    if (!awaitsCash(changed)) await releaseDriver(tx, changed);
  }
  return changed;
}
