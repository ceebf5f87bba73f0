import type { ClientEvent, ServerEvents } from '@cargo-ride/contract';
import { Server, type Socket } from 'socket.io';
import type { Log } from '../log';
import { linkInstances } from './instance-link';

type UncheckedEvents = Record<ClientEvent, (...args: unknown[]) => void>;
interface InstanceEvents {
  'sessions:ended': () => void;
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
  onSessionsEnded(listener: () => void): void;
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
  const listeners: (() => void)[] = [];
  const tellListeners = () => listeners.forEach(listener => listener());
  io.on('sessions:ended', tellListeners);

  return {
    io,
    emitTo(userId, event, ...payload) {
      io.to(userRoom(userId)).emit<keyof ServerEvents>(event, ...payload);
    },
    announceSessionsEnded(sessionIds) {
      // To Socket.IO, no rooms means everyone.
      if (sessionIds.length === 0) return;
      const rooms = sessionIds.map(sessionRoom);
      tellListeners();
      io.local.in(rooms).disconnectSockets(true);
      if (!unlink) return;
      io.serverSideEmit('sessions:ended');
      io.in(rooms).disconnectSockets(true);
    },
    onSessionsEnded: listener => listeners.push(listener),
    close: async () => unlink?.(),
  };
}
