import type { Point } from '@cargo-ride/contract';
import { metresBetween } from '@cargo-ride/contract';
import { atHouseM } from '../catalogue/locator';
import { costs, tieMargin } from '../costs';
import type { Candidate } from './candidates';

/** Nearness settles between two towns when one is this many times as far. */
const clearlyFurther = 2;
const anotherProvinceM = 100_000;

/** A station or a park may be listed at several points this far apart. */
const sameSiteM = 500;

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

/** A slip may spell a real address far away: "Kanankuja" in Oulu, for Kansankuja next door. */
const isNearerSlip = (
  best: Candidate,
  other: Candidate,
  near: Point,
): boolean =>
  other.place.precision === 'house' &&
  !best.placedBy &&
  metresBetween(near, best.place) - metresBetween(near, other.place) >
    anotherProvinceM;

/** Half a name is no likelier than a whole one with a slip. */
const marginOf = ({ lead: { hit } }: Candidate): number =>
  hit.isComplete ? tieMargin : costs.typo;

const isOtherBranch = (
  { place: best }: Candidate,
  { place }: Candidate,
): boolean =>
  best.precision === 'place' &&
  place.label === best.label &&
  place.kind === best.kind &&
  metresBetween(best, place) > sameSiteM;

/** Whether the user must choose between the first door or shop and another. */
export function isTie(
  best: Candidate,
  other: Candidate,
  near?: Point,
): boolean {
  const isNearer = (): boolean =>
    near !== undefined &&
    metresBetween(near, other.place) >=
      clearlyFurther * metresBetween(near, best.place);
  const extraCost = other.textCost - best.textCost;
  if (!isDoor(best))
    return isOtherBranch(best, other) && extraCost < tieMargin && !isNearer();
  if (
    near &&
    (isNearerNamesake(best, other, near) || isNearerSlip(best, other, near))
  )
    return true;
  const isOtherStreet = best.lead.key.entry !== other.lead.key.entry;
  return (
    isDoor(other) &&
    extraCost < (isOtherStreet ? marginOf(best) : tieMargin) &&
    !isSameDoor(best, other) &&
    // Nearness does not tell which of two places of one name was typed.
    (best.place.town === other.place.town ||
      other.placedBy !== undefined ||
      !isNearer())
  );
}
