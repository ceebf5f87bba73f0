import { metresBetween } from '@cargo-ride/contract';
import type { PlaceEntry } from '../catalogue/entries';
import { costs } from '../costs';
import { isFiller } from './fillers';
import { letterCount } from './match-names';
import type { Mention } from './mentions';
import { isMentioned, isTown } from './mentions';
import type { Reading } from './reading';
import { type Site, wellKnownPopulation } from './site';

/** "Tamp" can only be on its way to Tampere, while "Ta" may become anything. */
const lettersToTellArea = { exact: 0, unfinished: 4, misspelt: 5 };
/** A smaller village's name, with no word for village, may as well be a person's: "Darius". */
const knownVillagePopulation = 300;
const suburbM = 25_000;

/** Beside an unknown word, as in "Matti Salo" or "prie vartų", it may be no place at all. */
function standsAlone(
  { tokens }: Mention,
  { name, rest, mentions, text }: Reading,
): boolean {
  const first = text.tokens.indexOf(tokens[0]!);
  const known = mentions.filter(({ spelling }) => spelling === 'exact');
  const { phrase, start } = name.tokens[0]!;
  // What stands between it and the name may be a given name of the street's.
  const leadsToName = tokens[0]!.phrase === phrase && tokens[0]!.start < start;
  return [
    text.tokens[first - 1],
    leadsToName ? undefined : text.tokens[first + tokens.length],
  ].every(
    token =>
      token?.phrase !== tokens[0]!.phrase ||
      !rest.includes(token) ||
      isMentioned(token, known) ||
      isFiller(token, text),
  );
}

/** The areas that a mention surely means. Beside the site's own town, only its suburbs can be. */
function areasMeant(
  { place }: Site,
  { tokens, areas, spelling }: Mention,
  isTownTyped: boolean,
): PlaceEntry[] {
  if (letterCount(tokens) < lettersToTellArea[spelling]) return [];
  return areas.filter(
    area =>
      // Among thousands of villages, some share a name with an everyday foreign word.
      (area.country === place.country ||
        (isTown(area) && spelling === 'exact')) &&
      (spelling !== 'misspelt' ||
        (area.place.population ?? Infinity) >= wellKnownPopulation) &&
      (!isTownTyped || metresBetween(area, place) < suburbM),
  );
}

/** What naming another area costs a site. Infinite when the words are not clearly an area. */
export function conflictCost(
  site: Site,
  mention: Mention,
  reading: Reading,
  isTownTyped: boolean,
): number {
  const first = mention.tokens[0]!;
  const areas = areasMeant(site, mention, isTownTyped);
  if (areas.length === 0 || isFiller(first, reading.text)) return Infinity;

  if (isTownTyped && mention.reach === 'wide') return costs.otherDistrict;

  const isAlone = standsAlone(mention, reading);
  const followsName = first.start > reading.name.tokens[0]!.start;
  if (areas.some(isTown) && (isAlone || followsName)) return costs.otherTown;
  if (!isAlone || mention.spelling !== 'exact') return Infinity;
  const isDistrict = areas.some(
    ({ place, municipality }) =>
      place.kind === 'district' && municipality === site.municipality,
  );
  if (isDistrict) return costs.otherDistrict;
  const isHamlet =
    mention.tokens.length === 1 &&
    areas.every(
      ({ place }) =>
        place.kind === 'village' &&
        (place.population ?? 0) < knownVillagePopulation,
    );
  return isHamlet ? costs.otherHamlet : costs.otherTown;
}
