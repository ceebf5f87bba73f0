import type { Door, Router } from '@cargo-ride/geo/routing';
import type { Core } from '../../core/core';
import type { City } from '../cities/city-directory';
import { findNearestFreeDrivers } from '../drivers/free-drivers';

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
): Promise<(number | undefined)[]> {
  const drivers = await findNearestFreeDrivers(db, {
    pickup,
    classIds: city.classes.map(({ id }) => id),
    customerId,
    now: clock.now(),
  });
  return Promise.all(
    city.classes.map(async vehicleClass => {
      const driver = drivers.get(vehicleClass.id);
      const route =
        driver && (await router.routeApproach(driver, pickup, vehicleClass));
      return route?.durationS;
    }),
  );
}
