import type { MethodType } from '@cargo-ride/contract';
import { and, eq, notExists } from 'drizzle-orm';
import { addSeconds } from '../../core/clock';
import type { Db } from '../../core/db/database';
import {
  discardedMethods,
  orders,
  paymentMethods,
  payments,
  paymentSetups,
  type PaymentMethodRow,
} from '../../core/db/schema';
import { applePayRef } from '../../core/payment-processor';
import { noSuch, refusal, RefusalError } from '../../core/refusal';
import { lockUser } from '../account/users';
import { isActive, placedBy } from '../orders/order-store';
import { isAmongDue, type PaymentContext } from './processor-calls';

export const listMethods = (
  db: Db,
  userId: string,
): Promise<PaymentMethodRow[]> =>
  db
    .select()
    .from(paymentMethods)
    .where(eq(paymentMethods.userId, userId))
    .orderBy(paymentMethods.serial);

export async function readMethod(
  db: Db,
  userId: string,
  id: string,
): Promise<PaymentMethodRow> {
  const [method] = await db
    .select()
    .from(paymentMethods)
    .where(and(eq(paymentMethods.id, id), eq(paymentMethods.userId, userId)));
  if (!method) throw noSuch('payment method');
  return method;
}

export type PayingMethod = Pick<
  PaymentMethodRow,
  'type' | 'methodRef' | 'label'
> & { id?: string };

const applePay: PayingMethod = {
  type: 'apple_pay',
  methodRef: applePayRef,
  label: 'Apple Pay',
};

/** The method named, or else the default or newest one of the type. */
export async function chooseMethod(
  db: Db,
  userId: string,
  type: MethodType,
  id?: string | null,
): Promise<PayingMethod> {
  const candidates = id
    ? [await readMethod(db, userId, id)]
    : await listMethods(db, userId);
  const ofType = candidates.filter(method => method.type === type);
  const method = ofType.find(({ isDefault }) => isDefault) ?? ofType.at(-1);
  if (method) return method;
  if (type === 'apple_pay' && !id) return applePay;
  throw new RefusalError(
    'invalid_request',
    `paymentMethodId: Expected a saved method of type ${type}`,
  );
}

async function makeDefault(
  tx: Db,
  { id, userId }: PaymentMethodRow,
): Promise<void> {
  await tx
    .update(paymentMethods)
    .set({ isDefault: false })
    .where(eq(paymentMethods.userId, userId));
  await tx
    .update(paymentMethods)
    .set({ isDefault: true })
    .where(eq(paymentMethods.id, id));
}

export const setDefaultMethod = (
  db: Db,
  userId: string,
  id: string,
): Promise<void> =>
  db.transaction(async tx => {
    await lockUser(tx, userId);
    await makeDefault(tx, await readMethod(tx, userId, id));
  });

/** When the default goes, the newest of the rest takes its place. */
export const removeMethod = (
  db: Db,
  userId: string,
  id: string,
): Promise<void> =>
  db.transaction(async tx => {
    await lockUser(tx, userId);
    const method = await readMethod(tx, userId, id);
    const isBacked = and(
      placedBy(userId),
      isActive,
      eq(orders.paymentMethodId, id),
    );
    if (await tx.$count(orders, isBacked))
      throw refusal('payment_method_in_use');
    await tx.delete(paymentMethods).where(eq(paymentMethods.id, id));
    await discardMethods(tx, [method]);
    const newest = (await listMethods(tx, userId)).at(-1);
    if (method.isDefault && newest) await makeDefault(tx, newest);
  });

export async function eraseMethods(tx: Db, userId: string): Promise<void> {
  await tx.delete(paymentSetups).where(eq(paymentSetups.userId, userId));
  const erased = await tx
    .delete(paymentMethods)
    .where(eq(paymentMethods.userId, userId))
    .returning();
  await discardMethods(tx, erased);
}

export const forgetAgainAfterS = 600;
const atOnce = new Date(0);

/** A job tells the processor, so removing a method works while that is down. */
export async function discardMethods(
  tx: Db,
  methods: { methodRef: string }[],
): Promise<void> {
  if (methods.length === 0) return;
  await tx
    .insert(discardedMethods)
    .values(methods.map(({ methodRef }) => ({ methodRef, dueAt: atOnce })))
    .onConflictDoNothing();
}

/** Passes over a method that a payment under way still needs. */
export async function forgetDiscardedMethods({
  db,
  clock,
  processor,
}: PaymentContext): Promise<void> {
  if (!processor) return;
  const { methodRef: ref, dueAt } = discardedMethods;
  const now = clock.now();
  const uses = db.select().from(payments).where(eq(payments.methodRef, ref));
  const taken = await db
    .update(discardedMethods)
    .set({ dueAt: addSeconds(now, forgetAgainAfterS) })
    .where(isAmongDue(db, { id: ref, dueAt }, now, notExists(uses)))
    .returning();
  await Promise.all(
    taken.map(async ({ methodRef }) => {
      await processor.forgetMethod(methodRef);
      await db.delete(discardedMethods).where(eq(ref, methodRef));
    }),
  );
}
