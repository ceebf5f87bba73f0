import {
  clientEventSchemas,
  type Acknowledgement,
  type ClientEvent,
  type ClientPayload,
} from '@cargo-ride/contract';
import { mapValues } from 'es-toolkit';
import type { z } from 'zod';
import type { Core } from '../core';
import { asSent, invalidInput } from '../input';
import { createRateLimit } from '../rate-limits';
import { noSuch, refusalFor } from '../refusal';

export type EventHandlers = {
  [Event in ClientEvent]?: (
    userId: string,
    payload: ClientPayload<Event>,
  ) => Promise<unknown>;
};

const schemas = mapValues(clientEventSchemas, asSent<unknown>) as {
  [Event in ClientEvent]: z.ZodType<ClientPayload<Event>>;
};

const isClientEvent = (name: string): name is ClientEvent =>
  Object.hasOwn(schemas, name);

async function handleEvent<Event extends ClientEvent>(
  handlers: EventHandlers,
  userId: string,
  event: Event,
  input: unknown,
): Promise<void> {
  const { data, error } = schemas[event].safeParse(input);
  if (error) throw invalidInput(error);
  await handlers[event]?.(userId, data);
}

/** Validates, handles and acknowledges each socket's events, in the order sent. */
export function serveSocketEvents(core: Core, handlers: EventHandlers): void {
  const limitRate = createRateLimit('eventsByUser', core.settings);

  core.realtime.io.on('connection', socket => {
    const { userId } = socket.data;
    let earlierEvents: Promise<unknown> = Promise.resolve();

    async function answer(
      name: string,
      input: unknown,
    ): Promise<Acknowledgement> {
      await limitRate(userId);
      if (!isClientEvent(name)) throw noSuch('event');
      const turn = earlierEvents.then(() =>
        handleEvent(handlers, userId, name, input),
      );
      earlierEvents = turn.catch(() => {});
      await turn;
      return { ok: true };
    }

    socket.onAny((name: string, ...args: unknown[]) => {
      const acknowledge = args.find(arg => typeof arg === 'function');
      core.background.track(
        answer(name, args[0])
          .catch(error => ({ ok: false, ...refusalFor(error, core.log) }))
          .then(reply => acknowledge?.(reply)),
      );
    });
  });
}
