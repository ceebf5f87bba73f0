import { DrizzleQueryError } from 'drizzle-orm';

interface DriverError extends Error {
  code?: string;
  constraint?: string;
}

/** The error itself, or the driver's when Drizzle has wrapped one. */
export function driverErrorOf(thrown: unknown): DriverError {
  const error = thrown instanceof DrizzleQueryError ? thrown.cause : thrown;
  return error instanceof Error ? error : new Error(String(error));
}

export function isUniqueViolation(error: unknown, index?: string): boolean {
  const { code, constraint } = driverErrorOf(error);
  return code === '23505' && (!index || constraint === index);
}

// SQLSTATEs for a lost connection, a shutdown and too many clients; then the network's codes.
const awayCode =
  /^(08...|57P0.|53300|ECONN.+|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)$/;
// pg gives these no code of their own.
const awayMessage =
  /^(connect |Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client .+ not queryable)/;

export function isDatabaseAway(error: unknown): boolean {
  const { code = '', message } = driverErrorOf(error);
  return awayCode.test(code) || awayMessage.test(message);
}
