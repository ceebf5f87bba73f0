import type { Country } from '@cargo-ride/contract';
import { maxBy, takeWhile } from 'es-toolkit';
import { pattern } from '../../grammar/grammar';
import { isTown } from '../../search/mentions';
import type { Span } from '../../text';
import { weigh, type Evidence } from '../evidence';
import { anyOf } from '../lexicon';
import { profiles, roleOfEndings } from '../profiles';
import {
  inTextOrder,
  overlap,
  spansOf,
  textBefore,
  withoutOverlaps,
  type Located,
} from '../spans';
import {
  isCapitalised,
  wordAfter,
  wordAt,
  wordsBefore,
  wordsIn,
  type Message,
} from '../text/message';
import { governs, has, is, type Word } from '../text/words';
import type { KnownName } from './names';
import type { StreetPhrase } from './street-phrases';

/** A town, district or village, or without a name a postcode. */
export interface Locality extends Located {
  name?: KnownName;
}

interface Naming extends KnownName {
  message: Message;
  population: number;
  lead: Word[];
}

/** Lithuania has villages called Sofos, Vartai and Laukiai, so a small place needs more than its name. */
const namesPlace: Evidence<Naming> = {
  town: [2, ({ areas }) => areas.some(isTown)],
  knownToAll: [1, ({ population }) => population >= 10_000],
  knownNearBy: [
    1,
    ({ population, areas }) =>
      population >= 300 || areas.some(({ place }) => place.kind === 'district'),
  ],
  severalWords: [3, ({ tokens }) => tokens.length > 1],
  capitalised: [1, ({ message, span }) => isCapitalised(message, span)],
  endsClause: [1, ({ message, span }) => !wordAfter(message, span[1])],
  followsNumber: [
    1,
    ({ message, span, population, cost }) =>
      population >= 20 &&
      cost === 0 &&
      /\d[^\n]{0,8}$/.test(textBefore(message.rest, span[0])),
  ],
  misspelt: [-3, ({ spelling }) => spelling === 'misspelt'],
  everydayWord: [
    -3,
    ({ message, span }) => wordAt(message, span[0]).senses.length > 0,
  ],
  // Salo and Lahti are surnames too.
  followsName: [
    -3,
    ({ message, lead, cost }) =>
      cost === 0 &&
      lead.at(-1)?.senses.length === 0 &&
      /\p{Lu}\p{Ll}+ $/u.test(
        message.written.slice(lead.at(-1)!.span[0], lead.at(-1)!.span[1] + 1),
      ),
  ],
  elsewhere: [
    -9,
    ({ lead }) => governs(lead, 'not', 'bought', 'aside', 'nearby', 'formerly'),
  ],
};
const enoughForPlace = 3;

/** "Lähden" is not a form of Lahti, though it is without its dots. */
function hasOwnAccents(
  { written }: Message,
  { span, areas }: KnownName,
): boolean {
  const stem = written.slice(span[0], span[0] + 3).toLowerCase();
  return (
    !/[äöå]/.test(stem) ||
    areas.some(({ name, altName }) =>
      `${name} ${altName}`.toLowerCase().includes(stem),
    )
  );
}

export function findLocalities(
  message: Message,
  names: KnownName[],
  phrases: StreetPhrase[],
  country: Country,
): Locality[] {
  const areas = names.filter(
    name =>
      name.country === country &&
      name.areas.length > 0 &&
      hasOwnAccents(message, name) &&
      !phrases.some(({ span, door }) => door && overlap(span, name.span)) &&
      weigh(namesPlace, {
        ...name,
        message,
        population: Math.max(
          ...name.areas.map(({ place }) => place.population ?? 0),
        ),
        lead: wordsBefore(message, name.span[0], 'clause'),
      }) >= enoughForPlace,
  );
  return inTextOrder(
    withoutOverlaps<Locality>([
      ...spansOf(message.rest, /(?<!\d)\d{5}(?!\d)/g).map(span => ({ span })),
      ...areas.map(name => ({ span: name.span, name })),
    ]),
  );
}

const roleOf = ({ plain }: Message, { country }: StreetPhrase, span: Span) =>
  roleOfEndings(country, [plain.slice(...span)]);
const townsOf = ({ name }: Locality) =>
  name?.areas.filter(isTown).map(area => area.municipality) ?? [];

