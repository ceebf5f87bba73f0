import { resolve } from 'node:path';
import { mapValues, toCamelCaseKeys } from 'es-toolkit';
import { getCountries } from 'libphonenumber-js/max';
import { z } from 'zod';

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
  ...toCamelCaseKeys(env),
  dataDir: resolve(env.DATA_DIR),
  regionsDir: resolve(env.DATA_DIR, 'regions'),
}));

const needed = z.string('Needed with the other PayPal settings');

const origin = z
  .url({ protocol: /^https?$/, error: 'Expected an http(s):// address' })
  .pipe(z.string().regex(/^\w+:\/\/[^/?#@]+\/?$/, 'Expected it with no path'))
  .transform(url => new URL(url).origin);

const payPalSchema = z
  .object({
    PAYPAL_CLIENT_ID: needed,
    PAYPAL_CLIENT_SECRET: needed,
    PAYPAL_WEBHOOK_ID: needed,
    PUBLIC_URL: needed.pipe(origin),
    PAYPAL_API_URL: origin.default('https://api-m.paypal.com'),
  })
  .transform(env => ({
    clientId: env.PAYPAL_CLIENT_ID,
    clientSecret: env.PAYPAL_CLIENT_SECRET,
    webhookId: env.PAYPAL_WEBHOOK_ID,
    publicUrl: env.PUBLIC_URL,
    apiUrl: env.PAYPAL_API_URL,
    /** Where its script and pages are. */
    siteUrl: env.PAYPAL_API_URL.replace(/\/\/api(-m)?\./, '//www.'),
  }));
export type PayPalSettings = z.output<typeof payPalSchema>;

export type Settings = z.output<typeof settingsSchema> & {
  paypal: PayPalSettings | null;
};

function parse<Parsed>(schema: z.ZodType<Parsed>, env: object): Parsed {
  const { data, error } = schema.safeParse(env);
  if (error) throw new Error(`Invalid settings:\n${z.prettifyError(error)}`);
  return data;
}

/** An empty variable counts as unset. */
export function readSettings(given: NodeJS.ProcessEnv = process.env): Settings {
  const env = mapValues(given, value => value?.trim() || undefined);
  // Any one asks for all, so that a forgotten one cannot quietly turn payments off.
  const wantsPayPal =
    env.PAYPAL_CLIENT_ID ?? env.PAYPAL_CLIENT_SECRET ?? env.PAYPAL_WEBHOOK_ID;
  return {
    ...parse(settingsSchema, env),
    paypal: wantsPayPal ? parse(payPalSchema, env) : null,
  };
}
