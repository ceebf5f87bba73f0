import type { Country } from '@cargo-ride/contract';
import { costs } from '../costs';
import { pattern } from '../grammar/grammar';
import { isTown } from '../search/mentions';
import type { Span } from '../text';
import { textBetween, type Message } from './message';
import type { KnownName } from './names';
import { roleOfEnding } from './roles';
import { anyOf, inTextOrder, spansOf, textBefore, withoutOverlaps, type Located } from './spans';
import type { StreetPhrase } from './street-phrases';

/** A town, district or village, or without a name a postcode. */
export interface Locality extends Located {
  name?: KnownName;
}

const leadsOn: Record<Country, RegExp> = {
  FI: pattern('', String.raw`^(?:[-,/()| ]|\n(?! ?\n)|(?<=\|)\.|${anyOf('in i fi fin taalla siella')})*$`),
  LT: pattern('', String.raw`^(?:[-,/()| ]|\n(?! ?\n)|\.(?=,)|${anyOf('in lt sav')})*$`),
};
const leadsUp = pattern(
  '',
  String.raw`^(?:[-,.:/() ]|\n(?! ?\n)|${anyOf('osoit* os on at the address is pa adress* ar adres(?:as|u) yra sav')})*$`,
);
const endsPhrase = /^ ?(?:[^a-z ]|$)/;
const afterGivenName = /\p{Lu}\p{Ll}+ $/u;
const afterGivenNameInSentence = /\p{L}:? \p{Lu}\p{Ll}+ $/u;
const locative = /(?:ssa|lla|[aeiouy]je|[^aeiou]e)$/;

export const isCapitalised = ({ written }: Message, [start]: Span): boolean => /\p{Lu}/u.test(written.charAt(start));

/** "Lähden" is not a form of Lahti, though it is without its dots. */
function hasOwnAccents({ written }: Message, { span, areas }: KnownName): boolean {
  const stem = written.slice(span[0], span[0] + 3).toLowerCase();
  return /^[ -~]*$/.test(stem) || areas.some(({ name, altName }) => `${name} ${altName}`.toLowerCase().includes(stem));
}

export function findLocalities(message: Message, names: KnownName[], country: Country): Locality[] {
  const postcodes = spansOf(message.rest, /(?<!\d)\d{5}(?!\d)/g).map(span => ({ span }));
  const areas = names
    .filter(name => name.country === country && name.areas.length > 0 && hasOwnAccents(message, name))
    .map(name => ({ span: name.span, name }));
  return inTextOrder(withoutOverlaps<Locality>([...postcodes, ...areas]));
}

function canFollow(message: Message, { span, name }: Locality, next?: Span): boolean {
  if (!name) return true;
  // "Bulevardilta 12 Ouluun, Kirkkokatu 5"
  const opensNext = next && roleOfEnding(message.plain.slice(...span)) === 'dropoff' && leadsUp.test(textBetween(message, span, next));
  const signs = [name.areas.some(isTown), isCapitalised(message, span), endsPhrase.test(message.rest.slice(span[1]))];
  return !opensNext && (signs.filter(Boolean).length >= 2 || (name.areas.some(isTown) && name.cost === 0));
}

function canPrecede(message: Message, { span, name }: Locality): boolean {
  if (!name) return true;
  // Salo and Lahti are surnames too.
  const surname = name.cost < costs.inflection ? afterGivenName : afterGivenNameInSentence;
  if (surname.test(textBefore(message.written, span[0]))) return false;
  return name.areas.some(isTown) || name.tokens.length > 1 || isCapitalised(message, span);
}

/** The localities written on either side of a street, between the addresses around it. */
export function localitiesBeside(
  message: Message,
  { span, country }: StreetPhrase,
  localities: Locality[],
  { previous, next }: { previous?: Span; next?: Span },
): Span[] {
  const chain = (candidates: Locality[], link: RegExp): Span[] => {
    const spans: Span[] = [];
    for (const candidate of candidates) {
      if (!link.test(textBetween(message, spans.at(-1) ?? span, candidate.span))) break;
      spans.push(candidate.span);
    }
    return spans;
  };
  const within = (start = 0, end = Infinity) => localities.filter(each => each.span[0] >= start && each.span[1] <= end);

  const after = chain(within(span[1], next?.[0]).filter(each => canFollow(message, each, next)), leadsOn[country]);
  if (after.length > 0) return after;
  return chain(within(previous?.[1], span[0]).filter(each => canPrecede(message, each)).reverse(), leadsUp).reverse();
}

/** Towns that something is said to be in: "Oulussa", "Kaune", "in Oulu". */
export const settingsOf = ({ plain }: Message, localities: Locality[]): Span[] =>
  localities
    .filter(({ name }) => name?.areas.some(isTown))
    .map(({ span }) => span)
    .filter(span => locative.test(plain.slice(...span)) || /\bin? $/.test(textBefore(plain, span[0])));
