import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { loadRegions, type Region } from '@cargo-ride/geo/region';
import { createRouter, type Router } from '@cargo-ride/geo/routing';
import { Command } from 'commander';
import { eq, sql } from 'drizzle-orm';
import { countBy } from 'es-toolkit';
import { openCore, type Core } from '../../core/core';
import type { Db } from '../../core/db/database';
import { driverErrorOf } from '../../core/db/errors';
import { proveFreeSpace } from '../../core/db/free-space';
import { requireMode } from '../../core/db/mode';
import { onlyRow } from '../../core/db/rows';
import { drivers, installation, vehicles } from '../../core/db/schema';
import { readSettings, type Settings } from '../../core/settings';
import { webhookCodeSender } from '../../modules/auth/code-sender';
import {
  cityAt,
  listServedCities,
  type City,
} from '../../modules/cities/city-directory';
import {
  appleDomainFile,
  checkPayPal,
} from '../../modules/payments/paypal/paypal';
import { findOperator } from '../../modules/service/operator';
import { parsePhone } from '../arguments';
import { printable } from '../print-table';

// Each check resolves to what it found, or rejects with what to mend.

async function checkDatabase(db: Db): Promise<string> {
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

async function checkOperator(db: Db): Promise<string> {
  const operator = await findOperator(db);
  if (!operator) {
    throw new Error(
      'No business ID, VAT rate, support phone or privacy policy. Run `cargo-ride operator set`.',
    );
  }
  return `${operator.name}, ${operator.businessId}`;
}

const trialTrips = 10;

async function checkCity(
  city: City,
  regions: Region[],
  router: Router,
  settings: Settings,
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

async function checkDrivers(db: Db, city: City): Promise<string> {
  const approved = await db
    .select({ classId: vehicles.classId })
    .from(drivers)
    .innerJoin(vehicles, eq(vehicles.driverId, drivers.userId))
    .where(eq(drivers.approved, true));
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

async function sendTestText(
  { smsWebhookUrl }: Settings,
  phone?: string,
): Promise<string> {
  if (!smsWebhookUrl) throw new Error('SMS_WEBHOOK_URL is not set.');
  if (!phone) return 'SMS_WEBHOOK_URL is set';
  const text = 'Cargo Transport Ride: texts reach this number.';
  await webhookCodeSender(smsWebhookUrl)
    .send({ phone, text })
    .catch((cause: Error) => {
      throw new Error(
        `SMS_WEBHOOK_URL did not answer 2xx in time: ${cause.message}`,
        { cause },
      );
    });
  return `the webhook took a text for ${phone}. See that it arrives.`;
}

const print = (outcome: string, subject: string, text: string): void =>
  console.log(printable(`${outcome.padEnd(7)}  ${subject}: ${text}`));

const note = (subject: string, text: string): void =>
  print('note', subject, text);

/** Prints the check's outcome, and goes on after a failure. */
type TryOut = (subject: string, check: () => Promise<string>) => Promise<void>;

async function checkContents(
  tryOut: TryOut,
  { db, clock, settings }: Core,
  regions: Region[],
): Promise<void> {
  await tryOut('Operator', () => checkOperator(db));
  const cities = await listServedCities(db);
  await tryOut('Cities', async () => {
    if (cities.length === 0)
      throw new Error('None is served. Run `cargo-ride city set`.');
    return `${cities.length} served`;
  });
  const router = await createRouter(regions);
  for (const city of cities) {
    await tryOut(city.name, () => checkCity(city, regions, router, settings));
    await tryOut(`Drivers in ${city.name}`, () => checkDrivers(db, city));
  }
  const code = await db.query.reviewCodes.findFirst();
  if (code && code.expiresAt > clock.now()) {
    const until = code.expiresAt.toISOString();
    note(
      'Store review',
      `${code.phone} signs in without a text until ${until}.`,
    );
  }
}

async function check(phone?: string): Promise<void> {
  const settings = readSettings();
  const missing: string[] = [];
  const tryOut: TryOut = (subject, check) =>
    check().then(
      found => print('ok', subject, found),
      error => {
        const { message, code = '' } = driverErrorOf(error);
        print('MISSING', subject, message || code);
        missing.push(subject);
      },
    );

  let regions: Region[] = [];
  let core: Core | undefined;

  await tryOut('Regions', async () => {
    regions = await loadRegions(settings.regionsDir);
    if (regions.length === 0)
      throw new Error(
        `${settings.regionsDir} holds none. Run \`cargo-ride region add\`.`,
      );
    return regions.map(({ name }) => name).join(', ');
  });
  await tryOut('Database', async () => {
    if (!settings.databaseUrl) throw new Error('DATABASE_URL is not set.');
    core = await openCore({ settings });
    return checkDatabase(core.db);
  });
  if (core) await checkContents(tryOut, core, regions).finally(core.close);

  await tryOut('SMS', () => sendTestText(settings, phone));
  if (!phone) note('SMS', 'give `check` your own number, to try a text.');
  const { paypal } = settings;
  if (paypal)
    await tryOut('PayPal', () => checkPayPal(paypal).then(() => paypal.apiUrl));
  else note('PayPal', 'not set up, so customers pay in cash.');
  if (paypal && !existsSync(join(settings.dataDir, appleDomainFile)))
    note('Apple Pay', `off, until DATA_DIR holds ${appleDomainFile}.`);

  if (missing.length > 0)
    throw new Error(`Before launch, mend: ${missing.join(', ')}.`);
  console.log('Nothing is missing.');
}

export const checkCommand = (): Command =>
  new Command('check')
    .description('try the set-up, and name what is missing before launch')
    .argument('[phone]', 'a number to send a test text to', parsePhone)
    .action(check);
