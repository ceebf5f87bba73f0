import { payerPage } from '@cargo-ride/contract';
import {
  applePayRef,
  PaymentDeclined,
  type Hold,
  type HoldRequest,
} from '../../../core/payment-processor';
import { asDecline, hasStatus, linkTo, type PayPalApi } from './api';
import { toPayPalMoney } from './money';
import { lookUp, orderSchema, type PayPalOrder } from './orders';
import { challengeResultOf, walletExperience, wayBack } from './payer';
import { splitRef } from './vault';

/** Apple Pay has none: its sheet adds one to the order. */
function paymentSourceOf(
  { methodRef, payerLanguage }: HoldRequest,
  publicUrl: string,
): object | undefined {
  if (methodRef === applePayRef) return undefined;
  const { type, vaultId: vault_id } = splitRef(methodRef);
  const language = payerLanguage ?? 'en';
  const stored_credential = {
    payment_initiator: payerLanguage ? 'CUSTOMER' : 'MERCHANT',
    usage: 'SUBSEQUENT',
  };
  if (type === 'paypal') {
    const experience_context = walletExperience(publicUrl, language);
    return { paypal: { vault_id, stored_credential, experience_context } };
  }
  return {
    card: {
      vault_id,
      stored_credential: {
        ...stored_credential,
        payment_type: payerLanguage ? 'ONE_TIME' : 'UNSCHEDULED',
      },
      ...(payerLanguage && {
        attributes: { verification: { method: 'SCA_WHEN_REQUIRED' } },
        experience_context: wayBack(publicUrl, language),
      }),
    },
  };
}

function createOrder(
  api: PayPalApi,
  publicUrl: string,
  request: HoldRequest,
): Promise<PayPalOrder> {
  const order = {
    intent: 'AUTHORIZE',
    purchase_units: [
      { custom_id: request.paymentId, amount: toPayPalMoney(request) },
    ],
    payment_source: paymentSourceOf(request, publicUrl),
  };
  return api
    .post('/v2/checkout/orders', order, `hold-${request.paymentId}`)
    .then(orderSchema.parse);
}

/** Makes the hold of an order that its payer has approved. PayPal makes at most one. */
async function carryOn(
  api: PayPalApi,
  order: PayPalOrder,
): Promise<PayPalOrder> {
  const challenge = challengeResultOf(order.card);
  if (order.authorization) return order;
  if (challenge === 'failed') throw new PaymentDeclined('verification_failed');
  if (order.status !== 'APPROVED' && challenge !== 'passed') return order;
  try {
    const path = `/v2/checkout/orders/${order.id}/authorize`;
    return orderSchema.parse(await api.post(path, {}, `approve-${order.id}`));
  } catch (error) {
    if (!hasStatus(error, 422)) throw error;
    if (error.issue === 'PAYER_ACTION_REQUIRED')
      return { ...order, links: error.links };
    if (error.issue === 'ORDER_ALREADY_AUTHORIZED')
      return lookUp(api, order.id);
    throw error;
  }
}

function payerUrlOf(
  order: PayPalOrder,
  request: HoldRequest,
  publicUrl: string,
): string | undefined {
  if (request.methodRef !== applePayRef)
    return linkTo(order.links, 'payer-action', 'approve');
  const page = payerPage({
    step: 'apple_pay',
    order: order.id,
    total: toPayPalMoney(request).value,
    currency: request.currency,
    lang: request.payerLanguage ?? 'en',
  });
  return publicUrl + page;
}

export async function authorize(
  api: PayPalApi,
  publicUrl: string,
  request: HoldRequest,
): Promise<Hold> {
  // A hold that was captured must never be taken for a declined one, so a failed look-up stays unknown.
  const known = request.holdRef
    ? await lookUp(api, request.holdRef)
    : await createOrder(api, publicUrl, request).catch(asDecline);
  const order = await carryOn(api, known).catch(asDecline);

  const holdRef = order.id;
  const status = order.authorization?.status ?? order.status;
  if (['DENIED', 'VOIDED'].includes(status))
    throw new PaymentDeclined(`authorization_${status.toLowerCase()}`);
  if (order.authorization)
    return { holdRef, state: status === 'PENDING' ? 'pending' : 'held' };
  const url = payerUrlOf(order, request, publicUrl);
  return url
    ? { holdRef, state: 'needs_payer', url }
    : { holdRef, state: 'pending' };
}
