import { payerPage } from '@cargo-ride/contract';
import { decimalText } from '../../../core/money';
import {
  applePayRef,
  PaymentDeclined,
  type Hold,
  type HoldRequest,
} from '../../../core/payment-processor';
import { asDecline, linkTo, type PayPalApi, type PayPalError } from './api';
import { lookUp, orderSchema, toPayPalMoney, type PayPalOrder } from './orders';
import { walletExperience, wayBack } from './payer';
import { splitRef } from './vault';

type HoldAsked = HoldRequest & { publicUrl: string };

/** Apple Pay has none: its sheet adds one to the order. */
function paymentSourceOf(request: HoldAsked): object | undefined {
  const { methodRef, payerLanguage, publicUrl } = request;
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

const payerLinkOf = ({ links }: PayPalOrder): string | undefined =>
  linkTo(links, 'payer-action', 'approve');

/** A minimal reply, or one that comes before the work is done, tells too little. */
async function readReply(api: PayPalApi, reply: unknown): Promise<PayPalOrder> {
  const order = orderSchema.parse(reply);
  const tellsEnough = order.authorization ?? payerLinkOf(order);
  return tellsEnough ? order : lookUp(api, order.id);
}

async function createOrder(
  api: PayPalApi,
  request: HoldAsked,
): Promise<PayPalOrder> {
  const order = {
    intent: 'AUTHORIZE',
    purchase_units: [
      { custom_id: request.paymentId, amount: toPayPalMoney(request) },
    ],
    payment_source: paymentSourceOf(request),
  };
  const reply = await api
    .post('/v2/checkout/orders', order, `hold-${request.paymentId}`)
    .catch(asDecline);
  return readReply(api, reply);
}

/** With no status to tell, trying for the hold is the way to find out. */
const awaitsPayer = ({ status, links, challenge }: PayPalOrder): boolean =>
  challenge !== 'passed' &&
  (status ? status !== 'APPROVED' : !!linkTo(links, 'payer-action'));

/** Makes the hold of an order that its payer has approved. PayPal makes at most one. */
async function carryOn(
  api: PayPalApi,
  order: PayPalOrder,
): Promise<PayPalOrder> {
  const path = `/v2/checkout/orders/${order.id}/authorize`;
  return api.post(path, {}, `approve-${order.id}`).then(
    reply => readReply(api, reply),
    (error: PayPalError) => {
      if (error.issue === 'ORDER_NOT_APPROVED') return order;
      if (error.issue === 'PAYER_ACTION_REQUIRED')
        return { ...order, links: error.links };
      if (error.issue === 'ORDER_ALREADY_AUTHORIZED')
        return lookUp(api, order.id);
      return asDecline(error);
    },
  );
}

function payerUrlOf(
  order: PayPalOrder,
  request: HoldAsked,
): string | undefined {
  if (request.methodRef !== applePayRef) return payerLinkOf(order);
  const page = payerPage({
    step: 'apple_pay',
    order: order.id,
    total: decimalText(request),
    currency: request.currency,
    lang: request.payerLanguage ?? 'en',
  });
  return request.publicUrl + page;
}

export async function authorize(
  api: PayPalApi,
  request: HoldAsked,
): Promise<Hold> {
  // A hold that was captured must never be taken for a declined one, so a failed look-up stays unknown.
  let order = request.holdRef
    ? await lookUp(api, request.holdRef)
    : await createOrder(api, request);
  if (!order.authorization) {
    if (order.challenge === 'failed')
      throw new PaymentDeclined('verification_failed');
    if (!awaitsPayer(order) || !payerUrlOf(order, request))
      order = await carryOn(api, order);
  }

  const holdRef = order.id;
  const status = order.authorization?.status ?? order.status;
  if (status === 'DENIED' || status === 'VOIDED')
    throw new PaymentDeclined(`authorization_${status.toLowerCase()}`);
  if (order.authorization)
    return { holdRef, state: status === 'PENDING' ? 'pending' : 'held' };
  const url = payerUrlOf(order, request);
  return url
    ? { holdRef, state: 'needs_payer', url }
    : { holdRef, state: 'pending' };
}
