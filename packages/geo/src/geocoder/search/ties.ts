import type { Point } from '@cargo-ride/contract';
import { metresBetween } from '@cargo-ride/contract';
import { atHouseM } from '../catalogue/locator';
import { costs, tieMargin } from '../costs';
import type { Candidate } from './candidates';

/** Nearness settles between two towns when one is this many times as far. */
const clearlyFurther = 2;
export const anotherProvinceM = 100_000;

/** A station or a park may be listed at several points this far apart. */
const sameSiteM = 500;

/** With so many more branches, the nearest is no likelier to be meant. */
const branchesOfChain = 3;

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

/** A distant house may come first only because the map lacks its number near by, or by a slip. */
const isMuchNearer = (
  best: Candidate,
  other: Candidate,
  near: Point,
): boolean =>
  !best.placedBy &&
  best.reading.postcode === undefined &&
  (other.place.precision === 'house' ||
    other.place.label === best.place.label) &&
  metresBetween(near, best.place) - metresBetween(near, other.place) >
    anotherProvinceM;

/** The typed town has the street too, and the map may only lack its number. */
const isInTownItself = (best: Candidate, other: Candidate): boolean =>
  best.placedBy === 'surroundings' &&
  other.placedBy === 'town' &&
  other.lead.key.entry.type === 'street' &&
  other.place.label === best.place.label;

/** How much worse the text may fit another door, which still makes a tie. */
function marginOf(best: Candidate, other: Candidate): number {
  const [ours, theirs] = [best.lead.key.entry, other.lead.key.entry];
  if (ours === theirs) return tieMargin;
  // Half a name is no likelier than a whole one with a slip.
  if (!best.lead.hit.isComplete) return costs.typo;
  const isNamesake =
    ours.town === theirs.town && ours.municipality !== theirs.municipality;
  return (
    tieMargin +
    (isNamesake ||
    (best.placedBy === 'surroundings' && other.placedBy === 'town')
      ? costs.lesserNamesake
      : 0)
  );
}

const isOtherBranch = (
  best: Candidate,
  { place, textCost }: Candidate,
): boolean =>
  best.place.precision === 'place' &&
  place.label === best.place.label &&
  place.kind === best.place.kind &&
  textCost - best.textCost < tieMargin &&
  metresBetween(best.place, place) > sameSiteM;

function isTie(best: Candidate, other: Candidate, near?: Point): boolean {
  const isNearer = (): boolean =>
    near !== undefined &&
    metresBetween(near, other.place) >=
      clearlyFurther * metresBetween(near, best.place);
  const extraCost = other.textCost - best.textCost;
  if (!isDoor(best)) return isOtherBranch(best, other) && !isNearer();
  if (near && isMuchNearer(best, other, near)) return true;
  if (isInTownItself(best, other)) return true;
  return (
    isDoor(other) &&
    extraCost < marginOf(best, other) &&
    !isSameDoor(best, other) &&
    // Nearness does not tell which of two places of one name was typed.
    (best.place.town === other.place.town ||
      other.placedBy !== undefined ||
      !isNearer())
  );
}

/** The doors or shops that the user must choose between: the first and its rivals, if it has any. */
export function findTied(
  [best, ...others]: Candidate[],
  near?: Point,
): Candidate[] {
  if (!best) return [];
  const branches = others.filter(other => isOtherBranch(best, other));
  const rivals =
    branches.length >= branchesOfChain
      ? branches
      : others.filter(other => isTie(best, other, near));
  return rivals.length > 0 ? [best, ...rivals] : [];
}
