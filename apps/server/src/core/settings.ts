import { join, resolve } from 'node:path';
import { mapValues } from 'es-toolkit';
import { getCountries } from 'libphonenumber-js/max';
import { z } from 'zod';
import { readPayPalSettings, type PayPalSettings } from './paypal-settings';

const eeaCountries =
  'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IS IT LI LT LU LV MT NL NO PL PT RO SE SI SK';

const environmentSchema = z.object({
  PORT: z.coerce
    .number('Expected a port')
    .int()
    .min(0)
    .max(65_535)
    .default(3000),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL')
    .optional(),
  SMS_WEBHOOK_URL: z
    .url({ protocol: /^https?$/, error: 'Expected an http(s):// URL' })
    .optional(),
  SMS_COUNTRIES: z
    .string()
    .default(eeaCountries)
    .transform(list => [...(list.toUpperCase().match(/\w+/g) ?? [list])])
    .pipe(
      z.array(z.enum(getCountries(), 'Expected country codes such as FI,LT')),
    ),
  RATE_LIMIT_FACTOR: z.coerce.number('Expected a number').positive().default(1),
  TRUSTED_PROXIES: z.coerce
    .number('Expected the number of proxies in front of the server')
    .int()
    .min(0)
    .optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
});

const settingsSchema = environmentSchema.transform(env => ({
  port: env.PORT,
  dataDir: resolve(env.DATA_DIR),
  regionsDir: join(resolve(env.DATA_DIR), 'regions'),
  databaseUrl: env.DATABASE_URL,
  smsWebhookUrl: env.SMS_WEBHOOK_URL,
  smsCountries: env.SMS_COUNTRIES,
  rateLimitFactor: env.RATE_LIMIT_FACTOR,
  trustedProxies: env.TRUSTED_PROXIES,
  logLevel: env.LOG_LEVEL,
}));
export type Settings = z.output<typeof settingsSchema> & {
  paypal: PayPalSettings | null;
};

/** An empty variable counts as unset. */
export function readSettings(env: NodeJS.ProcessEnv = process.env): Settings {
  const given = mapValues(env, value => value?.trim() || undefined);
  const { data, error } = settingsSchema.safeParse(given);
  if (error) throw new Error(`Invalid settings:\n${z.prettifyError(error)}`);
  return { ...data, paypal: readPayPalSettings(given) };
}
