import { intersection, maxBy, takeWhile } from 'es-toolkit';
import { costs } from '../../costs';
import { pattern } from '../../grammar/grammar';
import { isTown } from '../../search/mentions';
import type { Span } from '../../text';
import { weigh } from '../evidence';
import { anyOf } from '../lexicon';
import { profiles, roleOfEndings } from '../profiles';
import {
  findAll,
  inTextOrder,
  textBefore,
  withoutOverlaps,
  type Located,
} from '../spans';
import type { Message } from '../text/message';
import type { KnownName } from './names';
import type { StreetPhrase } from './street-phrases';

/** A town, district, village or postcode. */
export interface Locality extends Located {
  /** The municipalities, if it is a town. */
  towns: string[];
}

/** Lithuania has villages called Sofos, Vartai and Laukiai, so a small place needs more than its name. */
function namesPlace(message: Message, name: KnownName): boolean {
  const { areas, tokens, cost, span } = name;
  const [word, lead] = [message.firstOf(name), message.before(name, 'clause')];
  const population = Math.max(
    ...areas.map(({ place }) => place.population ?? 0),
  );
  const isDistrict = areas.some(({ place }) => place.kind === 'district');
  const followsNumber = /\d[^\n]{0,8}$/.test(
    textBefore(message.text.rest, span[0]),
  );
  const stem = message.quote(name).slice(0, 3).toLowerCase();
  const weight = weigh({
    town: areas.some(isTown) && 2,
    knownToAll: population >= 10_000 && 1,
    knownNearBy: (population >= 300 || isDistrict) && 1,
    severalWords: tokens.length > 1 && 3,
    capitalised: word.isCapitalised && 1,
    endsClause: !message.after(name) && 1,
    saysWhere:
      word.isCapitalised && cost >= costs.inflection && population >= 300 && 1,
    followsNumber: followsNumber && population >= 20 && cost === 0 && 1,

    everydayWord: !word.isUnknown && (word.isCapitalised ? -3 : -9),
    // Salo and Lahti are surnames too.
    followsName:
      cost === 0 && lead.last?.isUnknown && lead.last.isCapitalised && -3,
    // "Lähden" is not a form of Lahti, though it is without its dots.
    otherAccents:
      /[äöå]/.test(stem) &&
      !areas.some(area =>
        `${area.name} ${area.altName}`.toLowerCase().includes(stem),
      ) &&
      -9,
    elsewhere:
      (lead.has('bought') ||
        lead.governs('not', 'aside', 'nearby', 'formerly')) &&
      -9,
  });
  return weight >= 3;
}

/** A postcode, and whatever stands where a town should: it may be misspelt, or missing from the map. */
const postalParts =
  /(?<!\d)\d{5}(?!\d)|(?<=\d{5} |[\p{L}.]{2} \d+[a-z]?, )\p{Lu}\p{L}{2,}(?=[.!\n]|$| \d{5})/gu;

export function findLocalities(
  message: Message,
  names: KnownName[],
): Locality[] {
  const postal = findAll(message.text.written, postalParts).filter(
    part => !message.firstOf(part).figure && !message.firstOf(part).senses[0],
  );
  const areas = names.filter(
    name => name.areas[0] && namesPlace(message, name),
  );
  return inTextOrder(
    withoutOverlaps([
      ...areas.map(({ span, areas }) => ({
        span,
        towns: areas.filter(isTown).map(area => area.municipality ?? area.name),
      })),
      ...postal.map(({ span }) => ({ span, towns: [] })),
    ]),
  );
}

/** Village, eldership, postcode, municipality and county. */
const longestChain = 5;

