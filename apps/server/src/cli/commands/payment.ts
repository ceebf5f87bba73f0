import { Command } from 'commander';
import type { Core } from '../../core/core';
import {
  closeDebt,
  listDebts,
  type Money,
} from '../../modules/orders/operator-actions';
import { parseId } from '../arguments';
import { printTable } from '../print-table';
import { withCore } from '../with-core';

function formatMoney({ amount, currency }: Money): string {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  const { maximumFractionDigits = 0 } = format.resolvedOptions();
  return format.format(amount / 10 ** maximumFractionDigits);
}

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

const closings = [
  { name: 'settle', state: 'captured', outcome: 'paid' },
  { name: 'waive', state: 'released', outcome: 'waived' },
] as const;

export function paymentCommand(): Command {
  const payment = new Command('payment').description(
    'list, settle and waive what is owed',
  );
  payment
    .command('list')
    .description('list owed fees, cash not yet received and declined charges')
    .action(() => withCore(list));
  for (const { name, state, outcome } of closings) {
    payment
      .command(name)
      .description(`mark what an order owes as ${outcome}`)
      .argument('<order-id>', 'as `payment list` shows it', parseId)
      .action((id: string) =>
        withCore(async ({ db }) => {
          const debt = await closeDebt(db, id, state);
          console.log(`${formatMoney(debt)} is marked as ${outcome}.`);
        }),
      );
  }
  return payment;
}
