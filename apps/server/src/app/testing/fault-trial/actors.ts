import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { endpoints, type Job, type Offer, type Order } from '@cargo-ride/contract';
import { sampleFacts } from '@cargo-ride/geo/sample/testing';
import type { Chance } from './chance';
import type { Cluster } from './cluster';
import { speedUp } from './fast-clock';
import { allowing, type StubbornClient } from './stubborn-client';

export const trip = sampleFacts.trips.lithuanian;

const plotOdds = { deliver: 50, cancel_at_accept: 20, accept_at_timeout: 10, cancel_after_arrival: 15, driver_cancels: 5 };
const pollMs = 250;

interface Story {
  order: Order;
  plot: keyof typeof plotOdds;
  cancel(): Promise<unknown>;
  /** The drivers who were told that the job is theirs. */
  acceptedBy: Set<string>;
  wasCancelAcknowledged?: true;
}

export interface Stage {
  cluster: Cluster;
  chance: Chance;
  /** Every acknowledged order, by id. */
  stories: Map<string, Story>;
  isOver: boolean;
}

/** Sends a request twice at once, and keeps the replies that were not refused. */
async function twice<Reply>(send: () => Promise<Reply | null>) {
  const replies = await Promise.all([send(), send()]);
  return replies.filter(reply => reply !== null);
}

async function placeOrder(chance: Chance, { call }: StubbornClient): Promise<Order> {
  for (;;) {
    const quote = await call(endpoints.createQuote, { body: trip });
    const body = {
      quoteId: quote.id,
      classId: quote.options[0]!.classId,
      paymentType: chance.pick({ card: 4, cash: 1 }),
    };
    const idempotencyKey = randomUUID();
    const [order] = await twice(() =>
      call(endpoints.createOrder, { body }, { idempotencyKey }).catch(allowing('payment_declined', 'quote_expired')),
    );
    if (order) return order;
  }
}

/** Places one order and sees it to its end. */
export async function playCustomer({ chance, stories }: Stage, client: StubbornClient) {
  let order = await placeOrder(chance, client);
  const params = { id: order.id };
  const story: Story = {
    order,
    plot: chance.pick(plotOdds),
    acceptedBy: new Set(),
    cancel: () =>
      twice(() =>
        client
          .call(endpoints.cancelOrder, { params, body: { acceptedFee: order.tariff.cancelFeeArrived } })
          .then(() => (story.wasCancelAcknowledged = true), allowing('wrong_order_status')),
      ),
  };
  stories.set(order.id, story);

  while (!order.endedAt) {
    await setTimeout(pollMs);
    order = await client.call(endpoints.getOrder, { params });
    if (story.plot === 'cancel_after_arrival' && order.arrivedAt) await story.cancel();
  }
}

async function answerOffer({ cluster, chance, stories }: Stage, driverId: string, { emit }: StubbornClient, offer: Offer) {
  const story = stories.get(offer.orderId);
  if (!story) return;
  const answer = { offerId: offer.id };
  const accept = () =>
    twice(() => emit('offer:accept', answer).then(() => story.acceptedBy.add(driverId), allowing('offer_gone')));

  if (story.plot === 'accept_at_timeout') {
    if (offer.expiresAt !== story.order.matchingEndsAt) return;
    const leftMs = (Date.parse(offer.expiresAt) - cluster.clock.now().getTime()) / speedUp;
    await setTimeout(Math.max(0, leftMs - chance.upTo(100))).then(accept);
  } else if (story.plot === 'cancel_at_accept') {
    await Promise.all([accept(), setTimeout(chance.upTo(30)).then(story.cancel)]);
  } else {
    await (chance.upTo(1) < 0.2 ? emit('offer:decline', answer) : accept());
  }
}

async function advanceJob({ stories }: Stage, { call }: StubbornClient, job: Job) {
  const step = stories.get(job.id)?.plot === 'driver_cancels' ? 'cancel' : job.nextSteps[0]!;
  await twice(() =>
    call(endpoints.takeJobStep, { params: { id: job.id }, body: { step } }).catch(
      allowing('wrong_order_status', 'too_far_from_pickup'),
    ),
  );
}

/** Waits at the pickup, and works until the trial is over and no job is left. */
export async function playDriver(stage: Stage, driverId: string, client: StubbornClient) {
  await client.emit('driver:online', { online: true });
  for (;;) {
    const { isOver } = stage;
    await client.emit('driver:location', { ...trip.pickup, heading: 0, speed: 0 });
    const { offer, job } = await client.call(endpoints.getDriverState);
    if (offer) await answerOffer(stage, driverId, client, offer);
    else if (job) await advanceJob(stage, client, job);
    else if (isOver) return;
    await setTimeout(stage.chance.upTo(2 * pollMs));
  }
}
