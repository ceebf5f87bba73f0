import {
  maxActiveOrders,
  type NewOrder,
  type QuoteOption,
} from '@cargo-ride/contract';
import { and, eq, or } from 'drizzle-orm';
import type { Db } from '../../core/db/database';
import { orders } from '../../core/db/schema';
import { RefusalError } from '../../core/refusal';
import { blocksOrders, debtsOf, type DebtRow } from '../payments/debts';
import { isHoldWaiting } from '../payments/holds';
import { chooseMethod, type PayingMethod } from '../payments/payment-methods';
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
  method: PayingMethod | null;
  debts: DebtRow[];
}

/** So that a new account cannot tie up every van in town for free. */
export const maxActiveOrdersAtFirst = 3;

export const holdNameOf = (
  { quoteId, classId }: OrderRequest,
  { id, type }: PayingMethod,
): string => `${quoteId} ${classId} ${id ?? type}`.toLowerCase();

function chooseOption(quote: StoredQuote, request: OrderRequest): QuoteOption {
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

/** A request that came in time keeps its price while the bank or the payer answers. */
async function refuseIfExpired(
  db: Db,
  request: OrderRequest,
  { quote, method }: Terms,
): Promise<void> {
  if (request.receivedAt < quote.expiresAt) return;
  if (method && (await isHoldWaiting(db, holdNameOf(request, method)))) return;
  throw new RefusalError(
    'quote_expired',
    'The quote has expired. Ask for a new one.',
  );
}

async function refuseIfTooMany(
  db: Db,
  customerId: string,
  active: number,
): Promise<void> {
  if (active < maxActiveOrdersAtFirst) return;
  const [delivery] = await db
    .select({ id: orders.id })
    .from(orders)
    .where(and(placedBy(customerId), eq(orders.status, 'delivered')))
    .limit(1);
  if (delivery && active < maxActiveOrders) return;
  throw new RefusalError(
    'too_many_active_orders',
    `At most ${maxActiveOrdersAtFirst} orders can be active until the first delivery, and ${maxActiveOrders} after it.`,
  );
}

/** The terms on which the order can be placed, or null if an earlier try placed it. */
export async function reviewRequest(
  db: Db,
  request: OrderRequest,
): Promise<Terms | null> {
  const { customerId, quoteId, paymentType, paymentMethodId } = request;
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
  const terms = {
    quote,
    option: chooseOption(quote, request),
    method:
      paymentType === 'cash'
        ? null
        : await chooseMethod(db, customerId, paymentType, paymentMethodId),
    debts: await debtsOf(db, customerId),
  };
  await refuseIfExpired(db, request, terms);
  await refuseIfTooMany(db, customerId, rivals.length);
  if (blocksOrders(terms.debts)) {
    throw new RefusalError(
      'payment_owed',
      'Earlier orders are unpaid. Pay what is owed first.',
    );
  }
  return terms;
}
