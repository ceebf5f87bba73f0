import type { MethodType } from '@cargo-ride/contract';
import { and, eq, isNull } from 'drizzle-orm';
import pTimeout from 'p-timeout';
import type { Core } from '../../core/core';
import type { Db } from '../../core/db/database';
import { payments, type PaymentRow } from '../../core/db/schema';
import {
  PaymentDeclined,
  type Hold,
  type PaymentProcessor,
} from '../../core/payment-processor';
import { RefusalError } from '../../core/refusal';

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

export const declined = (): RefusalError =>
  new RefusalError(
    'payment_declined',
    'The payment method was declined. Choose another.',
  );

export const unavailable = (): RefusalError =>
  new RefusalError(
    'payment_unavailable',
    'Cards and wallets cannot be used just now. Try again.',
  );

export const payerNeeded = (url: string): RefusalError =>
  new RefusalError(
    'payer_action_required',
    'The payer must approve at `url`. Then send the same request again.',
    { url },
  );

/** Awaits a call that a customer waits for, and turns its failure into a refusal. */
export const forCustomer = <Answer>(
  { log }: PaymentContext,
  call: Promise<Answer>,
): Promise<Answer> =>
  pTimeout(call, { milliseconds: customerWaitS * 1000 }).catch(err => {
    log.warn({ err }, 'The payment processor failed or declined');
    throw err instanceof PaymentDeclined ? declined() : unavailable();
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
  { id, methodRef, amount, currency, payerLanguage, holdRef }: PaymentRow,
): Promise<Hold> {
  if (methodRef === null) throw new Error(`Payment ${id} has no method`);
  const hold = await processor.authorize({
    paymentId: id,
    methodRef,
    amount,
    currency,
    payerLanguage,
    holdRef,
  });
  await noteHoldRef(db, id, hold.holdRef);
  return hold;
}
