import { z } from 'zod';
import type { Endpoint } from '../endpoint';
import {
  newOrderSchema,
  newRatingSchema,
  orderPageSchema,
  orderQuerySchema,
  orderSchema,
  ratingSchema,
  stopCorrectionSchema,
} from '../orders';
import { quoteEtasSchema, quoteRequestSchema, quoteSchema } from '../quotes';
import { stopRoleSchema } from '../refusals';
import { byIdSchema, moneySchema } from '../values';

export const orderEndpoints = {
  createQuote: {
    method: 'post',
    path: '/quotes',
    summary: 'Price a trip for each vehicle class',
    body: quoteRequestSchema,
    reply: quoteSchema,
    refusals: [
      'account_blocked',
      'outside_service_area',
      'same_place',
      'no_road_access',
    ],
  },
  getQuoteEtas: {
    method: 'get',
    path: '/quotes/{id}/etas',
    summary:
      "Read how soon a driver of each class could now be at a quote's pickup",
    params: byIdSchema,
    reply: quoteEtasSchema,
  },
  createOrder: {
    method: 'post',
    path: '/orders',
    summary: 'Order one class of a quote',
    creates: true,
    body: newOrderSchema,
    reply: orderSchema,
    refusals: [
      'account_blocked',
      'not_found',
      'payment_declined',
      'payer_action_required',
      'payment_owed',
      'quote_expired',
      'quote_used',
      'class_unavailable',
      'payment_type_unavailable',
      'too_many_active_orders',
      'payment_unavailable',
    ],
  },
  listOrders: {
    method: 'get',
    path: '/orders',
    summary: 'List orders, newest first',
    query: orderQuerySchema,
    reply: orderPageSchema,
  },
  getOrder: {
    method: 'get',
    path: '/orders/{id}',
    summary: 'Read an order',
    params: byIdSchema,
    reply: orderSchema,
  },
  correctStop: {
    method: 'put',
    path: '/orders/{id}/stop',
    summary: "Replace the flat, note and contact of an active order's stop",
    params: byIdSchema,
    body: stopCorrectionSchema.extend({ role: stopRoleSchema }),
    reply: orderSchema,
    refusals: ['wrong_order_status'],
  },
  getCancelFee: {
    method: 'get',
    path: '/orders/{id}/cancel-fee',
    summary: 'Tell what cancelling costs now',
    params: byIdSchema,
    reply: z.object({ fee: moneySchema }),
    refusals: ['wrong_order_status'],
  },
  cancelOrder: {
    method: 'post',
    path: '/orders/{id}/cancel',
    summary: 'Cancel, for no more than the fee shown',
    params: byIdSchema,
    body: z.object({ acceptedFee: moneySchema.default(0) }),
    reply: orderSchema,
    refusals: ['wrong_order_status', 'fee_changed'],
  },
  rateOrder: {
    method: 'post',
    path: '/orders/{id}/rating',
    summary: 'Rate a delivered order, once',
    creates: true,
    params: byIdSchema,
    body: newRatingSchema,
    reply: ratingSchema,
    refusals: ['wrong_order_status', 'already_rated'],
  },
  editRating: {
    method: 'put',
    path: '/orders/{id}/rating',
    summary: 'Edit a rating within 24 hours',
    params: byIdSchema,
    body: newRatingSchema,
    reply: ratingSchema,
    refusals: ['rating_locked'],
  },
} as const satisfies Record<string, Endpoint>;
