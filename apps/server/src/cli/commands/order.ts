import { Command } from 'commander';
import {
  endOrder,
  listActiveOrders,
} from '../../modules/orders/operator-actions';
import { parseId } from '../arguments';
import { printTable } from '../print-table';
import { withCore } from '../with-core';

export function orderCommand(): Command {
  const order = new Command('order').description(
    'list active orders, and end a stuck one',
  );
  order
    .command('list')
    .description('list the active orders, oldest first')
    .action(() =>
      withCore(async ({ db }) =>
        printTable(await listActiveOrders(db), 'No order is active.'),
      ),
    );
  order
    .command('end')
    .description('cancel an order free of charge, and free its driver')
    .argument('<order-id>', 'as `order list` shows it', parseId)
    .option(
      '--delivered',
      'instead, mark a picked-up order delivered and charge its fare',
    )
    .action((id: string, { delivered }: { delivered?: true }) =>
      withCore(async core => {
        const { status } = await endOrder(
          core,
          id,
          delivered ? 'deliver' : 'system_cancel',
        );
        console.log(`The order is ${status}.`);
      }),
    );
  return order;
}
