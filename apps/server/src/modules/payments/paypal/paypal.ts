import { join } from 'node:path';
import {
  methodTypeSchema,
  payerPagePath,
  payerScriptPath,
  type PayerScript,
} from '@cargo-ride/contract';
import { serveStatic } from '@hono/node-server/serve-static';
import { difference } from 'es-toolkit';
import { Hono, type MiddlewareHandler } from 'hono';
import { z } from 'zod';
import type { PaymentProcessor } from '../../../core/payment-processor';
import type { PayPalSettings, Settings } from '../../../core/settings';
import { webhookPath } from '../payments.routes';
import { createPayPalApi, hasStatus } from './api';
import { authorize } from './authorize';
import { createTransfers } from './transfers';
import { createVault } from './vault';
import { eventTypes, readEvent } from './webhooks';

export const appleDomainFile = 'apple-developer-merchantid-domain-association';

/** What PayPal's script asks of the page that loads it. */
function allowPayPal(siteUrl: string): MiddlewareHandler {
  const sources = `'self' ${siteUrl} https://*.paypal.com https://*.paypalobjects.com`;
  const policy = `default-src ${sources} 'unsafe-inline'; img-src ${sources} data:; base-uri 'none'; frame-ancestors 'none'`;
  return async (context, next) => {
    await next();
    context.header('Content-Security-Policy', policy);
    context.header('Cross-Origin-Opener-Policy', 'same-origin-allow-popups');
  };
}

/** Null without PayPal's settings. */
export function createPayPal(
  { paypal, dataDir }: Settings,
  timeoutS?: number,
): PaymentProcessor | null {
  if (!paypal) return null;
  const { clientId, siteUrl, publicUrl, webhookId } = paypal;
  const api = createPayPalApi(paypal, timeoutS);
  const script: PayerScript = { clientId, sdkBaseUrl: `${siteUrl}/sdk/js` };
  return {
    methodTypes: methodTypeSchema.options,
    pages: new Hono()
      .use(payerPagePath, allowPayPal(siteUrl))
      .get(payerScriptPath, ({ json }) => json(script))
      .get(
        `/.well-known/${appleDomainFile}`,
        serveStatic({ path: join(dataDir, appleDomainFile) }),
      ),
    ...createVault(api, publicUrl),
    ...createTransfers(api),
    authorize: request => authorize(api, { ...request, publicUrl }),
    readEvent: (body, headers) => readEvent(api, webhookId, body, headers),
  };
}

const webhookSchema = z.object({
  url: z.string(),
  event_types: z.array(z.object({ name: z.string() })),
});

/** Proves the credentials and the webhook, or rejects with what to mend. */
export async function checkPayPal(paypal: PayPalSettings): Promise<void> {
  const { url, event_types } = await createPayPalApi(paypal)
    .get(`/v1/notifications/webhooks/${encodeURIComponent(paypal.webhookId)}`)
    .then(webhookSchema.parse, error => {
      throw hasStatus(error, 400, 404)
        ? new Error('This PayPal app has no webhook with PAYPAL_WEBHOOK_ID.')
        : error;
    });
  const ownUrl = paypal.publicUrl + webhookPath;
  if (url !== ownUrl)
    throw new Error(`PayPal's webhook points at ${url}, not at ${ownUrl}.`);
  const sent = event_types.map(({ name }) => name);
  const missing = sent.includes('*') ? [] : difference(eventTypes, sent);
  if (missing.length > 0)
    throw new Error(`PayPal's webhook does not send ${missing.join(', ')}.`);
}
