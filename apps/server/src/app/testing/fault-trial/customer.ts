import { randomUUID } from 'node:crypto';
import { endpoints, type Order } from '@cargo-ride/contract';
import { plotOdds, trip, twice, type Stage, type Story } from './stage';
import { allowing, type StubbornClient } from './stubborn-client';

/** When the bank asks, most payers approve, and the rest close the page. */
const asPayer = <Reply>(
  stage: Stage,
  send: () => Promise<Reply>,
): Promise<Reply | null> =>
  send().catch(error => {
    if (!error.url || stage.chance.upTo(1) < 0.2)
      return allowing('payer_action_required', 'payment_declined')(error);
    stage.payPal.approve(error.url.split('/').at(-1));
    return asPayer(stage, send);
  });

/** A single debt is left for the next cash trip. */
async function payIfBlocked(stage: Stage, { call }: StubbornClient) {
  const { debts, blocksOrders } = await call(endpoints.listDebts);
  if (!blocksOrders) return;
  const debtIds = debts.map(({ id }) => id);
  const body = { debtIds, paymentType: 'card' } as const;
  await twice(() => asPayer(stage, () => call(endpoints.payDebts, { body })));
}

async function placeOrder(
  stage: Stage,
  client: StubbornClient,
): Promise<Order> {
  const { call } = client;
  for (;;) {
    await payIfBlocked(stage, client);
    const quote = await call(endpoints.createQuote, { body: trip });
    const body = {
      quoteId: quote.id,
      classId: quote.options[0]!.classId,
      paymentType: stage.chance.pick({ card: 3, paypal: 2, cash: 2 }),
    };
    const idempotencyKey = randomUUID();
    const [order] = await twice(() =>
      asPayer(stage, () =>
        call(endpoints.createOrder, { body }, { idempotencyKey }),
      ).catch(allowing('payment_owed', 'quote_expired', 'not_found')),
    );
    if (order) return order;
  }
}

/** Places one order and sees it to its end. */
export async function playCustomer(stage: Stage, client: StubbornClient) {
  const order = await placeOrder(stage, client);
  const params = { id: order.id };
  const story: Story = {
    order,
    plot: stage.chance.pick(plotOdds),
    acceptedBy: new Set(),
    wasCancelled: false,
    hasTwisted: false,
    cashTaken: 0,
    cancel: (acceptedFee = order.tariff.cancelFeeArrived) =>
      twice(() =>
        client
          .call(endpoints.cancelOrder, { params, body: { acceptedFee } })
          .then(
            () => (story.wasCancelled = true),
            allowing('wrong_order_status'),
          ),
      ),
  };
  stage.stories.set(order.id, story);
  await stage.clock.poll(
    async () => (await client.call(endpoints.getOrder, { params })).endedAt,
  );
  if (story.plot === 'refund') await stage.refund(order.id);
}
