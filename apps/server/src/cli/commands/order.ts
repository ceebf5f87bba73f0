import { orderStatusSchema } from '@cargo-ride/contract';
import { Command, Option } from 'commander';
import {
  listOrders,
  type OrderFilter,
} from '../../modules/back-office/order-list';
import { findOrderRecord } from '../../modules/back-office/order-record';
import { endOrder } from '../../modules/orders/operator-actions';
import { endedWithGoodsAboard } from '../../modules/orders/order-store';
import { findOrder, type OrderRef } from '../../modules/service/find-order';
import { orderArgument, parseDay, parsePhone } from '../arguments';
import { printOrder, printOrderList } from '../print-orders';
import { withCore } from '../with-core';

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
    .addOption(
      new Option('--status <status>').choices([
        'active',
        ...orderStatusSchema.options,
      ]),
    )
    .action((filter: OrderFilter) =>
      withCore(async core =>
        printOrderList(
          await listOrders(core, filter),
          'There are no such orders.',
        ),
      ),
    );
  order
    .command('show')
    .description(
      "print an order's stops, parties, timeline, payments and rating",
    )
    .addArgument(orderArgument())
    .action((ref: OrderRef) =>
      withCore(({ db }) => findOrderRecord(db, ref).then(printOrder)),
    );
  order
    .command('end')
    .description('cancel an order free of charge, and free its driver')
    .addArgument(orderArgument())
    .option(
      '--delivered',
      'instead, mark a picked-up order delivered and charge its fare',
    )
    .action((ref: OrderRef, { delivered }: { delivered?: true }) =>
      withCore(async core => {
        const { id, endedAt } = await findOrder(core.db, ref);
        const event = delivered ? 'deliver' : 'system_cancel';
        const ended = await endOrder(core, id, event);
        console.log(`The order is ${ended.status}.`);
        if (!endedAt && endedWithGoodsAboard(ended)) {
          console.log(
            'Its driver keeps the job until the goods are handed back, or you end it again.',
          );
        }
      }),
    );
  return order;
}