/** The localities written right after a street, or else right before it, within `reach`. */
export function localitiesBeside(
  message: Message,
  phrase: StreetPhrase,
  localities: Locality[],
  reach: Span,
): Locality[] {
  const chain = (candidates: Locality[], isAfter: boolean) =>
    takeWhile(candidates.slice(0, 5), (each, at) => {
      const last = candidates[at - 1] ?? phrase;
      const gap: Span = isAfter
        ? [last.span[1], each.span[0]]
        : [each.span[1], last.span[0]];
      const between = wordsIn(message, gap);
      const ends = [
        each.span,
        phrase.name,
        ...between.map(({ span }) => span),
      ].map(span => roleOf(message, phrase, span));
      // "Bulevardilta 12 Ouluun" names both ends of a trip, and "Bulevardi 12, Ouluun Kirkkokatu 5" opens the next.
      const isOtherEnd =
        (ends.includes('pickup') && ends.includes('dropoff')) ||
        (isAfter &&
          ends[0] === 'dropoff' &&
          /^,? $/.test(message.rest.slice(each.span[1], reach[1])));
      const isRival = candidates
        .slice(0, at)
        .some(
          other =>
            townsOf(other).length > 0 &&
            townsOf(each).length > 0 &&
            !townsOf(other).some(town => townsOf(each).includes(town)),
        );
      return (
        !isOtherEnd &&
        !isRival &&
        !(isAfter ? /[!?]|\n.?\n|[a-z\d]{2}\. (?!\d)/ : /[!?]|\n.?\n/).test(
          message.rest
            .slice(gap[0] - 2, gap[1] + 1)
            .replace(/\b(?:sav|sen|raj|mstl)\./, ''),
        ) &&
        between.every(
          word =>
            word.text.length === 1 ||
            word.text.startsWith('|') ||
            (isAfter
              ? is(word, 'at', 'filler', 'there') && !is(word, 'to')
              : is(word, 'at', 'be', 'address', 'filler')),
        )
      );
    });
  const within = (start: number, end: number) =>
    localities.filter(({ span }) => span[0] >= start && span[1] <= end);
  const after = chain(within(phrase.span[1], reach[1]), true);
  return after.length > 0
    ? after
    : chain(within(reach[0], phrase.span[0]).reverse(), false).reverse();
}

interface Apart {
  text: string;
  isBefore: boolean;
  isLabelled: boolean;
  saysIn: boolean;
  lead: Word[];
  between: Word[];
  role?: 'pickup' | 'dropoff';
  isPastNeighbour: boolean;
}

/** That a town named apart from an address is where it is. */
const isSetting: Evidence<Apart> = {
  named: [1, () => true],
  labelled: [2, ({ isLabelled }) => isLabelled],
  // "Sohva on Turussa. Osoite on Eerikinkatu 14", "Kirkkokatu 5. Se on Oulussa."
  stated: [
    2,
    ({ saysIn, lead }) =>
      saysIn &&
      (governs(lead, 'be', 'home', 'lies', 'apology', 'correction', 'rather') ||
        lead.length === 0),
  ],
  // "Nouto Oulusta. Osoite on Kirkkokatu 5"
  endOfTrip: [
    2,
    ({ role, lead, isBefore, between }) =>
      role && has(lead, role) && isBefore && has(between, 'address'),
  ],
  aboutWriter: [
    -2,
    ({ lead, between, isBefore }) =>
      isBefore ? has(between, 'but', 'work') : has(lead, 'but', 'work', 'home'),
  ],
  otherEnd: [
    -2,
    ({ between, isLabelled, isBefore }) =>
      has(between, 'dropoff', 'to') && !(isLabelled && isBefore),
  ],
  pastNeighbour: [-2, ({ isPastNeighbour }) => isPastNeighbour],
};
const firmSetting = 3;
const townLabel = pattern('', `${anyOf('town')}: ?$`);

/** A town that is named elsewhere in the message. It is firm if the words leave no doubt that the address is there. */
export function findSetting(
  message: Message,
  phrase: StreetPhrase,
  localities: Locality[],
  reach: Span,
): (Located & { isFirm: boolean }) | undefined {
  const settings = localities
    .filter(each => townsOf(each).length > 0)
    .slice(0, 6)
    .map(({ span }) => {
      const text = message.plain.slice(...span);
      const isBefore = span[0] < phrase.span[0];
      const lead = wordsBefore(message, span[0], 'clause');
      const weight = weigh(isSetting, {
        text,
        isBefore,
        lead,
        isLabelled: townLabel.test(textBefore(message.plain, span[0])),
        saysIn:
          profiles[phrase.country].locative.test(text) ||
          is(lead.at(-1), 'at', 'lies'),
        between: wordsIn(
          message,
          isBefore ? [span[1], phrase.span[0]] : [phrase.span[1], span[0]],
        ),
        role: roleOf(message, phrase, span),
        isPastNeighbour: span[0] < reach[0] || span[1] > reach[1],
      });
      return { span, weight, isFirm: weight >= firmSetting };
    });
  return maxBy(settings, ({ weight }) => weight);
}
