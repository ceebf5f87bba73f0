import { costs } from '../../costs';
import type { Finding } from '../../search/search';
import { scale, withFacts } from '../evidence';
import { directionOf, profiles } from '../profiles';
import { around, overlap, type Located } from '../spans';
import type { Mention, Message, Query } from '../text/message';
import { besideOf, findLocalities, isSetting } from './localities';
import type { KnownName } from './names';
import type { StreetPhrase } from './street-phrases';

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
  everydayWord -6   @everyday
  numberFirst -20   (^ / !at|from|to|address) @numberFirst&!placed _
  noNumber    -20   @bare
  bareStreet   20   verb|from|to|address|home|lies|correction|rather light* @bare&streetWord
  bareStreet   20   ; @bare&streetWord ;
  bareStreet   20   @bare&streetWord&placed
  house         1   @house
  noSuchNumber -1   @street&!bare
  misspelt     -1   @typos
  partOfName   -1   @house&partial&!typos
`);
const enough = 3;

function surroundingsOf(
  message: Message,
  phrase: StreetPhrase,
  beside: Located[],
): string {
  const { name, door, known, streetWord, country } = phrase;
  const letters = name.span[1] - name.span[0];
  const exact = known?.spelling === 'exact';
  const listed = message
    .wordsOf(name)
    .map(({ tags }) => !/unknown|digits/.test(tags));
  const isPlain =
    known &&
    (streetWord || letters >= 9) &&
    !(listed.length > 1 && listed.at(-1));
  return message.around({ span: around([phrase, ...beside]) }, [], {
    ...{ streetWord, known, exact, placed: beside[0], bare: !door },
    long: letters >= 9,
    short: letters < profiles[country].shortestName,
    everyday: listed[0] && !isPlain,
    flat: door && /\d ?[-a-z,]\D*\d/i.test(message.quote(door)),
    numberFirst: door && door.span[0] < name.span[0],
    shortForm: !exact || profiles[country].omitsStreetWord,
  });
}

const isNamed = (known?: KnownName, found?: Mention['found']) =>
  known?.streets.some(({ name }) => name === found?.place.street);
const isDoor = (found?: Finding): found is Finding =>
  ['house', 'interpolated'].includes(found?.place.precision ?? '');

/** Search always offers something: this says whether it is what the words name. */
function isMeant(found: Finding, known?: KnownName): boolean {
  const { place, isComplete, typedName, typos } = found;
  if (/area|place/.test(place.precision)) return Boolean(place.typedAddress);
  // A dropped last letter looks like a name half typed.
  const isWhole = isComplete || typedName.length + 1 >= place.street!.length;
  return (
    isNamed(known, found) || (isWhole && (typos < 2 || typedName.length >= 12))
  );
}

/** A town that is only mentioned wins if it has the house. If another has it too, the user is asked. */
function lookUp(
  message: Message,
  query: Query,
  town?: Located,
): Finding | undefined {
  const anywhere = message.find(query);
  if (!town || query.localities?.[0]) return anywhere;
  const there = message.find({ ...query, localities: [message.quote(town)] });
  if (!isDoor(there) || there.place.town === anywhere?.place.town)
    return anywhere;
  return isDoor(anywhere) ? { ...there, doubts: { tied: true } } : there;
}

/** The street phrases that are addresses, each with its place. */
export function findAddresses(
  message: Message,
  phrases: StreetPhrase[],
  names: KnownName[],
): Mention[] {
  const streets = phrases.filter(
    each => each.door && (each.known || each.streetWord),
  );
  const areas = names.filter(
    name =>
      name.areas[0] && phrases.some(each => each.country === name.country),
  );
  const localities = findLocalities(
    message,
    areas.filter(name => !streets.some(each => overlap(each, name))),
  );
  const mentions: Mention[] = [];
  for (const phrase of phrases) {
    const { name, door, country, known } = phrase;
    const from = mentions.at(-1)?.span[1] ?? 0;
    const to = streets.find(({ span }) => span[0] > phrase.span[0])?.span[0];
    if (phrase.span[0] < from || message.isCutShort) continue;
    const near = localities.filter(
      each =>
        overlap(each, { span: [from, to ?? Infinity] }) &&
        !overlap(each, phrase),
    );
    const beside = besideOf(message, phrase, near);
    // The last word holds the case ending of "12:sta".
    const lasts = [name, phrase, ...beside].map(each =>
      message.wordsOf(each).at(-1)!,
    );
    const direction = directionOf(
      profiles[country],
      ...lasts.map(({ text }) => text),
    );
    const span = around([phrase, ...beside, ...lasts]);
    // A street that is named again without its number is the same address.
    const namesake = mentions.findLast(({ found }) => isNamed(known, found));
    const isEcho = namesake && !door && phrase.streetWord;
    if (isEcho) mentions.push({ ...namesake, kind: 'street', span, direction });
    const surroundings = surroundingsOf(message, phrase, beside);
    if (isEcho || isAddress(surroundings) < enough - 1) continue;

    const where = beside[0]
      ? beside
      : near
          .slice(0, 6)
          .filter(each => each.town && isSetting(message, each, phrase))
          .slice(-1);
    const query = {
      country,
      name: message.quote(name),
      door: door && message.quote(door),
      localities: where[0]
        ? where.map(each => message.quote(each))
        : namesake?.query?.localities,
    };
    const best = lookUp(
      message,
      query,
      localities.find(({ town }) => town),
    );
    const found = best && isMeant(best, known) ? best : undefined;
    const partial = found?.isComplete && found.textCost >= costs.wordLeftOut;
    const facts = {
      [found?.place.precision ?? '']: true,
      typos: found?.typos,
      partial,
    };
    if ((found ?? door) && isAddress(withFacts(surroundings, facts)) >= enough)
      mentions.push({
        kind: door ? 'address' : 'street',
        span,
        direction,
        found,
        query,
      });
  }
  return mentions;
}
