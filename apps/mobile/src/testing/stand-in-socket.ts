import type {
  Acknowledgement,
  ClientEvent,
  Reason,
  ServerEvents,
} from '@cargo-ride/contract';
import { EventEmitter } from 'node:events';

interface Options {
  auth: (provide: (auth: { token: string }) => void) => void;
  autoConnect: boolean;
}

/** The part of a Socket.IO client that the app uses. */
class InMemorySocket extends EventEmitter {
  connected = false;
  id = 0;
  /** As in Socket.IO: whether it would reconnect by itself. */
  active = false;

  constructor(private readonly options: Options) {
    super();
  }

  connect() {
    if (this.connected) return;
    this.options.auth(({ token }) => {
      const reason = standInSocket.refuseHandshake(token);
      this.connected = this.active = !reason;
      this.id += 1;
      if (reason) this.emit('connect_error', new Error(reason));
      else this.emit('connect');
    });
  }

  disconnect(reason = 'io client disconnect') {
    const wasConnected = this.connected;
    this.connected = false;
    this.active = reason === 'transport close';
    if (wasConnected) this.emit('disconnect', reason);
  }

  onAny(listener: (event: string, payload: unknown) => void) {
    this.on('any', listener);
  }

  timeout() {
    return this;
  }

  async emitWithAck(event: ClientEvent, payload: unknown) {
    standInSocket.sent.push({ event, payload });
    return standInSocket.acknowledge(event, payload);
  }
}

let socket: InMemorySocket | undefined;

function inAct(change: () => unknown) {
  require('@testing-library/react-native').act(() => void change());
}

export function openStandInSocket(_url: string, options: Options) {
  const opened = (socket = new InMemorySocket(options));
  opened.active = options.autoConnect;
  void Promise.resolve().then(
    () => opened.active && inAct(() => opened.connect()),
  );
  return opened;
}

interface Script {
  sent: { event: ClientEvent; payload: unknown }[];
  acknowledge: (event: ClientEvent, payload: unknown) => Acknowledgement;
  refuseHandshake: (token: string) => Reason | undefined;
}

const freshScript = (): Script => ({
  sent: [],
  acknowledge: () => ({ ok: true }),
  refuseHandshake: () => undefined,
});

/** The server's end of the socket, for a test to script. */
export const standInSocket = {
  ...freshScript(),

  isConnected: () => socket?.connected ?? false,

  /** Lost while the link is down, as a real event is. */
  receive<Event extends keyof ServerEvents>(
    event: Event,
    ...payload: Parameters<ServerEvents[Event]>
  ) {
    inAct(() => socket?.connected && socket.emit('any', event, ...payload));
  },

  drop: (reason = 'transport close') => inAct(() => socket?.disconnect(reason)),

  restore: () => inAct(() => socket?.connect()),

  reset() {
    socket = undefined;
    Object.assign(standInSocket, freshScript());
  },
};
