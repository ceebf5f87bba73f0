import type { MethodType } from '@cargo-ride/contract';
import { and, eq, inArray, isNull, lte, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { pick } from 'es-toolkit';
import pTimeout from 'p-timeout';
import type { Core } from '../../core/core';
import type { Db } from '../../core/db/database';
import { payments, type PaymentRow } from '../../core/db/schema';
import {
  PaymentDeclined,
  type Hold,
  type PaymentProcessor,
} from '../../core/payment-processor';
import { refusal, RefusalError } from '../../core/refusal';

export interface PaymentContext extends Core {
  processor: PaymentProcessor | null;
}

/** Just under the app's own patience, so that the customer hears the cause. */
const customerWaitS = 18;

export function processorFor(
  { processor }: PaymentContext,
  type: MethodType,
): PaymentProcessor {
  if (processor?.methodTypes.includes(type)) return processor;
  throw new RefusalError(
    'payment_type_unavailable',
    `This server takes no ${type} payments.`,
  );
}

/** Awaits a call that a customer waits for, and turns its failure into a refusal. */
export const forCustomer = <Answer>(
  { log }: PaymentContext,
  call: Promise<Answer>,
): Promise<Answer> =>
  pTimeout(call, { milliseconds: customerWaitS * 1000 }).catch(err => {
    log.warn({ err }, 'The payment processor failed or declined');
    const isDeclined = err instanceof PaymentDeclined;
    throw refusal(isDeclined ? 'payment_declined' : 'payment_unavailable');
  });

export function codeOfDecline(error: unknown): string {
  if (error instanceof PaymentDeclined) return error.message;
  throw error;
}

export async function noteHoldRef(
  db: Db,
  paymentId: string,
  holdRef: string,
): Promise<void> {
  await db
    .update(payments)
    .set({ holdRef })
    .where(and(eq(payments.id, paymentId), isNull(payments.holdRef)));
}

/**
 * Asks for the payment's hold, or learns what came of asking before. Its
 * reference is stored before any capture, so that a retry can look it up.
 */
export async function authorize(
  db: Db,
  processor: PaymentProcessor,
  { id, methodRef, ...payment }: PaymentRow,
): Promise<Hold> {
  if (methodRef === null) throw new Error(`Payment ${id} has no method`);
  const hold = await processor.authorize({
    ...pick(payment, ['amount', 'currency', 'payerLanguage', 'holdRef']),
    paymentId: id,
    methodRef,
  });
  await noteHoldRef(db, id, hold.holdRef);
  return hold;
}

const batchSize = 50;

/** For an update that takes the rows longest due, passing over those that another instance is taking. */
export const isAmongDue = (
  db: Db,
  { id, dueAt }: Record<'id' | 'dueAt', PgColumn>,
  now: Date,
  only?: SQL,
): SQL =>
  inArray(
    id,
    db
      .select({ id })
      .from(id.table)
      .where(and(lte(dueAt, now), only))
      .orderBy(dueAt)
      .limit(batchSize)
      .for('update', { skipLocked: true }),
  );
