import { Command } from 'commander';
import { eq, sql, type Column, type SQL } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { orders, payments, users } from '../../core/db/schema';
import { formatMoney } from '../../core/money';
import { createStandInProcessor } from '../../demo/stand-in-processor';
import {
  findOrder,
  type OrderRef,
} from '../../modules/back-office/order-record';
import { closeDebt, isUnpaid } from '../../modules/orders/owed-payments';
import { createPayPal } from '../../modules/payments/paypal/paypal';
import { refundOrder, type Refund } from '../../modules/payments/refunds';
import { orderArgument, wholeNumber } from '../arguments';
import { printTable } from '../print-table';
import { withCore, type CommandCore } from '../with-core';

const parseCents = wholeNumber(
  1,
  999_999_999,
  'whole cents, such as 550 for 5.50',
);

const phoneOf = (userId: Column): SQL<string | null> =>
  sql`(select ${users.phone} from ${users} where ${users.id} = ${userId})`;

async function list({ db }: Core): Promise<void> {
  const debts = await db
    .select({
      number: orders.serial,
      order: orders.id,
      customer: phoneOf(orders.customerId),
      driver: phoneOf(orders.driverId),
      kind: payments.kind,
      amount: payments.amount,
      currency: payments.currency,
    })
    .from(payments)
    .innerJoin(orders, eq(orders.id, payments.orderId))
    .where(isUnpaid)
    .orderBy(payments.serial);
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
  core: CommandCore,
  ref: OrderRef,
  { amount }: { amount?: number },
): Promise<void> {
  const { db, mode, settings } = core;
  const processor =
    mode === 'demo' ? createStandInProcessor() : createPayPal(settings);
  const payment =
    typeof ref === 'string'
      ? await db.query.payments.findFirst({ where: eq(payments.id, ref) })
      : undefined;
  const { id, currency } = await findOrder(db, payment?.orderId ?? ref);
  const refunds = await refundOrder(
    { ...core, processor },
    { orderId: id, paymentId: payment?.id, amount },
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
    .action(withCore(list));
  for (const { name, state, outcome } of closings) {
    payment
      .command(name)
      .description(`mark what an order owes as ${outcome}`)
      .addArgument(orderArgument())
      .action(
        withCore(async (core, ref: OrderRef) => {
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
    .action(withCore(refund));
  return payment;
}
