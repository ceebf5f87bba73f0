import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { loadRegions, type Region } from '@cargo-ride/geo/region';
import { createRouter } from '@cargo-ride/geo/routing';
import { Command } from 'commander';
import { openCore, type Core } from '../../core/core';
import { driverErrorOf } from '../../core/db/errors';
import { readSettings, type Settings } from '../../core/settings';
import { webhookCodeSender } from '../../modules/auth/code-sender';
import {
  checkCity,
  checkDatabase,
  checkDrivers,
  checkOperator,
  describeReviewCode,
} from '../../modules/back-office/launch-checks';
import { listServedCities } from '../../modules/cities/city-directory';
import {
  appleDomainFile,
  checkPayPal,
} from '../../modules/payments/paypal/paypal';
import { parsePhone } from '../arguments';
import { printable } from '../print-table';

/** Prints each outcome as it comes, and goes on after a failure. */
function createChecklist() {
  const missing: string[] = [];
  const print = (outcome: string, subject: string, text: string): void =>
    console.log(printable(`${outcome.padEnd(7)}  ${subject}: ${text}`));

  async function tryOut(
    subject: string,
    check: () => Promise<string>,
  ): Promise<void> {
    try {
      print('ok', subject, await check());
    } catch (error) {
      const { message, code = '' } = driverErrorOf(error);
      print('MISSING', subject, message || code);
      missing.push(subject);
    }
  }
  const note = (subject: string, text: string): void =>
    print('note', subject, text);
  return { tryOut, note, missing };
}
type Checklist = ReturnType<typeof createChecklist>;

async function checkContents(
  { tryOut, note }: Checklist,
  core: Core,
  regions: Region[],
): Promise<void> {
  await tryOut('Operator', () => checkOperator(core.db));
  const cities = await listServedCities(core.db);
  await tryOut('Cities', async () => {
    if (cities.length === 0)
      throw new Error('None is served. Run `cargo-ride city set`.');
    return `${cities.length} served`;
  });
  const router = await createRouter(regions);
  for (const city of cities) {
    await tryOut(city.name, () =>
      checkCity(city, { regions, router, settings: core.settings }),
    );
    await tryOut(`Drivers in ${city.name}`, () => checkDrivers(core.db, city));
  }
  const reviewCode = await describeReviewCode(core);
  if (reviewCode) note('Store review', reviewCode);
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

async function check(phone?: string): Promise<void> {
  const settings = readSettings();
  const checklist = createChecklist();
  const { tryOut, note, missing } = checklist;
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
  if (core) await checkContents(checklist, core, regions).finally(core.close);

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
