import type { User } from '@cargo-ride/contract';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { Db } from '../../core/db/database';
import { onlyRow } from '../../core/db/rows';
import { users, type UserRow } from '../../core/db/schema';
import { RefusalError } from '../../core/refusal';

const isLiveUser = (userId: string): SQL | undefined =>
  and(eq(users.id, userId), isNull(users.deletedAt));

function refuseIfDeleted([user]: UserRow[]): UserRow {
  if (!user)
    throw new RefusalError('unauthenticated', 'This profile was deleted.');
  return user;
}

export const readUser = (db: Db, userId: string): Promise<UserRow> =>
  db.select().from(users).where(isLiveUser(userId)).then(refuseIfDeleted);

/** Makes one user's transactions take turns, so that none passes a limit or outlives a deletion. */
export const lockUser = (tx: Db, userId: string): Promise<UserRow> =>
  tx
    .select()
    .from(users)
    .where(isLiveUser(userId))
    .for('no key update')
    .then(refuseIfDeleted);

export const changeUser = (
  db: Db,
  userId: string,
  change: Partial<UserRow>,
): Promise<UserRow> =>
  db
    .update(users)
    .set(change)
    .where(isLiveUser(userId))
    .returning()
    .then(refuseIfDeleted);

export const findUser = (db: Db, phone: string): Promise<UserRow | undefined> =>
  db.query.users.findFirst({ where: eq(users.phone, phone) });

export const findOrCreateUser = (
  db: Db,
  newUser: typeof users.$inferInsert & { phone: string },
): Promise<UserRow> =>
  db
    .insert(users)
    .values(newUser)
    .onConflictDoUpdate({ target: users.phone, set: { phone: newUser.phone } })
    .returning()
    .then(onlyRow);

export const presentUser = (user: UserRow): User => ({
  ...pick(user, ['id', 'name', 'company', 'photoUrl', 'language', 'roles']),
  phone: user.phone ?? '',
  createdAt: user.createdAt.toISOString(),
});
