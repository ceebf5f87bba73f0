import type { Region } from '@cargo-ride/geo/region';
import type { Router } from '@cargo-ride/geo/routing';
import { and, eq, gt, sql } from 'drizzle-orm';
import { countBy } from 'es-toolkit';
import type { Core } from '../../core/core';
import type { Db } from '../../core/db/database';
import { proveFreeSpace } from '../../core/db/free-space';
import { requireMode } from '../../core/db/mode';
import { onlyRow } from '../../core/db/rows';
import {
  drivers,
  installation,
  reviewCodes,
  vehicles,
} from '../../core/db/schema';
import type { Settings } from '../../core/settings';
import { cityAt, type City } from '../cities/city-directory';
import { findOperator } from '../service/operator';

// Each check resolves to what it found, or rejects with what to mend.

export async function checkDatabase(db: Db): Promise<string> {
  await requireMode(db, 'serve');
  await proveFreeSpace(db);
  const { encoding, version } = await db
    .select({
      encoding: sql<string>`current_setting('server_encoding')`,
      version: sql<string>`current_setting('server_version')`,
    })
    .from(installation)
    .then(onlyRow);
  if (encoding !== 'UTF8')
    throw new Error(`Its encoding is ${encoding}. Create it with UTF8.`);
  return `PostgreSQL ${version}`;
}

export async function checkOperator(db: Db): Promise<string> {
  const operator = await findOperator(db);
  if (!operator) {
    throw new Error(
      'No business ID, VAT rate, support phone or privacy policy. Run `cargo-ride operator set`.',
    );
  }
  return `${operator.name}, ${operator.businessId}`;
}

const trialTrips = 10;

export async function checkCity(
  city: City,
  {
    regions,
    router,
    settings,
  }: { regions: Region[]; router: Router; settings: Settings },
): Promise<string> {
  if (!city.cashAllowed && !settings.paypal)
    throw new Error('It takes no cash, and PayPal is not set up.');
  if (city.classes.length === 0)
    throw new Error('It offers no vehicle class. Run `cargo-ride city class`.');
  const streets = regions
    .flatMap(region => region.streets)
    .filter(street => cityAt([city], street.centre));
  if (streets.length === 0)
    throw new Error(
      'No region has a street in it. Run `cargo-ride region add`.',
    );

  // Any one street may be on an island.
  for (const [at, from] of streets.slice(0, trialTrips).entries()) {
    const to = streets.at(-1 - at) ?? from;
    const trip = await router.routeTrip(from.centre, to.centre, city.classes);
    if (
      trip.reachable &&
      trip.routes.some(route => route?.routeKind === 'road')
    )
      return `${streets.length} streets, and a trial trip was routed`;
  }
  throw new Error("No trial trip could be routed on its region's roads.");
}

export async function checkDrivers(db: Db, city: City): Promise<string> {
  const approved = await db
    .select({ classId: vehicles.classId })
    .from(drivers)
    .innerJoin(
      vehicles,
      and(eq(vehicles.driverId, drivers.userId), drivers.approved),
    );
  const counts = countBy(approved, ({ classId }) => classId);
  if (!city.classes.some(({ id }) => counts[id]))
    throw new Error('None is approved. Run `cargo-ride driver approve`.');
  const found = city.classes
    .map(({ id, code }) => `${code} ${counts[id] ?? 0}`)
    .join(', ');
  return city.classes.every(({ id }) => counts[id])
    ? found
    : `${found}. Orders for a class with none find no driver: see \`cargo-ride city class --help\`.`;
}

export async function describeReviewCode({
  db,
  clock,
}: Core): Promise<string | undefined> {
  const [code] = await db
    .select()
    .from(reviewCodes)
    .where(gt(reviewCodes.expiresAt, clock.now()));
  return (
    code &&
    `${code.phone} signs in without a text until ${code.expiresAt.toISOString()}.`
  );
}
