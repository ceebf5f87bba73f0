import { takeWhile } from 'es-toolkit';
import { pattern } from '../../grammar/grammar';
import { isTown } from '../../search/mentions';
import { fits, scale, weigh } from '../evidence';
import { anyOf } from '../lexicon';
import { directionOf, profiles } from '../profiles';
import { findAll, inTextOrder, withoutOverlaps, type Located } from '../spans';
import type { Message } from '../text/message';
import type { KnownName } from './names';
import type { StreetPhrase } from './street-phrases';

/** A town, district, village or postcode. */
export type Locality = Located & { isTown?: boolean };

const wordedAsPlace = scale(`
  capitalised    1   @capital
  endsClause     1   @ $
  followsNumber  1   digits _? ,? @hamlet&!inflected
  saysWhere      1   @capital&inflected&sizeable
  everydayWord  -9   @!unknown
  surname       -3   unknown&capital @!inflected                -- Matti Salo
  elsewhere     -9   bought _* @
  elsewhere     -9   not|aside|nearby|formerly light* @         -- Terveisiä Tampereelta
`);

/** Lithuania has villages called Sofos, Vartai and Laukiai, so a small place needs more than its name. */
function namesPlace(message: Message, name: KnownName): boolean {
  const { areas, tokens, cost } = name;
  const people = Math.max(...areas.map(({ place }) => place.population ?? 0));
  const sizeable =
    people >= 300 || areas.some(({ place }) => place.kind === 'district');
  // "Lähden" is not a form of Lahti, though it is without its dots.
  const [stem] = /^.{0,2}[äöå]/.exec(message.quote(name).toLowerCase()) ?? [];
  const weight = weigh({
    town: areas.some(isTown) && 2,
    sizeable: sizeable && (people >= 10_000 ? 2 : 1),
    severalWords: tokens.length > 1 && 3,
    otherAccents:
      stem !== undefined &&
      !areas.some(area =>
        `${area.name} ${area.altName}`.toLowerCase().includes(stem),
      ) &&
      -9,
  });
  const facts = { sizeable, hamlet: people >= 20, inflected: cost > 0 };
  return weight + wordedAsPlace(message.around(name, [], facts)) >= 3;
}

/** A postcode, and whatever stands where a town should: search knows if it is misspelt, or missing from the map. */
const postalParts =
  /(?<!\d)\d{5}(?!\d)|(?<=\d{5} |[\p{L}.]{2} \d+[a-z]?, )\p{Lu}\p{L}{2,}(?=[.!\n]|$| \d{5})/gu;

export const findLocalities = (
  message: Message,
  names: KnownName[],
): Locality[] =>
  inTextOrder(
    withoutOverlaps([
      ...names
        .filter(name => name.areas[0] && namesPlace(message, name))
        .map(({ span, areas }) => ({ span, isTown: areas.some(isTown) })),
      ...findAll(message.text.written, postalParts).filter(part =>
        fits(message.around(part), '@digits|unknown'),
      ),
    ]),
  );

const link = String.raw`[-,:/()| ]|\n(?!\s)|\.(?=,)|\b[a-z]\b\.?|${anyOf('at', 'filler', 'town', 'postcode')}`;
const leadsOn = pattern('', `^(?:${link})*$`);
const leadsUp = pattern('', `^(?:${link}|\\.|${anyOf('be', 'address')})*$`);
/** Village, eldership, postcode, municipality and county. */
const longestChain = 5;

/** Of the localities between a street's neighbours, those written right after it, or else right before it. */
export function localitiesBeside(
  message: Message,
  phrase: StreetPhrase,
  localities: Locality[],
): Locality[] {
  const chain = (candidates: Locality[], leads: RegExp) =>
    takeWhile(candidates.slice(0, longestChain), (each, at) => {
      const [one, other] = inTextOrder([each, candidates[at - 1] ?? phrase]);
      const gap = message.text.rest.slice(one!.span[1], other!.span[0]);
      // "Bulevardilta 12 Ouluun" names both ends of a trip.
      const words = [
        message.lastOf(each).text,
        message.lastOf(phrase.name).text,
        ...gap.split(' '),
      ];
      const ends = words.flatMap(word => directionOf(phrase.country, [word]));
      return gap.length < 40 && leads.test(gap) && new Set(ends).size < 2;
    });
  const after = chain(
    localities.filter(({ span }) => span[0] >= phrase.span[1]),
    leadsOn,
  );
  const before = localities.filter(({ span }) => span[1] <= phrase.span[0]);
  return after[0] ? after : chain(before.reverse(), leadsUp).reverse();
}

/** That a town which is named apart from an address is where it is. */
const wordedAsSetting = scale(`
  labelled   1   town&heading @ ~~~ #                                                      -- Sijainti: Oulu
  stated     1   be|home|lies (at / filler)? @locative ~~!but|work|dropoff|to #            -- Sohva on Turussa
  stated     1   be|home|lies at @ ~~!but|work|dropoff|to #
  endOfTrip  1   pickup _* from @ ~~!dropoff|to address ~~ #                               -- Nouto Oulusta. Osoite on
  afterwards 1   # ~~!dropoff|to ^ (filler|be|apology|correction|rather|at)* @locative     -- Se on Oulussa
  afterwards 1   # ~~~!dropoff|to (town&heading / ^ filler|be* at) @
`);

export function isSetting(
  message: Message,
  town: Locality,
  phrase: StreetPhrase,
  streets: Located[],
): boolean {
  const { text } = message.lastOf(town);
  const focus = { ...town, direction: directionOf(phrase.country, [text]) };
  const isNeighbour = !streets.some(
    each =>
      each !== phrase &&
      each.span[0] < town.span[0] !== each.span[0] < phrase.span[0],
  );
  const locative = profiles[phrase.country].locative.test(text);
  return (
    isNeighbour &&
    wordedAsSetting(message.around(focus, [phrase], { locative })) > 0
  );
}
