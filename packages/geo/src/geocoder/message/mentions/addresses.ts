import { memoize } from 'es-toolkit';
import { costs } from '../../costs';
import type { Finding } from '../../search/search';
import type { Span } from '../../text';
import { weigh, type Evidence } from '../evidence';
import { profiles, roleOfEndings } from '../profiles';
import { around, overlap } from '../spans';
import {
  isCapitalised,
  wordAfter,
  wordAt,
  wordsBefore,
  type Message,
} from '../text/message';
import { governs, is, isNumeric, type Word } from '../text/words';
import { findLocalities, findSetting, localitiesBeside } from './localities';
import type { Mention, Query, Searcher } from './mention';
import type { KnownName } from './names';
import type { StreetPhrase } from './street-phrases';

interface Candidate extends StreetPhrase {
  message: Message;
  letters: number;
  lead: Word[];
  next?: Word;
  hasLocality: boolean;
}

const endsPhrase = ({ next }: Candidate): boolean =>
  !next || next.senses.length > 0 || next.text.startsWith('|');

const isAnnounced = ({ lead }: Candidate): boolean =>
  governs(
    lead,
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
const isWholeText = ({ message: { words }, span }: Candidate): boolean =>
  words.every(word => overlap(word.span, span));

/** That some words are an address, by the text alone. */
const inText: Evidence<Candidate> = {
  streetWord: [3, ({ hasStreetWord }) => hasStreetWord],
  announced: [
    2,
    each => isAnnounced(each) || governs(each.lead, 'at', 'toward', 'be'),
  ],
  locality: [2, ({ hasLocality }) => hasLocality],
  standsAlone: [1, ({ lead, next }) => lead.length === 0 && !next],
  wholeText: [2, isWholeText],
  onMap: [1, ({ known }) => known?.spelling === 'exact'],
  capitalised: [
    1,
    ({ message, name, lead }) =>
      lead.length > 0 && isCapitalised(message, name),
  ],
  hasFlat: [
    1,
    ({ message, door }) =>
      door && /\d ?[-a-z,]\D*\d/.test(message.plain.slice(...door)),
  ],
  distinctive: [1, ({ letters, known }) => known && letters >= 9],
  usualShortForm: [
    1,
    each =>
      profiles[each.country].omitsStreetWord && each.known && endsPhrase(each),
  ],
  runsOn: [-1, each => !each.hasStreetWord && !endsPhrase(each)],
  counts: [
    -4,
    ({ next, hasStreetWord }) => !hasStreetWord && is(next, 'counted', 'goods'),
  ],
  tooShort: [
    -4,
    ({ letters, country }) => letters < profiles[country].shortestName,
  ],
  everydayWord: [
    -3,
    ({ message, name, hasStreetWord }) =>
      !hasStreetWord &&
      wordAt(message, name[0]).senses.length > 0 &&
      wordAt(message, name[0]).span[1] >= name[1],
  ],
  numberFirst: [
    -9,
    each =>
      each.door &&
      each.door[0] < each.name[0] &&
      each.next &&
      !each.hasLocality &&
      !governs(each.lead, 'at', 'from', 'to', 'address'),
  ],
  noNumber: [
    -20,
    each =>
      !each.door &&
      !(
        each.hasStreetWord &&
        (isAnnounced(each) || each.hasLocality || isWholeText(each))
      ),
  ],
};

/** And by what the map has for them. */
const onMap: Evidence<Finding> = {
  house: [1, ({ place }) => place.precision === 'house'],
  numberMissing: [
    -1,
    ({ place }) => place.precision === 'street' && place.houseNumber,
  ],
  misspelt: [-1, ({ typos }) => typos > 0],
  partOfName: [
    -1,
    ({ typos, isComplete, textCost, place }) =>
      typos === 0 &&
      isComplete &&
      place.precision === 'house' &&
      textCost >= costs.wordLeftOut,
  ],
};
const enough = 3;
/** What the map lacks must be plain from the text. */
const enoughWithoutMap = 4;

/** Search always offers something: this says whether it is what the words name. */
function fits(
  { place, isComplete, typedName, typos, unexplained }: Finding,
  { localities }: Query,
): boolean {
  if (place.precision === 'area')
    return (
      Boolean(place.typedAddress) && (localities.length > 0 || !place.street)
    );
  // A dropped last letter looks like a name half typed.
  const isWhole =
    isComplete || typedName.length + 1 >= (place.street?.length ?? 0);
  return (
    place.precision !== 'place' &&
    isWhole &&
    unexplained.length === 0 &&
    (typos < 2 || typedName.length >= 12)
  );
}

const isHouse = (finding?: Finding): finding is Finding =>
  ['house', 'interpolated'].includes(finding?.place.precision ?? '');

/** A town that is only mentioned wins if it has the house. If another has it too, the user is asked. */
function lookUp(
  searcher: Searcher,
  query: Query,
  setting?: { town: string; isFirm: boolean },
): Pick<Mention, 'query'> & { found?: Finding } {
  const ask = (asked: Query) => {
    const finding = searcher.find(asked);
    return {
      query: asked,
      found: finding && fits(finding, asked) ? finding : undefined,
    };
  };
  if (!setting) return ask(query);
  const there = ask({ ...query, localities: [setting.town] });
  if (there.found && setting.isFirm) return there;
  const anywhere = ask(query);
  if (!isHouse(there.found)) return anywhere;
  const tied =
    isHouse(anywhere.found) &&
    anywhere.found.place.town !== there.found.place.town;
  return tied
    ? { ...there, found: { ...there.found, doubts: { tied } } }
    : there;
}

/** The street phrases that are addresses, each with its place. */
export function findAddresses(
  message: Message,
  phrases: StreetPhrase[],
  names: KnownName[],
  searcher: Searcher,
): Mention[] {
  const { written, plain } = message;
  const localitiesIn = memoize((country: StreetPhrase['country']) =>
    findLocalities(message, names, phrases, country),
  );
  const mentions: Mention[] = [];
  for (const [at, phrase] of phrases.entries()) {
    const { name, door, country, known } = phrase;
    const reach: Span = [
      mentions.at(-1)?.span[1] ?? 0,
      phrases
        .slice(at + 1)
        .find(next => next.door && (next.known || next.hasStreetWord))
        ?.span[0] ?? written.length,
    ];
    if (searcher.isSpent) break;
    if (phrase.span[0] < reach[0]) continue;
    const beside = localitiesBeside(
      message,
      phrase,
      localitiesIn(country),
      reach,
    ).map(({ span }) => span);
    const [ending = ''] =
      /^:[a-z]+/.exec(plain.slice(phrase.span[1], phrase.span[1] + 9)) ?? [];
    const own: Span = [phrase.span[0], phrase.span[1] + ending.length];
    const span = around([own, ...beside]);
    const direction = roleOfEndings(country, [
      ending,
      ...[name, ...beside].map(each => plain.slice(...each)),
    ]);
    const candidate = {
      ...phrase,
      message,
      letters: name[1] - name[0],
      lead: wordsBefore(message, span[0], 'clause').slice(-8),
      next: wordAfter(message, own[1]),
      hasLocality: beside.length > 0,
    };
    const weight = weigh(inText, candidate);
    const namesake = mentions.findLast(({ found }) =>
      known?.streets.some(street => street.name === found?.place.street),
    );

    // A street named again without its number is the same address.
    if (!door && namesake && phrase.hasStreetWord) {
      mentions.push({ ...namesake, kind: 'street', span, direction });
      continue;
    }
    if (weight < enough - 1) continue;
    const setting =
      beside.length === 0
        ? findSetting(message, phrase, localitiesIn(country), reach)
        : undefined;
    const { found, query } = lookUp(
      searcher,
      {
        street: written.slice(
          name[0],
          written[name[1]] === '.' ? name[1] + 1 : name[1],
        ),
        door: door ? written.slice(...door) : '',
        localities:
          beside.length > 0
            ? beside.map(each => written.slice(...each))
            : (namesake?.query?.localities ?? []),
      },
      setting && !namesake?.query?.localities.length
        ? { town: written.slice(...setting.span), isFirm: setting.isFirm }
        : undefined,
    );
    const isAddress = found
      ? weight + weigh(onMap, found) >= enough
      : door &&
        (phrase.hasStreetWord
          ? weight >= enough
          : weight >= enoughWithoutMap - 1 &&
            !isNumeric(wordAt(message, name[0])) &&
            endsPhrase(candidate));
    if (isAddress)
      mentions.push({
        kind: door ? 'address' : 'street',
        span,
        country,
        found,
        query,
        direction,
      });
  }
  return mentions;
}
