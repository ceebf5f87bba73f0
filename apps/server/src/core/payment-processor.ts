import type {
  Language,
  MethodSetup,
  MethodType,
  NewPaymentMethod,
} from '@cargo-ride/contract';
import type { Hono } from 'hono';
import type { Money } from './money';

/** The processor's final no. Its message is a code, such as `card_declined`. */
export class PaymentDeclined extends Error {}

/** The `methodRef` of Apple Pay, which is approved for each hold and never saved. */
export const applePayRef = 'apple_pay';

export interface SavedMethod {
  methodRef: string;
  label: string;
  /** The same for a card or account however often it is saved. */
  fingerprint: string;
}

export interface HoldRequest extends Money {
  paymentId: string;
  methodRef: string;
  /** Null when the payer is not there to be asked. */
  payerLanguage: Language | null;
  /** Given once it is known: the hold is then looked up and carried on. */
  holdRef: string | null;
}

export type Hold = { holdRef: string } & (
  { state: 'held' | 'pending' } | { state: 'needs_payer'; url: string }
);

/** With `pending`, the same call is made again later. */
export interface Progress {
  state: 'done' | 'pending';
}

export type ProcessorEvent =
  /** Says only where to look, so its order and repeats do not matter. */
  | { kind: 'changed'; holdRef?: string; paymentId?: string }
  | {
      kind: 'refunded';
      captureRef: string;
      refundRef: string;
      /** Absent or unknown for a refund that was made at the processor. */
      refundId?: string;
      amount: number;
    }
  | {
      kind: 'disputed' | 'dispute_closed' | 'charged_back';
      captureRef: string;
      amount: number;
    };

/**
 * Moves money on cards and wallets. A call rejects with `PaymentDeclined` when
 * the answer is no. After any other error its outcome is unknown, and it is
 * safe to repeat: at any time if it names a hold, and otherwise for some hours.
 */
export interface PaymentProcessor {
  methodTypes: MethodType[];
  /** A test card's token needs no set-up. */
  isTestToken?(token: string): boolean;
  /** What the payer's browser asks for. */
  pages?: Hono;
  beginSetup(type: MethodType, language: Language): Promise<MethodSetup>;
  /** Null until the payer has approved. */
  saveMethod(method: NewPaymentMethod): Promise<SavedMethod | null>;
  forgetMethod(methodRef: string): Promise<void>;
  authorize(request: HoldRequest): Promise<Hold>;
  /** Takes `amount` from the hold and frees the rest. */
  capture(
    charge: Money & { holdRef: string },
  ): Promise<Progress & { captureRef: string }>;
  release(hold: { holdRef: string }): Promise<Progress>;
  refund(
    refund: Money & { refundId: string; holdRef: string },
  ): Promise<Progress>;
  /** Refuses a webhook that is not the processor's own. Null if it is of no concern. */
  readEvent?(body: string, headers: Headers): Promise<ProcessorEvent | null>;
}
