import type { MethodType } from '@cargo-ride/contract';
import { and, eq, isNull } from 'drizzle-orm';
import type { Db } from '../../core/db/database';
import {
  orders,
  paymentMethods,
  paymentSetups,
  type PaymentMethodRow,
} from '../../core/db/schema';
import { applePayRef } from '../../core/payment-processor';
import { RefusalError } from '../../core/refusal';
import { lockUser } from '../account/users';
import { discardMethods } from './discarded-methods';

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
    await discardMethods(tx, [method]);
    const newest = (await listMethods(tx, userId)).at(-1);
    if (method.isDefault && newest) await makeDefault(tx, newest);
  });

export async function eraseMethods(tx: Db, userId: string): Promise<void> {
  await tx.delete(paymentSetups).where(eq(paymentSetups.userId, userId));
  await discardMethods(
    tx,
    await tx
      .delete(paymentMethods)
      .where(eq(paymentMethods.userId, userId))
      .returning(),
  );
}
