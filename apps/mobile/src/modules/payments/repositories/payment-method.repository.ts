import {
  endpoints,
  type NewPaymentMethod,
  type PaymentMethod,
} from '@cargo-ride/contract';
import { request } from '../../../core/api/request';
import { newId } from '../../../core/ids';

export async function listPaymentMethods(
  signal: AbortSignal,
): Promise<PaymentMethod[]> {
  const reply = await request(endpoints.listPaymentMethods, {}, { signal });
  return reply.paymentMethods;
}

export const addPaymentMethod = (
  body: NewPaymentMethod,
): Promise<PaymentMethod> =>
  request(endpoints.addPaymentMethod, { body }, { idempotencyKey: newId() });

export const setDefaultPaymentMethod = (id: string): Promise<unknown> =>
  request(endpoints.setDefaultPaymentMethod, { params: { id } });

export const removePaymentMethod = (id: string): Promise<unknown> =>
  request(endpoints.removePaymentMethod, { params: { id } });
