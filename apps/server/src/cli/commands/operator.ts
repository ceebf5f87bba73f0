import {
  maxLength,
  operatorSchema,
  phoneSchema,
  userText,
  type Operator,
} from '@cargo-ride/contract';
import { Command } from 'commander';
import { kebabCase } from 'es-toolkit';
import { z } from 'zod';
import type { Core } from '../../core/core';
import { daysInCities, type Day } from '../../modules/back-office/city-days';
import {
  findOperator,
  saveOperator,
  withVatRate,
} from '../../modules/service/operator';
import { parseDay, parseName, parserOf } from '../arguments';
import { printFacts } from '../print-table';
import { withCore } from '../with-core';

interface SetOptions extends Partial<Omit<Operator, 'vatRates'>> {
  vat?: number;
  vatFrom?: Day;
}

const parsePercent = parserOf(
  z
    .string()
    .regex(/^\d{1,2}([.,]\d{1,2})? ?%?$/)
    .transform(typed => parseFloat(typed.replace(',', '.')))
    .refine(percent => percent === 0 || percent >= 1),
  'a percentage, such as 25.5',
);
// Without its country code, a Lithuanian landline can also be a Finnish one.
const parseSupportPhone = parserOf(
  z.string().startsWith('+').pipe(phoneSchema),
  'a phone number with its country code, such as +358 or +370',
);
const parseUrl = parserOf(
  z.httpUrl(),
  'a link such as https://example.com/privacy',
);
const parseAddress = parserOf(
  userText(maxLength.address).min(1),
  `1 to ${maxLength.address} characters`,
);

function printOperator(operator?: Operator): void {
  if (!operator) throw new Error('Run `cargo-ride operator set` first.');
  printFacts({
    Name: operator.name,
    'Business ID': operator.businessId,
    Address: operator.address,
    VAT: operator.vatRates
      .map(
        ({ percent, since }, at) => `${percent}%${at ? ` from ${since}` : ''}`,
      )
      .join(', then '),
    'Support phone': operator.supportPhone,
    'Privacy policy': operator.privacyUrl,
  });
}

async function startOf(core: Core, day?: Day): Promise<Date> {
  if (day === undefined) return core.clock.now();
  const [days] = await daysInCities(core, day);
  if (!days)
    throw new Error("--vat-from goes by a city's clock. Set a city first.");
  return days.start;
}

async function set(
  core: Core,
  { vat, vatFrom, ...changes }: SetOptions,
): Promise<void> {
  if (vat === undefined && vatFrom !== undefined)
    throw new Error('--vat-from needs --vat.');
  const { db } = core;
  const old = await findOperator(db);
  const since = (await startOf(core, vatFrom)).toISOString();
  const vatRates =
    vat === undefined
      ? old?.vatRates
      : withVatRate(old?.vatRates ?? [], { since, percent: vat });
  const { data, error } = operatorSchema.safeParse({
    address: null,
    ...old,
    ...changes,
    vatRates,
  });
  if (error) {
    const flags = error.issues.map(({ path: [field] }) =>
      field === 'vatRates' ? '--vat' : `--${kebabCase(String(field))}`,
    );
    throw new Error(`The first time, also give ${flags.join(', ')}.`);
  }
  await saveOperator(db, data);
  printOperator(data);
}

export function operatorCommand(): Command {
  const operator = new Command('operator').description(
    'your own details, for receipts and support',
  );
  operator
    .command('set')
    .description('give your details, or change some of them')
    .option('--name <name>', 'the seller on receipts', parseName)
    .option('--business-id <id>', 'business ID or VAT number', parseName)
    .option('--address <text>', 'your address on receipts', parseAddress)
    .option('--vat <percent>', 'the VAT within prices', parsePercent)
    .option(
      '--vat-from <date>',
      'the day that rate begins, if not now',
      parseDay,
    )
    .option(
      '--support-phone <phone>',
      'with its country code',
      parseSupportPhone,
    )
    .option('--privacy-url <url>', 'your privacy policy', parseUrl)
    .action(withCore(set));
  operator
    .command('show')
    .description('print your details')
    .action(withCore(({ db }) => findOperator(db).then(printOperator)));
  return operator;
}
