import { z } from 'zod';

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const unstorable = /[\0\ud800-\udfff]/u;

/** Text a user wrote, trimmed and fit to store. */
export const userText = (maxChars: number): z.ZodString =>
  z
    .string()
    .trim()
    .max(maxChars)
    .refine(
      text => !unstorable.test(text),
      'Contains a character that is not text',
    );

export const idSchema = z.guid();
export const instantSchema = z.iso.datetime();
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);
/** Whole minor units, such as cents. */
export const moneySchema = z.int().nonnegative();

export const byIdSchema = z.object({ id: idSchema });
export const doneSchema = z.object({ ok: z.literal(true) });

export const countries = ['FI', 'LT'] as const;
export const countrySchema = z.enum(countries);
export type Country = z.infer<typeof countrySchema>;
