import {
  idSchema,
  maxLength,
  phoneSchema,
  userText,
} from '@cargo-ride/contract';
import { Argument, InvalidArgumentError } from 'commander';
import { z } from 'zod';

/** A parser for Commander that says what it expected. */
export const parserOf =
  <Value>(schema: z.ZodType<Value>, expected: string) =>
  (typed: string): Value => {
    const result = schema.safeParse(typed);
    if (!result.success)
      throw new InvalidArgumentError(`Expected ${expected}.`);
    return result.data;
  };

export const parseId = parserOf(idSchema, 'a whole id');
export const parsePhone = parserOf(phoneSchema, 'a phone number');
export const parseName = parserOf(
  userText(maxLength.name).min(1),
  `1 to ${maxLength.name} characters`,
);

const orderNumberSchema = z
  .string()
  .regex(/^#?\d{1,15}$/)
  .transform(typed => Number(typed.replace('#', '')));

export const orderArgument = (): Argument =>
  new Argument('<order>', "the order's number, or its id").argParser(
    parserOf(z.union([orderNumberSchema, idSchema]), 'a number or a whole id'),
  );
