import type { Order, Payment } from '@cargo-ride/contract';

interface PaymentLine extends Pick<Payment, 'kind' | 'amount' | 'methodLabel'> {
  outcome: Payment['state'] | 'cashDue' | 'owed' | 'waived';
}

function outcomeOf(
  { state, kind, isOwed }: Payment,
  order: Order,
): PaymentLine['outcome'] {
  if (state === 'refunded') return 'captured';
  if (state === 'released' && order.status === 'delivered') return 'waived';
  if (state !== 'pending') return state;
  if (isOwed) return 'owed';
  return order.paymentType === 'cash' && kind === 'fare' ? 'cashDue' : state;
}

/** Parts that went alike are shown as one, and what was paid back gets a line of its own. */
export function paymentLines(order: Order): PaymentLine[] {
  const lines: PaymentLine[] = [];
  function add(part: PaymentLine): void {
    const alike = lines.find(
      line =>
        line.kind === part.kind &&
        line.outcome === part.outcome &&
        line.methodLabel === part.methodLabel,
    );
    if (alike) alike.amount += part.amount;
    else lines.push(part);
  }

  for (const payment of order.payments) {
    const { kind, amount, methodLabel, refunded } = payment;
    const outcome = outcomeOf(payment, order);
    // Cash is never held, so there is no release to tell of.
    if (order.paymentType === 'cash' && outcome === 'released') continue;
    add({ kind, methodLabel, outcome, amount });
    if (refunded)
      add({ kind, methodLabel, outcome: 'refunded', amount: -refunded });
  }
  return lines;
}
