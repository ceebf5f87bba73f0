import {
  jobSteps,
  metresBetween,
  problemKinds,
  timing,
  type JobStep,
  type ProblemKind,
  type StopRole,
} from '@cargo-ride/contract';
import { secondsBetween } from '../../core/clock';
import type { Db } from '../../core/db/database';
import type { OrderRow } from '../../core/db/schema';
import { RefusalError } from '../../core/refusal';
import { announceOrder } from '../orders/announcements';
import type { OrderContext } from '../orders/context';
import { readLastFix } from '../orders/last-fix';
import { allows } from '../orders/order-states';
import {
  applyEvent,
  endedWithGoodsAboard,
  lockOrder,
  releaseDriver,
  reviseOrder,
  wrongStatus,
} from '../orders/order-store';
import { oweUnpaidCash, receiveCash } from '../orders/owed-payments';
import { pointsOf } from '../orders/route-progress';
import { followUp } from '../orders/settlement';

const radiusM = 150;
const maxErrorM = 100;

/** The refusal for an order whose driver has no fresh fix at the stop, or else null. */
async function absenceFrom(
  db: Db,
  order: OrderRow,
  role: StopRole,
  now: Date,
): Promise<RefusalError | null> {
  const tooFar = (message: string): RefusalError =>
    new RefusalError(`too_far_from_${role}`, message);
  const fix = await readLastFix(db, order);
  if (!fix || secondsBetween(fix.at, now) > timing.fixLifetimeS)
    return tooFar(`No position has come in the last ${timing.fixLifetimeS} s.`);

  // A door may lie far from its road, so the route's end counts as the stop too.
  const kerb = pointsOf(order.route).at(role === 'pickup' ? 0 : -1);
  const awayM = Math.min(
    metresBetween(fix, order[role]),
    metresBetween(fix, kerb ?? order[role]),
  );
  return awayM <= radiusM + Math.min(fix.accuracyM, maxErrorM)
    ? null
    : tooFar(
        `The last position is ${Math.round(awayM)} m from the stop, and must be within ${radiusM} m.`,
      );
}

interface Step {
  isOpen(order: OrderRow): boolean;
  /** Left out where taking the step again changes nothing by itself. */
  isTaken?(order: OrderRow): boolean;
  take(
    tx: Db,
    order: OrderRow,
    now: Date,
    confirmed: boolean,
  ): Promise<unknown>;
}

const steps: Record<JobStep, Step> = {
  arrived: {
    isOpen: order => allows(order.status, 'arrive'),
    isTaken: order => order.arrivedAt !== null,
    async take(tx, order, now) {
      const absence = await absenceFrom(tx, order, 'pickup', now);
      if (absence) throw absence;
      await applyEvent(tx, order, 'arrive', now);
    },
  },
  picked_up: {
    isOpen: order => allows(order.status, 'pick_up'),
    isTaken: order => order.pickedUpAt !== null,
    take: (tx, order, now) => applyEvent(tx, order, 'pick_up', now),
  },
  delivered: {
    isOpen: order => allows(order.status, 'deliver'),
    isTaken: order => order.deliveredAt !== null,
    async take(tx, order, now, confirmed) {
      const absence = await absenceFrom(tx, order, 'dropoff', now);
      if (absence && !confirmed) throw absence;
      const event = absence ? 'deliver_from_afar' : 'deliver';
      await applyEvent(tx, order, event, now);
    },
  },
  cash_received: {
    isOpen: order =>
      order.status === 'delivered' && order.paymentType === 'cash',
    take: receiveCash,
  },
  goods_returned: { isOpen: endedWithGoodsAboard, take: releaseDriver },
  cancel: {
    isOpen: order => allows(order.status, 'driver_cancel'),
    isTaken: order => order.cancelledBy === 'driver',
    take: (tx, order, now) => applyEvent(tx, order, 'driver_cancel', now),
  },
};

export const nextSteps = (order: OrderRow): JobStep[] =>
  jobSteps.filter(step => steps[step].isOpen(order));

/** A repeat of a step already taken changes nothing. */
export async function takeJobStep(
  context: OrderContext,
  driverId: string,
  orderId: string,
  { step, confirmed = false }: { step: JobStep; confirmed?: boolean },
): Promise<void> {
  await context.db.transaction(async tx => {
    const order = await lockOrder(tx, orderId, { driverId });
    if (steps[step].isTaken?.(order)) return;
    if (!steps[step].isOpen(order)) throw wrongStatus(order);
    await steps[step].take(tx, order, context.clock.now(), confirmed);
  });
  await followUp(context, orderId);
}

export const reportableProblems = (order: OrderRow): ProblemKind[] =>
  problemKinds.filter(kind =>
    order.status === 'picked_up'
      ? kind !== 'no_cash' || order.paymentType === 'cash'
      : kind === 'no_cash' && steps.cash_received.isOpen(order),
  );

/** The order keeps its status. Once the goods are delivered, unpaid cash is left owed and the driver is free. */
export async function reportProblem(
  context: OrderContext,
  driverId: string,
  orderId: string,
  problem: ProblemKind,
): Promise<void> {
  await context.db.transaction(async tx => {
    const order = await lockOrder(tx, orderId, { driverId });
    if (!reportableProblems(order).includes(problem)) throw wrongStatus(order);
    const now = context.clock.now();
    if (order.endedAt) {
      const wasOpen = await releaseDriver(tx, order);
      if (!wasOpen && order.problem === problem) return;
      if (!wasOpen) throw wrongStatus(order);
      await oweUnpaidCash(tx, order, now);
    }
    await reviseOrder(tx, orderId, { problem, problemAt: now });
  });
  await announceOrder(context, orderId);
}
