import { metresBetween } from '@cargo-ride/contract';
import { compact, difference, uniq } from 'es-toolkit';
import { tokensOf } from '../catalogue/keys';
import { type Locator, onStreetM } from '../catalogue/locator';
import { costs } from '../costs';
import type { Token } from '../text';
import { isInside } from '../text';
import type { Candidate } from './candidates';
import { isExact, matchNames, shortestName } from './match-names';
import { isMentioned } from './mentions';
import { isSameType } from './own-words';
import { isPostedElsewhere } from './postcodes';
import { isNamedAfter } from './site';
import { strayNumberAtEnd } from './stray-number';

/** The words on each side of the name, in its phrase. */
function besideName({ reading: { name, text } }: Candidate): Token[] {
  const first = text.tokens.indexOf(name.tokens[0]!);
  return compact([
    text.tokens[first - 1],
    text.tokens[first + name.tokens.length],
  ]).filter(({ phrase }) => phrase === name.tokens[0]!.phrase);
}

/** "Laisvės al." may be a slip for "Laisvės pr.", or a street that the map lacks. */
function nameOfOtherType(candidate: Candidate): Token[] {
  const { key, hit } = candidate.lead;
  const { name, rest } = candidate.reading;
  if (hit.typos === 0 && hit.cost >= costs.otherStreetType) return name.tokens;
  if (key.entry.type !== 'street') return [];
  const { grammar } = name.index;
  const typed = key.lacksType
    ? besideName(candidate).filter(token => rest.includes(token))
    : name.tokens.slice(1).slice(-1);
  const own = tokensOf(key).at(-1)!.word;
  const types = typed.filter(({ word }) => grammar.streetTypes.has(word));
  const isOther =
    (key.lacksType || (hit.typos > 0 && grammar.streetTypes.has(own))) &&
    types.length > 0 &&
    !types.some(({ word }) => isSameType(word, own, grammar));
  return isOther ? [...name.tokens, ...types] : [];
}

/** The map lacks many shops, so a name one letter from another may be no slip. Nor is its number any shop's. */
function signsOfOtherShop({
  place,
  lead,
  reading,
  placedBy,
}: Candidate): Token[] {
  if (place.precision !== 'place') return [];
  const { name, door, text } = reading;
  const isOtherNumber =
    door &&
    (placedBy !== 'surroundings' ||
      parseInt(place.houseNumber ?? '') !== door.number);
  return [
    ...(lead.hit.typos > 0 ? name.tokens : []),
    ...(isOtherNumber
      ? text.tokens.filter(token => isInside(token, door.spans[0]))
      : []),
  ];
}

/** A large district reaches far from its point on the map. */
const nameOfOtherArea = ({ place, contradicted }: Candidate): Token[] =>
  contradicted.length === 0 || isNamedAfter(place.district ?? '', contradicted)
    ? []
    : contradicted;

/** "Stockmann, Aleksanterinkatu 52" names a shop in that very house. */
function namesOfTenants({ place, unexplained, reading }: Candidate): Token[] {
  const { index } = reading.name;
  if (place.precision !== 'house') return [];
  return matchNames(index, unexplained, 0)
    .filter(({ hits }) =>
      hits
        .filter(isExact)
        .some(({ firstKey, endKey }) =>
          index.keys
            .slice(firstKey, endKey)
            .some(
              ({ entry }) =>
                entry.type === 'place' &&
                metresBetween(entry, place) <= onStreetM,
            ),
        ),
    )
    .flatMap(({ tokens }) => tokens);
}

/**
 * With its town typed, other words are names and remarks, unless they may be
 * part of the street's name, or name another house, street or village.
 */
function unknownWords(candidate: Candidate): Token[] {
  const { place, unexplained, placedBy, reading } = candidate;
  const { text, name, mentions, beforeDoor } = reading;
  const words = difference(unexplained, namesOfTenants(candidate)).filter(
    ({ word, isNumber }) => isNumber || word.length >= shortestName,
  );
  if (placedBy !== 'town' || place.precision === 'place') return words;

  const { villageTypes, endsInStreetType } = name.index.grammar;
  const otherStreets = mentions.filter(
    ({ tokens, streets }) =>
      streets.length > 0 && endsInStreetType(tokens.at(-1)!.word),
  );
  // Alone it is the flat, and among more numbers part of a phone's.
  const numbers = words.filter(({ isNumber }) => isNumber);
  const otherHouse =
    numbers.length === 1 &&
    unexplained.length > 1 &&
    numbers[0]!.word.length <= 3
      ? numbers[0]
      : undefined;
  return words.filter(token => {
    const next = text.tokens[text.tokens.indexOf(token) + 1];
    const leadsToName =
      next?.phrase === token.phrase &&
      (next === name.tokens[0] || villageTypes.has(next.word));
    return (
      leadsToName ||
      token === otherHouse ||
      beforeDoor.includes(token) ||
      isMentioned(token, otherStreets)
    );
  });
}

/** The typed words and postcode that may mean a place which the map does not know. */
export function ignoredText(
  candidate: Candidate,
  locator: Locator,
): string | undefined {
  const { place, reading } = candidate;
  if (place.precision === 'area') return undefined;

  const parts = uniq([
    ...nameOfOtherType(candidate),
    ...signsOfOtherShop(candidate),
    ...nameOfOtherArea(candidate),
    ...unknownWords(candidate),
  ])
    .sort((a, b) => a.start - b.start)
    .map(({ start, end }) => reading.text.written.slice(start, end));
  // The 14 of "12 ja 14" was read as the start of a postcode.
  const isOtherHouse =
    candidate.unexplained.length > 0 &&
    strayNumberAtEnd(candidate) !== undefined;
  if (isOtherHouse || isPostedElsewhere(place, reading, locator))
    parts.unshift(reading.postcode!);
  return parts.join(' ') || undefined;
}
