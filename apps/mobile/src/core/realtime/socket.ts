import type {
  ClientEvent,
  ClientPayload,
  ServerEvents,
} from '@cargo-ride/contract';
import { useEffect, useEffectEvent } from 'react';
import { ApiError } from '../api/api-error';
import { observable, useObservable } from '../observable';
import { activeSession } from '../session/session';
import { openConnection, type AppSocket } from './connection';

const acknowledgementTimeoutMs = 8_000;

type ServerEvent = keyof ServerEvents;
type ServerPayload<Event extends ServerEvent> = Parameters<
  ServerEvents[Event]
>[0];

const connected = observable<AppSocket | null>(null);
const listeners = new Set<(event: ServerEvent, payload: unknown) => void>();

/** Holds the signed-in user's socket open while the caller is mounted. */
export function useSocketConnection(): void {
  useEffect(() => {
    const session = activeSession();
    if (!session) return;

    const { socket, close } = openConnection(session);
    socket.on('connect', () => connected.set(socket));
    socket.on('disconnect', () => connected.set(null));
    socket.onAny((event: ServerEvent, payload: unknown) =>
      listeners.forEach(listener => listener(event, payload)),
    );
    return close;
  }, []);
}

export const useIsSocketConnected = (): boolean =>
  useObservable(connected) !== null;

/** Runs on every connection, since events sent in between were missed. */
export function useOnSocketConnect(handler: () => void): void {
  const onChange = useEffectEvent((socket: AppSocket | null) => {
    if (socket) handler();
  });
  useEffect(() => connected.subscribe(socket => onChange(socket)), []);
}

export function useServerEvent<Event extends ServerEvent>(
  event: Event,
  handler: (payload: ServerPayload<Event>) => void,
): void {
  const onEvent = useEffectEvent(handler);
  useEffect(() => {
    const listener = (received: ServerEvent, payload: unknown): void => {
      if (received === event) onEvent(payload as ServerPayload<Event>);
    };
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, [event]);
}

/**
 * Resolves once the server has taken the event, and rejects with an
 * `ApiError`. Nothing is buffered: a position sent late would be a wrong one.
 */
export async function sendEvent<Event extends ClientEvent>(
  event: Event,
  payload: ClientPayload<Event>,
): Promise<void> {
  const reply = await connected
    .get()
    ?.timeout(acknowledgementTimeoutMs)
    .emitWithAck<ClientEvent>(event, payload)
    .catch(() => undefined);
  if (!reply?.ok) throw new ApiError(reply);
}
