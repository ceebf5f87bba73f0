import type { Language, MethodType, Payment } from '@cargo-ride/contract';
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
import { userRef, users } from './users';

export const paymentMethods = pgTable(
  'payment_methods',
  {
    id: id(),
    serial: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: userRef(),
    type: text().$type<MethodType>().notNull(),
    methodRef: text().notNull(),
    label: text().notNull(),
    /** The same for a card or account however often it is saved. */
    fingerprint: text(),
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

/** A method that its payer has begun to save. */
export const paymentSetups = pgTable('payment_setups', {
  token: text().primaryKey(),
  userId: userRef(),
  type: text().$type<MethodType>().notNull(),
  /** Set once it is saved. */
  methodId: uuid(),
  url: text().notNull(),
  expiresAt: instant().notNull(),
});

/** Removed here, and still to be removed at the processor. */
export const discardedMethods = pgTable('discarded_methods', {
  methodRef: text().primaryKey(),
  dueAt: instant().notNull(),
});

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
    /** Such as "Visa 4242". Null for cash, and once the profile is deleted. */
    methodLabel: text(),
    holdRef: text(),
    captureRef: text(),
    /** Names the request that may still claim this hold. */
    heldFor: text(),
    /** Null when the payer is not there to be asked. */
    payerLanguage: text().$type<Language>(),
    /** When the hold was first asked for. */
    askedAt: instant(),
    /** What remains to be done at the processor, from `dueAt` on. */
    goal: text({ enum: ['captured', 'released'] }),
    dueAt: instant(),
    attempts: integer().notNull().default(0),
    /** When it became a debt. It stays set once the debt is paid or waived. */
    owedSince: instant(),
    /** Ties an unpaid sum to the number of a deleted profile. */
    debtorHash: text(),
    /** The later cash order whose driver collects this debt. */
    collectedWith: uuid().references(() => orders.id),
    /** When it was paid or waived. */
    settledAt: instant(),
    paidTo: text({ enum: ['processor', 'driver', 'operator'] }),
    /** The driver who took the cash, who for a debt is not the order's own. */
    cashHolderId: uuid().references(() => users.id),
  },
  table => [
    index('payments_by_order').on(table.orderId),
    index('due_payments').on(table.dueAt).where(isNotNull(table.dueAt)),
    index('payments_by_settling').on(table.settledAt),
    index('payments_by_hold').on(table.holdRef),
    index('payments_by_capture').on(table.captureRef),
    index('payments_by_method')
      .on(table.methodRef)
      .where(isNotNull(table.methodRef)),
    index('payments_by_collection')
      .on(table.collectedWith)
      .where(isNotNull(table.collectedWith)),
    index('open_debts')
      .on(table.orderId)
      .where(
        sql`${table.owedSince} is not null and ${table.settledAt} is null`,
      ),
    uniqueIndex('one_hold_for_a_request')
      .on(table.heldFor)
      .where(isNotNull(table.heldFor)),
  ],
);
export type PaymentRow = typeof payments.$inferSelect;

/** Money that goes back to the payer, in its payment's currency. */
export const repayments = pgTable(
  'repayments',
  {
    id: id(),
    paymentId: uuid()
      .notNull()
      .references(() => payments.id),
    kind: text({ enum: ['refund', 'chargeback'] }).notNull(),
    amount: integer().notNull(),
    /** A chargeback is pending while disputed, and failed if the money stays. */
    state: text({ enum: ['pending', 'done', 'failed'] }).notNull(),
    error: text(),
    createdAt: instant().notNull(),
    /** When to ask the processor again about a refund. */
    dueAt: instant(),
  },
  table => [
    index('repayments_by_payment').on(table.paymentId),
    index('repayments_by_time').on(table.createdAt),
    index('due_repayments').on(table.dueAt).where(isNotNull(table.dueAt)),
  ],
);
export type RepaymentRow = typeof repayments.$inferSelect;
