import type { Device } from '@cargo-ride/contract';
import { eq } from 'drizzle-orm';
import type { Caller } from '../../core/callers';
import type { Db } from '../../core/db/database';
import { devices, sessions } from '../../core/db/schema';
import { RefusalError } from '../../core/refusal';

/** Holds the session meanwhile, since a sign-out may be racing this call. */
export const registerDevice = (
  db: Db,
  { userId, sessionId }: Caller,
  device: Device,
): Promise<void> =>
  db.transaction(async tx => {
    const [session] = await tx
      .select()
      .from(sessions)
      .where(eq(sessions.id, sessionId))
      .for('key share');
    if (!session) {
      throw new RefusalError('unauthenticated', 'This sign-in has ended.');
    }
    await tx
      .insert(devices)
      .values({ ...device, userId, sessionId })
      .onConflictDoUpdate({ target: devices.sessionId, set: device });
  });
