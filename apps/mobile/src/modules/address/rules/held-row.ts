import type { Place, Suggestion } from '@cargo-ride/contract';
import { nameOf, splitUnit } from './address-text';
import { isBareStreet } from './draft';
import { isSameAddress, numberedName } from './same-door';

const textAfterName = (text: string, place: Place): string | undefined =>
  text.startsWith(nameOf(place))
    ? /^[ ,-]+(.*)/.exec(text.slice(nameOf(place).length))?.[1]?.trim()
    : undefined;

/** Search cannot read back the name of a dropped pin, so a flat typed after one is read here. */
function withTypedFlat(place: Place, typed: string): Suggestion | undefined {
  if (numberedName(place) || isBareStreet(place)) return undefined;
  const unit = typed.replace(/^as\.? ?(?=\d)/, '').toUpperCase();
  const { stair, flat } = splitUnit(unit);
  // A lone number after a street's name is a house.
  const isUnit = stair ?? (place.label !== place.street && flat);
  return isUnit
    ? { ...place, unit, key: 'held', matched: [], sure: true }
    : undefined;
}

/** While something is added after the name of the field's stop, that stop is the first row. */
export function heldFirst(
  text: string,
  rows: Suggestion[],
  held?: Place,
): Suggestion[] {
  const added = held && textAfterName(text, held);
  if (!held || !added) return rows;
  const own =
    rows.find(row => !row.ignored && isSameAddress(row, held)) ??
    withTypedFlat(held, added);
  return own ? [own, ...rows.filter(row => row !== own)] : rows;
}
