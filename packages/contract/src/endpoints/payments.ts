import { z } from 'zod';
import type { Endpoint } from '../endpoint';
import {
  debtPaymentSchema,
  debtsSchema,
  methodSetupSchema,
  methodTypeSchema,
  newPaymentMethodSchema,
  paymentMethodSchema,
} from '../payments';
import { byIdSchema, doneSchema } from '../values';

export const paymentEndpoints = {
  listPaymentMethods: {
    method: 'get',
    path: '/payment-methods',
    summary: 'List saved cards and wallets',
    reply: z.object({ paymentMethods: z.array(paymentMethodSchema) }),
  },
  beginMethodSetup: {
    method: 'post',
    path: '/payment-methods/setup',
    summary:
      'Begin to save a card or wallet, which its payer approves at `url`',
    body: z.object({ type: methodTypeSchema }),
    reply: methodSetupSchema,
    refusals: [
      'payment_type_unavailable',
      'too_many_payment_methods',
      'payment_unavailable',
    ],
  },
  addPaymentMethod: {
    method: 'post',
    path: '/payment-methods',
    summary: 'Save a card or wallet from the token of its set-up',
    creates: true,
    body: newPaymentMethodSchema,
    reply: paymentMethodSchema,
    refusals: [
      'not_found',
      'payer_action_required',
      'payment_declined',
      'payment_type_unavailable',
      'too_many_payment_methods',
      'payment_unavailable',
    ],
  },
  setDefaultPaymentMethod: {
    method: 'put',
    path: '/payment-methods/{id}/default',
    summary: 'Make a method the default',
    params: byIdSchema,
    reply: doneSchema,
  },
  removePaymentMethod: {
    method: 'delete',
    path: '/payment-methods/{id}',
    summary: 'Remove a method',
    params: byIdSchema,
    reply: doneSchema,
    refusals: ['payment_method_in_use'],
  },
  listDebts: {
    method: 'get',
    path: '/debts',
    summary: 'List what is owed',
    reply: debtsSchema,
  },
  payDebts: {
    method: 'post',
    path: '/debts/payment',
    summary: 'Pay what is owed by card or wallet, and list what is left',
    body: debtPaymentSchema,
    reply: debtsSchema,
    refusals: [
      'not_found',
      'payer_action_required',
      'payment_declined',
      'payment_type_unavailable',
      'payment_unavailable',
    ],
  },
} as const satisfies Record<string, Endpoint>;
