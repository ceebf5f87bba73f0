import type { MethodType } from '@cargo-ride/contract';
import pTimeout from 'p-timeout';
import type { Core } from '../../core/core';
import type { PaymentRow } from '../../core/db/schema';
import {
  PaymentDeclined,
  type PaymentProcessor,
} from '../../core/payment-processor';
import { RefusalError } from '../../core/refusal';

export interface PaymentContext extends Core {
  processor: PaymentProcessor | null;
}

const processorTimeoutS = 5;

export const inTime = <Answer>(call: Promise<Answer>): Promise<Answer> =>
  pTimeout(call, { milliseconds: processorTimeoutS * 1000 });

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

/** Turns the failure of a call that a customer waits for into its refusal. */
export function refusePayment({ log }: PaymentContext, error: unknown): never {
  if (error instanceof PaymentDeclined) {
    throw new RefusalError(
      'payment_declined',
      'The payment method was declined. Choose another.',
    );
  }
  log.warn({ err: error }, 'The payment processor failed');
  throw new RefusalError(
    'payment_unavailable',
    'The payment could not be made just now. Try again.',
  );
}

/** Asks for the payment's hold, or learns what came of asking before. */
export async function authorize(
  processor: PaymentProcessor,
  { id, methodRef, amount, currency }: PaymentRow,
): Promise<string> {
  if (methodRef === null) throw new Error(`Payment ${id} has no method`);
  const { holdRef } = await inTime(
    processor.authorize({
      key: `${id}:authorize`,
      methodRef,
      amount,
      currency,
    }),
  );
  return holdRef;
}

export type Outcome = Pick<PaymentRow, 'state' | 'error' | 'holdRef'>;

function codeOfDecline(error: unknown): string {
  if (error instanceof PaymentDeclined) return error.message;
  throw error;
}

/** Safe to repeat from the start after any failure, since every call is keyed. */
export async function reachGoal(
  processor: PaymentProcessor,
  payment: PaymentRow,
): Promise<Outcome> {
  const { id, amount, goal } = payment;
  let { holdRef } = payment;
  let error: string | null = null;
  try {
    holdRef ??= await authorize(processor, payment);
    if (goal === 'captured') {
      await inTime(
        processor.capture({ key: `${id}:capture`, holdRef, amount }),
      );
      return { state: 'captured', holdRef, error };
    }
  } catch (thrown) {
    error = codeOfDecline(thrown);
  }
  if (holdRef !== null) {
    // A decline is final: the hold has run out, and asking again would never end.
    await inTime(processor.release({ key: `${id}:release`, holdRef })).catch(
      codeOfDecline,
    );
  }
  return { state: error === null ? 'released' : 'failed', holdRef, error };
}
