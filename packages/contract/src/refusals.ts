import { z } from 'zod';
import { moneySchema } from './values';

/** Every reason the server refuses for, with its HTTP status. */
export const statusOfReason = {
  invalid_request: 400,
  invalid_photo: 400,
  unauthenticated: 401,
  wrong_code: 401,
  payment_declined: 402,
  not_a_driver: 403,
  account_blocked: 403,
  not_found: 404,
  phone_not_mobile: 409,
  phone_country_not_served: 409,
  outside_service_area: 409,
  same_place: 409,
  no_road_access: 409,
  quote_expired: 409,
  quote_used: 409,
  class_unavailable: 409,
  payment_type_unavailable: 409,
  payment_method_in_use: 409,
  payment_owed: 409,
  payer_action_required: 409,
  idempotency_key_reused: 409,
  too_many_active_orders: 409,
  too_many_saved_places: 409,
  too_many_payment_methods: 409,
  active_order: 409,
  wrong_order_status: 409,
  fee_changed: 409,
  already_rated: 409,
  rating_locked: 409,
  offer_gone: 409,
  too_far_from_pickup: 409,
  too_far_from_dropoff: 409,
  payload_too_large: 413,
  too_many_attempts: 429,
  rate_limited: 429,
  sms_allowance_spent: 429,
  internal_error: 500,
  database_unavailable: 503,
  payment_unavailable: 503,
  sms_unavailable: 503,
} as const;
export type Reason = keyof typeof statusOfReason;

export const stopRoleSchema = z.enum(['pickup', 'dropoff']);
export type StopRole = z.infer<typeof stopRoleSchema>;

export const refusalSchema = z.object({
  reason: z.enum(Object.keys(statusOfReason) as Reason[]),
  message: z.string(),
  /** With 429: the wait, as in the Retry-After header. */
  retryAfterS: z.int().optional(),
  /** With `fee_changed`: the fee now due. */
  fee: moneySchema.optional(),
  /** With `payer_action_required`: where the payer approves. A path is on this server. */
  url: z.string().optional(),
  /** With `no_road_access`: the stop at fault, when it is one of them. */
  stop: stopRoleSchema.optional(),
  /** With `outside_service_area`: the cities served. */
  cities: z.array(z.string()).optional(),
});
export type Refusal = z.infer<typeof refusalSchema>;
