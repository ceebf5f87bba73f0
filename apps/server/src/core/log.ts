import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';
import { driverErrorOf } from './db/errors';
import type { Settings } from './settings';

export type Log = Logger;

// From the first quotation mark to the last, since a value may hold its own.
const quotation = /".*"/s;

/**
 * Errors carry users' values in their other fields, and quote them in their
 * messages. A query's text has only placeholders.
 */
function describeError(thrown: unknown): object {
  const { name, code, constraint, message, stack = '' } = driverErrorOf(thrown);
  return {
    name,
    code,
    constraint,
    message: message.replace(quotation, '"…"'),
    query: thrown instanceof DrizzleQueryError ? thrown.query : undefined,
    stack: stack.replace(message, '').match(/(?<=^ +)at .+/gm),
  };
}

const maxUnwrittenBytes = 8 * 2 ** 20;

/** Drops lines that nobody reads. Pino's own stream would wait forever on a full disk. */
const standardOutput: DestinationStream = {
  write: line =>
    process.stdout.writableLength < maxUnwrittenBytes &&
    process.stdout.write(line),
};

export const createLog = (
  level: Settings['logLevel'],
  destination = standardOutput,
): Log => pino({ level, serializers: { err: describeError } }, destination);
