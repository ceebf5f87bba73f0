import { and, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import { addSeconds } from '../../core/clock';
import type { Db } from '../../core/db/database';
import { onlyRow } from '../../core/db/rows';
import { payments, type PaymentRow } from '../../core/db/schema';
import type { Money } from '../../core/money';
import { refusal, type RefusalError } from '../../core/refusal';
import { readUser } from '../account/users';
import type { PayingMethod } from './payment-methods';
import {
  authorize,
  forCustomer,
  processorFor,
  type PaymentContext,
} from './processor-calls';

export const unclaimedHoldLifetimeS = 90;
export const payerPatienceS = 600;

interface HoldOrder extends Money {
  userId: string;
  method: PayingMethod;
  /** The same for every try of one request, which then share one hold. */
  heldFor: string;
}

/** Gives the hold to an order, and returns its payment's id. */
type Claim = (
  fields: Partial<PaymentRow> & Pick<PaymentRow, 'orderId'>,
) => Promise<string>;

export const isHoldWaiting = async (
  db: Db,
  heldFor: string,
): Promise<boolean> =>
  (await db.$count(payments, eq(payments.heldFor, heldFor))) > 0;

const isWaiting = (holdId: string): SQL | undefined =>
  and(eq(payments.id, holdId), isNotNull(payments.heldFor));

/** Comes before the processor is asked, so that a hold which nothing claims is released even after a crash. */
async function recordHold(
  { db, clock }: PaymentContext,
  { userId, method, ...hold }: HoldOrder,
): Promise<PaymentRow> {
  const askedAt = clock.now();
  return db
    .insert(payments)
    .values({
      ...hold,
      kind: 'fare',
      methodRef: method.methodRef,
      methodLabel: method.label,
      payerLanguage: (await readUser(db, userId)).language,
      askedAt,
      goal: 'released',
      dueAt: addSeconds(askedAt, unclaimedHoldLifetimeS),
    })
    .onConflictDoUpdate({
      target: payments.heldFor,
      targetWhere: isNotNull(payments.heldFor),
      set: { dueAt: sql`greatest(${payments.dueAt}, excluded.due_at)` },
    })
    .returning()
    .then(onlyRow);
}

/** Also reopens one that was closed before its hold came to be, and voids the attempt under way. */
export async function releaseIfUnclaimed(
  db: Db,
  which: SQL | undefined,
  now: Date,
): Promise<void> {
  await db
    .update(payments)
    .set({
      heldFor: null,
      goal: 'released',
      dueAt: now,
      attempts: sql`${payments.attempts} + 1`,
    })
    .where(and(which, isNull(payments.orderId)));
}

const nothingLeftToDo = {
  heldFor: null,
  goal: null,
  dueAt: null,
} satisfies Partial<PaymentRow>;

/** Returns only once the money is held. Unless it was declined, the next try carries on from here. */
async function awaitHold(
  context: PaymentContext,
  order: HoldOrder,
): Promise<string> {
  const { db, clock } = context;
  const processor = processorFor(context, order.method.type);
  const payment = await recordHold(context, order);
  const change = (fields: Partial<PaymentRow>): Promise<unknown> =>
    db.update(payments).set(fields).where(isWaiting(payment.id));

  const hold = await forCustomer(
    context,
    authorize(db, processor, payment),
  ).catch(async (error: RefusalError) => {
    if (error.reason === 'payment_declined') {
      await change({
        ...nothingLeftToDo,
        state: 'failed',
        methodRef: null,
        methodLabel: null,
      });
    }
    throw error;
  });
  if (hold.state === 'pending') throw refusal('payment_unavailable');
  if (hold.state === 'needs_payer') {
    await change({ dueAt: addSeconds(clock.now(), payerPatienceS) });
    throw refusal('payer_action_required', { url: hold.url });
  }
  return payment.id;
}

/** Holds the money, and then runs `use` in a transaction. A hold that it does not claim is released. */
export async function withHold<Result>(
  context: PaymentContext,
  order: HoldOrder,
  use: (tx: Db, claim: Claim) => Promise<Result>,
): Promise<Result> {
  const { db, clock } = context;
  const holdId = await awaitHold(context, order);
  try {
    return await db.transaction(tx =>
      use(tx, async fields => {
        const [claimed] = await tx
          .update(payments)
          .set({ ...nothingLeftToDo, state: 'authorized', ...fields })
          .where(isWaiting(holdId))
          .returning({ id: payments.id });
        if (!claimed) throw refusal('payment_unavailable');
        return claimed.id;
      }),
    );
  } finally {
    await releaseIfUnclaimed(db, eq(payments.id, holdId), clock.now());
  }
}
