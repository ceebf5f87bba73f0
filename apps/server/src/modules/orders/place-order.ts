import {
  maxActiveOrders,
  routeSchema,
  timing,
  type NewOrder,
  type QuoteOption,
} from '@cargo-ride/contract';
import { and, eq, or } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { addSeconds } from '../../core/clock';
import type { Db } from '../../core/db/database';
import { onlyRow } from '../../core/db/rows';
import { orders } from '../../core/db/schema';
import { refusal, RefusalError } from '../../core/refusal';
import { lockUser } from '../account/users';
import {
  blocksOrders,
  collectWith,
  debtsOf,
  type DebtRow,
} from '../payments/debts';
import { isHoldWaiting, withHold } from '../payments/holds';
import { chooseMethod, type PayingMethod } from '../payments/payment-methods';
import { processorFor, type PaymentContext } from '../payments/processor-calls';
import { readQuote, type StoredQuote } from '../quotes/stored-quotes';
import { applyEvent, isActive, placedBy } from './order-store';

interface OrderRequest extends NewOrder {
  id: string;
  customerId: string;
  receivedAt: Date;
}

interface Terms {
  quote: StoredQuote;
  option: QuoteOption;
  /** Null for cash. */
  method: PayingMethod | null;
  debts: DebtRow[];
}

/** So that a new account cannot tie up every van in town for free. */
export const maxActiveOrdersAtFirst = 3;

const holdNameOf = (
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
  if (!option) throw refusal('class_unavailable');
  return option;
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
async function reviewRequest(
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
  if (earlier) throw refusal('quote_used');

  const quote = await readQuote(db, customerId, quoteId);
  const option = chooseOption(quote, request);
  const method =
    paymentType === 'cash'
      ? null
      : await chooseMethod(db, customerId, paymentType, paymentMethodId);
  const debts = await debtsOf(db, customerId);
  // A request that came in time keeps its price while the bank or the payer answers.
  const isInTime =
    request.receivedAt < quote.expiresAt ||
    (method && (await isHoldWaiting(db, holdNameOf(request, method))));
  if (!isInTime) throw refusal('quote_expired');
  await refuseIfTooMany(db, customerId, rivals.length);
  if (blocksOrders(debts)) throw refusal('payment_owed');
  return { quote, option, method, debts };
}

/** False if an earlier try has placed it. */
async function placeOnce(
  tx: Db,
  request: OrderRequest,
  now: Date,
): Promise<boolean> {
  await lockUser(tx, request.customerId);
  const terms = await reviewRequest(tx, request);
  if (!terms) return false;

  const { quote, option, method, debts } = terms;
  const order = await tx
    .insert(orders)
    .values({
      ...pick(request, ['id', 'customerId', 'paymentType']),
      ...pick(quote, ['cityId', 'pickup', 'dropoff', 'tariff', 'currency']),
      ...pick(option, ['classId', 'classCode', 'multiplier', 'breakdown']),
      goodsNote: request.goodsNote || null,
      paymentMethodId: method?.id,
      quoteId: quote.id,
      route: routeSchema.parse(option),
      quoteAmount: option.amount,
      requestedAt: now,
      matchingEndsAt: addSeconds(now, timing.matchingS),
    })
    .returning()
    .then(onlyRow);
  if (!method) await collectWith(tx, order, debts);
  await applyEvent(tx, order, 'start_matching', now);
  return true;
}

/** Creates the order, or leaves no trace of it. A repeat with the same id changes nothing. */
export async function placeOrder(
  context: PaymentContext,
  request: OrderRequest,
): Promise<void> {
  const { db, clock } = context;
  if (request.paymentType === 'cash') {
    await db.transaction(tx => placeOnce(tx, request, clock.now()));
    return;
  }

  // No lock is held while the processor answers, so the terms are checked before and after.
  processorFor(context, request.paymentType);
  const terms = await reviewRequest(db, request);
  if (!terms?.method) return;

  const { quote, option, method } = terms;
  const onSameMethod = { ...request, paymentMethodId: method.id };
  const hold = {
    userId: request.customerId,
    method,
    amount: option.holdAmount,
    currency: quote.currency,
    heldFor: holdNameOf(request, method),
  };
  await withHold(context, hold, async (tx, claim) => {
    if (await placeOnce(tx, onSameMethod, clock.now()))
      await claim({ orderId: request.id });
  });
}
