import {
  placeSchema,
  type Place,
  type PlacedStop,
  type Precision,
  type StopRole,
  type Suggestion,
} from '@cargo-ride/contract';
import { z } from 'zod';
import { writeAddress } from './address-text';

/** Why the customer must look at the pin before it is priced. */
const doubtSchema = z.enum(['inexact', 'coarseFix', 'tie', 'partMatch']);
export type Doubt = z.infer<typeof doubtSchema>;

const draftStopSchema = z.object({
  /** What is searched for, until a place is settled. */
  text: z.string(),
  place: placeSchema.optional(),
  /** The last street or door picked, where the map has it. Nudges and edits start from it. */
  anchor: placeSchema.optional(),
  doubt: doubtSchema.optional(),
  /** A `device` stop moves with the phone. An `addressBook` one brought its own note and contact. */
  source: z.enum(['device', 'addressBook', 'customer']),
  note: z.string().optional(),
  contactPhone: z.string().optional(),
});
export type DraftStop = z.infer<typeof draftStopSchema>;

export const draftSchema = z.object({
  pickup: draftStopSchema,
  dropoff: draftStopSchema,
});
export type Draft = z.infer<typeof draftSchema>;

export const otherRole = (role: StopRole): StopRole =>
  role === 'pickup' ? 'dropoff' : 'pickup';

export const textOf = ({ place, text }: DraftStop): string =>
  place ? writeAddress(place) : text;

/** The stop, once it is sure enough to be priced. */
export const settledStopOf = ({
  place,
  doubt,
  note,
  contactPhone,
}: DraftStop): PlacedStop | undefined =>
  place && !doubt ? { place, note, contactPhone } : undefined;

const inexact: Precision[] = ['interpolated', 'street', 'area'];

/** What may be wrong with a match that nobody picked from the list. */
export type Guesswork = Pick<Suggestion, 'tied' | 'ignored'>;

export function doubtAbout(
  place: Place,
  { tied, ignored }: Guesswork = {},
): Doubt | undefined {
  if (ignored) return 'partMatch';
  if (inexact.includes(place.precision)) return 'inexact';
  return tied ? 'tie' : undefined;
}

/** A fix any wider could be the next building. */
const preciseFixM = 50;

export const doubtAboutFix = (accuracyM: number): Doubt | undefined =>
  accuracyM > preciseFixM ? 'coarseFix' : undefined;

export type Step =
  | { name: 'AddressSearch'; params: { field: StopRole } }
  | { name: 'StopDetails'; params: { role: StopRole } }
  | { name: 'Quote'; params?: undefined };

/** What still stands between a draft and its quote, beginning with the stop in hand. */
export function nextStep(draft: Draft, inHand: StopRole): Step {
  for (const role of [inHand, otherRole(inHand)]) {
    if (!draft[role].place)
      return { name: 'AddressSearch', params: { field: role } };
    if (draft[role].doubt) return { name: 'StopDetails', params: { role } };
  }
  return { name: 'Quote' };
}
