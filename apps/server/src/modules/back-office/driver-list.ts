import { eq } from 'drizzle-orm';
import type { Db } from '../../core/db/database';
import {
  cities,
  drivers,
  users,
  vehicleClasses,
  vehicles,
} from '../../core/db/schema';
import { averageRating } from '../drivers/drivers';

export async function listDrivers(db: Db): Promise<object[]> {
  const rows = await db
    .select({
      driver: drivers,
      phone: users.phone,
      city: cities.name,
      classCode: vehicleClasses.code,
      plate: vehicles.plate,
    })
    .from(drivers)
    .innerJoin(users, eq(users.id, drivers.userId))
    .innerJoin(vehicles, eq(vehicles.driverId, drivers.userId))
    .innerJoin(vehicleClasses, eq(vehicleClasses.id, vehicles.classId))
    .innerJoin(cities, eq(cities.id, vehicleClasses.cityId))
    .orderBy(cities.name, drivers.name);
  return rows.map(({ driver, phone, city, classCode, plate }) => ({
    name: driver.name,
    phone,
    relay: driver.relayPhone,
    city,
    class: classCode,
    plate,
    approved: driver.approved,
    online: driver.online,
    rating: averageRating(driver)?.toFixed(2),
    ratings: driver.ratingCount,
  }));
}
