import { eq } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { photos, sessions } from '../../core/db/schema';
import type { EraseUser } from '../../core/module';
import { eraseStoredNews, eraseStoredReplies } from './stored-messages';
import { changeUser, lockUser } from './users';

/** Erases the user from every module's tables at once, leaving a nameless row for accounting. */
export async function deleteProfile(
  core: Core,
  userId: string,
  erasers: EraseUser[],
): Promise<void> {
  const now = core.clock.now();
  const ended = await core.db.transaction(async tx => {
    await lockUser(tx, userId);
    for (const erase of erasers) await erase(tx, userId);
    await eraseStoredReplies(tx, userId);
    await eraseStoredNews(tx, userId, now);
    await tx.delete(photos).where(eq(photos.ownerId, userId));
    await changeUser(tx, userId, {
      phone: null,
      name: '',
      company: null,
      photoUrl: null,
      roles: [],
      deletedAt: now,
    });
    return tx.delete(sessions).where(eq(sessions.userId, userId)).returning();
  });
  core.realtime.announceSessionsEnded(ended.map(session => session.id));
  await core.wipeDeletedRows?.();
}
