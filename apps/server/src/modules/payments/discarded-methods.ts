import { eq, notExists } from 'drizzle-orm';
import { addSeconds } from '../../core/clock';
import type { Db } from '../../core/db/database';
import { discardedMethods, payments } from '../../core/db/schema';
import { isAmongDue } from './due-rows';
import type { PaymentContext } from './processor-calls';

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
