import {
  jobSteps,
  metresBetween,
  type JobStep,
  type Point,
} from '@cargo-ride/contract';
import polyline from '@mapbox/polyline';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../core/db/database';
import { driverLocations, type OrderRow } from '../../core/db/schema';
import { RefusalError } from '../../core/refusal';
import { isFreshFix } from '../drivers/free-drivers';
import type { OrderContext } from '../orders/context';
import { allows, type OrderEvent } from '../orders/order-states';
import { applyEvent, lockOrder, wrongStatus } from '../orders/order-store';
import { closeOwedPayments } from '../orders/owed-payments';
import { followUp } from '../orders/settlement';

const arrivalRadiusM = 500;

interface StatusStep {
  event: OrderEvent;
  isTaken: (order: OrderRow) => boolean;
}

const statusSteps: Record<Exclude<JobStep, 'cash_received'>, StatusStep> = {
  arrived: { event: 'arrive', isTaken: order => order.arrivedAt !== null },
  picked_up: { event: 'pick_up', isTaken: order => order.pickedUpAt !== null },
  delivered: { event: 'deliver', isTaken: order => order.deliveredAt !== null },
  cancel: {
    event: 'driver_cancel',
    isTaken: order => order.cancelledBy === 'driver',
  },
};

const canTake = (order: OrderRow, step: JobStep): boolean =>
  step === 'cash_received'
    ? order.status === 'delivered' && order.paymentType === 'cash'
    : allows(order.status, statusSteps[step].event);

export const nextSteps = (order: OrderRow): JobStep[] =>
  jobSteps.filter(step => canTake(order, step));

/** A door may lie far from its road, so the route's start counts as the pickup too. */
function pickupPoints({ pickup, route }: OrderRow): Point[] {
  const start = polyline.decode(route.polyline).slice(0, 1);
  return [pickup, ...start.map(([lat, lng]) => ({ lat, lng }))];
}

async function requireAtPickup(
  db: Db,
  driverId: string,
  order: OrderRow,
  now: Date,
): Promise<void> {
  const [fix] = await db
    .select()
    .from(driverLocations)
    .where(and(eq(driverLocations.driverId, driverId), isFreshFix(now)));
  const isThere =
    fix &&
    pickupPoints(order).some(
      point => metresBetween(fix, point) <= arrivalRadiusM,
    );
  if (!isThere) {
    throw new RefusalError(
      'too_far_from_pickup',
      `Arriving takes a fresh position within ${arrivalRadiusM} m of the pickup.`,
    );
  }
}

/** A repeat of a step already taken changes nothing. */
export async function takeJobStep(
  context: OrderContext,
  driverId: string,
  orderId: string,
  step: JobStep,
): Promise<void> {
  await context.db.transaction(async tx => {
    const order = await lockOrder(tx, orderId, { driverId });
    const statusStep = step === 'cash_received' ? null : statusSteps[step];
    if (statusStep?.isTaken(order)) return;
    if (!canTake(order, step)) throw wrongStatus(order);

    const now = context.clock.now();
    if (step === 'arrived') await requireAtPickup(tx, driverId, order, now);
    if (statusStep) await applyEvent(tx, order, statusStep.event, now);
    else await closeOwedPayments(tx, order, 'captured');
  });
  await followUp(context, orderId);
}
