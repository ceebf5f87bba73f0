import { and, eq, exists, gt, inArray, or, sql } from 'drizzle-orm';
import { addSeconds } from '../../core/clock';
import type { Db } from '../../core/db/database';
import {
  idempotencyKeys as keys,
  orders,
  socketAttachments as attachments,
} from '../../core/db/schema';

// The adapter clears its table twice a minute.
const newsLifetimeS = 600;

/** A reply kept for a customer may name the order's driver. */
export async function eraseStoredReplies(
  tx: Db,
  userId: string,
): Promise<void> {
  const customers = tx
    .select({ id: orders.customerId })
    .from(orders)
    .where(eq(orders.driverId, userId));
  await tx.delete(keys).where(eq(keys.userId, userId));
  await tx
    .delete(keys)
    .where(
      and(
        inArray(keys.userId, customers),
        sql`${keys.reply} ->> 'driverId' = ${userId}`,
      ),
    );
}

/** Long news of the user's orders, left behind on its way between instances. */
export async function eraseStoredNews(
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
