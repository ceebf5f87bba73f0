import { Command } from 'commander';
import { z } from 'zod';
import type { Core } from '../../core/core';
import type { Mode } from '../../core/db/mode';
import { formatMoney } from '../../core/money';
import { createStandInProcessor } from '../../demo/stand-in-processor';
import { closeDebt } from '../../modules/orders/owed-payments';
import { listDebts } from '../../modules/orders/operator-actions';
import { createPayPal } from '../../modules/payments/paypal/paypal';
import {
  orderIdOfPayment,
  refundOrder,
  type Refund,
} from '../../modules/payments/refund-order';
import { findOrder, type OrderRef } from '../../modules/service/find-order';
import { orderArgument, parserOf } from '../arguments';
import { printTable } from '../print-table';
import { withCore } from '../with-core';

// Digits only, so that "5.00" is refused and not read as 5 cents.
const parseCents = parserOf(
  z
    .string()
    .regex(/^[1-9]\d{0,8}$/)
    .transform(Number),
  'whole cents, such as 550 for 5.50',
);

async function list({ db }: Core): Promise<void> {
  const debts = await listDebts(db);
  printTable(
    debts.map(({ amount, currency, ...debt }) => ({
      ...debt,
      owed: formatMoney({ amount, currency }),
    })),
    'Nothing is owed.',
  );
}

function outcomeOf({ state, error, isByHand }: Refund): string {
  if (isByHand) return 'is recorded as paid back. Hand it over yourself';
  if (state === 'done') return 'is refunded';
  return state === 'pending'
    ? 'is on its way. The server sees it through, so do not ask again'
    : `was refused by the processor: ${error}`;
}

async function refund(
  core: Core,
  mode: Mode,
  ref: OrderRef,
  amount?: number,
): Promise<void> {
  const processor =
    mode === 'demo' ? createStandInProcessor() : createPayPal(core.settings);
  const orderId =
    typeof ref === 'string' ? await orderIdOfPayment(core.db, ref) : undefined;
  const { id, currency } = await findOrder(core.db, orderId ?? ref);
  const refunds = await refundOrder(
    { ...core, processor },
    { orderId: id, paymentId: orderId && String(ref), amount },
  );
  for (const made of refunds) {
    console.log(`${formatMoney({ ...made, currency })} ${outcomeOf(made)}.`);
    if (made.state === 'failed') process.exitCode = 1;
  }
}

const closings = [
  { name: 'settle', state: 'captured', outcome: 'paid' },
  { name: 'waive', state: 'released', outcome: 'waived' },
] as const;

export function paymentCommand(): Command {
  const payment = new Command('payment').description(
    'refund an order, and list, settle and waive what is owed',
  );
  payment
    .command('list')
    .description('list owed fees, cash not yet received and declined charges')
    .action(() => withCore(list));
  for (const { name, state, outcome } of closings) {
    payment
      .command(name)
      .description(`mark what an order owes as ${outcome}`)
      .addArgument(orderArgument())
      .action((ref: OrderRef) =>
        withCore(async core => {
          const { id } = await findOrder(core.db, ref);
          const debt = await closeDebt(core, id, state);
          console.log(`${formatMoney(debt)} is marked as ${outcome}.`);
        }),
      );
  }
  payment
    .command('refund')
    .description(
      'pay back an order, or one payment by its id; for cash, record that you did',
    )
    .addArgument(orderArgument())
    .option('--amount <cents>', 'a part of it, in place of all', parseCents)
    .action((ref: OrderRef, { amount }: { amount?: number }) =>
      withCore((core, mode) => refund(core, mode, ref, amount)),
    );
  return payment;
}
