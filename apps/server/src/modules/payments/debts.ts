import type { Debts } from '@cargo-ride/contract';
import {
  and,
  eq,
  getTableColumns,
  inArray,
  isNull,
  ne,
  or,
  sql,
} from 'drizzle-orm';
import type { Db } from '../../core/db/database';
import {
  orders,
  payments,
  type OrderRow,
  type PaymentRow,
} from '../../core/db/schema';
import { sha256 } from '../../core/hash';
import { readUser } from '../account/users';
import { isOwed } from './payment-views';

/** With this many orders unpaid, no other can be placed. */
const maxUnpaidOrders = 2;

export type DebtRow = PaymentRow & { orderId: string; owedSince: Date };

const debtorHashOf = async (db: Db, userId: string): Promise<string> =>
  sha256(`debtor:${(await readUser(db, userId)).phone}`);

/** Oldest first, with those of deleted profiles that had the same number. */
export async function debtsOf(db: Db, userId: string): Promise<DebtRow[]> {
  const isTheirs = or(
    eq(orders.customerId, userId),
    eq(payments.debtorHash, await debtorHashOf(db, userId)),
  );
  return db
    .select({
      ...getTableColumns(payments),
      orderId: orders.id,
      owedSince: sql`${payments.owedSince}`.mapWith(payments.owedSince),
    })
    .from(payments)
    .innerJoin(orders, eq(orders.id, payments.orderId))
    .where(and(isOwed, isTheirs))
    .orderBy(payments.owedSince, payments.serial);
}

export const blocksOrders = (debts: DebtRow[]): boolean =>
  new Set(debts.map(({ orderId }) => orderId)).size >= maxUnpaidOrders;

export const presentDebts = (debts: DebtRow[]): Debts => ({
  debts: debts.map(({ id, kind, amount, currency, ...debt }) => ({
    id,
    kind,
    amount,
    currency,
    owedSince: debt.owedSince.toISOString(),
    isWithTrip: debt.collectedWith !== null,
  })),
  blocksOrders: blocksOrders(debts),
});

/** Has a cash order's driver collect the debts that no other driver is collecting. */
export async function collectWith(
  tx: Db,
  order: OrderRow,
  debts: DebtRow[],
): Promise<void> {
  if (debts.length === 0) return;
  const ids = debts.map(({ id }) => id);
  await tx
    .update(payments)
    .set({ collectedWith: order.id })
    .where(
      and(
        inArray(payments.id, ids),
        isOwed,
        isNull(payments.collectedWith),
        eq(payments.currency, order.currency),
      ),
    );
}

/** Frees the debts that an order's driver was to collect, for a later trip or a card. */
export async function leaveUncollected(tx: Db, orderId: string): Promise<void> {
  await tx
    .update(payments)
    .set({ collectedWith: null })
    .where(and(isOwed, eq(payments.collectedWith, orderId)));
}

/** Leaves a hash of the number on whatever is unpaid or may yet fail, and nothing else of the payer. */
export async function erasePayer(tx: Db, userId: string): Promise<void> {
  const isUnpaid = and(
    isNull(payments.settledAt),
    ne(payments.state, 'released'),
  );
  const ownOrders = tx
    .select({ id: orders.id })
    .from(orders)
    .where(eq(orders.customerId, userId))
    // An order is locked before its payments, as everywhere.
    .for('no key update');
  await tx
    .update(payments)
    .set({
      methodLabel: null,
      debtorHash: sql`case when ${isUnpaid} then ${await debtorHashOf(tx, userId)} end`,
    })
    .where(inArray(payments.orderId, ownOrders));
}
