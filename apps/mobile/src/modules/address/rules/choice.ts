import {
  isApproximate,
  placedStopSchema,
  placeSchema,
  type ParsedStop,
  type PlacedStop,
  type Suggestion,
} from '@cargo-ride/contract';
import { z } from 'zod';

/** Why the customer must look at a stop before it is priced. */
const doubtSchema = z.object({
  reason: z.enum([
    'inexact',
    'coarseFix',
    'tie',
    'partMatch',
    'guess',
    'farOff',
    'other_address',
    'unclear',
  ]),
  /** The typed words that it is about. */
  words: z.string().optional(),
});
export type Doubt = z.infer<typeof doubtSchema>;

export const isAboutPin = (doubt?: Doubt): boolean =>
  doubt?.reason === 'inexact' || doubt?.reason === 'coarseFix';

/** Another row of the search may settle it. */
export const isAboutSearch = ({ reason }: Doubt): boolean =>
  ['tie', 'partMatch', 'guess', 'farOff'].includes(reason);

/** A door with all that belongs to it, and the question still to be asked of it. */
export const choiceSchema = placedStopSchema.extend({
  doubt: doubtSchema.optional(),
});
export type Choice = z.infer<typeof choiceSchema>;

/** The stop itself, out of whatever row or reply holds it. */
export const stopOf = ({
  place,
  note,
  contactName,
  contactPhone,
}: PlacedStop): PlacedStop => ({ place, note, contactName, contactPhone });

/** `sure` alone decides whether to ask. The reasons only word the question. */
function doubtOf(found: ParsedStop): Doubt | undefined {
  const { sure, guessed, ignored, tied, farOff, doubt, place } = found;
  if (sure) return undefined;
  if (place.precision === 'area') return { reason: 'inexact' };
  if (guessed) return { reason: 'guess', words: guessed };
  if (ignored) return { reason: 'partMatch', words: ignored };
  if (doubt) return { reason: doubt };
  if (farOff) return { reason: 'farOff' };
  if (isApproximate(place)) return { reason: 'inexact' };
  return { reason: tied ? 'tie' : 'partMatch' };
}

export const fromMessage = (found: ParsedStop): Choice => ({
  ...stopOf(found),
  doubt: doubtOf(found),
});

export const fromSearch = (row: Suggestion): Choice =>
  fromMessage({ ...row, place: placeSchema.parse(row) });

/** A saved, recent or ordered stop is asked about until its pin has been placed. */
export const fromMemory = (stop: PlacedStop): Choice => ({
  ...stopOf(stop),
  doubt: isApproximate(stop.place) ? { reason: 'inexact' } : undefined,
});
