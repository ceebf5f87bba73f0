import { setTimeout } from 'node:timers/promises';
import { endpoints, type Order } from '@cargo-ride/contract';
import { sampleFacts } from '@cargo-ride/geo/sample/testing';
import type { MockPayPal } from '../../../modules/payments/paypal/testing/mock-paypal';
import type { Chance } from './chance';
import type { StubbornClient } from './stubborn-client';
import type { TrialClock } from './trial-clock';

export const trip = sampleFacts.trips.lithuanian;

export const plotOdds = {
  deliver: 30,
  refund: 8,
  cancel_at_accept: 15,
  accept_at_timeout: 8,
  cancel_at_pickup: 15,
  driver_cancels: 4,
  driver_vanishes: 3,
  driver_signs_out: 5,
  trouble_at_dropoff: 12,
};
const shortestTickMs = 8;

/** What the people in one order were told. */
export interface Story {
  order: Order;
  plot: keyof typeof plotOdds;
  cancel(acceptedFee?: number): Promise<unknown>;
  acceptedBy: Set<string>;
  wasCancelled: boolean;
  /** Its driver has vanished or signed out. */
  hasTwisted: boolean;
  cashTaken: number;
}

export interface Stage {
  clock: TrialClock;
  chance: Chance;
  payPal: MockPayPal;
  /** The operator pays back a part of an order, if anything was paid. */
  refund(orderId: string): Promise<unknown>;
  /** Every acknowledged order, by id. */
  stories: Map<string, Story>;
  isOver: boolean;
}

/** Sends a request twice at once, and keeps the replies that were not refused. */
export async function twice<Reply>(send: () => Promise<Reply | null>) {
  const replies = await Promise.all([send(), send()]);
  return replies.filter(reply => reply !== null);
}

/** Starts each within a few round trips of the others, and of the next tick. */
export const race = (chance: Chance, ...rivals: (() => Promise<unknown>)[]) =>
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
