import { readFileSync } from 'node:fs';
import type { Place, Point } from '@cargo-ride/contract';
import { metresBetween, nearSchema } from '@cargo-ride/contract';
import { sharedPath } from '../../testing';
import type { Geocoder } from '../geocoder';

export interface AddressForm {
  kind: string;
  query: string;
  near: string;
  first: Partial<Record<keyof Place, string>>;
}

export const readCases = <T>(file: string): T[] =>
  readFileSync(sharedPath('cases', file), 'utf8')
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));

const comparable = (value: unknown = '') =>
  String(value).toLowerCase().replaceAll(' ', '');

/** Whether a place has these fields, ignoring case and spaces. */
export const hasFields = (
  place: Place | undefined,
  fields: AddressForm['first'],
) =>
  Object.entries(fields).every(
    ([field, value]) =>
      comparable(place?.[field as keyof Place]) === comparable(value),
  );

export const firstResult = (geocoder: Geocoder, { query, near }: AddressForm) =>
  geocoder.search(query, nearSchema.parse(near)).places[0];

/** How far each first result lies from the point that HSL's tests expect, in metres. */
export const digitransitErrors = (geocoder: Geocoder) =>
  readCases<Point & { query: string }>('digitransit.jsonl').map(
    ({ query, ...expected }) => {
      const [first] = geocoder.search(query).places;
      return first ? metresBetween(first, expected) : Infinity;
    },
  );
