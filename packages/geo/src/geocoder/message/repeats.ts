import {
  metresBetween,
  type Point,
  type Precision,
} from '@cargo-ride/contract';
import type { Stop } from './addresses';
import type { FoundPlace } from './doubts';

/** A pin this near a written address points at its door. */
const pinReachM: Record<Precision, number> = {
  house: 150,
  place: 150,
  pin: 150,
  interpolated: 300,
  street: 1000,
  area: 10_000,
};

function isSameStop(a: Stop, b: Stop): boolean {
  if (a.role && b.role && a.role !== b.role) return false;
  const [one, other] = [a.place, b.place];
  if (!a.query || !b.query)
    return (
      metresBetween(one, other) <
      Math.max(pinReachM[one.precision], pinReachM[other.precision])
    );
  const [unit = '', otherUnit = ''] = [one.unit, other.unit];
  return (
    one.street === other.street &&
    one.town === other.town &&
    one.typedAddress === other.typedAddress &&
    (one.houseNumber === other.houseNumber ||
      !one.houseNumber ||
      !other.houseNumber) &&
    (unit.includes(otherUnit) || otherUnit.includes(unit))
  );
}

/** A pin leaves nothing to guess. */
const pinnedAt = (
  {
    typedAddress,
    nearestNumber,
    between,
    kind,
    tied,
    ignored,
    ...place
  }: FoundPlace,
  { lat, lng }: Point,
): FoundPlace => ({
  ...place,
  lat,
  lng,
  label: typedAddress ?? place.label,
  precision: place.precision === 'house' ? 'house' : 'pin',
});

const detailOf = ({ query, place }: Stop): number =>
  query ? [query, place.houseNumber, place.unit].filter(Boolean).length : 0;

/** The fuller wording names the stop, and coordinates place its pin. */
function merge(first: Stop, second: Stop): Stop {
  const [fuller, other] =
    detailOf(second) > detailOf(first) ? [second, first] : [first, second];
  return {
    ...fuller,
    place: other.query ? fuller.place : pinnedAt(fuller.place, other.place),
    role: first.role ?? second.role,
    echoes: [...first.echoes, ...second.echoes, other.span],
  };
}

/** Joins the wordings and pins that mean one door. */
export const withoutRepeats = (stops: Stop[]): Stop[] =>
  stops.reduce<Stop[]>((distinct, stop) => {
    const at = distinct.findIndex(other => isSameStop(other, stop));
    return at < 0
      ? [...distinct, stop]
      : distinct.with(at, merge(distinct[at]!, stop));
  }, []);
