import { and, arrayContains, eq, gt } from 'drizzle-orm';
import { addSeconds } from '../../core/clock';
import type { Core } from '../../core/core';
import { reviewCodes, users } from '../../core/db/schema';
import { hashCode } from './stored-codes';

export const maxReviewDays = 30;

const isDriver = async ({ db }: Core, phone: string): Promise<boolean> =>
  (await db.$count(
    users,
    and(eq(users.phone, phone), arrayContains(users.roles, ['driver'])),
  )) > 0;

export async function removeReviewCode({ db }: Core): Promise<void> {
  await db.delete(reviewCodes);
}

/** Lets one customer number sign in without a text, and returns until when. */
export async function setReviewCode(
  core: Core,
  { phone, code, days }: { phone: string; code: string; days: number },
): Promise<Date> {
  if (await isDriver(core, phone))
    throw new Error("That is a driver's number. Choose a customer's.");
  const expiresAt = addSeconds(core.clock.now(), days * 24 * 3600);
  await removeReviewCode(core);
  await core.db
    .insert(reviewCodes)
    .values({ phone, expiresAt, ...(await hashCode(code)) });
  return expiresAt;
}

export async function findReviewCode(
  core: Core,
  phone: string,
): Promise<typeof reviewCodes.$inferSelect | undefined> {
  const found = await core.db.query.reviewCodes.findFirst({
    where: and(
      eq(reviewCodes.phone, phone),
      gt(reviewCodes.expiresAt, core.clock.now()),
    ),
  });
  // The number may have been approved as a driver since.
  return found && !(await isDriver(core, phone)) ? found : undefined;
}
