import { randomBytes } from 'node:crypto';
import { sumBy } from 'es-toolkit';

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- the OpenAPI files are its type
export type Json = any;

export const newRef = () => randomBytes(9).toString('hex').toUpperCase();

export class Problem extends Error {
  constructor(
    readonly status: number,
    readonly issue: string,
  ) {
    super(issue);
  }
}

export interface Transfer {
  id: string;
  status: string;
  cents: number;
  invoiceId?: string;
}

/** Something that a payer can approve. */
export interface Approvable {
  id: string;
  type: 'card' | 'paypal' | 'apple_pay';
  status: string;
  returnUrl?: string;
  cancelUrl?: string;
  lastDigits?: string;
  /** How its 3-D Secure challenge ended. */
  challenge?: 'Y' | 'N';
}

export interface MockOrder extends Approvable {
  customId: string;
  cents: number;
  initiator?: string;
  hold?: Transfer;
  captures: Transfer[];
  refunds: Transfer[];
}

export interface MockEvent {
  event_type: string;
  /** The name of its schema in the OpenAPI files. */
  schema?: string;
  resource: object;
}

export const centsOf = ({ value }: { value: string }) =>
  Math.round(Number(value) * 100);
export const euros = (cents: number) => ({
  currency_code: 'EUR',
  value: (cents / 100).toFixed(2),
});

export const showTransfer = ({ id, status, cents, invoiceId }: Transfer) => ({
  id,
  status,
  amount: euros(cents),
  invoice_id: invoiceId,
});

export const completedCents = (transfers: Transfer[]) =>
  sumBy(transfers, it => (it.status === 'COMPLETED' ? it.cents : 0));

/** What the mock remembers, and the events that its changes raise. */
export function createBooks() {
  const orders = new Map<string, MockOrder>();
  const outbox: MockEvent[] = [];

  const related = (order: MockOrder, transfer: Transfer) => ({
    ...showTransfer(transfer),
    custom_id: order.customId,
    supplementary_data: { related_ids: { order_id: order.id } },
  });
  const belowCapture = (order: MockOrder, transfer: Transfer) => ({
    ...showTransfer(transfer),
    links: [
      {
        rel: 'up',
        href: `http://127.0.0.1/v2/payments/captures/${order.captures[0]!.id}`,
      },
    ],
  });

  function announce(order: MockOrder, transfer: Transfer) {
    const { status } = transfer;
    if (transfer === order.hold) {
      const event_type = 'PAYMENT.AUTHORIZATION.CREATED';
      const resource = related(order, transfer);
      outbox.push({ event_type, schema: 'authorization-2', resource });
    } else if (order.captures.includes(transfer)) {
      const event_type = `PAYMENT.CAPTURE.${status}`;
      const resource = related(order, transfer);
      outbox.push({ event_type, schema: 'capture-2', resource });
    } else if (status === 'COMPLETED') {
      const event_type = 'PAYMENT.CAPTURE.REFUNDED';
      const resource = belowCapture(order, transfer);
      outbox.push({ event_type, schema: 'refund', resource });
    }
  }

  return {
    setups: new Map<string, Approvable>(),
    vault: new Map<string, Approvable>(),
    orders,
    outbox,
    announce,

    /** Decides all that is pending. */
    decide(isAccepted = true) {
      for (const order of orders.values()) {
        const decisions = [
          [[order.hold], 'CREATED', 'DENIED'],
          [order.captures, 'COMPLETED', 'DECLINED'],
          [order.refunds, 'COMPLETED', 'FAILED'],
        ] as const;
        for (const [transfers, yes, no] of decisions) {
          for (const transfer of transfers) {
            if (transfer?.status !== 'PENDING') continue;
            transfer.status = isAccepted ? yes : no;
            announce(order, transfer);
          }
        }
      }
    },

    /** The three events of a dispute that the seller loses. */
    chargeBack(
      order: MockOrder,
      cents = order.captures[0]!.cents,
    ): MockEvent[] {
      const { id } = order.captures[0]!;
      const resource = {
        dispute_amount: euros(cents),
        disputed_transactions: [{ seller_transaction_id: id }],
      };
      const reversal = { id: newRef(), status: 'COMPLETED', cents: -cents };
      return [
        { event_type: 'CUSTOMER.DISPUTE.CREATED', resource },
        {
          event_type: 'PAYMENT.CAPTURE.REVERSED',
          schema: 'refund',
          resource: belowCapture(order, reversal),
        },
        { event_type: 'CUSTOMER.DISPUTE.RESOLVED', resource },
      ];
    },
  };
}
export type Books = ReturnType<typeof createBooks>;
