import type { Point } from '@cargo-ride/contract';
import { metresBetween } from '@cargo-ride/contract';
import { tokensOf } from '../catalogue/keys';
import type { Locator } from '../catalogue/locator';
import { costs } from '../costs';
import { spanOf } from '../text';
import type { Candidate } from './candidates';
import { letterCount } from './match-names';
import { isTown } from './mentions';
import { fitOwnWords } from './own-words';
import { typedNumber } from './resolve-door';
import { anotherProvinceM } from './ties';
import { hasOtherAccents, keyCost } from './spelling';

const nearByM = 8000;
const farOffM = 50_000;
/** Fewer letters than this start too many names that the map may lack. */
const lettersOfHalfName = 5;
/** No staircase is lettered this far: "1O" is a slip for 10. */
const strayLetter = /^[L-Z](?!\p{L})/u;

/** "Kekkosen katu" lacks only a given name, but "Sahatie" and "Vanha Sahatie" are two roads. */
const omitsWord = ({ lead, reading }: Candidate): boolean =>
  lead.key.skipped > 0 &&
  keyCost(lead, reading) + fitOwnWords(lead, reading.rest, reading).cost >=
    costs.wordLeftOut;

/** "Hiekkalaituri" is a whole name, and not half of Hiekkalaiturintie. The genitive "Runebergin" is half. */
function lacksOnlyType({
  lead: { key },
  reading: { name },
}: Candidate): boolean {
  const untyped = key.text.slice(letterCount(name.tokens));
  return (
    !name.tokens.at(-1)!.word.endsWith('n') &&
    untyped.length > 2 &&
    name.index.grammar.streetTypes.has(untyped.replace(/^n/, ''))
  );
}

/** Each way in which the typed name differs from the row's, and whether people often differ so. */
function slipsOf(candidate: Candidate): { isPlain: boolean }[] {
  const { lead, reading } = candidate;
  const { key, hit } = lead;
  const { tokens, index } = reading.name;
  const { streetTypes, endsInStreetType } = index.grammar;
  const ownLast = tokensOf(key).at(-1)!.word;
  const typedLast = tokens.at(-1)!.word;
  const slips = [];
  // The letter of "Suomenlinna E" is all that tells it from the next street.
  if (hit.typos > 0)
    slips.push({
      isPlain:
        hit.cost < 2 * costs.typo &&
        (ownLast.length > 2 ||
          streetTypes.has(ownLast) ||
          ownLast === typedLast),
    });
  if (!hit.isComplete)
    slips.push({
      isPlain:
        letterCount(tokens) >= lettersOfHalfName &&
        !endsInStreetType(typedLast) &&
        !lacksOnlyType(candidate),
    });
  if (hasOtherAccents(lead, reading)) slips.push({ isPlain: true });
  if (omitsWord(candidate))
    slips.push({ isPlain: tokensOf(key).length - key.skipped > 1 });
  return slips;
}

/** A name that a street has, letter for letter, is likely meant. Nor is "Kamppi" half of Kamppiaistie. */
const isOtherName = ({ lead, reading: { name } }: Candidate): boolean =>
  name.hits.some(
    ({ cost, isComplete, firstKey, endKey }) =>
      cost === 0 &&
      isComplete &&
      name.index.keys
        .slice(firstKey, endKey)
        .some(
          ({ entry, skipped, text }) =>
            (entry.type === 'street' ||
              (!lead.hit.isComplete &&
                entry.type === 'area' &&
                entry.municipality === lead.key.entry.municipality)) &&
            skipped === 0 &&
            (text !== lead.key.text || lead.key.skipped > 0),
        ),
  );

/** In the town that was typed, or else in the user's own or close to them. */
function isAtHand(
  { place, placedBy, lead, reading }: Candidate,
  locator: Locator,
  near?: Point,
): boolean {
  if (placedBy) return true;
  if (!near) return false;
  const { town, municipality = town } = lead.key.entry;
  const centre = reading.name.index.towns.get(town) ?? place;
  if ([place, centre].some(point => metresBetween(near, point) <= nearByM))
    return true;
  // An extract may lack its borders.
  const own =
    locator.municipalityAt(near)?.name ??
    locator.houseNear(near, nearByM)?.street.town;
  return own === municipality;
}

/** The map lacks many shops, and "Jumbo" is not Jumbowl. */
function endsInMidWord({ lead: { key, hit }, reading }: Candidate): boolean {
  const last = reading.name.tokens.at(-1)!.word;
  return (
    !hit.isComplete && !tokensOf(key).some(({ word }) => word.endsWith(last))
  );
}

/** Every town has its Koulukatu, and the map may lack the one that the user means. */
export const isFarOff = (
  { place, placedBy }: Candidate,
  locator: Locator,
  near?: Point,
): boolean =>
  near !== undefined &&
  !placedBy &&
  place.precision !== 'area' &&
  metresBetween(near, place) > anotherProvinceM &&
  locator.municipalityAt(near)?.country === place.country;

/** The typed name or number, if the row is only a guess at it. One plain slip at hand is no guess. */
export function guessedText(
  candidate: Candidate,
  locator: Locator,
  near?: Point,
): string | undefined {
  const { place, reading } = candidate;
  const { door, name, text } = reading;
  const typedName = text.written.slice(...spanOf(name.tokens));
  if (place.precision === 'place')
    return endsInMidWord(candidate) ? typedName : undefined;
  if (place.precision === 'area') return undefined;

  const [slip, ...more] = slipsOf(candidate);
  const isNameGuessed =
    slip &&
    (!slip.isPlain ||
      more.length > 0 ||
      isOtherName(candidate) ||
      !isAtHand(candidate, locator, near));
  if (isNameGuessed) return typedName;
  return door &&
    (candidate.isOtherBuilding || strayLetter.test(place.unit ?? ''))
    ? typedNumber(door)
    : undefined;
}

/** Among all the names of a country, some always resemble the text. Far off, that is chance. */
export function isWorthShowing(
  {
    lead: {
      key: { entry },
      hit,
    },
    place,
    placedBy,
    unexplained,
    textCost,
  }: Candidate,
  near?: Point,
): boolean {
  const isFar = !placedBy && near && metresBetween(near, place) > farOffM;
  if (entry.type === 'area' && isTown(entry))
    return !isFar || hit.typos < 2 || hit.isComplete;
  // A misspelt village does not stand in for an unknown street.
  if (
    hit.typos > 0 &&
    place.typedAddress &&
    textCost >= costs.typo + costs.unknownStreetInArea
  )
    return false;
  if (!isFar) return true;
  if (hit.typos === 0) return hit.isComplete || unexplained.length === 0;
  return (
    hit.typos === 1 &&
    hit.isComplete &&
    unexplained.length === 0 &&
    entry.type === 'street'
  );
}
