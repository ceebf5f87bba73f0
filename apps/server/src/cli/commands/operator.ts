import {
  maxLength,
  operatorSchema,
  userText,
  type Operator,
} from '@cargo-ride/contract';
import { Command } from 'commander';
import { kebabCase } from 'es-toolkit';
import { z } from 'zod';
import type { Core } from '../../core/core';
import {
  findOperator,
  saveOperator,
  withVatRate,
} from '../../modules/service/operator';
import { parseName, parsePhone, parserOf } from '../arguments';
import { withCore } from '../with-core';

interface SetOptions extends Partial<Omit<Operator, 'vatRates'>> {
  vat?: number;
}

const parsePercent = parserOf(
  z
    .string()
    .regex(/^\d{1,2}([.,]\d{1,2})? ?%?$/)
    .transform(typed => parseFloat(typed.replace(',', '.'))),
  'a percentage, such as 25.5',
);
const parseUrl = parserOf(z.httpUrl(), 'a link that starts with https://');
const parseAddress = parserOf(
  userText(maxLength.address).min(1),
  `1 to ${maxLength.address} characters`,
);

async function set(
  { db, clock }: Core,
  { vat, ...changes }: SetOptions,
): Promise<void> {
  const old = await findOperator(db);
  const since = clock.now().toISOString();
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
  console.log(`${data.name} is saved.`);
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
    .option('--support-phone <phone>', 'the number to call', parsePhone)
    .option('--privacy-url <url>', 'your privacy policy', parseUrl)
    .action((options: SetOptions) => withCore(core => set(core, options)));
  return operator;
}
