import { routeSchema, timing, type MethodType } from '@cargo-ride/contract';
import { addSeconds } from '../../core/clock';
import type { Db } from '../../core/db/database';
import { onlyRow } from '../../core/db/rows';
import { orders } from '../../core/db/schema';
import { lockUser } from '../account/users';
import { collectWith } from '../payments/debts';
import { withHold } from '../payments/holds';
import { processorFor, type PaymentContext } from '../payments/processor-calls';
import { applyEvent } from './order-store';
import {
  holdNameOf,
  reviewRequest,
  type OrderRequest,
  type Terms,
} from './order-terms';

async function insertOrder(
  tx: Db,
  request: OrderRequest,
  { quote, option, method, debts }: Terms,
  now: Date,
): Promise<void> {
  const order = await tx
    .insert(orders)
    .values({
      id: request.id,
      customerId: request.customerId,
      goodsNote: request.goodsNote || null,
      paymentType: request.paymentType,
      paymentMethodId: method?.id,
      quoteId: quote.id,
      cityId: quote.cityId,
      pickup: quote.pickup,
      dropoff: quote.dropoff,
      tariff: quote.tariff,
      currency: quote.currency,
      classId: option.classId,
      classCode: option.classCode,
      multiplier: option.multiplier,
      route: routeSchema.parse(option),
      breakdown: option.breakdown,
      quoteAmount: option.amount,
      requestedAt: now,
      matchingEndsAt: addSeconds(now, timing.matchingS),
    })
    .returning()
    .then(onlyRow);
  if (!method) await collectWith(tx, order, debts);
  await applyEvent(tx, order, 'start_matching', now);
}

/** False if an earlier try has placed it. */
async function placeOnce(
  tx: Db,
  request: OrderRequest,
  now: Date,
): Promise<boolean> {
  await lockUser(tx, request.customerId);
  const terms = await reviewRequest(tx, request);
  if (terms) await insertOrder(tx, request, terms, now);
  return terms !== null;
}

/** No lock is held while the processor answers, so the terms are checked before and after. */
async function placeWithHold(
  context: PaymentContext,
  request: OrderRequest,
  type: MethodType,
): Promise<void> {
  const { db, clock } = context;
  processorFor(context, type);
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

/** Creates the order, or leaves no trace of it. A repeat with the same id changes nothing. */
export async function placeOrder(
  context: PaymentContext,
  request: OrderRequest,
): Promise<void> {
  const { db, clock } = context;
  if (request.paymentType === 'cash') {
    await db.transaction(tx => placeOnce(tx, request, clock.now()));
  } else {
    await placeWithHold(context, request, request.paymentType);
  }
}
