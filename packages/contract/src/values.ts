import { z } from 'zod';
import { maxLength } from './limits';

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

// Line breaks, terminal escapes, and the marks that reorder the text around them.
const controls = /[\p{Cc}\u2028-\u202e\u2066-\u2069]/u;
const visible = /[^\s\p{Default_Ignorable_Code_Point}\p{M}\u2800]/u;

/** A name on one line. One with nothing to see is empty. */
export const nameText = userText(maxLength.name)
  .refine(text => !controls.test(text), 'Contains a control character')
  .overwrite(text => (visible.test(text) ? text : ''));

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
