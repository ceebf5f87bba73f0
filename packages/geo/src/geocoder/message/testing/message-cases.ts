import { readFileSync } from 'node:fs';
import {
  nearSchema,
  type ParsedMessage,
  type ParsedStop,
} from '@cargo-ride/contract';
import { omitBy } from 'es-toolkit';
import type { Geocoder } from '../../geocoder';
import { hasFields, type AddressForm } from '../../testing/case-files';

export const readLines = <T>(file: string | URL): T[] =>
  readFileSync(file, 'utf8')
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));

interface MadeUpMessage {
  kind: string;
  text: string;
  stops: object[];
  /** Each as its label and why it was set aside. */
  others?: string[];
  notice?: string;
}

/** Model-labelled. Their streets are both on the sample map and in Helsinki or Vilnius. */
export const madeUpMessages = readLines<MadeUpMessage>(
  new URL('made-up-messages.jsonl', import.meta.url),
);

/** What is read the same on any map. A stop is a house unless it says otherwise. */
export const outlineOf = ({ stops }: ParsedMessage) =>
  stops.map(({ place: { label, unit, precision }, sure, ...details }) =>
    omitBy(
      { label, unit, precision, ...details },
      value => value === undefined || value === 'house',
    ),
  );

type LabelledStop = AddressForm['first'] &
  Pick<ParsedStop, 'role' | 'contactName' | 'contactPhone'> & {
    labelHas?: string;
    noteHas?: string;
    noteLacks?: string;
  };

/** What a label leaves out is not checked. With `ask`, the right answer is a question. */
export interface MessageCase {
  kind?: string;
  text: string;
  near: string;
  ask?: boolean;
  stops?: LabelledStop[];
}

function isAsLabelled(
  { place, note = '', ...stop }: ParsedStop,
  {
    labelHas = '',
    noteHas = '',
    noteLacks,
    role,
    contactName,
    contactPhone,
    ...fields
  }: LabelledStop,
) {
  return (
    hasFields(place, fields) &&
    place.label.includes(labelHas) &&
    note.includes(noteHas) &&
    !(noteLacks && note.includes(noteLacks)) &&
    (!role || stop.role === role) &&
    (!contactName || stop.contactName === contactName) &&
    (!contactPhone || stop.contactPhone === contactPhone)
  );
}

export const outcomes = [
  'Right',
  'Right, but asks',
  'Not right, and asks',
  'Wrong while sure',
] as const;

/** A reply without stops leaves the user to type, so it counts as asking. */
export function judge(
  geocoder: Geocoder,
  { text, near, ask, stops: labelled = [] }: MessageCase,
) {
  const parsed = geocoder.parseMessage(text, nearSchema.parse(near));
  const { stops } = parsed;
  const asks = stops.length === 0 || stops.some(({ sure }) => !sure);
  const isRight = ask
    ? asks
    : stops.length === labelled.length &&
      stops.every((stop, at) => isAsLabelled(stop, labelled[at]!));
  const asksNeedlessly = asks && !ask && stops.length > 0;
  const outcome = isRight
    ? outcomes[asksNeedlessly ? 1 : 0]
    : outcomes[asks ? 2 : 3];
  return { parsed, outcome, isRight };
}
