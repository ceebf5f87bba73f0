import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import {
  statusOfReason,
  type ClientEvent,
  type ClientPayload,
  type Reason,
} from '@cargo-ride/contract';
import pTimeout from 'p-timeout';
import {
  apiClient,
  type ApiClient,
  type TestSocket,
} from '../../../testing/api-client';
import type { Chance } from './chance';
import type { Cluster } from './cluster';

const patienceMs = 180_000;

/** Sends each call to any instance, again and again until one gives a final answer. */
export function stubbornClient(
  cluster: Cluster,
  chance: Chance,
  token: string,
) {
  const sockets = new Map<string, Promise<TestSocket>>();

  const news = new EventEmitter().setMaxListeners(0);

  /** An instance that dies during the handshake neither accepts nor refuses. */
  const connect = (url: string) =>
    pTimeout(apiClient(url, token).connect(), { milliseconds: 5000 }).then(
      socket => socket.on('offer', () => news.emit('offer')),
    );

  async function insist<Reply>(attempt: (url: string) => Promise<Reply>) {
    const deadline = Date.now() + patienceMs;
    for (;;) {
      const url = chance.oneOf(cluster.urls());
      try {
        if (!url) throw new Error('No instance is up');
        return await attempt(url);
      } catch (error) {
        const { reason } = error as { reason?: Reason };
        const isFinal = reason && statusOfReason[reason] !== 503;
        if (isFinal || Date.now() > deadline) throw error;
        await setTimeout(100);
      }
    }
  }

  const call: ApiClient['call'] = (...request) =>
    insist(url => apiClient(url, token).call(...request));

  const emit = <Event extends ClientEvent>(
    event: Event,
    payload: ClientPayload<Event>,
  ) =>
    insist(async url => {
      if (!sockets.has(url)) sockets.set(url, connect(url));
      const reply = await sockets
        .get(url)!
        .then(socket =>
          socket
            .timeout(10_000)
            .emitWithAck(event as ClientEvent, payload as never),
        )
        .catch(error => {
          sockets.delete(url);
          throw error;
        });
      if (!reply.ok) throw Object.assign(new Error(), reply);
      return reply;
    });

  return { call, emit, nextOffer: () => once(news, 'offer') };
}
export type StubbornClient = ReturnType<typeof stubbornClient>;

/** For `catch`: these refusals are fair outcomes of a race, and any other fails the trial. */
export const allowing =
  (...reasons: Reason[]) =>
  (error: { reason: Reason }) => {
    if (!reasons.includes(error.reason)) throw error;
    return null;
  };
