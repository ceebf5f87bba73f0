import { idSchema } from '@cargo-ride/contract';
import { attempt, mapValues } from 'es-toolkit';
import { z } from 'zod';
import { decimalsOf } from '../../../core/money';
import type { ProcessorEvent } from '../../../core/payment-processor';
import { RefusalError } from '../../../core/refusal';
import { hasStatus, linksSchema, linkTo, type PayPalApi } from './api';

type Reader = z.ZodType<ProcessorEvent>;

const ourId = idSchema.optional().catch(undefined);

/** Minor units. A reversal's sum comes with a minus sign. */
const amountSchema = z
  .object({ currency_code: z.string(), value: z.string() })
  .transform(({ currency_code, value }) =>
    Math.round(Math.abs(Number(value)) * 10 ** decimalsOf(currency_code)),
  );

const change = z
  .object({
    custom_id: ourId,
    supplementary_data: z
      .object({ related_ids: z.object({ order_id: z.string() }) })
      .optional()
      .catch(undefined),
  })
  .transform(({ custom_id, supplementary_data }): ProcessorEvent => ({
    kind: 'changed',
    paymentId: custom_id,
    holdRef: supplementary_data?.related_ids.order_id,
  }));

/** The resource is a refund that links up to its capture, or the capture itself. */
const repayment = (kind: 'refunded' | 'charged_back'): Reader =>
  z
    .object({
      id: z.string(),
      invoice_id: ourId,
      amount: amountSchema,
      links: linksSchema,
    })
    .transform(({ id, invoice_id, amount, links }) => ({
      kind,
      captureRef: linkTo(links, 'up')?.match(/\/captures\/([^/]+)$/)?.[1] ?? id,
      refundRef: id,
      refundId: invoice_id,
      amount,
    }));

const dispute = (kind: 'disputed' | 'dispute_closed'): Reader =>
  z
    .object({
      dispute_amount: amountSchema,
      disputed_transactions: z.array(
        z.object({ seller_transaction_id: z.string() }),
      ),
    })
    .transform(({ dispute_amount, disputed_transactions: [transaction] }) => ({
      kind,
      captureRef: transaction?.seller_transaction_id ?? '',
      amount: dispute_amount,
    }));

const readers: Record<string, Reader> = {
  'PAYMENT.AUTHORIZATION.CREATED': change,
  'PAYMENT.CAPTURE.COMPLETED': change,
  'PAYMENT.CAPTURE.DECLINED': change,
  'PAYMENT.CAPTURE.REFUNDED': repayment('refunded'),
  'PAYMENT.CAPTURE.REVERSED': repayment('charged_back'),
  'CUSTOMER.DISPUTE.CREATED': dispute('disputed'),
  'CUSTOMER.DISPUTE.RESOLVED': dispute('dispute_closed'),
};

/** Those that the operator's webhook must send. */
export const eventTypes = Object.keys(readers);

const signatureHeaders = {
  auth_algo: 'paypal-auth-algo',
  cert_url: 'paypal-cert-url',
  transmission_id: 'paypal-transmission-id',
  transmission_sig: 'paypal-transmission-sig',
  transmission_time: 'paypal-transmission-time',
};

const eventSchema = z.object({ event_type: z.string(), resource: z.unknown() });
const verdictSchema = z.object({ verification_status: z.string() });

/** `body` must be JSON. It goes to PayPal byte for byte, since writing it anew would break its signature. */
async function isGenuine(
  api: PayPalApi,
  webhook_id: string,
  body: string,
  headers: Headers,
): Promise<boolean> {
  const signature = mapValues(signatureHeaders, name => headers.get(name));
  if (!Object.values(signature).every(Boolean)) return false;
  const fields = JSON.stringify({ ...signature, webhook_id }).slice(1, -1);
  const question = Buffer.from(`{${fields},"webhook_event":${body}}`);
  try {
    const verdict = verdictSchema.parse(
      await api.post('/v1/notifications/verify-webhook-signature', question),
    );
    return verdict.verification_status === 'SUCCESS';
  } catch (error) {
    if (hasStatus(error, 400)) return false;
    throw error;
  }
}

export async function readEvent(
  api: PayPalApi,
  webhookId: string,
  body: string,
  headers: Headers,
): Promise<ProcessorEvent | null> {
  const [, event] = attempt(() => eventSchema.parse(JSON.parse(body)));
  if (!event || !(await isGenuine(api, webhookId, body, headers)))
    throw new RefusalError('invalid_request', 'PayPal did not sign this.');
  return readers[event.event_type]?.parse(event.resource) ?? null;
}
