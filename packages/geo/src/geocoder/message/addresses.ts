import type { Point, Suggestion } from '@cargo-ride/contract';
import { memoize } from 'es-toolkit';
import type { Catalogue } from '../catalogue/catalogue';
import { reverse } from '../reverse';
import { search } from '../search/search';
import { tokenise, type Span } from '../text';
import { isCredible, isPromising, signsOf } from './credibility';
import { findLocalities, localitiesBeside, settingsOf } from './localities';
import type { Message } from './message';
import { findKnownNames, type KnownName } from './names';
import { isAnnounced, type RoleWord } from './roles';
import { inTextOrder, type Located } from './spans';
import { findStreetPhrases, type StreetPhrase } from './street-phrases';

export type FoundPlace = Omit<Suggestion, 'key' | 'matched' | 'distanceM'>;

/** A place that a message names, in words or by coordinates. */
export interface Address extends Located {
  place: FoundPlace;
  /** What search was asked. Missing for coordinates. */
  query?: string;
  /** Its words that may bear a Finnish case ending. */
  inflected: string[];
  /** Wherever the message names its street. */
  echoes: Span[];
}

/** Far more than a real message has, and few enough to answer at once. */
const maxPhrases = 100;
const maxSearches = 24;

export const placeOf = ({ key, matched, distanceM, ...place }: Suggestion): FoundPlace => place;

function queryOf({ written }: Message, { name, door }: StreetPhrase, localities: Span[]): string {
  const street = written.slice(name[0], written[name[1]] === '.' ? name[1] + 1 : name[1]);
  return [door ? `${street} ${written.slice(...door)}` : street, ...localities.map(span => written.slice(...span))].join(', ');
}

function inflectedWords({ plain }: Message, { name, span, country }: StreetPhrase, localities: Span[]): string[] {
  const [numberEnding = ''] = /^:[a-z]+/.exec(plain.slice(span[1])) ?? [];
  return country === 'FI' ? [numberEnding, ...[name, ...localities].map(each => plain.slice(...each))] : [];
}

const echoesOf = ({ street }: FoundPlace, names: KnownName[]): Span[] =>
  names.filter(({ streets }) => streets.some(({ name }) => name === street)).map(({ span }) => span);

function findWrittenAddresses(catalogue: Catalogue, message: Message, roleWords: RoleWord[], near?: Point): Address[] {
  const { tokens } = tokenise(message.rest);
  const names = findKnownNames(catalogue, tokens);
  const phrases = findStreetPhrases(message, tokens, names).slice(0, maxPhrases);
  const localitiesIn = memoize((country: StreetPhrase['country']) => findLocalities(message, names, country));
  const addresses: Address[] = [];
  let searches = 0;

  for (const [at, phrase] of phrases.entries()) {
    const previous = addresses.at(-1)?.span;
    if (previous && phrase.span[0] < previous[1]) continue;
    const next = phrases.slice(at + 1).find(({ door }) => door)?.span;
    const beside = localitiesBeside(message, phrase, localitiesIn(phrase.country), { previous, next });
    const ends = [phrase.span, ...beside].flat();
    const span: Span = [Math.min(...ends), Math.max(...ends)];
    const signs = signsOf(message, phrase, { announced: isAnnounced(message, roleWords, span), locality: beside.length > 0 });
    if (!isPromising(phrase, signs)) continue;
    if (++searches > maxSearches) break;

    const lookUp = (localities: Span[]) => {
      const query = queryOf(message, phrase, localities);
      const [finding] = search(catalogue, query, near);
      return finding && isCredible(finding, phrase, signs) ? { query, place: placeOf(finding.suggestion) } : undefined;
    };
    const setting = beside.length === 0 && settingsOf(message, localitiesIn(phrase.country)).find(([start]) => start >= (previous?.[1] ?? 0) && start < (next?.[0] ?? Infinity));
    const inSetting = setting ? lookUp([setting]) : undefined;
    const found = inSetting?.place.precision === 'house' ? inSetting : lookUp(beside);
    if (found) addresses.push({ ...found, span, inflected: inflectedWords(message, phrase, beside), echoes: echoesOf(found.place, names) });
  }
  return addresses;
}

export function findAddresses(catalogue: Catalogue, message: Message, roleWords: RoleWord[], near?: Point): Address[] {
  const pins = message.coordinates
    .slice(0, maxSearches)
    .map(({ span, point }) => ({ span, place: reverse(catalogue, point), inflected: [], echoes: [] }));
  return inTextOrder([...findWrittenAddresses(catalogue, message, roleWords, near), ...pins]);
}
