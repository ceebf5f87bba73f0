import { randomUUID } from 'node:crypto';
import {
  metresBetween,
  timing,
  withEtas,
  type PaymentType,
  type Point,
  type Quote,
  type QuoteRequest,
  type VehicleClass,
} from '@cargo-ride/contract';
import type { Router } from '@cargo-ride/geo/routing';
import { addSeconds } from '../../core/clock';
import type { Core } from '../../core/core';
import type { Db } from '../../core/db/database';
import type { VehicleClassRow } from '../../core/db/schema';
import type { PaymentProcessor } from '../../core/payment-processor';
import { RefusalError } from '../../core/refusal';
import { cityAt, listServedCities, type City } from '../cities/city-directory';
import { fareOf } from './fare';
import { estimatePickupTimes } from './pickup-times';
import { storeQuote } from './stored-quotes';

export interface QuoteServices {
  router: Router;
  processor: PaymentProcessor | null;
}

const shortestTripM = 30;

const noRoadMessages = {
  pickup: 'No road reaches the pickup.',
  dropoff: 'No road reaches the drop-off.',
  between: 'No road connects the two stops. Routes take no ferries.',
};

async function cityServing(db: Db, pickup: Point): Promise<City> {
  const served = await listServedCities(db);
  const city = cityAt(served, pickup);
  if (city) return city;
  throw new RefusalError('outside_service_area', 'Not available here yet.', {
    cities: served.map(({ name }) => name),
  });
}

const paymentTypesOf = (
  { cashAllowed }: City,
  processor: PaymentProcessor | null,
): PaymentType[] => [
  ...(processor?.methodTypes ?? []),
  ...(cashAllowed ? (['cash'] as const) : []),
];

const presentClass = (row: VehicleClassRow): VehicleClass => ({
  classId: row.id,
  classCode: row.code,
  multiplier: row.multiplier,
  maxKg: row.maxKg,
  volumeM3: row.volumeM3,
  loadSpaceCm: row.loadSpaceCm,
  pallets: row.pallets,
  tailLift: row.tailLift,
});

/** Prices the trip, and stores the terms that an order can then name. */
async function priceTrip(
  { db, clock }: Core,
  { router, processor }: QuoteServices,
  { userId, city, trip }: { userId: string; city: City; trip: QuoteRequest },
): Promise<Quote> {
  const routed = await router.routeTrip(
    trip.pickup,
    trip.dropoff,
    city.classes,
  );
  if (!routed.reachable) {
    const { stop } = routed;
    const message = noRoadMessages[stop ?? 'between'];
    throw new RefusalError('no_road_access', message, { stop });
  }
  const { routes } = routed;
  const classes = city.classes.map(presentClass);
  const terms = {
    id: randomUUID(),
    currency: city.currency,
    tariff: city.tariff,
    paymentTypes: paymentTypesOf(city, processor),
    options: classes.flatMap((vehicleClass, at) => {
      const route = routes[at];
      if (!route) return [];
      const fare = fareOf(city.tariff, route, vehicleClass.multiplier);
      return { ...vehicleClass, ...route, ...fare, etaS: null };
    }),
  };
  const expiresAt = addSeconds(clock.now(), timing.quoteLifetimeS);
  await storeQuote(db, {
    ...trip,
    ...terms,
    userId,
    cityId: city.id,
    expiresAt,
  });
  return {
    expiresAt: expiresAt.toISOString(),
    ...terms,
    unreachable: classes.filter((_, at) => !routes[at]),
  };
}

/** A price for each class of the pickup's city, with how soon its driver could come. */
export async function createQuote(
  core: Core,
  services: QuoteServices,
  userId: string,
  trip: QuoteRequest,
): Promise<Quote> {
  const { pickup, dropoff } = trip;
  // Valhalla has threads of its own, so it works while the database is read.
  [pickup, dropoff].forEach(services.router.expect);
  const city = await cityServing(core.db, pickup);
  if (metresBetween(pickup, dropoff) < shortestTripM) {
    throw new RefusalError(
      'same_place',
      `The stops are under ${shortestTripM} m apart.`,
    );
  }
  const [quote, etas] = await Promise.all([
    priceTrip(core, services, { userId, city, trip }),
    estimatePickupTimes(core, services.router, {
      city,
      pickup,
      customerId: userId,
    }),
  ]);
  return withEtas(quote, etas);
}
