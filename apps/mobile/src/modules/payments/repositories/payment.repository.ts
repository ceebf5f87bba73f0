import {
  endpoints,
  type DebtPayment,
  type Debts,
  type MethodType,
  type PaymentMethod,
} from '@cargo-ride/contract';
import { queryOptions } from '@tanstack/react-query';
import { request } from '../../../core/api/request';
import { newId } from '../../../core/ids';
import { keptOffline } from '../../../core/query/query-client';
import { withPayer } from './with-payer';

export const methodsQuery = queryOptions({
  ...keptOffline,
  queryKey: ['payment-methods'],
  queryFn: async ({ signal }) =>
    (await request(endpoints.listPaymentMethods, {}, { signal }))
      .paymentMethods,
});

export const debtsQuery = queryOptions({
  queryKey: ['debts'],
  queryFn: ({ signal }) => request(endpoints.listDebts, {}, { signal }),
});

export async function addPaymentMethod(
  type: MethodType,
): Promise<PaymentMethod> {
  const { token } = await request(endpoints.beginMethodSetup, {
    body: { type },
  });
  const idempotencyKey = newId();
  const body = { type, token };
  return withPayer(() =>
    request(endpoints.addPaymentMethod, { body }, { idempotencyKey }),
  );
}

export const setDefaultPaymentMethod = (id: string): Promise<unknown> =>
  request(endpoints.setDefaultPaymentMethod, { params: { id } });

export const removePaymentMethod = (id: string): Promise<unknown> =>
  request(endpoints.removePaymentMethod, { params: { id } });

export const payDebts = (body: DebtPayment): Promise<Debts> =>
  withPayer(() => request(endpoints.payDebts, { body }));
