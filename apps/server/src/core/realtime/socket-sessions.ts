import { sql } from 'drizzle-orm';
import type { Callers } from '../callers';
import { clientAddressOf } from '../client-address';
import type { Core } from '../core';
import { sessions } from '../db/schema';
import { createRateLimit } from '../rate-limits';
import { refusalFor } from '../refusal';
import { sessionRoom, userRoom, type UserSocket } from './realtime';

/** Lets in only sockets with a session, and puts each in its own user's room. */
export function admitSockets(core: Core, callers: Callers): void {
  const { settings, realtime, log } = core;
  const limitAddress = createRateLimit('requestsByAddress', settings);
  const limitUser = createRateLimit('connectionsByUser', settings);

  async function identify(socket: UserSocket): Promise<void> {
    await limitAddress(
      clientAddressOf(socket.request, settings.trustedProxies),
    );
    const token: unknown = socket.handshake.auth.token;
    socket.data = await callers.identify(
      typeof token === 'string' ? token : '',
    );
    await limitUser(socket.data.userId);
  }

  realtime.io.use((socket, next) => {
    identify(socket).then(
      () => next(),
      error => {
        const data = refusalFor(error, log);
        next(Object.assign(new Error(data.reason), { data }));
      },
    );
  });
  realtime.io.on('connection', socket =>
    socket.join([
      userRoom(socket.data.userId),
      sessionRoom(socket.data.sessionId),
    ]),
  );
}

/** Closes the sockets whose sign-out this instance never heard of. */
export async function dropSignedOutSockets({
  db,
  realtime,
}: Core): Promise<void> {
  const sockets = [...realtime.io.sockets.sockets.values()];
  const sessionIds = sockets.map(socket => socket.data.sessionId);
  const live = await db
    .select({ id: sessions.id })
    .from(sessions)
    .where(sql`${sessions.id} = any(${sql.param(sessionIds)})`);
  const liveIds = new Set(live.map(session => session.id));
  for (const socket of sockets) {
    if (!liveIds.has(socket.data.sessionId)) socket.disconnect(true);
  }
}
