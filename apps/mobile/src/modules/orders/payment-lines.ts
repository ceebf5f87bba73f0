import type { Order, Payment } from '@cargo-ride/contract';

interface PaymentLine extends Pick<Payment, 'id' | 'kind' | 'amount'> {
  outcome: Payment['state'] | 'cashDue' | 'owed';
}

const cashOutcomes = { fare: 'cashDue', cancel_fee: 'owed' } as const;

/** A charge above the hold is taken in two parts, which are shown as one if they went alike. */
export function paymentLines({ payments, paymentType }: Order): PaymentLine[] {
  const isCash = paymentType === 'cash';
  const lines: PaymentLine[] = [];
  for (const { id, kind, state, amount } of payments) {
    // Cash is never held, so there is no release to tell of.
    if (isCash && state === 'released') continue;
    const outcome = isCash && state === 'pending' ? cashOutcomes[kind] : state;
    const alike = lines.find(
      line => line.kind === kind && line.outcome === outcome,
    );
    if (alike) alike.amount += amount;
    else lines.push({ id, kind, outcome, amount });
  }
  return lines;
}
