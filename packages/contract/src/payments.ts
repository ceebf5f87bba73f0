import { z } from 'zod';
import { maxLength } from './limits';
import {
  currencySchema,
  idSchema,
  instantSchema,
  moneySchema,
  userText,
} from './values';

export const paymentTypeSchema = z.enum([
  'card',
  'apple_pay',
  'paypal',
  'cash',
]);
export type PaymentType = z.infer<typeof paymentTypeSchema>;

export const methodTypeSchema = paymentTypeSchema.exclude(['cash']);
export type MethodType = z.infer<typeof methodTypeSchema>;

export const methodSetupSchema = z.object({
  token: z.string(),
  /** Where the payer approves. A path is on this server. */
  url: z.string(),
});
export type MethodSetup = z.infer<typeof methodSetupSchema>;

export const newPaymentMethodSchema = z.object({
  type: methodTypeSchema,
  /** The processor's token. Card numbers never reach the server. */
  token: userText(maxLength.token).min(1),
});
export type NewPaymentMethod = z.infer<typeof newPaymentMethodSchema>;

export const paymentMethodSchema = z.object({
  id: idSchema,
  type: methodTypeSchema,
  label: z.string(),
  isDefault: z.boolean(),
});
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

export const paymentSchema = z.object({
  id: idSchema,
  orderId: idSchema,
  amount: moneySchema,
  kind: z.enum(['fare', 'cancel_fee']),
  state: z.enum([
    'pending',
    'authorized',
    'captured',
    'failed',
    'refunded',
    'released',
  ]),
  error: z.string().nullable(),
  /** The card or wallet that pays, such as "Visa 4242". */
  methodLabel: z.string().nullish(),
  /** A debt: an unpaid fee or fare, or a charge that was declined. */
  isOwed: z.boolean().optional(),
  /** How much of it was paid back. With all of it, the state is `refunded`. */
  refunded: moneySchema.optional(),
});
export type Payment = z.infer<typeof paymentSchema>;

export const debtSchema = paymentSchema
  .pick({ id: true, kind: true, amount: true })
  .extend({
    currency: currencySchema,
    owedSince: instantSchema,
    /** The driver of a cash trip under way collects it. */
    isWithTrip: z.boolean(),
  });
export type Debt = z.infer<typeof debtSchema>;

export const debtsSchema = z.object({
  debts: z.array(debtSchema),
  /** A new order would be refused with `payment_owed`. */
  blocksOrders: z.boolean(),
});
export type Debts = z.infer<typeof debtsSchema>;

export const debtPaymentSchema = z.object({
  /** Those that the customer saw. Any that are no longer owed are passed over. */
  debtIds: z.array(idSchema).min(1).max(100),
  paymentType: methodTypeSchema,
  paymentMethodId: idSchema.nullish(),
});
export type DebtPayment = z.infer<typeof debtPaymentSchema>;
