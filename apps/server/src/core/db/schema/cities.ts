import type {
  ClassCode,
  Point,
  Tariff,
  VehicleClass,
} from '@cargo-ride/contract';
import {
  boolean,
  doublePrecision,
  integer,
  jsonb,
  numeric,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { MultiPolygon, Polygon } from 'geojson';
import { id } from './columns';

export const cities = pgTable('cities', {
  id: id(),
  name: text().notNull().unique(),
  /** New whenever the city or one of its classes changes. */
  revision: uuid().notNull().defaultRandom(),
  /** A closed city stays, since past orders name it. */
  served: boolean().notNull().default(true),
  /** The demo keeps it in step with its regions, until an operator changes it. */
  seeded: boolean().notNull().default(false),
  polygon: jsonb().$type<Polygon | MultiPolygon>().notNull(),
  centre: jsonb().$type<Point>().notNull(),
  currency: text().notNull(),
  cashAllowed: boolean().notNull(),
  tariff: jsonb().$type<Tariff>().notNull(),
  /** Multiplies every driving time, for a city that is slower or faster than the map's. */
  timeFactor: doublePrecision().notNull().default(1),
  /** An IANA name. */
  timeZone: text().notNull().default('Europe/Helsinki'),
});

export const vehicleClasses = pgTable(
  'vehicle_classes',
  {
    id: id(),
    cityId: uuid()
      .notNull()
      .references(() => cities.id),
    code: text().$type<ClassCode>().notNull(),
    /** A withdrawn class stays, since vehicles and past orders name it. */
    offered: boolean().notNull().default(true),
    multiplier: numeric({ precision: 5, scale: 3, mode: 'number' }).notNull(),
    maxKg: integer().notNull(),
    volumeM3: doublePrecision().notNull(),
    loadSpaceCm: jsonb().$type<VehicleClass['loadSpaceCm']>().notNull(),
    pallets: integer().notNull(),
    tailLift: boolean().notNull(),
    heightM: doublePrecision().notNull(),
    widthM: doublePrecision().notNull().default(2.3),
    lengthM: doublePrecision().notNull().default(7.5),
    weightT: doublePrecision().notNull(),
    topSpeedKmh: integer().notNull(),
  },
  table => [unique('one_class_of_a_code').on(table.cityId, table.code)],
);

export type CityRow = typeof cities.$inferSelect;
export type VehicleClassRow = typeof vehicleClasses.$inferSelect;
