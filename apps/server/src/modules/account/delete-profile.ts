import { and, eq, exists, gt, inArray, or, sql } from 'drizzle-orm';
import { addSeconds } from '../../core/clock';
import type { Core } from '../../core/core';
import type { Db } from '../../core/db/database';
import {
  idempotencyKeys as keys,
  orders,
  photos,
  sessions,
  socketAttachments as attachments,
} from '../../core/db/schema';
import type { EraseUser } from '../../core/module';
import { changeUser, lockUser } from './users';

// The adapter clears its table twice a minute.
const newsLifetimeS = 600;

/** A reply kept for a customer may name the order's driver. */
async function eraseStoredReplies(tx: Db, userId: string): Promise<void> {
  const customers = tx
    .select({ id: orders.customerId })
    .from(orders)
    .where(eq(orders.driverId, userId));
  const namesDriver = sql`${keys.reply} ->> 'driverId' = ${userId}`;
  await tx.delete(keys).where(eq(keys.userId, userId));
  await tx
    .delete(keys)
    .where(and(inArray(keys.userId, customers), namesDriver));
}

/** Long news of the user's orders, left behind on its way between instances. */
async function eraseStoredNews(
  tx: Db,
  userId: string,
  now: Date,
): Promise<void> {
  const mentionedOrders = tx
    .select({ id: orders.id })
    .from(orders)
    .where(
      and(
        or(eq(orders.customerId, userId), eq(orders.driverId, userId)),
        gt(orders.endedAt, addSeconds(now, -newsLifetimeS)),
        sql`position(convert_to(${orders.id}::text, 'UTF8') in ${attachments.payload}) > 0`,
      ),
    );
  const namesUser = sql`position(convert_to(${userId}, 'UTF8') in ${attachments.payload}) > 0`;
  await tx.delete(attachments).where(or(namesUser, exists(mentionedOrders)));
}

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
