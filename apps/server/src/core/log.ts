import { pino, type DestinationStream, type Logger } from 'pino';
import { driverErrorOf } from './db/errors';
import type { Settings } from './settings';

export type Log = Logger;

// A failed query's own message and fields quote its values, which are personal data.
function describeError(thrown: unknown): object {
  const { name, code, stack } = driverErrorOf(thrown);
  return { name, code, stack };
}

export const createLog = (
  level: Settings['logLevel'],
  destination?: DestinationStream,
): Log => pino({ level, serializers: { err: describeError } }, destination);
