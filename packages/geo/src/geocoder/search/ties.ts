import type { Point } from '@cargo-ride/contract';
import { metresBetween } from '@cargo-ride/contract';
import { atHouseM } from '../catalogue/locator';
import { costs, tieMargin } from '../costs';
import type { Candidate } from './candidates';

/** Nearness settles between two towns when one is this many times as far. */
const clearlyFurther = 2;
const anotherProvinceM = 100_000;

const isDoor = ({ place, reading }: Candidate): boolean =>
  reading.door !== undefined &&
  ['house', 'interpolated'].includes(place.precision);

/** A register may list one house under both "J. Zikaro g." and "Juozo Zikaro g." */
function isSameDoor(a: Candidate, b: Candidate): boolean {
  const [one, other] = [a.lead.key, b.lead.key];
  return (
    one.entry !== other.entry &&
    (one.text.endsWith(other.text) || other.text.endsWith(one.text)) &&
    a.place.houseNumber === b.place.houseNumber &&
    metresBetween(a.place, b.place) <= atHouseM
  );
}

/** A distant house may come first only because the map lacks that number on a street near by. */
const isNearerNamesake = (
  best: Candidate,
  other: Candidate,
  near: Point,
): boolean =>
  other.place.precision === 'street' &&
  other.place.label === best.place.label &&
  other.textCost - best.textCost < costs.numberMissing + tieMargin &&
  best.reading.postcode === undefined &&
  metresBetween(near, best.place) - metresBetween(near, other.place) >
    anotherProvinceM;

/** Whether the user must choose between the first door and another. */
export function isTie(
  best: Candidate,
  other: Candidate,
  near?: Point,
): boolean {
  if (!isDoor(best)) return false;
  if (near && isNearerNamesake(best, other, near)) return true;
  if (
    !isDoor(other) ||
    other.textCost - best.textCost >= tieMargin ||
    isSameDoor(best, other)
  )
    return false;
  return (
    !near ||
    best.place.town === other.place.town ||
    metresBetween(near, other.place) <
      clearlyFurther * metresBetween(near, best.place)
  );
}
