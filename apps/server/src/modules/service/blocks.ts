import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { builtOnce } from '../../core/db/built-once';
import type { Db } from '../../core/db/database';
import { blockedPhones, users } from '../../core/db/schema';
import { refusal } from '../../core/refusal';

const hashOf = (phone: string | SQLWrapper): SQL =>
  sql`sha256(convert_to(${phone}, 'UTF8'))`;

export const isBlockOf = (phone: string | SQLWrapper): SQL =>
  eq(blockedPhones.phoneHash, hashOf(phone));

export async function blockPhone(
  { db, clock }: Core,
  phone: string,
): Promise<void> {
  await db
    .insert(blockedPhones)
    .values({ phoneHash: hashOf(phone), blockedAt: clock.now() })
    .onConflictDoNothing();
}

export async function unblockPhone(db: Db, phone: string): Promise<void> {
  const lifted = await db
    .delete(blockedPhones)
    .where(isBlockOf(phone))
    .returning();
  if (lifted.length === 0) throw new Error(`${phone} is not blocked.`);
}

export const blockedSince = async (
  db: Db,
  phone: string,
): Promise<Date | undefined> =>
  (await db.select().from(blockedPhones).where(isBlockOf(phone)))[0]?.blockedAt;

const blockOfUser = builtOnce(db =>
  db
    .select({ since: blockedPhones.blockedAt })
    .from(users)
    .innerJoin(blockedPhones, isBlockOf(users.phone))
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('block_of_user'),
);

export async function refuseIfBlocked(db: Db, userId: string): Promise<void> {
  const [block] = await blockOfUser(db).execute({ userId });
  if (block) throw refusal('account_blocked');
}
