export const refusals = {
  unreachable:
    'We could not reach the server. Check your connection and try again.',
  invalid_request:
    'Some of the details are not valid. Check them and try again.',
  invalid_photo: 'We could not read that photo. Choose another.',
  unauthenticated: 'Your sign-in has ended. Sign in again.',
  wrong_code: 'That code is wrong or has expired. Try again.',
  phone_not_mobile:
    'Codes go to mobile numbers only. Enter a number that can receive texts.',
  phone_country_not_served:
    'We do not send codes to that country. Use a Finnish or Lithuanian mobile number.',
  sms_allowance_spent:
    'We cannot send more codes to numbers like yours just now. Try again later.',
  payment_declined: 'The payment was declined. Choose another method.',
  account_blocked:
    'This number is blocked from ordering. To ask why, call support from Settings.',
  not_a_driver: 'Driver mode is for approved drivers only.',
  not_found: 'We could not find that. It may have been removed.',
  outside_service_area: 'Not available here yet',
  same_place: 'The pickup and drop-off are the same place. Change one of them.',
  no_road_access: 'No road leads there. Choose a place that a van can reach.',
  quote_expired: 'That price has expired. Check the new one.',
  quote_used: 'This trip has already been ordered. See your orders.',
  class_unavailable: 'That vehicle cannot make this trip. Choose another.',
  payment_type_unavailable:
    'That way to pay is not available here. Choose another.',
  payment_owed:
    'You have unpaid orders. Pay what you owe first, under Payment.',
  payer_action_required:
    'The payment was not approved. Try again, or choose another method.',
  payment_method_in_use:
    'An active order uses this method. Remove it once the order ends.',
  idempotency_key_reused:
    'This was already sent with other details. Check your orders before trying again.',
  too_many_active_orders:
    'You have too many active orders. Wait for one to end.',
  too_many_saved_places: 'You cannot save more places. Remove one first.',
  too_many_payment_methods:
    'You cannot add more payment methods. Remove one first.',
  active_order: 'You have an active order. Try again once it has ended.',
  wrong_order_status: 'The order has moved on, so that is no longer possible.',
  fee_changed:
    'The cancellation fee has changed. Nothing was charged. Check the new fee.',
  already_rated: 'You have already rated this trip.',
  rating_locked: 'A rating can be changed for 24 hours only.',
  offer_gone: 'That offer is no longer open.',
  too_far_from_pickup:
    'You are not at the pickup yet. Drive closer and try again.',
  too_far_from_dropoff: 'You do not seem to be at the drop-off.',
  payload_too_large: 'That is too large to send. Try something smaller.',
  too_many_attempts: 'Too many tries. Wait a while and try again.',
  rate_limited: 'Too many requests. Wait a moment and try again.',
  internal_error: 'Something went wrong on our side. Try again.',
  database_unavailable: 'The service is down for a moment. Try again shortly.',
  payment_unavailable:
    'Cards and wallets are not working right now. Try again shortly, or pay in cash where it is offered.',
  sms_unavailable: 'We could not send the code. Try again shortly.',
};
