import {
  idSchema,
  maxLength,
  nameText,
  phoneSchema,
} from '@cargo-ride/contract';
import { Argument, InvalidArgumentError } from 'commander';
import { z } from 'zod';
import type { Day } from '../modules/back-office/city-days';

export type Parser<Value> = (typed: string) => Value;

/** A parser for Commander that says what it expected. */
export const parserOf =
  <Value>(schema: z.ZodType<Value>, expected: string): Parser<Value> =>
  typed => {
    const result = schema.safeParse(typed);
    if (!result.success)
      throw new InvalidArgumentError(`Expected ${expected}.`);
    return result.data;
  };

// Digits only, so that "3.00" is refused and not read as 3 cents.
export const wholeNumber = (
  min: number,
  max: number,
  expected: string,
): Parser<number> =>
  parserOf(
    z
      .string()
      .regex(/^\d+$/)
      .transform(Number)
      .pipe(z.number().min(min).max(max)),
    expected,
  );

export const parsePhone = parserOf(phoneSchema, 'a phone number');
export const parseName = parserOf(
  nameText.refine(name => name !== ''),
  `1 to ${maxLength.name} characters on one line`,
);

const finnishDate = /^(\d\d?)\.(\d\d?)\.(\d{4})$/;
const toIsoDate = (typed: string): string =>
  typed.replace(finnishDate, (_, day: string, month: string, year: string) =>
    [year, month.padStart(2, '0'), day.padStart(2, '0')].join('-'),
  );

export const parseDay = parserOf<Day>(
  z.union([
    z.literal('today').transform(() => 0),
    z.literal('yesterday').transform(() => -1),
    z.string().transform(toIsoDate).pipe(z.iso.date().regex(/^2/)),
  ]),
  'a date such as 2027-01-31, today or yesterday',
);

const orderNumberSchema = z
  .string()
  .regex(/^#?\d{1,15}$/)
  .transform(typed => Number(typed.replace('#', '')));

export const orderArgument = (): Argument =>
  new Argument('<order>', "the order's number, or its id").argParser(
    parserOf(z.union([orderNumberSchema, idSchema]), 'a number or a whole id'),
  );
