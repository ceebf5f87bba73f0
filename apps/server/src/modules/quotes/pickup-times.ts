import type { QuoteEtas } from '@cargo-ride/contract';
import type { Door, Router } from '@cargo-ride/geo/routing';
import type { Core } from '../../core/core';
import { listServedCities, type City } from '../cities/city-directory';
import { findNearestFreeDrivers } from '../drivers/free-drivers';
import { readQuote } from './stored-quotes';

interface Hail {
  city: City;
  pickup: Door;
  customerId: string;
}

/** For each of the city's classes, the seconds that its nearest free driver needs to come. */
export async function estimatePickupTimes(
  { db, clock }: Core,
  router: Router,
  { city, pickup, customerId }: Hail,
): Promise<QuoteEtas> {
  const drivers = await findNearestFreeDrivers(db, {
    pickup,
    classIds: city.classes.map(({ id }) => id),
    customerId,
    now: clock.now(),
  });
  const etas = await Promise.all(
    city.classes.map(async vehicleClass => {
      const driver = drivers.get(vehicleClass.id);
      const route =
        driver && (await router.routeApproach(driver, pickup, vehicleClass));
      return { classId: vehicleClass.id, etaS: route?.durationS ?? null };
    }),
  );
  return { etas };
}

/** Drivers come and go while a price holds, so the times are read apart from it. */
export async function currentEtasOf(
  core: Core,
  router: Router,
  customerId: string,
  quoteId: string,
): Promise<QuoteEtas> {
  const { cityId, pickup } = await readQuote(core.db, customerId, quoteId);
  const city = (await listServedCities(core.db)).find(
    ({ id }) => id === cityId,
  );
  return city
    ? estimatePickupTimes(core, router, { city, pickup, customerId })
    : { etas: [] };
}
