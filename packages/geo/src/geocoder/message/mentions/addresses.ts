import { costs } from '../../costs';
import type { Finding } from '../../search/search';
import { scale, withFacts, type Facts } from '../evidence';
import { profiles } from '../profiles';
import { around, type Located } from '../spans';
import type { Mention, Message, Query } from '../text/message';
import { besideOf, findLocalities, isSetting } from './localities';
import type { Phrase } from './street-phrases';

/** That some words are an address. The last rows are for what the map has for them. */
const isAddress = scale(`
  streetWord    3   @streetWord
  announced     2   verb|from|to|toward|at|be|address|home|lies|correction|rather light* @
  announced     2   ; @ ;
  placed        3   @placed
  standsAlone   1   ^ @ $
  capitalised   1   _ @capital
  onMap         1   @exact
  distinctive   1   @known&long
  hasFlat       1   @flat
  endsPhrase    1   @known&shortForm ($ / !unknown|digits)                    -- Gedimino 9, without its "pr."
  runsOn       -1   @!streetWord unknown|digits
  counts       -4   @!streetWord counted|goods                                -- iš Vilniaus 2 dėžės
  tooShort     -4   @short
  everydayWord -6   @!unknown|digits|known
  everydayWord -6   @!unknown|digits|streetWord|long
  everydayWord -6   @!unknown|digits&endsListed
  numberFirst -20   (^ / !at|from|to|address) @numberFirst&!placed _
  noNumber    -20   @bare
  bareStreet   20   verb|from|to|address|home|lies|correction|rather light* @bare&streetWord
  bareStreet   20   ; @bare&streetWord ;
  bareStreet   20   @bare&streetWord&placed
  house         1   @house
  noSuchNumber -1   @street&!bare
  misspelt     -1   @typos
  partOfName   -1   @house&partial&!typos
  unfinished   -1   (^ / !verb|from|to|at|be|address) @unfinished&!known|long
`);
const enough = 3;

function factsOf(message: Message, phrase: Phrase): Facts {
  const { name, door, known, streetWord, country } = phrase;
  const letters = message.quote(name).length;
  const last = message.lastWordOf(name);
  const exact = known?.spelling === 'exact';
  return {
    ...{ streetWord, known, exact, bare: !door, long: letters >= 9 },
    short: letters < profiles[country].shortestName,
    endsListed: last.span[0] > name.span[0] && !last.tags.includes('unknown'),
    flat: door && /\d ?[-a-z,]\D*\d/i.test(message.quote(door)),
    numberFirst: door && door.span[0] < name.span[0],
    shortForm: !exact || profiles[country].omitsStreetWord,
  };
}

const isDoor = (found?: Finding): found is Finding =>
  /house|interpolated/.test(found?.place.precision ?? '');

/** A town that is only mentioned wins if it has the house. If another has it too, the user is asked. */
function lookUp(message: Message, query: Query, town?: Located) {
  const best = message.find(query);
  // Search always offers something, even a shop or a village.
  const { precision = 'place', typedAddress } = best?.place ?? {};
  const anywhere =
    typedAddress || !/area|place/.test(precision) ? best : undefined;
  if (!town || query.localities) return anywhere;
  const there = message.find({ ...query, localities: [message.quote(town)] });
  if (!isDoor(there)) return anywhere;
  const tied = isDoor(anywhere) && anywhere.place.town !== there.place.town;
  return tied ? { ...there, doubts: { tied } } : there;
}

/** The street phrases that are addresses, each with its place. */
export function findAddresses(message: Message, phrases: Phrase[]): Mention[] {
  const streets = phrases.filter(at => at.door && (at.known ?? at.streetWord));
  const localities = findLocalities(message, streets);
  const towns = localities.filter(({ town }) => town).slice(0, 6);
  const mentions: Mention[] = [];
  for (const phrase of phrases) {
    const { name, door, country, known } = phrase;
    const from = mentions.at(-1)?.span[1] ?? 0;
    const next = streets.find(({ span }) => span[0] > phrase.span[0]);
    if (phrase.span[0] < from || message.isCutShort) continue;
    const isNear = ({ span: [at] }: Located) =>
      at >= from && at !== name.span[0] && at < (next?.span[0] ?? Infinity);
    const street = { ...phrase, direction: message.directionOf(name, phrase) };
    const beside = besideOf(message, street, localities.filter(isNear));
    // The last word holds the case ending of "12:sta".
    const span = around([phrase, ...beside, message.lastWordOf(phrase)]);
    const direction = message.directionOf(name, phrase, ...beside);
    const kind = door ? 'address' : 'street';
    const mention: Mention = { kind, span, direction };
    // A street that is named again without its number is the same address.
    const namesake = mentions.findLast(({ found }) =>
      known?.streets.some(each => each.name === found?.place.street),
    );
    const isEcho = namesake && !door && phrase.streetWord;
    if (isEcho) mentions.push({ ...namesake, ...mention });
    const facts = { ...factsOf(message, phrase), placed: beside[0] };
    const wording = message.around({ span }, [], facts);
    if (isEcho || isAddress(wording) < enough - 1) continue;

    const set = towns.filter(
      at => isNear(at) && isSetting(message, at, phrase),
    );
    const where = (beside[0] ? beside : set.slice(-1)).map(at =>
      message.quote(at),
    );
    const query = {
      country,
      name: message.quote(name),
      door: door && message.quote(door),
      localities: where[0] ? where : namesake?.query?.localities,
    };
    const found = lookUp(message, query, towns[0]);
    const { place, typos, isComplete = true, textCost = 0 } = found ?? {};
    const partial = isComplete && textCost >= costs.wordLeftOut;
    const fit = { [`${place?.precision}`]: true, unfinished: !isComplete };
    const weight = isAddress(withFacts(wording, { ...fit, typos, partial }));
    if ((found ?? door) && weight >= enough)
      mentions.push({ ...mention, found, query });
  }
  return mentions;
}
