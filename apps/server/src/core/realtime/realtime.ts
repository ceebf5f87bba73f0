import type { ClientEvent, ServerEvents } from '@cargo-ride/contract';
import { Server, type Socket } from 'socket.io';
import type { Log } from '../log';
import { linkInstances } from './instance-link';

type UncheckedEvents = Record<ClientEvent, (...args: unknown[]) => void>;
interface InstanceEvents {
  /** As JSON, since the adapter would turn a long message's `undefined`s into nulls. */
  news: (userId: string, event: keyof ServerEvents, payload: string) => void;
  'sessions:ended': (sessionIds: string[]) => void;
}
interface SocketData {
  userId: string;
  sessionId: string;
}
export type UserSocket = Socket<
  UncheckedEvents,
  ServerEvents,
  InstanceEvents,
  SocketData
>;

/** News for users' sockets, on whichever instance they are. */
export interface Realtime {
  io: Server<UncheckedEvents, ServerEvents, InstanceEvents, SocketData>;
  emitTo<Event extends keyof ServerEvents>(
    userId: string,
    event: Event,
    ...payload: Parameters<ServerEvents[Event]>
  ): void;
  /** Closes the sessions' sockets, and tells each instance's listeners. */
  announceSessionsEnded(sessionIds: string[]): void;
  onSessionsEnded(listener: InstanceEvents['sessions:ended']): void;
  close(): Promise<void>;
}

export const userRoom = (userId: string): string => `user:${userId}`;
export const sessionRoom = (sessionId: string): string =>
  `session:${sessionId}`;

const maxEventBytes = 64 * 1024;

export async function openRealtime(
  databaseUrl: string | undefined,
  log: Log,
): Promise<Realtime> {
  const io: Realtime['io'] = new Server({
    serveClient: false,
    maxHttpBufferSize: maxEventBytes,
  });
  const unlink = databaseUrl ? await linkInstances(io, databaseUrl, log) : null;
  const listeners: InstanceEvents['sessions:ended'][] = [];

  const emitHere: Realtime['emitTo'] = (userId, event, ...payload) =>
    io.local.to(userRoom(userId)).emit<keyof ServerEvents>(event, ...payload);

  function endSessionsHere(sessionIds: string[]): void {
    for (const listener of listeners) listener(sessionIds);
    for (const id of sessionIds) {
      io.local.in(sessionRoom(id)).disconnectSockets(true);
    }
  }

  io.on('news', (userId, event, payload) =>
    emitHere(userId, event, ...JSON.parse(payload)),
  );
  io.on('sessions:ended', endSessionsHere);

  // The adapter's own broadcast would make this instance's sockets wait for the database.
  return {
    io,
    emitTo(userId, event, ...payload) {
      emitHere(userId, event, ...payload);
      if (unlink)
        io.serverSideEmit('news', userId, event, JSON.stringify(payload));
    },
    announceSessionsEnded(sessionIds) {
      endSessionsHere(sessionIds);
      if (unlink) io.serverSideEmit('sessions:ended', sessionIds);
    },
    onSessionsEnded: listener => listeners.push(listener),
    close: async () => unlink?.(),
  };
}
