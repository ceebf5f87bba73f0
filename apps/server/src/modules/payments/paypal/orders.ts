import { z } from 'zod';
import { decimalText, type Money } from '../../../core/money';
import { linksSchema, type PayPalApi } from './api';
import { challengedCardSchema, challengeResultOf } from './payer';

export const toPayPalMoney = (money: Money): object => ({
  currency_code: money.currency,
  value: decimalText(money),
});

export const transferSchema = z.object({
  id: z.string(),
  status: z.string(),
  invoice_id: z.string().optional(),
});
export type Transfer = z.infer<typeof transferSchema>;

const transfersSchema = z.object({
  authorizations: z.array(transferSchema).default([]),
  captures: z.array(transferSchema).default([]),
  refunds: z.array(transferSchema).default([]),
});

/** PayPal's order, which is one hold with all that became of it. Its id is the `holdRef`. */
export const orderSchema = z
  .object({
    id: z.string(),
    // PayPal's own examples leave it out.
    status: z.string().optional(),
    links: linksSchema,
    payment_source: z
      .object({ card: challengedCardSchema.optional() })
      .default({}),
    purchase_units: z
      .array(z.object({ payments: transfersSchema.optional() }))
      .default([]),
  })
  .transform(({ purchase_units: [unit], payment_source, ...order }) => ({
    ...order,
    challenge: challengeResultOf(payment_source.card),
    authorization: unit?.payments?.authorizations.at(-1),
    captures: unit?.payments?.captures ?? [],
    refunds: unit?.payments?.refunds ?? [],
  }));
export type PayPalOrder = z.infer<typeof orderSchema>;

export const lookUp = (api: PayPalApi, holdRef: string): Promise<PayPalOrder> =>
  api.get(`/v2/checkout/orders/${holdRef}`).then(orderSchema.parse);
