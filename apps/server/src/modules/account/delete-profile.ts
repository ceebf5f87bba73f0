import { eq, sql } from 'drizzle-orm';
import type { Core } from '../../core/core';
import type { Db } from '../../core/db/database';
import {
  idempotencyKeys,
  photos,
  sessions,
  socketAttachments,
} from '../../core/db/schema';
import type { EraseUser } from '../../core/module';
import { changeUser, lockUser } from './users';

/** Replies kept for replay and news on its way between instances both quote orders. */
async function eraseStoredMessages(tx: Db, userId: string): Promise<void> {
  await tx.delete(idempotencyKeys).where(eq(idempotencyKeys.userId, userId));
  await tx
    .delete(socketAttachments)
    .where(
      sql`position(convert_to(${userId}, 'UTF8') in ${socketAttachments.payload}) > 0`,
    );
}

/** Erases the user from every module's tables at once, leaving a nameless row for accounting. */
export async function deleteProfile(
  core: Core,
  userId: string,
  erasers: EraseUser[],
): Promise<void> {
  const ended = await core.db.transaction(async tx => {
    await lockUser(tx, userId);
    for (const erase of erasers) await erase(tx, userId);
    await eraseStoredMessages(tx, userId);
    await tx.delete(photos).where(eq(photos.ownerId, userId));
    await changeUser(tx, userId, {
      phone: null,
      name: '',
      company: null,
      photoUrl: null,
      roles: [],
      deletedAt: core.clock.now(),
    });
    return tx.delete(sessions).where(eq(sessions.userId, userId)).returning();
  });
  core.realtime.announceSessionsEnded(ended.map(session => session.id));
  await core.wipeDeletedRows?.();
}
