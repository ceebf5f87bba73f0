import { takeWhile } from 'es-toolkit';
import { pattern } from '../../grammar/grammar';
import { isTown } from '../../search/mentions';
import { fits, scale } from '../evidence';
import { anyOf } from '../lexicon';
import { directionOf } from '../profiles';
import { distinct, findAll, inTextOrder, type Located } from '../spans';
import type { Message } from '../text/message';
import type { KnownName } from './names';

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
  followsNumber  1   digits _? ,? @hamlet&!inflected
  saysWhere      1   @capital&inflected&sizeable
  everydayWord  -9   @!unknown
  surname       -3   unknown&capital @!inflected                              -- Matti Salo
  elsewhere     -9   (bought _* / not|aside|nearby|formerly light*) @         -- Terveisiä Tampereelta
`);

/** A postcode, and whatever stands where a town should: search knows if it is misspelt, or missing from the map. */
const postalParts =
  /(?<!\d)\d{5}(?!\d)|(?<=\d{5} |[\p{L}.]{2} \d+[a-z]?, )\p{Lu}\p{L}{2,}(?=[.!\n]|$| \d{5})/gu;

export function findLocalities(
  message: Message,
  names: KnownName[],
): Locality[] {
  const known = names.flatMap(({ span, areas, tokens, cost }) => {
    const people = Math.max(...areas.map(({ place }) => place.population ?? 0));
    const isDistrict = areas.some(({ place }) => place.kind === 'district');
    const size = {
      city: people >= 10_000,
      sizeable: people >= 300 || isDistrict,
      hamlet: people >= 20,
    };
    const town = areas.some(isTown);
    const facts = { ...size, town, long: tokens[1], inflected: cost > 0 };
    return namesPlace(message.around({ span }, [], facts)) >= 3
      ? { span, town }
      : [];
  });
  const postal = findAll(message.text.written, postalParts).slice(0, 12);
  return distinct([
    ...known,
    ...postal.filter(each => fits(message.around(each), '@digits|unknown')),
  ]);
}

const link = String.raw`[-,:/()| ]|\n(?!\s)|\.(?=,)|\b[a-z]\b\.?|${anyOf('at', 'filler', 'town')}`;
const leadsOn = pattern('', `^(?:${link}){0,30}$`);
const leadsUp = pattern(
  '',
  `^(?:${link}|\\.|${anyOf('be', 'address')}){0,30}$`,
);
/** Village, eldership, postcode, municipality and county. */
const longestChain = 5;

/** The localities written right after a street, or else right before it. */
export function besideOf(
  message: Message,
  street: Located,
  all: Locality[],
): Locality[] {
  const chain = (candidates: Locality[], leads: RegExp) =>
    takeWhile(candidates.slice(0, longestChain), (each, at) => {
      const [one, other] = inTextOrder([each, candidates[at - 1] ?? street]);
      const words = message.wordsOf({ span: [one!.span[0], other!.span[1]] });
      // "Bulevardilta 12 Ouluun" names both ends of a trip.
      const ways = words.map(({ text }) => directionOf(message.profile, text));
      const gap = message.text.rest.slice(one!.span[1], other!.span[0]);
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
  const { text } = message.wordsOf(town).at(-1)!;
  const focus = { ...town, direction: directionOf(message.profile, text) };
  const facts = { in: message.profile.endings.in.test(text) };
  return placesStreet(message.around(focus, [street], facts)) > 0;
}
