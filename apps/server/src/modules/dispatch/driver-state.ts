import {
  vehicleSchema,
  type DriverState,
  type Job,
  type Offer,
  type Stop,
} from '@cargo-ride/contract';
import { and, eq, sql } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { builtOnce } from '../../core/db/built-once';
import {
  isBinding,
  offers,
  orders,
  users,
  type OfferRow,
  type OrderRow,
} from '../../core/db/schema';
import { averageRating, type Driver } from '../drivers/drivers';
import { nextSteps } from './job-steps';

const withoutDetails = ({ lat, lng, address }: Stop): Stop => ({
  lat,
  lng,
  address,
});

/** What a driver may see of an order before accepting it and after it ends. */
const outlineOf = (order: OrderRow) => ({
  ...order.route,
  pickup: withoutDetails(order.pickup),
  dropoff: withoutDetails(order.dropoff),
  amount: order.finalAmount ?? order.quoteAmount,
  currency: order.currency,
  paymentType: order.paymentType,
});

export const presentOffer = (offer: OfferRow, order: OrderRow): Offer => ({
  ...outlineOf(order),
  id: offer.id,
  orderId: order.id,
  expiresAt: offer.expiresAt.toISOString(),
  pickupDistanceM: offer.pickupDistanceM,
});

function presentJob(order: OrderRow, customerName: string): Job {
  const { id, version, status, pickup, dropoff, goodsNote } = order;
  return {
    ...outlineOf(order),
    ...(order.endedAt ? { goodsNote: null } : { pickup, dropoff, goodsNote }),
    id,
    version,
    status,
    customerName,
    nextSteps: nextSteps(order),
  };
}

const offerOrJob = builtOnce(db =>
  db
    .select({ offer: offers, order: orders, customerName: users.name })
    .from(offers)
    .innerJoin(orders, eq(orders.id, offers.orderId))
    .innerJoin(users, eq(users.id, orders.customerId))
    .where(
      and(eq(offers.driverId, sql.placeholder('userId')), isBinding(offers)),
    )
    .prepare('offer_or_job'),
);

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
    job: isOnJob ? presentJob(held.order, held.customerName) : null,
  };
}
