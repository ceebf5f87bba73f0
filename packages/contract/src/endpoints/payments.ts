import { z } from 'zod';
import type { Endpoint } from '../endpoint';
import { newPaymentMethodSchema, paymentMethodSchema } from '../payments';
import { byIdSchema, doneSchema } from '../values';

export const paymentEndpoints = {
  listPaymentMethods: {
    method: 'get',
    path: '/payment-methods',
    summary: 'List saved cards and wallets',
    reply: z.object({ paymentMethods: z.array(paymentMethodSchema) }),
  },
  addPaymentMethod: {
    method: 'post',
    path: '/payment-methods',
    summary: 'Save a card or wallet from its processor token',
    creates: true,
    body: newPaymentMethodSchema,
    reply: paymentMethodSchema,
    refusals: [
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
    refusals: ['not_found'],
  },
  removePaymentMethod: {
    method: 'delete',
    path: '/payment-methods/{id}',
    summary: 'Remove a method',
    params: byIdSchema,
    reply: doneSchema,
    refusals: ['not_found', 'payment_method_in_use'],
  },
} as const satisfies Record<string, Endpoint>;
