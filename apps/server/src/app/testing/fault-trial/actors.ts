import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import {
  endpoints,
  type Job,
  type Offer,
  type Order,
} from '@cargo-ride/contract';
import { sampleFacts } from '@cargo-ride/geo/sample/testing';
import type { Chance } from './chance';
import { allowing, type StubbornClient } from './stubborn-client';
import { tickS, type TrialClock } from './trial-clock';

export const trip = sampleFacts.trips.lithuanian;

const plotOdds = {
  deliver: 50,
  cancel_at_accept: 20,
  accept_at_timeout: 10,
  cancel_at_pickup: 15,
  driver_cancels: 5,
};
const shortestTickMs = 15;

/** What the people in one order were told. */
export interface Story {
  order: Order;
  plot: keyof typeof plotOdds;
  cancel(): Promise<unknown>;
  acceptedBy: Set<string>;
  wasCancelled: boolean;
}

export interface Stage {
  clock: TrialClock;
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

/** Starts each within a few round trips of the others, and of the next tick. */
const race = (chance: Chance, ...rivals: (() => Promise<unknown>)[]) =>
  Promise.all(
    rivals.map(rival =>
      setTimeout(chance.upTo(2 * shortestTickMs)).then(rival),
    ),
  );

/** Ticks once for each reply, so time passes at the pace of the servers, and not at all while both are down. */
export async function keepTime(clock: TrialClock, { call }: StubbornClient) {
  for (;;) {
    await Promise.all([call(endpoints.getProfile), setTimeout(shortestTickMs)]);
    clock.tick();
  }
}

async function placeOrder(
  chance: Chance,
  { call }: StubbornClient,
): Promise<Order> {
  for (;;) {
    const quote = await call(endpoints.createQuote, { body: trip });
    const body = {
      quoteId: quote.id,
      classId: quote.options[0]!.classId,
      paymentType: chance.pick({ card: 4, cash: 1 }),
    };
    const idempotencyKey = randomUUID();
    const [order] = await twice(() =>
      call(endpoints.createOrder, { body }, { idempotencyKey }).catch(
        allowing('payment_declined', 'quote_expired'),
      ),
    );
    if (order) return order;
  }
}

/** Places one order and sees it to its end. */
export async function playCustomer(
  { clock, chance, stories }: Stage,
  client: StubbornClient,
) {
  const order = await placeOrder(chance, client);
  const params = { id: order.id };
  const story: Story = {
    order,
    plot: chance.pick(plotOdds),
    acceptedBy: new Set(),
    wasCancelled: false,
    cancel: () =>
      twice(() =>
        client
          .call(endpoints.cancelOrder, {
            params,
            body: { acceptedFee: order.tariff.cancelFeeArrived },
          })
          .then(
            () => (story.wasCancelled = true),
            allowing('wrong_order_status'),
          ),
      ),
  };
  stories.set(order.id, story);
  await clock.poll(
    async () => (await client.call(endpoints.getOrder, { params })).endedAt,
  );
}

async function answerOffer(
  { clock, chance, stories }: Stage,
  driverId: string,
  { emit }: StubbornClient,
  offer: Offer,
) {
  const story = stories.get(offer.orderId);
  if (!story) return;
  const answer = { offerId: offer.id };
  const accept = () =>
    twice(() =>
      emit('offer:accept', answer).then(
        () => story.acceptedBy.add(driverId),
        allowing('offer_gone'),
      ),
    );

  if (story.plot === 'accept_at_timeout') {
    if (offer.expiresAt !== story.order.matchingEndsAt) return;
    await clock.until(
      Date.parse(offer.expiresAt) - chance.upTo(4 * tickS * 1000),
    );
    await race(chance, accept);
  } else if (story.plot === 'cancel_at_accept') {
    await race(chance, accept, story.cancel);
  } else {
    await (chance.upTo(1) < 0.2 ? emit('offer:decline', answer) : accept());
  }
}

async function advanceJob(
  { chance, stories }: Stage,
  { call }: StubbornClient,
  job: Job,
) {
  const { plot, cancel } = stories.get(job.id)!;
  const step = plot === 'driver_cancels' ? 'cancel' : job.nextSteps[0]!;
  const takeStep = () =>
    twice(() =>
      call(endpoints.takeJobStep, {
        params: { id: job.id },
        body: { step, confirmed: true },
      }).catch(allowing('wrong_order_status', 'too_far_from_pickup')),
    );
  await (plot === 'cancel_at_pickup' && step === 'picked_up'
    ? race(chance, takeStep, cancel)
    : takeStep());
}

/** Waits at the pickup, and takes whatever comes. */
export async function playDriver(
  stage: Stage,
  driverId: string,
  client: StubbornClient,
) {
  await client.emit('driver:online', { online: true });
  while (!stage.isOver) {
    await client.emit('driver:location', {
      ...trip.pickup,
      heading: 0,
      speed: 0,
    });
    const { offer, job } = await client.call(endpoints.getDriverState);
    if (offer) await answerOffer(stage, driverId, client, offer);
    else if (job) await advanceJob(stage, client, job);
    await stage.clock.sleep(stage.chance.upTo(8));
  }
}
