import type { Place, PlacedStop, StopRole } from '@cargo-ride/contract';
import { z } from 'zod';
import { nameOf, writeAddress } from './address-text';
import { choiceSchema, stopOf } from './choice';
import { isSameAddress } from './same-door';

const draftStopSchema = z.object({
  /** What the list of places answers. */
  text: z.string(),
  /** The stop in the field. It is only ever replaced whole. */
  chosen: choiceSchema.optional(),
  /** The stop or street whose text is being edited. It is never priced. */
  former: choiceSchema.optional(),
  /** The pickup moves with the phone until the customer takes it over. */
  followsDevice: z.boolean().optional(),
});
export type DraftStop = z.infer<typeof draftStopSchema>;

export const draftSchema = z.object({
  pickup: draftStopSchema,
  dropoff: draftStopSchema,
});
export type Draft = z.infer<typeof draftSchema>;

export const otherRole = (role: StopRole): StopRole =>
  role === 'pickup' ? 'dropoff' : 'pickup';

export const textOf = ({ chosen, text }: DraftStop): string =>
  chosen ? writeAddress(chosen.place) : text;

/** The stop, once it is sure enough to be priced. */
export const settledStopOf = ({ chosen }: DraftStop): PlacedStop | undefined =>
  chosen && !chosen.doubt ? stopOf(chosen) : undefined;

/** The settled stops that the customer chose, and not the phone. */
export const pickedStopsOf = ({ pickup, dropoff }: Draft): PlacedStop[] =>
  [pickup, dropoff]
    .filter(stop => !stop.followsDevice)
    .flatMap(stop => settledStopOf(stop) ?? []);

/** The field after a keystroke. Its stop is let go once the text no longer begins as the stop does. */
export function afterTyping(field: DraftStop, text: string): DraftStop {
  const held = field.chosen ?? field.former;
  const [firstWord = ''] = held ? nameOf(held.place).split(' ') : [];
  return { text, former: text.startsWith(firstWord) ? held : undefined };
}

export const isBareStreet = (place: Place): boolean =>
  place.precision === 'street' && !place.houseNumber;

/** The street that was just picked, while the cursor waits for its number. */
export const awaitedStreet = ({
  chosen,
  former,
  text,
}: DraftStop): Place | undefined =>
  !chosen &&
  former &&
  isBareStreet(former.place) &&
  text === `${former.place.label} `
    ? former.place
    : undefined;

/** A picked street waits for its number, unless it is picked a second time. */
export function awaitsNumber(field: DraftStop, picked: Place): boolean {
  const street = awaitedStreet(field);
  return isBareStreet(picked) && !(street && isSameAddress(street, picked));
}

export type Step =
  | { name: 'AddressSearch'; params: { field: StopRole } }
  | { name: 'StopDetails'; params: { role: StopRole } }
  | { name: 'Quote'; params?: undefined };

/** What still stands between a draft and its quote, beginning with the stop in hand. */
export function nextStep(draft: Draft, inHand: StopRole): Step {
  for (const role of [inHand, otherRole(inHand)]) {
    const { chosen } = draft[role];
    if (!chosen) return { name: 'AddressSearch', params: { field: role } };
    if (chosen.doubt) return { name: 'StopDetails', params: { role } };
  }
  return { name: 'Quote' };
}
