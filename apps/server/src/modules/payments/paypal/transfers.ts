import {
  PaymentDeclined,
  type PaymentProcessor,
  type Progress,
} from '../../../core/payment-processor';
import { asDecline, hasStatus, type PayPalApi } from './api';
import { toPayPalMoney } from './money';
import {
  lookUp,
  transferSchema,
  type PayPalOrder,
  type Transfer,
} from './orders';

const hasFailed = ({ status }: Transfer): boolean =>
  ['DECLINED', 'FAILED', 'CANCELLED'].includes(status);

const liveCaptureOf = (order?: PayPalOrder): Transfer | undefined =>
  order?.captures.find(capture => !hasFailed(capture));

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
    let order = await lookUp(api, holdRef).catch(error => {
      if (!hasStatus(error, 404)) throw error;
      return undefined;
    });
    const hold = order?.authorization;
    if (hold?.status === 'PENDING') return { state: 'pending' };
    if (hold?.status === 'CREATED') {
      const path = `/v2/payments/authorizations/${hold.id}/void`;
      await api.post(path, {}, `release-${holdRef}`).catch(async error => {
        // It has run out, or was closed meanwhile.
        if (!hasStatus(error, 422)) throw error;
        order = await lookUp(api, holdRef);
      });
    }
    if (liveCaptureOf(order)) throw new Error('The hold was captured');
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
