import {
  boolean,
  doublePrecision,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { vehicleClasses } from './cities';
import { id, instant } from './columns';
import { userRef } from './users';

export const drivers = pgTable('drivers', {
  userId: userRef().primaryKey(),
  approved: boolean().notNull(),
  /** As the operator approved them. Customers never see the profile's own. */
  name: text().notNull().default(''),
  photoUrl: text(),
  online: boolean().notNull().default(false),
  relayPhone: text().notNull(),
  ratingSum: integer().notNull().default(0),
  ratingCount: integer().notNull().default(0),
  /** Never leaves the server, so that nobody can tell whose pin an id is. */
  pinSecret: uuid().notNull().defaultRandom(),
});
export type DriverRow = typeof drivers.$inferSelect;

const driverRef = () =>
  uuid()
    .notNull()
    .references(() => drivers.userId, { onDelete: 'cascade' });

export const vehicles = pgTable('vehicles', {
  id: id(),
  driverId: driverRef().unique('one_vehicle_for_a_driver'),
  classId: uuid()
    .notNull()
    .references(() => vehicleClasses.id),
  make: text().notNull(),
  model: text().notNull(),
  colour: text().notNull(),
  plate: text().notNull(),
  photoUrl: text(),
});
export type VehicleRow = typeof vehicles.$inferSelect;

/** Each driver's last fix. */
export const driverLocations = pgTable('driver_locations', {
  driverId: driverRef().primaryKey(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  heading: doublePrecision().notNull(),
  speed: doublePrecision().notNull(),
  at: instant().notNull(),
  accuracyM: doublePrecision().notNull().default(0),
  /** Since the job's last step: how long gaps between fixes ran past the silence allowed. */
  silentS: integer().notNull().default(0),
  /** Since the job's last step: the first and the last fix at driving speed. */
  firstDrivingAt: instant(),
  lastDrivingAt: instant(),
});
export type LocationRow = typeof driverLocations.$inferSelect;
