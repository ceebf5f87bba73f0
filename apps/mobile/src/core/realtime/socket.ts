import type {
  ClientEvent,
  ClientPayload,
  ServerEvents,
} from '@cargo-ride/contract';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ApiError } from '../api/api-error';
import { activeSession } from '../session/session';
import { sessionSlice } from '../session/session.slice';
import { openConnection, type Connection } from './connection';

interface Events extends ServerEvents {
  connect: () => void;
}
type Payload<Event extends keyof Events> = Parameters<Events[Event]>[0];

const { actions, selectors } = sessionSlice;

let connection: Connection | undefined;
const listeners = new Set<(event: keyof Events, payload?: unknown) => void>();

function tell(event: keyof Events, payload?: unknown): void {
  listeners.forEach(listener => listener(event, payload));
}

/** Holds the signed-in user's socket open while the caller is mounted. */
export function useSocketConnection(): void {
  const dispatch = useDispatch();
  useEffect(() => {
    const session = activeSession();
    if (!session) return;
    const { socket, close } = (connection = openConnection(session));
    socket.on('connect', () => {
      dispatch(actions.linkChanged(true));
      tell('connect');
    });
    socket.on('disconnect', () => dispatch(actions.linkChanged(false)));
    socket.onAny(tell);
    return close;
  }, [dispatch]);
}

export const useIsLive = (): boolean => useSelector(selectors.isLive);

export function useServerEvent<Event extends keyof Events>(
  event: Event,
  handler: (payload: Payload<Event>) => void,
): void {
  const onEvent = useEffectEvent(handler);
  useEffect(() => {
    const listener = (received: keyof Events, payload: unknown): void => {
      if (received === event) onEvent(payload as Payload<Event>);
    };
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, [event]);
}

/** Runs on every connection, since events sent in between were missed. */
export const useOnSocketConnect = (handler: () => void): void =>
  useServerEvent('connect', handler);

/**
 * Resolves once the server has taken the event, and rejects with an
 * `ApiError`. Nothing is buffered: a position sent late would be a wrong one.
 */
export async function sendEvent<Event extends ClientEvent>(
  event: Event,
  payload: ClientPayload<Event>,
): Promise<void> {
  const reply = await connection?.send(event, payload);
  if (!reply?.ok) throw new ApiError(reply);
}
