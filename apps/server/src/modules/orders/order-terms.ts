import {
  maxActiveOrders,
  type NewOrder,
  type QuoteOption,
} from '@cargo-ride/contract';
import { and, eq, or } from 'drizzle-orm';
import type { Db } from '../../core/db/database';
import { orders, type PaymentMethodRow } from '../../core/db/schema';
import { RefusalError } from '../../core/refusal';
import { listMethods, readMethod } from '../payments/payment-methods';
import { readQuote, type StoredQuote } from '../quotes/stored-quotes';
import { isActive, placedBy } from './order-store';

export interface OrderRequest extends NewOrder {
  id: string;
  customerId: string;
  receivedAt: Date;
}

export interface Terms {
  quote: StoredQuote;
  option: QuoteOption;
  /** Null for cash. */
  method: PaymentMethodRow | null;
}

function chooseOption(quote: StoredQuote, request: OrderRequest): QuoteOption {
  if (request.receivedAt >= quote.expiresAt) {
    throw new RefusalError(
      'quote_expired',
      'The quote has expired. Ask for a new one.',
    );
  }
  if (!quote.paymentTypes.includes(request.paymentType)) {
    throw new RefusalError(
      'payment_type_unavailable',
      `This trip cannot be paid by ${request.paymentType}.`,
    );
  }
  const option = quote.options.find(
    ({ classId }) => classId === request.classId.toLowerCase(),
  );
  if (!option)
    throw new RefusalError(
      'class_unavailable',
      'The quote has no price for that class.',
    );
  return option;
}

/** The method named, or else the default or newest one of the type. */
async function chooseMethod(
  db: Db,
  { customerId, paymentType, paymentMethodId }: OrderRequest,
): Promise<PaymentMethodRow | null> {
  if (paymentType === 'cash') return null;
  const candidates = paymentMethodId
    ? [await readMethod(db, customerId, paymentMethodId)]
    : await listMethods(db, customerId);
  const ofType = candidates.filter(({ type }) => type === paymentType);
  const method = ofType.find(({ isDefault }) => isDefault) ?? ofType.at(-1);
  if (!method) {
    throw new RefusalError(
      'invalid_request',
      `paymentMethodId: Expected a saved method of type ${paymentType}`,
    );
  }
  return method;
}

/** The terms on which the order can be placed, or null if an earlier try placed it. */
export async function reviewRequest(
  db: Db,
  request: OrderRequest,
): Promise<Terms | null> {
  const { customerId, quoteId } = request;
  // In one statement, so that a twin of this request is never counted as another order.
  const rivals = await db
    .select({ id: orders.id, quoteId: orders.quoteId })
    .from(orders)
    .where(
      and(placedBy(customerId), or(isActive, eq(orders.quoteId, quoteId))),
    );
  const earlier = rivals.find(order => order.quoteId === quoteId.toLowerCase());
  if (earlier?.id === request.id) return null;
  if (earlier)
    throw new RefusalError(
      'quote_used',
      'This quote has already been ordered.',
    );

  const quote = await readQuote(db, customerId, quoteId);
  const option = chooseOption(quote, request);
  const method = await chooseMethod(db, request);
  if (rivals.length >= maxActiveOrders) {
    throw new RefusalError(
      'too_many_active_orders',
      `At most ${maxActiveOrders} orders can be active at once.`,
    );
  }
  return { quote, option, method };
}
