import {
  endpoints,
  type Order,
  type OrderPage,
  type RequestOf,
  type StopCorrection,
  type StopRole,
} from '@cargo-ride/contract';
import { request } from '../../../core/api/request';

export const listOrders = (
  query: RequestOf<typeof endpoints.listOrders>['query'],
  signal: AbortSignal,
): Promise<OrderPage> => request(endpoints.listOrders, { query }, { signal });

export const getOrder = (id: string, signal: AbortSignal): Promise<Order> =>
  request(endpoints.getOrder, { params: { id } }, { signal });

export const correctStop = (
  id: string,
  role: StopRole,
  details: StopCorrection,
): Promise<Order> =>
  request(endpoints.correctStop, {
    params: { id },
    body: { ...details, role },
  });

export async function getCancelFee(
  id: string,
  signal: AbortSignal,
): Promise<number> {
  const { fee } = await request(
    endpoints.getCancelFee,
    { params: { id } },
    { signal },
  );
  return fee;
}

export const cancelOrder = (id: string, acceptedFee: number): Promise<Order> =>
  request(endpoints.cancelOrder, { params: { id }, body: { acceptedFee } });
