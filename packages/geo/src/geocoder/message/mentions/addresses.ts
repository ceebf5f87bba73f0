import { costs } from '../../costs';
import type { Finding } from '../../search/search';
import { scale, weigh } from '../evidence';
import { directionOf, profiles } from '../profiles';
import { around, overlap, type Located } from '../spans';
import type { Message } from '../text/message';
import { findLocalities, isSetting, localitiesBeside } from './localities';
import type { Mention, Query, Searcher } from './mention';
import type { KnownName } from './names';
import type { StreetPhrase } from './street-phrases';

const wordedAsAddress = scale(`
  announced     2   verb|from|to|toward|at|be|address|home|lies|correction|rather light* @
  announced     2   ; @ ;
  announced     2   @placed
  standsAlone   1   ^ @ $
  capitalised   1   _ @capital
  endsPhrase    1   @shortForm ($ / !unknown|digits)             -- Gedimino 9, without its "pr."
  runsOn       -1   @!streetWord unknown|digits
  counts       -4   @!streetWord counted|goods                   -- iš Vilniaus 2 dėžės
  numberFirst -20   (^ / !at|from|to|address) @numberFirst&!placed _
  noNumber    -20   @bare
  bareStreet   20   verb|from|to|address|home|lies|correction|rather light* @bare&streetWord
  bareStreet   20   ; @bare&streetWord ;
  bareStreet   20   @bare&streetWord&placed
`);
const enough = 3;

/** That some words are an address, by the text alone. */
function weighText(
  message: Message,
  phrase: StreetPhrase,
  beside: Located[],
): number {
  const { name, door, known, streetWord, country } = phrase;
  const letters = name.span[1] - name.span[0];
  const [first, last] = [message.firstOf(name), message.lastOf(name)];
  const isExact = known?.spelling === 'exact';
  const surroundings = message.around(
    { span: around([phrase, ...beside]) },
    [],
    {
      streetWord,
      placed: beside[0],
      bare: !door,
      numberFirst: door && door.span[0] < name.span[0],
      shortForm: known && (!isExact || profiles[country].omitsStreetWord),
    },
  );
  const isPlainStreet =
    known &&
    (streetWord || letters >= 9) &&
    (first === last || !last.senses[0]);
  return weigh({
    wording: wordedAsAddress(surroundings),
    streetWord: streetWord && 3,
    locality: beside[0] && 1,
    onMap: isExact && 1,
    hasFlat: door && /\d ?[-a-z,]\D*\d/i.test(message.quote(door)) && 1,
    distinctive: known && letters >= 9 && 1,
    tooShort: letters < profiles[country].shortestName && -4,
    everydayWord: first.senses.length > 0 && !isPlainStreet && -6,
  });
}

/** And by what the map has for them. */
const weighFinding = ({
  place,
  typos,
  isComplete,
  textCost,
}: Finding): number =>
  weigh({
    house: place.precision === 'house' && 1,
    numberMissing:
      place.precision === 'street' && Boolean(place.houseNumber) && -1,
    misspelt: typos > 0 && -1,
    partOfName:
      place.precision === 'house' &&
      isComplete &&
      !typos &&
      textCost >= costs.wordLeftOut &&
      -1,
  });

const isNamed = (known?: KnownName, found?: Mention['found']): boolean =>
  known?.streets.some(({ name }) => name === found?.place.street) ?? false;
const isDoor = (found?: Finding): found is Finding =>
  ['house', 'interpolated'].includes(found?.place.precision ?? '');

/** Search always offers something: this says whether it is what the words name. */
function isMeant(found: Finding, { known }: StreetPhrase): boolean {
  const { place, isComplete, typedName, typos } = found;
  if (place.precision === 'area' || place.precision === 'place')
    return place.typedAddress !== undefined;
  // A dropped last letter looks like a name half typed.
  const isWhole = isComplete || typedName.length + 1 >= place.street!.length;
  return (
    isNamed(known, found) || (isWhole && (typos < 2 || typedName.length >= 12))
  );
}

/** The street phrases that are addresses, each with its place. */
export function findAddresses(
  message: Message,
  phrases: StreetPhrase[],
  names: KnownName[],
  searcher: Searcher,
): Mention[] {
  const streets = phrases.filter(
    each => each.door && (each.known || each.streetWord),
  );
  const localities = findLocalities(
    message,
    names.filter(
      name =>
        !streets.some(each => overlap(each, name)) &&
        phrases.some(each => each.country === name.country),
    ),
  );
  const towns = localities.filter(({ isTown }) => isTown).slice(0, 4);

  /** A town that is only mentioned wins if it has the house. If another has it too, the user is asked. */
  function lookUp(phrase: StreetPhrase, query: Query): Finding | undefined {
    const ask = (where = query.localities) => {
      const found = searcher.find({ ...query, localities: where });
      return found && isMeant(found, phrase) ? found : undefined;
    };
    if (query.localities || !towns[0]) return ask();
    const setting = towns.find(town =>
      isSetting(message, town, phrase, streets),
    );
    if (setting) return ask((query.localities = [message.quote(setting)]));
    const [anywhere, there] = [ask(), ask([message.quote(towns[0])])];
    if (!isDoor(there) || there.place.town === anywhere?.place.town)
      return anywhere;
    return isDoor(anywhere) ? { ...there, doubts: { tied: true } } : there;
  }

  const mentions: Mention[] = [];
  for (const phrase of phrases) {
    const { name, door, country, known } = phrase;
    const from = mentions.at(-1)?.span[1] ?? 0;
    const to = streets.find(({ span }) => span[0] > phrase.span[0])?.span[0];
    if (phrase.span[0] < from || searcher.isSpent) continue;
    const beside = localitiesBeside(
      message,
      phrase,
      localities.filter(
        ({ span }) => span[0] >= from && span[0] < (to ?? Infinity),
      ),
    );
    // The last word holds the case ending of "12:sta".
    const span = around([phrase, message.lastOf(phrase), ...beside]);
    const direction = directionOf(
      country,
      [name, phrase, ...beside].map(each => message.lastOf(each).text),
    );
    const mention: Mention = {
      kind: door ? 'address' : 'street',
      span,
      direction,
    };
    const namesake = mentions.findLast(({ found }) => isNamed(known, found));
    // A street that is named again without its number is the same address.
    const isEcho = namesake && !door && phrase.streetWord;
    if (isEcho) mentions.push({ ...namesake, ...mention });
    const weight = weighText(message, phrase, beside);
    if (isEcho || weight < enough - 1) continue;
    const query = {
      country,
      name: message.quote(name),
      door: door && message.quote(door),
      localities: beside[0]
        ? beside.map(each => message.quote(each))
        : namesake?.query?.localities,
    };
    const found = lookUp(phrase, query);
    if (
      found ? weight + weighFinding(found) >= enough : door && weight >= enough
    )
      mentions.push({ ...mention, found, query });
  }
  return mentions;
}
