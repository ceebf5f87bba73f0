import { get, unset } from 'es-toolkit/compat';
import { z } from 'zod';
import { RefusalError } from './refusal';

const maxNesting = 16;

const nestsDeeperThan = (levels: number, value: unknown): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (levels === 0 ||
    Object.values(value).some(child => nestsDeeperThan(levels - 1, child)));

/**
 * The schema for JSON as callers send it. Many write an absent field as null,
 * so a null that is refused counts as absent.
 */
export const asSent = <Parsed>(schema: z.ZodType<Parsed>): z.ZodType<Parsed> =>
  z.preprocess((input, context) => {
    if (nestsDeeperThan(maxNesting, input)) {
      context.addIssue(`The JSON nests deeper than ${maxNesting} levels.`);
      return z.NEVER;
    }
    for (const { path } of schema.safeParse(input).error?.issues ?? []) {
      if (get(input, path) === null) unset(input, path);
    }
    return input;
  }, schema);

const describeIssue = ({ path, message }: z.core.$ZodIssue): string =>
  path.length > 0 ? `${path.join('.')}: ${message}` : message;

/** Names the first fields at fault. */
export const invalidInput = ({ issues }: z.ZodError): RefusalError =>
  new RefusalError(
    'invalid_request',
    issues.slice(0, 5).map(describeIssue).join('; '),
  );
