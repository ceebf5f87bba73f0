import { endpoints, type QuoteRequest } from '@cargo-ride/contract';
import type { Account } from './demo-server';
import { trip } from './fixtures';

interface OrderChoice {
  stops?: QuoteRequest;
  paymentType?: 'card' | 'cash';
  goodsNote?: string;
}

/** Orders the smallest class through the API, for tests that start after Quote. */
export async function placeOrder(
  { call }: Account,
  { stops = trip, paymentType = 'card', goodsNote }: OrderChoice = {},
) {
  const quote = await call(endpoints.createQuote, { body: stops });
  const method =
    paymentType === 'card'
      ? await call(endpoints.addPaymentMethod, {
          body: { type: 'card', token: 'test_card_ok' },
        })
      : undefined;
  return call(endpoints.createOrder, {
    body: {
      quoteId: quote.id,
      classId: quote.options[0].classId,
      paymentType,
      paymentMethodId: method?.id,
      goodsNote,
    },
  });
}
