import { DrizzleQueryError } from 'drizzle-orm';

interface DriverError extends Error {
  code?: string;
  severity?: string;
  constraint?: string;
}

/** The error itself, or the driver's when Drizzle has wrapped one. */
export function driverErrorOf(thrown: unknown): DriverError {
  const error = thrown instanceof DrizzleQueryError ? thrown.cause : thrown;
  return error instanceof Error ? error : new Error(String(error));
}

// SQLSTATEs for a lost connection, a shutdown, a demoted primary and a full disk; then the network's codes.
const awayCode =
  /^(08...|57P0.|25006|53100|ECONN.+|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)$/;
// pg gives these no code of their own.
const awayMessage =
  /^(connect |Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client .+ not queryable)/;

export function isDatabaseAway(error: unknown): boolean {
  const { code = '', severity, message } = driverErrorOf(error);
  const refusesConnection = severity === 'FATAL';
  return refusesConnection || awayCode.test(code) || awayMessage.test(message);
}
