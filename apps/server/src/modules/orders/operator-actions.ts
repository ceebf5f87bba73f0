import { eq, sql, type Column, type SQL } from 'drizzle-orm';
import type { Core } from '../../core/core';
import type { Db } from '../../core/db/database';
import {
  orders,
  payments,
  users,
  type OrderRow,
  type PaymentRow,
} from '../../core/db/schema';
import type { Money } from '../../core/money';
import {
  applyEvent,
  endedWithGoodsAboard,
  lockOrder,
  releaseDriver,
  reviseOrder,
} from './order-store';
import { isUnpaid } from './owed-payments';

interface Debt extends Money, Pick<PaymentRow, 'kind'> {
  number: number;
  order: string;
  customer: string | null;
  driver: string | null;
}

const phoneOf = (userId: Column): SQL<string | null> =>
  sql`(select ${users.phone} from ${users} where ${users.id} = ${userId})`;

export const listDebts = (db: Db): Promise<Debt[]> =>
  db
    .select({
      number: orders.serial,
      order: orders.id,
      customer: phoneOf(orders.customerId),
      driver: phoneOf(orders.driverId),
      kind: payments.kind,
      amount: payments.amount,
      currency: payments.currency,
    })
    .from(payments)
    .innerJoin(orders, eq(orders.id, payments.orderId))
    .where(isUnpaid)
    .orderBy(payments.serial);

/**
 * A running server's sweeps then tell both parties and move the money. A driver
 * with goods aboard keeps the job, until they return them or it is ended again.
 */
export const endOrder = (
  { db, clock }: Core,
  id: string,
  event: 'deliver' | 'system_cancel',
): Promise<OrderRow> =>
  db.transaction(async tx => {
    const order = await lockOrder(tx, id);
    if (event === 'deliver')
      return applyEvent(tx, order, 'system_deliver', clock.now());
    const freesDriver =
      endedWithGoodsAboard(order) && (await releaseDriver(tx, order));
    if (!freesDriver) return applyEvent(tx, order, event, clock.now());
    await reviseOrder(tx, id);
    return order;
  });
