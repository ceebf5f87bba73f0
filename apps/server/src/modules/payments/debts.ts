import { and, eq } from 'drizzle-orm';
import type { Db } from '../../core/db/database';
import { payments } from '../../core/db/schema';
import { isOwed } from './payment-views';

/** Frees the debts that an order's driver was to collect, for a later trip or a card. */
export async function leaveUncollected(tx: Db, orderId: string): Promise<void> {
  await tx
    .update(payments)
    .set({ collectedWith: null })
    .where(and(isOwed, eq(payments.collectedWith, orderId)));
}
