import type { MethodType, NewPaymentMethod } from '@cargo-ride/contract';

/** The processor's final no. Its message is a code, such as `card_declined`. */
export class PaymentDeclined extends Error {}

interface Keyed {
  /** A call repeated with its key moves no more money and gets the same answer. */
  key: string;
}

/**
 * Moves money on cards and wallets. A call rejects with `PaymentDeclined` when
 * the answer is no. After any other error its outcome is unknown.
 */
export interface PaymentProcessor {
  methodTypes: MethodType[];
  saveMethod(
    method: NewPaymentMethod,
  ): Promise<{ methodRef: string; label: string }>;
  authorize(
    hold: Keyed & { methodRef: string; amount: number; currency: string },
  ): Promise<{ holdRef: string }>;
  /** Takes `amount` from the hold and frees the rest. */
  capture(charge: Keyed & { holdRef: string; amount: number }): Promise<void>;
  release(hold: Keyed & { holdRef: string }): Promise<void>;
}
