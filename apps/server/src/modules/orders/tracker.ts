import type { DriverPosition, Point, Route } from '@cargo-ride/contract';
import type { Router } from '@cargo-ride/geo/routing';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { secondsBetween } from '../../core/clock';
import type { Core } from '../../core/core';
import { builtOnce } from '../../core/db/built-once';
import { onlyRow } from '../../core/db/rows';
import {
  cities,
  orders,
  vehicleClasses,
  type LocationRow,
  type OrderRow,
} from '../../core/db/schema';
import { waitingAt } from './last-fix';
import { progressOn } from './route-progress';

type TrackedOrder = Pick<OrderRow, 'id' | 'status' | 'arrivedAt'>;

export interface Tracker {
  /** A fix as the order's customer gets it, with the time to the next stop. */
  positionOn(order: TrackedOrder, fix: LocationRow): Promise<DriverPosition>;
}

interface Leg {
  route: Promise<Route | null>;
  routedAt: Date;
}

const rerouteEveryS = 30;
const maxLegs = 20_000;

const tripOfOrder = builtOnce(db => {
  const { pickup, dropoff, route } = orders;
  return db
    .select({
      pickup,
      dropoff,
      route,
      profile: {
        ...getTableColumns(vehicleClasses),
        timeFactor: cities.timeFactor,
      },
    })
    .from(orders)
    .innerJoin(vehicleClasses, eq(vehicleClasses.id, orders.classId))
    .innerJoin(cities, eq(cities.id, orders.cityId))
    .where(eq(orders.id, sql.placeholder('id')))
    .prepare('trip_of_order');
});

/** Routing every fix would cost too much, so a leg is routed again only when its driver leaves it. */
export function createTracker(
  { db, log, background }: Core,
  router: Router,
): Tracker {
  const legs = new LRUCache<string, Leg>({ max: maxLegs });

  async function routeLeg(
    { id, status }: TrackedOrder,
    from: Point,
  ): Promise<Route | null> {
    const trip = onlyRow(await tripOfOrder(db).execute({ id }));
    if (status === 'accepted')
      return router.routeApproach(from, trip.pickup, trip.profile);
    return progressOn(trip.route, from).isOnRoute
      ? trip.route
      : router.routeApproach(from, trip.dropoff, trip.profile);
  }

  const startLeg = (order: TrackedOrder, fix: LocationRow): Leg => ({
    routedAt: fix.at,
    route: routeLeg(order, fix).catch(err => {
      log.warn({ err }, 'Could not route a driver');
      return null;
    }),
  });

  /** The old route serves until the new one is ready, so that no fix waits for the router. */
  async function replaceRoute(leg: Leg, next: Leg): Promise<void> {
    leg.routedAt = next.routedAt;
    if (await next.route) leg.route = next.route;
  }

  async function secondsToNextStop(
    order: TrackedOrder,
    fix: LocationRow,
  ): Promise<number | null> {
    const key = `${order.id}:${order.status}`;
    const leg = legs.get(key) ?? startLeg(order, fix);
    legs.set(key, leg);

    const route = await leg.route;
    const progress = route && progressOn(route, fix);
    const isDue = secondsBetween(leg.routedAt, fix.at) >= rerouteEveryS;
    if (isDue && !progress?.isOnRoute)
      background.track(replaceRoute(leg, startLeg(order, fix)));
    return progress?.remainingS ?? null;
  }

  return {
    async positionOn(order, fix) {
      const { lat, lng, heading, speed, at } = fix;
      const etaS =
        order.status === 'arrived' ? null : await secondsToNextStop(order, fix);
      return {
        orderId: order.id,
        lat,
        lng,
        heading,
        speed,
        at: at.toISOString(),
        etaS,
        waiting: waitingAt(order, fix),
      };
    },
  };
}
