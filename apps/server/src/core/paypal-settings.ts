import { z } from 'zod';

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

/** All of them or none, so that a forgotten one cannot quietly turn payments off. */
export function readPayPalSettings(
  env: NodeJS.ProcessEnv,
): PayPalSettings | null {
  if (!(
    env.PAYPAL_CLIENT_ID ??
    env.PAYPAL_CLIENT_SECRET ??
    env.PAYPAL_WEBHOOK_ID
  ))
    return null;
  const { data, error } = payPalSchema.safeParse(env);
  if (error) throw new Error(`Invalid settings:\n${z.prettifyError(error)}`);
  return data;
}
