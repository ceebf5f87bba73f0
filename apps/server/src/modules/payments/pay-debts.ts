import type { DebtPayment } from '@cargo-ride/contract';
import { and, eq, isNull } from 'drizzle-orm';
import { payments } from '../../core/db/schema';
import { refusal } from '../../core/refusal';
import { lockUser } from '../account/users';
import type { OrderContext } from '../orders/context';
import { reviseOrder } from '../orders/order-store';
import { followUp } from '../orders/settlement';
import { debtsOf, type DebtRow } from './debts';
import { withHold } from './holds';
import { chooseMethod, type PayingMethod } from './payment-methods';
import { isOwed } from './payment-views';

/** A hold takes the debt's place on its order, and is captured like any other. If that fails, it is owed again. */
async function payDebt(
  context: OrderContext,
  userId: string,
  method: PayingMethod,
  { id, orderId, kind, amount, currency, owedSince, debtorHash }: DebtRow,
): Promise<void> {
  const { db, clock } = context;
  const heldFor = `${id} ${method.id ?? method.type}`;
  const paymentId = await withHold(
    context,
    { userId, method, amount, currency, heldFor },
    async (tx, claim) => {
      await lockUser(tx, userId);
      await reviseOrder(tx, orderId);
      const [replaced] = await tx
        .delete(payments)
        .where(and(eq(payments.id, id), isOwed, isNull(payments.collectedWith)))
        .returning({ id: payments.id });
      if (!replaced) return null;
      return claim({
        orderId,
        kind,
        owedSince,
        ...(debtorHash && { debtorHash, methodLabel: null }),
        goal: 'captured',
        dueAt: clock.now(),
      });
    },
  );
  if (!paymentId) return;
  await followUp(context, orderId);
  if (await db.$count(payments, and(eq(payments.id, paymentId), isOwed)))
    throw refusal('payment_declined');
}

/** Pays them one by one. A repeat pays only what is left. */
export async function payDebts(
  context: OrderContext,
  userId: string,
  { debtIds, paymentType, paymentMethodId }: DebtPayment,
): Promise<void> {
  const { db } = context;
  const method = await chooseMethod(db, userId, paymentType, paymentMethodId);
  const named = new Set(debtIds.map(id => id.toLowerCase()));
  for (const debt of await debtsOf(db, userId)) {
    if (named.has(debt.id) && debt.collectedWith === null)
      await payDebt(context, userId, method, debt);
  }
}
