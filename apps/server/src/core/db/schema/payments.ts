import type { MethodType, Payment } from '@cargo-ride/contract';
import { isNotNull, sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { id, instant } from './columns';
import { orders } from './orders';
import { userRef } from './users';

export const paymentMethods = pgTable(
  'payment_methods',
  {
    id: id(),
    serial: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: userRef(),
    type: text().$type<MethodType>().notNull(),
    methodRef: text().notNull(),
    label: text().notNull(),
    isDefault: boolean().notNull(),
  },
  table => [
    index('payment_methods_by_user').on(table.userId),
    uniqueIndex('one_default_payment_method')
      .on(table.userId)
      .where(sql`${table.isDefault}`),
  ],
);
export type PaymentMethodRow = typeof paymentMethods.$inferSelect;

/** A sum due in cash, or one hold at the processor from before it is asked for. */
export const payments = pgTable(
  'payments',
  {
    id: id(),
    serial: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    /** Null on a hold whose order was never created. */
    orderId: uuid().references(() => orders.id),
    kind: text().$type<Payment['kind']>().notNull(),
    amount: integer().notNull(),
    currency: text().notNull(),
    state: text().$type<Payment['state']>().notNull().default('pending'),
    error: text(),
    /** Null for cash, and once the payment is settled. */
    methodRef: text(),
    holdRef: text(),
    /** What remains to be done at the processor, from `dueAt` on. */
    goal: text({ enum: ['captured', 'released'] }),
    dueAt: instant(),
    attempts: integer().notNull().default(0),
  },
  table => [
    index('payments_by_order').on(table.orderId),
    index('due_payments').on(table.dueAt).where(isNotNull(table.dueAt)),
  ],
);
export type PaymentRow = typeof payments.$inferSelect;
