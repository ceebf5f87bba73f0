import {
  and,
  eq,
  getTableColumns,
  isNull,
  lt,
  notExists,
  sql,
} from 'drizzle-orm';
import { mapValues } from 'es-toolkit';
import { addSeconds } from '../../core/clock';
import { builtOnce } from '../../core/db/built-once';
import type { Db } from '../../core/db/database';
import { blockedPhones, quotes, users } from '../../core/db/schema';
import { RefusalError } from '../../core/refusal';
import { isBlockOf, refuseIfBlocked } from '../service/blocks';

export type StoredQuote = typeof quotes.$inferSelect;

/** So that a late order is told that its quote expired, not that there is none. */
export const keptAfterExpiryS = 600;

// One statement, whose lock keeps a quote from outliving a profile that is being deleted.
const insertion = builtOnce(db => {
  const given = mapValues(getTableColumns(quotes), (column, name) =>
    sql`${sql.param(sql.placeholder(name), column)}`.as(name),
  );
  const mayOrder = and(
    eq(users.id, sql.placeholder('userId')),
    isNull(users.deletedAt),
    notExists(db.select().from(blockedPhones).where(isBlockOf(users.phone))),
  );
  return db
    .insert(quotes)
    .select(db.select(given).from(users).where(mayOrder).for('share'))
    .returning({ id: quotes.id })
    .prepare('store_quote');
});

export async function storeQuote(db: Db, quote: StoredQuote): Promise<void> {
  const [stored] = await insertion(db).execute(quote);
  if (stored) return;
  await refuseIfBlocked(db, quote.userId);
  throw new RefusalError('unauthenticated', 'This profile was deleted.');
}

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
