import {
  offeredStopSchema,
  vehicleSchema,
  type DriverState,
  type Job,
  type JobStop,
  type Offer,
  type StopRole,
} from '@cargo-ride/contract';
import { and, eq, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { Core } from '../../core/core';
import { builtOnce } from '../../core/db/built-once';
import {
  driverLocations,
  isBinding,
  offers,
  orders,
  users,
  type OfferRow,
  type OrderRow,
} from '../../core/db/schema';
import { averageRating, type Driver } from '../drivers/drivers';
import { finalPrice } from '../orders/fees';
import { waitingAt } from '../orders/last-fix';
import { debtsWithOrder } from '../payments/payment-views';
import { nextSteps, reportableProblems } from './job-steps';

const termsOf = (order: OrderRow) => ({
  ...order.route,
  goodsNote: order.goodsNote,
  amount: order.finalAmount ?? finalPrice(order).finalAmount,
  currency: order.currency,
  paymentType: order.paymentType,
});

export const presentOffer = (offer: OfferRow, order: OrderRow): Offer => ({
  ...termsOf(order),
  id: offer.id,
  orderId: order.id,
  pickup: offeredStopSchema.parse(order.pickup),
  dropoff: offeredStopSchema.parse(order.dropoff),
  expiresAt: offer.expiresAt.toISOString(),
  pickupDistanceM: offer.pickupDistanceM,
});

const offerOrJob = builtOnce(db =>
  db
    .select({
      offer: offers,
      order: orders,
      customer: { name: users.name, phone: users.phone },
      fix: driverLocations,
      debts: debtsWithOrder,
    })
    .from(offers)
    .innerJoin(orders, eq(orders.id, offers.orderId))
    .innerJoin(users, eq(users.id, orders.customerId))
    .leftJoin(driverLocations, eq(driverLocations.driverId, offers.driverId))
    .where(
      and(eq(offers.driverId, sql.placeholder('userId')), isBinding(offers)),
    )
    .prepare('offer_or_job'),
);

type Held = Awaited<
  ReturnType<ReturnType<typeof offerOrJob>['execute']>
>[number];

function presentStop({ order, customer }: Held, role: StopRole): JobStop {
  const stop = order[role];
  return {
    ...stop,
    ...(!stop.contactPhone &&
      customer.phone && {
        contactName: stop.contactName || customer.name,
        contactPhone: customer.phone,
      }),
    correctedAt: order[`${role}CorrectedAt`]?.toISOString(),
  };
}

function presentJob(held: Held): Job {
  const { order, customer, fix, debts } = held;
  const terms = termsOf(order);
  return {
    ...terms,
    ...pick(order, ['id', 'version', 'status', 'tariff', 'problem']),
    number: order.serial,
    pickup: presentStop(held, 'pickup'),
    dropoff: presentStop(held, 'dropoff'),
    cashToCollect: order.paymentType === 'cash' ? terms.amount + debts : null,
    waiting: fix && waitingAt(order, fix),
    customerName: customer.name,
    nextSteps: nextSteps(order),
    reportable: reportableProblems(order),
  };
}

export async function viewDriverState(
  { db, clock }: Core,
  driver: Driver,
): Promise<DriverState> {
  const [held] = await offerOrJob(db).execute({ userId: driver.userId });
  const isOffered =
    held?.offer.state === 'open' &&
    held.offer.expiresAt > clock.now() &&
    driver.online;
  const isOnJob = held?.offer.state === 'accepted';

  return {
    online: driver.online,
    cityId: driver.cityId,
    classCode: driver.classCode,
    vehicle: vehicleSchema.parse(driver.vehicle),
    ratingAvg: averageRating(driver),
    offer: isOffered ? presentOffer(held.offer, held.order) : null,
    job: isOnJob ? presentJob(held) : null,
  };
}
