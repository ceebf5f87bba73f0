import type { NewPaymentMethod } from '@cargo-ride/contract';
import { and, eq, isNull } from 'drizzle-orm';
import type { Db } from '../../core/db/database';
import { onlyRow } from '../../core/db/rows';
import {
  orders,
  paymentMethods,
  type PaymentMethodRow,
} from '../../core/db/schema';
import { RefusalError } from '../../core/refusal';
import { lockUser } from '../account/users';
import {
  inTime,
  processorFor,
  refusePayment,
  type PaymentContext,
} from './processor-calls';

export const maxPaymentMethods = 20;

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
  if (!method)
    throw new RefusalError('not_found', 'There is no such payment method.');
  return method;
}

export async function addMethod(
  context: PaymentContext,
  {
    id,
    userId,
    type,
    token,
  }: NewPaymentMethod & { id: string; userId: string },
): Promise<PaymentMethodRow> {
  const processor = processorFor(context, type);
  const saved = await inTime(processor.saveMethod({ type, token })).catch(
    error => refusePayment(context, error),
  );

  return context.db.transaction(async tx => {
    await lockUser(tx, userId);
    const methods = await listMethods(tx, userId);
    const addedBefore = methods.find(method => method.id === id);
    if (addedBefore) return addedBefore;
    if (methods.length >= maxPaymentMethods) {
      throw new RefusalError(
        'too_many_payment_methods',
        `At most ${maxPaymentMethods} payment methods can be saved. Remove one first.`,
      );
    }
    return tx
      .insert(paymentMethods)
      .values({ ...saved, id, userId, type, isDefault: methods.length === 0 })
      .returning()
      .then(onlyRow);
  });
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
    const backedOrders = await tx.$count(
      orders,
      and(
        eq(orders.customerId, userId),
        eq(orders.paymentMethodId, id),
        isNull(orders.endedAt),
      ),
    );
    if (backedOrders > 0) {
      throw new RefusalError(
        'payment_method_in_use',
        'This method pays for an active order. Remove it once that ends.',
      );
    }
    await tx.delete(paymentMethods).where(eq(paymentMethods.id, id));
    const newest = (await listMethods(tx, userId)).at(-1);
    if (method.isDefault && newest) await makeDefault(tx, newest);
  });
