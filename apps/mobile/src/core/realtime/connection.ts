import type {
  Acknowledgement,
  ClientEvent,
  ServerEvents,
} from '@cargo-ride/contract';
import { io, type Socket } from 'socket.io-client';
import { serverUrl } from '../api/server-url';
import { watchNetworkSwitch } from '../device/connectivity';
import { isOnline, onOnlineChange } from '../network';
import type { ActiveSession } from '../session/session';
import { renewTokens } from '../session/session-token';

const firstDelayMs = 500;
const longestDelayMs = 10_000;
const acknowledgementTimeoutMs = 8_000;

type Acknowledged = (
  payload: unknown,
  acknowledge: (reply: Acknowledgement) => void,
) => void;
type AppSocket = Socket<ServerEvents, Record<ClientEvent, Acknowledged>>;

export interface Connection {
  socket: AppSocket;
  /** Resolves to nothing if the server does not answer. */
  send: (
    event: ClientEvent,
    payload: unknown,
  ) => Promise<Acknowledgement | undefined>;
  close: () => void;
}

/**
 * A socket that keeps coming back until it is closed. Socket.IO mends a lost
 * link by itself, but gives up once the server has refused or dropped it.
 */
export function openConnection(session: ActiveSession): Connection {
  const socket: AppSocket = io(serverUrl(), {
    auth: provide => provide({ token: session.credentials.sessionToken }),
    transports: ['websocket'],
    forceNew: true,
    autoConnect: isOnline(),
    reconnectionDelay: firstDelayMs,
    reconnectionDelayMax: longestDelayMs,
  });
  let isClosed = false;
  let refusals = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function connectLater(): void {
    if (isClosed) return;
    const delayMs = Math.min(firstDelayMs * 2 ** refusals, longestDelayMs);
    refusals += 1;
    clearTimeout(timer);
    timer = setTimeout(() => socket.connect(), delayMs);
  }

  socket.on('connect', () => {
    refusals = 0;
  });
  socket.on('connect_error', ({ message }) => {
    if (message === 'unauthenticated') {
      renewTokens(session).then(connectLater, connectLater);
    } else if (!socket.active) {
      connectLater();
    }
  });
  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') connectLater();
  });
  // The phone knows of a lost network long before a heartbeat is missed.
  const stopFollowingNetwork = onOnlineChange(online =>
    online ? socket.connect() : socket.disconnect(),
  );

  // A dead link looks open until its heartbeat is missed, two offers later.
  function replaceLink(): void {
    if (!socket.connected) return;
    socket.disconnect();
    socket.connect();
  }
  const stopWatchingSwitches = watchNetworkSwitch(replaceLink);

  return {
    socket,
    async send(event, payload) {
      if (!socket.connected) return;
      const linkId = socket.id;
      return socket
        .timeout(acknowledgementTimeoutMs)
        .emitWithAck(event, payload)
        .catch(() => {
          if (socket.id === linkId) replaceLink();
          return undefined;
        });
    },
    close() {
      isClosed = true;
      clearTimeout(timer);
      stopFollowingNetwork();
      stopWatchingSwitches();
      socket.disconnect();
    },
  };
}
