import type { Country } from '@cargo-ride/contract';
import { intersection } from 'es-toolkit';
import { costs } from '../costs';
import { pattern } from '../grammar/grammar';
import { isTown } from '../search/mentions';
import type { Span } from '../text';
import { roleOfEnding } from './directions';
import { textBetween, type Message } from './message';
import { longestFirst, type KnownName } from './names';
import {
  anyOf,
  inTextOrder,
  spansOf,
  textBefore,
  withoutOverlaps,
  type Located,
} from './spans';
import type { StreetPhrase } from './street-phrases';

/** A town, district or village, or without a name a postcode. */
export interface Locality extends Located {
  name?: KnownName;
}

/** The addresses on either side of one. */
export interface Neighbours {
  previous?: Span;
  next?: Span;
}

/** Village, eldership, postcode, municipality and county. */
const longestChain = 5;

const leadsOn: Record<Country, RegExp> = {
  FI: pattern(
    '',
    String.raw`^(?:[-,/()| ]|\n(?! ?\n)|(?<=\|)\.|${anyOf('in i fi fin taalla siella')})*$`,
  ),
  LT: pattern(
    '',
    String.raw`^(?:[-,/()| ]|\n(?! ?\n)|\.(?=,)|${anyOf('in lt sav')})*$`,
  ),
};
const leadsUp = pattern(
  '',
  String.raw`^(?:[-,.:/() ]|\n(?! ?\n)|${anyOf('osoit* os on keskust* cent(?:re|er|rum) at the address is pa adress* ar adres(?:as|u) yra sav')})*$`,
);
/** "Terveisiä Tampereelta" says nothing of where the goods are. */
const elsewhere = pattern(
  '',
  anyOf(
    'kavin olin ostin ostettu terveis* was bought greetings var kopt* buvau pirk(?:au|ta|tas) linkejim*',
  ),
  '(?: [a-z]+){0,2} $',
);
const endsPhrase = /^ ?(?:[^a-z ]|$)/;
const afterGivenName = /\p{Lu}\p{Ll}+ $/u;
const afterGivenNameInSentence = /\p{L}:? \p{Lu}\p{Ll}+ $/u;

export const isCapitalised = ({ written }: Message, [start]: Span): boolean =>
  /\p{Lu}/u.test(written.charAt(start));

/** "Lähden" is not a form of Lahti, though it is without its dots. */
function hasOwnAccents(
  { written }: Message,
  { span, areas }: KnownName,
): boolean {
  const stem = written.slice(span[0], span[0] + 3).toLowerCase();
  return (
    /^[ -~]*$/.test(stem) ||
    areas.some(({ name, altName }) =>
      `${name} ${altName}`.toLowerCase().includes(stem),
    )
  );
}

export function findLocalities(
  message: Message,
  names: KnownName[],
  country: Country,
): Locality[] {
  const postcodes = spansOf(message.rest, /(?<!\d)\d{5}(?!\d)/g).map(span => ({
    span,
  }));
  const areas = names
    .filter(
      name =>
        name.country === country &&
        name.areas.length > 0 &&
        hasOwnAccents(message, name),
    )
    .sort(longestFirst)
    .map(name => ({ span: name.span, name }));
  return inTextOrder(withoutOverlaps<Locality>([...postcodes, ...areas]));
}

function canFollow(
  message: Message,
  { span, name }: Locality,
  next?: Span,
): boolean {
  if (!name) return true;
  // "Bulevardilta 12 Ouluun, Kirkkokatu 5"
  const opensNext =
    next &&
    roleOfEnding(message.plain.slice(...span)) === 'dropoff' &&
    leadsUp.test(textBetween(message, span, next));
  const signs = [
    name.areas.some(isTown),
    isCapitalised(message, span),
    endsPhrase.test(message.rest.slice(span[1])),
  ];
  return (
    !opensNext &&
    (signs.filter(Boolean).length >= 2 ||
      (name.areas.some(isTown) && name.cost === 0))
  );
}

function canPrecede(message: Message, { span, name }: Locality): boolean {
  if (!name) return true;
  if (elsewhere.test(textBefore(message.plain, span[0]))) return false;
  // Salo and Lahti are surnames too.
  const surname =
    name.cost < costs.inflection ? afterGivenName : afterGivenNameInSentence;
  if (surname.test(textBefore(message.written, span[0]))) return false;
  return (
    name.areas.some(isTown) ||
    name.tokens.length > 1 ||
    isCapitalised(message, span)
  );
}

/** "Oulusta Bulevardille 12" names both ends of a trip. */
function isOtherEnd(
  { plain }: Message,
  { name, country }: StreetPhrase,
  { span }: Locality,
): boolean {
  const [addressWord] =
    /osoittee[a-z]+(?=:? $)/.exec(textBefore(plain, name[0])) ?? [];
  const ends = [addressWord ?? plain.slice(...name), plain.slice(...span)].map(
    roleOfEnding,
  );
  return (
    country === 'FI' && ends.includes('pickup') && ends.includes('dropoff')
  );
}

const municipalitiesOf = ({ name }: Locality): unknown[] | undefined =>
  name?.areas.filter(isTown).map(area => area.municipality);

function areRivalTowns(one: Locality, other: Locality): boolean {
  const [these = [], those = []] = [one, other].map(municipalitiesOf);
  return (
    these.length > 0 &&
    those.length > 0 &&
    intersection(these, those).length === 0
  );
}

/** The localities written on either side of a street, between the addresses around it. */
export function localitiesBeside(
  message: Message,
  phrase: StreetPhrase,
  localities: Locality[],
  { previous, next }: Neighbours,
): Locality[] {
  const { span, country } = phrase;
  const chain = (candidates: Locality[], link: RegExp): Locality[] => {
    const linked: Locality[] = [];
    for (const candidate of candidates) {
      const gap = textBetween(
        message,
        linked.at(-1)?.span ?? span,
        candidate.span,
      );
      if (
        !link.test(gap) ||
        isOtherEnd(message, phrase, candidate) ||
        linked.some(each => areRivalTowns(each, candidate))
      )
        break;
      linked.push(candidate);
    }
    return linked;
  };
  const within = (start = 0, end = Infinity) =>
    localities.filter(each => each.span[0] >= start && each.span[1] <= end);

  const after = chain(
    within(span[1], next?.[0])
      .slice(0, longestChain)
      .filter(each => canFollow(message, each, next)),
    leadsOn[country],
  );
  if (after.length > 0) return after;
  return chain(
    within(previous?.[1], span[0])
      .slice(-longestChain)
      .filter(each => canPrecede(message, each))
      .reverse(),
    leadsUp,
  ).reverse();
}
