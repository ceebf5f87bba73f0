import { z } from 'zod';
import { nearSchema } from './geometry';
import { maxLength } from './limits';
import { placeSchema } from './places';

/** `sure` alone decides whether the user is asked. The rest, with the place's `precision`, say why. */
export const verdictSchema = z.object({
  sure: z.boolean(),
  /** The text fits another door just as well. */
  tied: z.boolean().optional(),
  /** Typed words or a postcode that do not fit it, and may name a place that the map lacks. */
  ignored: z.string().optional(),
  /** A typed name or number that the map lacks, of which this is a guess: "Meklininkatu", "62". */
  guessed: z.string().optional(),
  /** No town was typed, and this one is far from `near`, where the map may lack a street of that name. */
  farOff: z.boolean().optional(),
});
export type Verdict = z.infer<typeof verdictSchema>;

/** A place as a row of search results. */
export const suggestionSchema = placeSchema.extend({
  /** Unique in its list, and the same from one keystroke to the next. */
  key: z.string(),
  /** The [start, end) spans of `label` that the query matched. */
  matched: z.array(z.tuple([z.int(), z.int()])),
  /** From `near`. */
  distanceM: z.int().optional(),
  /** A floor or door code that was typed with the address. */
  note: z.string().optional(),
  ...verdictSchema.shape,
});
export type Suggestion = z.infer<typeof suggestionSchema>;

export const placeQuerySchema = z.object({
  q: z.string().max(maxLength.query).default(''),
  near: nearSchema,
});

/** `short_link`: the text has a map link without coordinates, which is never fetched. */
export const noticeSchema = z.enum(['short_link']).optional();

export const searchResultSchema = z.object({
  places: z.array(suggestionSchema),
  notice: noticeSchema,
});
export type SearchResult = z.infer<typeof searchResultSchema>;
