import type {
  Country,
  Point,
  StopRole,
  Suggestion,
} from '@cargo-ride/contract';
import { memoize } from 'es-toolkit';
import type { Catalogue } from '../catalogue/catalogue';
import { reverse } from '../reverse';
import { search } from '../search/search';
import { tokenise, type Span } from '../text';
import { isCredible, isPromising, isWayIn, signsOf } from './credibility';
import {
  isSurelyPlace,
  lookUpIn,
  withDoubtfulPlaces,
  type Answer,
  type FoundPlace,
  type LookUp,
} from './doubts';
import { findLocalities, localitiesBeside } from './localities';
import type { Message } from './message';
import {
  findKnownNames,
  findMisspeltStreets,
  findMisspeltTowns,
  type KnownName,
} from './names';
import { isAnnounced, type Addressed, type RoleWord } from './roles';
import { findSetting } from './setting';
import { around, inTextOrder } from './spans';
import { findStreetPhrases, type StreetPhrase } from './street-phrases';

/** A place that a message names, in words or by coordinates. */
export interface Address extends Answer, Addressed {
  /** Wherever the message names its street. */
  echoes: Span[];
}

export interface Stop extends Address {
  role?: StopRole;
}

/** Far more than a real message has, and few enough to answer at once. */
const maxPhrases = 100;
const maxLookUps = 24;

export const placeOf = ({
  key,
  matched,
  distanceM,
  note,
  sure,
  ...place
}: Suggestion): FoundPlace => place;

function queryOf(
  { written }: Message,
  { name, door }: StreetPhrase,
  localities: Span[],
): string {
  const street = written.slice(
    name[0],
    written[name[1]] === '.' ? name[1] + 1 : name[1],
  );
  return [
    door ? `${street} ${written.slice(...door)}` : street,
    ...localities.map(span => written.slice(...span)),
  ].join(', ');
}

function inflectedWords(
  { plain }: Message,
  { name, span, country }: StreetPhrase,
  localities: Span[],
): string[] {
  const [numberEnding = ''] = /^:[a-z]+/.exec(plain.slice(span[1])) ?? [];
  return country === 'FI'
    ? [numberEnding, ...[name, ...localities].map(each => plain.slice(...each))]
    : [];
}

const echoesOf = ({ street }: FoundPlace, names: KnownName[]): Span[] =>
  names
    .filter(({ streets }) => streets.some(({ name }) => name === street))
    .map(({ span }) => span);

function findWrittenAddresses(
  catalogue: Catalogue,
  message: Message,
  roleWords: RoleWord[],
  near?: Point,
): Address[] {
  const { tokens } = tokenise(message.rest);
  const names = findKnownNames(catalogue, tokens);
  const phrases = findStreetPhrases(message, tokens, [
    ...names,
    ...findMisspeltStreets(catalogue, tokens),
  ]).slice(0, maxPhrases);
  const towns = findMisspeltTowns(catalogue, message, tokens, phrases);
  const localitiesIn = memoize((country: Country) =>
    findLocalities(message, [...names, ...towns], country),
  );
  const addresses: Address[] = [];
  let lookUps = 0;

  for (const [at, phrase] of phrases.entries()) {
    const previous = addresses.at(-1)?.span;
    if (previous && (phrase.span[0] < previous[1] || isWayIn(message, phrase)))
      continue;
    const neighbours = {
      previous,
      next: phrases.slice(at + 1).find(({ door, known }) => door && known)
        ?.span,
    };
    const localities = localitiesIn(phrase.country);
    const nearby = localitiesBeside(message, phrase, localities, neighbours);
    const beside = nearby
      .filter(each => isSurelyPlace(message, each))
      .map(each => each.span);
    const span = around([phrase.span, ...beside]);
    const signs = signsOf(message, phrase, {
      announced: isAnnounced(message, roleWords, span),
      locality: beside.length > 0,
    });
    if (!isPromising(phrase, signs)) continue;
    if (++lookUps > maxLookUps) break;

    const lookUp: LookUp = where => {
      const query = queryOf(message, phrase, where);
      const [finding] = search(catalogue, query, near);
      return finding &&
        isCredible(finding, phrase, { ...signs, locality: where.length > 0 })
        ? { query, place: placeOf(finding.suggestion) }
        : undefined;
    };
    const setting =
      beside.length === 0 &&
      findSetting(message, span, localities, roleWords, neighbours);
    const likeliest = setting ? lookUpIn(setting, lookUp) : lookUp(beside);
    const answer = withDoubtfulPlaces(message, likeliest, nearby, lookUp);
    if (answer)
      addresses.push({
        ...answer,
        span,
        inflected: inflectedWords(message, phrase, beside),
        echoes: echoesOf(answer.place, names),
      });
  }
  return addresses;
}

export function findAddresses(
  catalogue: Catalogue,
  message: Message,
  roleWords: RoleWord[],
  near?: Point,
): Address[] {
  const pins = message.pins.slice(0, maxLookUps).map(({ span, point }) => ({
    span,
    place: reverse(catalogue, point),
    inflected: [],
    echoes: [],
  }));
  return inTextOrder([
    ...findWrittenAddresses(catalogue, message, roleWords, near),
    ...pins,
  ]);
}
