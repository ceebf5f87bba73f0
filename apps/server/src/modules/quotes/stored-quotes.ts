import { and, eq, lt } from 'drizzle-orm';
import { addSeconds } from '../../core/clock';
import type { Db } from '../../core/db/database';
import { onlyRow } from '../../core/db/rows';
import { quotes } from '../../core/db/schema';
import { RefusalError } from '../../core/refusal';
import { lockUser } from '../account/users';

export type StoredQuote = typeof quotes.$inferSelect;

/** So that a late order is told that its quote expired, not that there is none. */
export const keptAfterExpiryS = 600;

/** Returns its id. */
export const storeQuote = (db: Db, quote: Omit<StoredQuote, 'id'>): Promise<string> =>
  db.transaction(async tx => {
    await lockUser(tx, quote.userId);
    const stored = tx.insert(quotes).values(quote).returning({ id: quotes.id });
    return onlyRow(await stored).id;
  });

/** The user's own quote, expired or not. */
export async function readQuote(
  db: Db,
  userId: string,
  quoteId: string,
): Promise<StoredQuote> {
  const [quote] = await db
    .select()
    .from(quotes)
    .where(and(eq(quotes.id, quoteId), eq(quotes.userId, userId)));
  if (!quote) throw new RefusalError('not_found', 'There is no such quote.');
  return quote;
}

/** Used quotes go too, since an order keeps its own copy. */
export async function deleteExpiredQuotes(db: Db, now: Date): Promise<void> {
  await db
    .delete(quotes)
    .where(lt(quotes.expiresAt, addSeconds(now, -keptAfterExpiryS)));
}

export async function deleteQuotesOf(db: Db, userId: string): Promise<void> {
  await db.delete(quotes).where(eq(quotes.userId, userId));
}
