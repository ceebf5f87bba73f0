import { get, unset } from 'es-toolkit/compat';
import type { z } from 'zod';
import { RefusalError } from './refusal';

const maxNesting = 16;

const nestsDeeperThan = (levels: number, value: unknown): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (levels === 0 ||
    Object.values(value).some(child => nestsDeeperThan(levels - 1, child)));

/** Many clients write an absent field as null, so a null that is refused counts as absent. */
function parseLeniently<Parsed>(schema: z.ZodType<Parsed>, input: unknown) {
  const asSent = schema.safeParse(input);
  const nulls =
    asSent.error?.issues.filter(({ path }) => get(input, path) === null) ?? [];
  for (const { path } of nulls) unset(input, path);
  return nulls.length > 0 ? schema.safeParse(input) : asSent;
}

const describeIssue = ({ path, message }: z.core.$ZodIssue): string =>
  path.length > 0 ? `${path.join('.')}: ${message}` : message;

/** Validates what a caller sent, or refuses it and names the fields at fault. */
export function parseInput<Parsed>(
  schema: z.ZodType<Parsed>,
  input: unknown,
): Parsed {
  if (nestsDeeperThan(maxNesting, input)) {
    throw new RefusalError(
      'invalid_request',
      `The JSON nests deeper than ${maxNesting} levels.`,
    );
  }
  const result = parseLeniently(schema, input);
  if (result.success) return result.data;
  const firstIssues = result.error.issues.slice(0, 5).map(describeIssue);
  throw new RefusalError('invalid_request', firstIssues.join('; '));
}
