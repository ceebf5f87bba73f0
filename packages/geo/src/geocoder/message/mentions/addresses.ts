import { costs } from '../../costs';
import type { Finding } from '../../search/search';
import { fold, type Span } from '../../text';
import { weigh } from '../evidence';
import { profiles, roleOfEndings } from '../profiles';
import { around, overlap, type Located } from '../spans';
import type { Message } from '../text/message';
import {
  findLocalities,
  findSetting,
  localitiesBeside,
  type Setting,
} from './localities';
import type { Mention, Query, Searcher } from './mention';
import type { KnownName } from './names';
import type { StreetPhrase } from './street-phrases';

/** That some words are an address, by the text alone. */
function weighText(
  message: Message,
  phrase: StreetPhrase,
  beside: Located[],
): number {
  const { name, door, known, hasStreetWord, country } = phrase;
  const { shortestName, omitsStreetWord } = profiles[country];
  const whole = { span: around([phrase, ...beside]) };
  const [word, next] = [message.firstOf(name), message.after(phrase)];
  const lead = message.before(whole, 'clause');
  const letters = name.span[1] - name.span[0];
  const endsPhrase = !next || Boolean(next.figure) || next.senses.length > 0;
  const isWholeText = [0, -1].every(at =>
    overlap(message.words.at(at)!, whole),
  );
  const isPlaced =
    isWholeText ||
    beside.length > 0 ||
    lead.governs(
      'pickup',
      'dropoff',
      'from',
      'to',
      'address',
      'home',
      'lies',
      'correction',
      'rather',
    );
  const isAnnounced = isPlaced || lead.governs('at', 'toward', 'be');
  return weigh({
    streetWord: hasStreetWord && 3,
    announced: isAnnounced && 2,
    locality: beside.length > 0 && 1,
    standsAlone: lead.isEmpty && !next && 1,
    onMap: known && (known.spelling === 'exact' || endsPhrase) && 1,
    capitalised: word.isCapitalised && !lead.isEmpty && 1,
    hasFlat: door && /\d ?[-a-z,]\D*\d/i.test(message.quote(door)) && 1,
    distinctive: known && letters >= 9 && 1,
    usualShortForm: known && omitsStreetWord && endsPhrase && 1,
    runsOn: !hasStreetWord && !endsPhrase && -1,
    counts: !hasStreetWord && next?.is('counted', 'goods') && -4,
    tooShort: letters < shortestName && -4,
    everydayWord:
      !word.isUnknown && (!known || (!hasStreetWord && letters < 9)) && -4,
    numberFirst:
      door && door.span[0] < name.span[0] && next && !isAnnounced && -20,
    noNumber: !door && !(hasStreetWord && isPlaced) && -20,
  });
}

/** And by what the map has for them. What it lacks must be plain from the text. */
function weighFinding(
  { hasStreetWord, door }: StreetPhrase,
  found?: Finding,
): number {
  if (!found)
    return weigh({ notOnMap: !hasStreetWord && -0.5, noNumber: !door && -20 });
  const { place, typos, isComplete, textCost } = found;
  const isHouse = place.precision === 'house';
  return weigh({
    house: isHouse && 1,
    numberMissing: door && place.precision === 'street' && -1,
    misspelt: typos > 0 && -1,
    partOfName:
      isHouse &&
      isComplete &&
      typos === 0 &&
      textCost >= costs.wordLeftOut &&
      -1,
  });
}
const enough = 3;

const isNamed = (known?: KnownName, street?: string): boolean =>
  known?.streets.some(({ name }) => name === street) ?? false;

/** Search always offers something: this says whether it is what the words name. */
function fits(finding: Finding, { name }: Query, known?: KnownName): boolean {
  const { place, isComplete, typedName, typos, unexplained } = finding;
  if (place.precision === 'area') return place.typedAddress !== undefined;
  if (isNamed(known, place.street) && place.precision !== 'place') return true;
  // A dropped last letter looks like a name half typed.
  const isWhole =
    isComplete || typedName.length + 1 >= (place.street?.length ?? 0);
  const isClose = typos < 2 || typedName.length >= 12;
  const isPartial = unexplained.some(word => fold(name).includes(word));
  return place.precision !== 'place' && isWhole && isClose && !isPartial;
}

/** A town that is only mentioned wins if it has the house. If another has it too, the user is asked. */
function lookUp(
  searcher: Searcher,
  plain: Query,
  known?: KnownName,
  setting?: Setting,
): { query: Query; found?: Finding } {
  function ask(query: Query) {
    const finding = searcher.find(query);
    const found = finding && fits(finding, query, known) ? finding : undefined;
    const isDoor = ['house', 'interpolated'].includes(
      found?.place.precision ?? '',
    );
    return { query, found, town: isDoor && found?.place.town };
  }
  if (!setting) return ask(plain);
  const there = ask({ ...plain, localities: [setting.town] });
  if (there.found && setting.isFirm) return there;
  const anywhere = ask(plain);
  if (!there.town) return anywhere;
  if (!anywhere.town || anywhere.town === there.town) return there;
  return { ...there, found: { ...there.found!, doubts: { tied: true } } };
}

/** The street phrases that are addresses, each with its place. */
export function findAddresses(
  message: Message,
  phrases: StreetPhrase[],
  names: KnownName[],
  searcher: Searcher,
): Mention[] {
  const { written } = message.text;
  const streets = phrases.filter(
    each => each.door && (each.known || each.hasStreetWord),
  );
  const localities = findLocalities(
    message,
    names.filter(
      name =>
        phrases.some(({ country }) => country === name.country) &&
        !streets.some(street => overlap(street, name)),
    ),
  );
  const mentions: Mention[] = [];
  for (const phrase of phrases) {
    const { name, door, country, known } = phrase;
    const next = streets.find(({ span }) => span[0] > phrase.span[0]);
    const reach: Span = [
      mentions.at(-1)?.span[1] ?? 0,
      next?.span[0] ?? written.length,
    ];
    if (phrase.span[0] < reach[0] || searcher.isSpent) continue;
    const beside = localitiesBeside(message, phrase, localities, reach);
    // The last word holds the case ending of "12:sta".
    const span = around([phrase, message.lastOf(phrase), ...beside]);
    const direction = roleOfEndings(
      country,
      [name, phrase, ...beside].map(each => message.lastOf(each).text),
    );
    const namesake = mentions.findLast(({ found }) =>
      isNamed(known, found?.place.street),
    );
    // A street that is named again without its number is the same address.
    if (namesake && !door && phrase.hasStreetWord) {
      mentions.push({ ...namesake, kind: 'street', span, direction });
      continue;
    }
    const weight = weighText(message, phrase, beside);
    if (weight < enough - 1) continue;
    const where = beside[0]
      ? beside.map(each => message.quote(each))
      : namesake?.query?.localities;
    const { found, query } = lookUp(
      searcher,
      {
        name: message.quote(name) + (written[name.span[1]] === '.' ? '.' : ''),
        door: door && message.quote(door),
        localities: where,
      },
      known,
      where ? undefined : findSetting(message, phrase, localities, reach),
    );
    const kind = door ? 'address' : 'street';
    if (weight + weighFinding(phrase, found) >= enough)
      mentions.push({ kind, span, country, found, query, direction });
  }
  return mentions;
}
