import {
  endpoints,
  type NewOrder,
  type Order,
  type Quote,
  type QuoteEtas,
  type QuoteRequest,
} from '@cargo-ride/contract';
import { skipToken, type UseQueryOptions } from '@tanstack/react-query';
import { request } from '../../../core/api/request';
import { serverNow } from '../../../core/api/server-clock';
import { withPayer } from '../../payments';

interface LiveQuote {
  quote: Quote;
  /** The quote that this one renewed. */
  previous?: Quote;
}

/** Renewing this early leaves a tap time to reach the server. */
const renewalLeadMs = 5_000;

const msUntilRenewal = ({ quote }: LiveQuote): number =>
  Date.parse(quote.expiresAt) - renewalLeadMs - serverNow();

export const quoteQuery = (
  body?: QuoteRequest,
): UseQueryOptions<LiveQuote> => ({
  queryKey: ['quote', body],
  queryFn: body
    ? async ({ client, queryKey, signal }) => ({
        previous: client.getQueryData<LiveQuote>(queryKey)?.quote,
        quote: await request(endpoints.createQuote, { body }, { signal }),
      })
    : skipToken,
  refetchInterval: ({ state }) =>
    !!state.data && Math.max(msUntilRenewal(state.data), renewalLeadMs),
  // A quote makes one order, so none is kept for the next visit.
  gcTime: 0,
});

const etaRefreshMs = 8_000;

/** Starts from the quote's own times. */
export const etasQuery = (quote?: Quote): UseQueryOptions<QuoteEtas> => ({
  queryKey: ['quote-etas', quote?.id],
  queryFn: quote
    ? ({ signal }) =>
        request(
          endpoints.getQuoteEtas,
          { params: { id: quote.id } },
          { signal },
        )
    : skipToken,
  initialData: quote && { etas: quote.options },
  staleTime: etaRefreshMs,
  refetchInterval: etaRefreshMs,
  gcTime: 0,
});

export const createOrder = (
  body: NewOrder,
  idempotencyKey: string,
): Promise<Order> =>
  withPayer(() => request(endpoints.createOrder, { body }, { idempotencyKey }));

export async function findActiveOrderOf(
  quoteId: string,
): Promise<Order | undefined> {
  const { orders } = await request(endpoints.listOrders, {
    query: { status: 'active' },
  });
  return orders.find(order => order.quoteId === quoteId);
}
