import {
  PaymentDeclined,
  type PaymentProcessor,
  type Progress,
} from '../../../core/payment-processor';
import { asDecline, hasStatus, unlessGone, type PayPalApi } from './api';
import {
  lookUp,
  toPayPalMoney,
  transferSchema,
  type PayPalOrder,
  type Transfer,
} from './orders';

const hasFailed = ({ status }: Transfer): boolean =>
  ['DECLINED', 'FAILED', 'CANCELLED'].includes(status);

const liveCaptureOf = (order: PayPalOrder): Transfer | undefined =>
  order.captures.find(capture => !hasFailed(capture));

function progressOf(transfer: Transfer): Progress {
  if (hasFailed(transfer))
    throw new PaymentDeclined(transfer.status.toLowerCase());
  return { state: transfer.status === 'PENDING' ? 'pending' : 'done' };
}

type Transfers = Pick<PaymentProcessor, 'capture' | 'release' | 'refund'>;

/** Each looks the order up before it acts, so a repeat is safe even once PayPal has forgotten its key. */
export const createTransfers = (api: PayPalApi): Transfers => ({
  async capture({ holdRef, ...money }) {
    const order = await lookUp(api, holdRef);
    if (!order.authorization)
      throw new Error('PayPal shows no hold to capture');
    const capture =
      liveCaptureOf(order) ??
      order.captures.at(-1) ??
      (await api
        .post(
          `/v2/payments/authorizations/${order.authorization.id}/capture`,
          { amount: toPayPalMoney(money), final_capture: true },
          `capture-${holdRef}`,
        )
        .then(transferSchema.parse, asDecline));
    return { ...progressOf(capture), captureRef: capture.id };
  },

  async release({ holdRef }) {
    // PayPal forgets an order that was never approved.
    const order = await lookUp(api, holdRef).catch(unlessGone);
    const hold = order?.authorization;
    if (!hold) return { state: 'done' };
    if (hold.status === 'PENDING') return { state: 'pending' };
    // An order may list its capture late, and what is then owed would be paid twice.
    const isCaptured =
      order.captures.length > 0
        ? liveCaptureOf(order)
        : hold.status.endsWith('CAPTURED');
    if (isCaptured) throw new Error('The hold was captured');
    if (hold.status === 'CREATED') {
      const path = `/v2/payments/authorizations/${hold.id}/void`;
      await api.post(path, {}, `release-${holdRef}`).catch(error => {
        // It has run out, or was voided meanwhile.
        const isOver = hasStatus(error, 422) && !/CAPTURED/.test(error.issue);
        if (!isOver) throw error;
      });
    }
    return { state: 'done' };
  },

  async refund({ refundId, holdRef, ...money }) {
    const order = await lookUp(api, holdRef);
    const capture = liveCaptureOf(order);
    if (!capture) throw new PaymentDeclined('nothing_captured');
    return progressOf(
      order.refunds.find(({ invoice_id }) => invoice_id === refundId) ??
        (await api
          .post(
            `/v2/payments/captures/${capture.id}/refund`,
            { amount: toPayPalMoney(money), invoice_id: refundId },
            `refund-${refundId}`,
          )
          .then(transferSchema.parse, asDecline)),
    );
  },
});
