import { orderStatusSchema } from '@cargo-ride/contract';
import { Command, Option } from 'commander';
import type { Core } from '../../core/core';
import {
  listOrders,
  type OrderFilter,
} from '../../modules/back-office/order-list';
import {
  findOrder,
  findOrderRecord,
  type OrderRef,
} from '../../modules/back-office/order-record';
import { endOrder } from '../../modules/orders/operator-actions';
import { endedWithGoodsAboard } from '../../modules/orders/order-store';
import { orderArgument, parseDay, parsePhone } from '../arguments';
import { printOrder, printOrderList } from '../print-orders';
import { withCore } from '../with-core';

const statuses = ['active', ...orderStatusSchema.options];

const list = async (core: Core, filter: OrderFilter): Promise<void> =>
  printOrderList(await listOrders(core, filter), 'There are no such orders.');

const show = ({ db }: Core, ref: OrderRef): Promise<void> =>
  findOrderRecord(db, ref).then(printOrder);

async function end(
  core: Core,
  ref: OrderRef,
  { delivered }: { delivered?: true },
): Promise<void> {
  const { id, endedAt } = await findOrder(core.db, ref);
  const event = delivered ? 'system_deliver' : 'system_cancel';
  const ended = await endOrder(core, id, event);
  console.log(`The order is ${ended.status}.`);
  if (!endedAt && endedWithGoodsAboard(ended)) {
    console.log(
      'Its driver keeps the job until the goods are handed back, or you end it again.',
    );
  }
}

export function orderCommand(): Command {
  const order = new Command('order').description(
    'find and read orders, and end a stuck one',
  );
  order
    .command('list')
    .description(
      "list orders, with problems and deliveries from afar first; by default the past week's of those, the active ones and today's",
    )
    .option('--day <date>', 'those requested or ended that day', parseDay)
    .option('--phone <phone>', "a customer's or a driver's", parsePhone)
    .addOption(new Option('--status <status>').choices(statuses))
    .action(withCore(list));
  order
    .command('show')
    .description(
      "print an order's stops, parties, timeline, payments and rating",
    )
    .addArgument(orderArgument())
    .action(withCore(show));
  order
    .command('end')
    .description('cancel an order free of charge, and free its driver')
    .addArgument(orderArgument())
    .option(
      '--delivered',
      'instead, mark a picked-up order delivered and charge its fare',
    )
    .action(withCore(end));
  return order;
}
