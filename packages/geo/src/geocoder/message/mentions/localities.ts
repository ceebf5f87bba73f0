import { takeWhile } from 'es-toolkit';
import { pattern } from '../../grammar/grammar';
import { isTown } from '../../search/mentions';
import { scale } from '../evidence';
import { anyOf } from '../lexicon';
import { distinct, findAll, overlap, type Located } from '../spans';
import type { Focus, Message } from '../text/message';

/** A town, district, village or postcode. */
export type Locality = Located & { town?: boolean };

/** Lithuania has villages called Sofos, Vartai and Laukiai, so a small place needs more than its name. */
const namesPlace = scale(`
  town           2   @town
  knownToAll     1   @city
  knownNearBy    1   @sizeable
  severalWords   3   @long
  capitalised    1   @capital
  endsClause     1   @ $
  followsNumber  1   digits _? ,? @!inflected
  saysWhere      1   @capital&inflected&sizeable
  everydayWord  -9   @!unknown
  surname       -3   unknown&capital @!inflected                              -- Matti Salo
  person        -3   @!sizeable ~other|number aPhone                         -- Darius, tel. 861234567
  elsewhere     -9   (bought _* / not|aside|nearby|formerly light*) @         -- Terveisiä Tampereelta
`);

/** A postcode, and whatever stands where a town should: search knows if it is misspelt, or missing from the map. */
const postalParts =
  /(?<!\d)\d{5}(?!\d)|(?<=\d{5} |[\p{L}.]{2} \d+[a-z]?, )\p{Lu}\p{L}{2,}(?=[.!\n]|$| \d{5})/gu;

export function findLocalities(
  message: Message,
  streets: Located[],
): Locality[] {
  const known = message.names.flatMap(
    ({ span, areas, tokens, cost, large }) => {
      if (areas[0]?.country !== message.map.country) return [];
      const people = Math.max(...areas.map(at => at.place.population ?? 0));
      const town = areas.some(isTown);
      const size = { city: people >= 10_000, sizeable: people >= 300 || large };
      const facts = { ...size, town, long: tokens[1], inflected: cost > 0 };
      return namesPlace(message.around({ span }, [], facts)) >= 3
        ? { span, town }
        : [];
    },
  );
  const postal = findAll(message.text.written, postalParts)
    .slice(0, 12)
    .filter(each => message.says(each, '@digits|unknown'));
  const isFree = (each: Located) => !streets.some(one => overlap(one, each));
  return distinct([...known, ...postal].filter(isFree));
}

const link = String.raw`[-,:/() ]|\|+(?!\|)|\n(?!\s)|\.(?=,)|\b[a-z]\.|${anyOf('at', 'filler', 'town')}`;
const linkUp = `${link}|\\.|${anyOf('be', 'address')}`;
const [leadsOn, leadsUp] = [link, linkUp].map(each =>
  pattern('', `^(?:${each}){0,14}$`),
) as [RegExp, RegExp];
/** Village, eldership, postcode, municipality and county. */
const longestChain = 5;

/** The localities written right after a street, or else right before it. */
export function besideOf(
  message: Message,
  street: Focus,
  all: Locality[],
): Locality[] {
  const chain = (candidates: Locality[], leads: RegExp) =>
    takeWhile(candidates.slice(0, longestChain), (each, at) => {
      const [a, b] = [each.span, (candidates[at - 1] ?? street).span];
      const [start, end] = [Math.min(a[1], b[1]), Math.max(a[0], b[0])];
      const gap = message.text.rest.slice(start, end);
      // "Bulevardilta 12 Ouluun" names both ends of a trip.
      const ways = [message.directionOf(each), street.direction];
      return leads.test(gap) && !(ways.includes('from') && ways.includes('to'));
    });
  const before = all.filter(({ span }) => span[0] < street.span[0]).reverse();
  const after = chain(all.slice(before.length), leadsOn);
  return after[0] ? after : chain(before, leadsUp).reverse();
}

const placesStreet = scale(`
  labelled    1   town&heading @ ~~~ #                                                   -- Sijainti: Oulu
  stated      1   be|home|lies filler? @in ~~!but|work|dropoff|to #                      -- Sohva on Turussa
  stated      1   be|home|lies at @ ~~!but|work|dropoff|to #
  endOfTrip   1   pickup _* from @ ~~!dropoff|to address ~~ #                            -- Nouto Oulusta. Osoite on
  afterwards  1   # ~~!dropoff|to ^ filler|be|apology|correction|rather|at* @in          -- Se on Oulussa
  afterwards  1   # ~~~!dropoff|to (town&heading / ^ filler|be* at) @
`);

/** Whether the words say that a town, named apart from a street, is where that is. */
export function isSetting(
  message: Message,
  town: Located,
  street: Located,
): boolean {
  const focus = { ...town, direction: message.directionOf(town) };
  return placesStreet(message.around(focus, [street])) > 0;
}