/** The localities written right after a street, or else right before it, within `reach`. */
export function localitiesBeside(
  message: Message,
  phrase: StreetPhrase,
  localities: Locality[],
  reach: Span,
): Locality[] {
  const roleOf = (item: Located) =>
    roleOfEndings(phrase.country, [message.lastOf(item).text]);
  function isLinked(
    each: Locality,
    at: number,
    chain: readonly Locality[],
  ): boolean {
    const isAfter = each.span[0] > phrase.span[0];
    const [one, other] = inTextOrder([each, chain[at - 1] ?? phrase]);
    const gap = message.between(one!.span[1], other!.span[0]);
    const ends = [each, phrase.name, ...gap.words].map(roleOf);
    // "Bulevardilta 12 Ouluun" names both ends of a trip, and "Bulevardi 12, Ouluun Kirkkokatu 5" opens the next.
    const opensNext =
      isAfter &&
      ends[0] === 'dropoff' &&
      /^,? $/.test(message.text.rest.slice(each.span[1], reach[1]));
    const isOtherEnd =
      opensNext || (ends.includes('pickup') && ends.includes('dropoff'));
    const isRival = chain
      .slice(0, at)
      .some(
        ({ towns }) =>
          towns[0] &&
          each.towns[0] &&
          intersection(towns, each.towns).length === 0,
      );
    const isApart =
      !message.lastOf(one!).shares('paragraph', message.firstOf(other!)) ||
      (isAfter &&
        /[!?]|\d\S*\. \D/.test(
          message.text.rest.slice(one!.span[1] - 3, other!.span[0] + 1),
        ));
    const leadsOn = gap.words.every(
      word =>
        word.text.length === 1 ||
        word.figure ||
        word.is('at', 'filler', 'there') ||
        (!isAfter && word.is('be', 'address')),
    );
    return leadsOn && !gap.has('to') && !isOtherEnd && !isRival && !isApart;
  }
  const within = (start: number, end: number) =>
    localities.filter(({ span }) => span[0] >= start && span[1] <= end);
  const chain = (candidates: Locality[]) =>
    takeWhile(candidates.slice(0, longestChain), isLinked);
  const after = chain(within(phrase.span[1], reach[1]));
  return after[0]
    ? after
    : inTextOrder(chain(within(reach[0], phrase.span[0]).reverse()));
}

/** A town that is named apart from an address. It is firm if the words leave no doubt that the address is there. */
export interface Setting {
  town: string;
  isFirm: boolean;
}

const townLabel = pattern('', `${anyOf('town')}: ?$`);

export function findSetting(
  message: Message,
  phrase: StreetPhrase,
  localities: Locality[],
  reach: Span,
): Setting | undefined {
  function weightOf(town: Locality): number {
    const [one, other] = inTextOrder([town, phrase]);
    const [isBefore, { text }] = [one === town, message.lastOf(town)];
    const between = message.between(one!.span[1], other!.span[0]);
    const lead = message.before(town, 'clause');
    const role = roleOfEndings(phrase.country, [text]);
    const isLabelled = townLabel.test(
      textBefore(message.text.plain, town.span[0]),
    );
    const saysIn =
      profiles[phrase.country].locative.test(text) ||
      lead.last?.is('at', 'lies');
    return weigh({
      labelled: isLabelled && 2,
      // "Sohva on Turussa. Osoite on Eerikinkatu 14", "Kirkkokatu 5. Se on Oulussa."
      stated:
        saysIn &&
        (lead.isEmpty ||
          lead.governs(
            'be',
            'home',
            'lies',
            'apology',
            'correction',
            'rather',
          )) &&
        2,
      // "Nouto Oulusta. Osoite on Kirkkokatu 5"
      endOfTrip:
        role && isBefore && lead.has(role) && between.has('address') && 2,
      aboutWriter:
        (isBefore
          ? between.has('but', 'work')
          : lead.has('but', 'work', 'home')) && -2,
      otherEnd: between.has('dropoff', 'to') && !(isLabelled && isBefore) && -2,
      pastNeighbour: (town.span[0] < reach[0] || town.span[1] > reach[1]) && -2,
    });
  }
  const towns = localities
    .filter(({ towns }) => towns[0])
    .slice(0, longestChain);
  const best = maxBy(towns, weightOf);
  return best && { town: message.quote(best), isFirm: weightOf(best) >= 2 };
}
