import type { Suggestion } from '@cargo-ride/contract';
import { costs } from '../costs';
import { isTown } from '../search/mentions';
import type { Span } from '../text';
import { isCapitalised, type Locality } from './localities';
import type { Message } from './message';
import { populationOf, type KnownName } from './names';
import { locative, type Setting } from './setting';

export type FoundPlace = Omit<
  Suggestion,
  'key' | 'matched' | 'distanceM' | 'note' | 'sure'
>;

export interface Answer {
  place: FoundPlace;
  /** What search was asked. Missing for coordinates. */
  query?: string;
}

/** Searches for one street and number in some localities. */
export type LookUp = (localities: Span[]) => Answer | undefined;

const isHouse = (answer?: Answer): answer is Answer =>
  ['house', 'interpolated'].includes(answer?.place.precision ?? '');

/** A town that is only mentioned wins if it alone has the house. If two have it, the user is asked. */
export function lookUpIn(
  { span, isFirm }: Setting,
  lookUp: LookUp,
): Answer | undefined {
  const there = lookUp([span]);
  if (there && isFirm) return there;
  const anywhere = lookUp([]);
  if (!isHouse(there)) return anywhere;
  const hasRival =
    isHouse(anywhere) && anywhere.place.town !== there.place.town;
  return hasRival ? { ...there, place: { ...there.place, tied: true } } : there;
}

const knownToAll = 10_000;
const knownNearBy = 300;
/** A smaller hamlet has no streets. */
const largeEnoughForStreets = 20;
const endsPhraseOrLeadsToStreet = /^ ?(?:[^\p{Ll} ]|$)/u;

/** Capitalised, set apart, and either bare or in a case that says where. */
const isWrittenAsPlace = (
  message: Message,
  { span, cost }: KnownName,
): boolean =>
  isCapitalised(message, span) &&
  (cost < costs.inflection
    ? endsPhraseOrLeadsToStreet.test(message.written.slice(span[1]))
    : locative.test(message.plain.slice(...span)));

/** Lithuania has villages called Sofos, Vartai and Laukiai, so a small place needs more than its name. */
export function isSurelyPlace(message: Message, { name }: Locality): boolean {
  if (!name || name.tokens.length > 1 || populationOf(name.areas) >= knownToAll)
    return true;
  if (name.areas.some(isTown))
    return (
      isCapitalised(message, name.span) ||
      endsPhraseOrLeadsToStreet.test(message.written.slice(name.span[1]))
    );
  return (
    populationOf(name.areas) >= knownNearBy && isWrittenAsPlace(message, name)
  );
}

/** A house that exists beats a village that may be an everyday word, but the user is told of the word. */
export function withDoubtfulPlaces(
  message: Message,
  without: Answer | undefined,
  localities: Locality[],
  lookUp: LookUp,
): Answer | undefined {
  const doubtful = localities.filter(
    locality => !isSurelyPlace(message, locality),
  );
  if (doubtful.length === 0) return without;
  const there = lookUp(localities.map(({ span }) => span));
  if (there?.place.precision !== 'area' || !isHouse(without))
    return there ?? without;
  const named = doubtful.find(
    ({ name }) =>
      name &&
      populationOf(name.areas) >= largeEnoughForStreets &&
      isWrittenAsPlace(message, name),
  );
  return {
    ...without,
    place: {
      ...without.place,
      ignored: named && message.written.slice(...named.span),
    },
  };
}
