import type { Country } from '@cargo-ride/contract';
import { grammars } from '../../grammar';
import { pattern } from '../../grammar/grammar';
import type { Span, Token } from '../../text';
import { anyOf } from '../lexicon';
import { profiles } from '../profiles';
import {
  around,
  inTextOrder,
  spansOf,
  textBefore,
  withoutOverlaps,
  type Located,
} from '../spans';
import type { Text } from '../text/message';
import type { KnownName } from './names';

/** Words shaped like a street address. */
export interface StreetPhrase extends Located {
  name: Span;
  /** The house number, with the unit that follows it. */
  door?: Span;
  country: Country;
  /** The name says that it is a street, as "Siilitielle" and "Ozo g." do. */
  hasStreetWord: boolean;
  /** Missing when the map has no street spelt so, or nearly so. */
  known?: KnownName;
}

const countries = Object.keys(profiles) as Country[];

const gapBeforeNumber = pattern(
  '',
  String.raw`^\.?(?:,?\s?${anyOf('number')}[.:]{0,2}|,(?! ?\d+ [a-z]{3}))? ?#?(?=[1-9]\d{0,3}(?!\d|-[a-z]{2}))`,
);
const longestDoor = 40;
/** Where the sentence goes on, though it could pass for more of the unit. */
const endOfDoor = pattern(
  'u',
  String.raw`(?<=\d ?\p{L}?)\. (?<!\d [mм]\. )| -+ (?!\d)| ?-+>|(?<=\d ?\p{L}):\p{L}`,
  // Words of one letter, and the short forms "p.", "t." and "n."
  String.raw`|[ ,]+(?:[įĮ]|[iIowzавсизі](?=[ '’]\p{L})|\p{L}(?=[/'’]\p{L})|[pPtTn][.:])`,
  String.raw`|, ?a(?= \p{L})| a(?= (?:bit|couple|little|few|lot|big|small|large)\b)`,
  // A count, or a range of hours.
  String.raw`|(?<=\d) \d+(?: ?- ?\d|(?= \p{Ll}{3})(?! but))`,
);

/** The house number and unit that start at an offset. */
export function doorAt(
  { rest, written }: Text,
  start: number,
  country: Country,
): Span | undefined {
  const length =
    endOfDoor.exec(written.slice(start, start + longestDoor))?.index ??
    longestDoor;
  const [door] = spansOf(
    rest.slice(start, start + length),
    grammars[country].door,
  );
  return door && [start, start + door[1]];
}

function doorAfter(
  text: Text,
  [, end]: Span,
  country: Country,
): Span | undefined {
  const gap = gapBeforeNumber.exec(text.rest.slice(end, end + longestDoor));
  return gap ? doorAt(text, end + gap[0].length, country) : undefined;
}

/** English puts the number first: "12 Bulevardi". */
function doorBefore({ rest }: Text, [start]: Span): Span | undefined {
  const found = /(?<![\d-])([1-9]\d{0,2}[a-z]?),? $/.exec(
    textBefore(rest, start),
  );
  return found
    ? [start - found[0].length, start - found[0].length + found[1]!.length]
    : undefined;
}

function isStreetLike(
  { plain }: Text,
  [start, end]: Span,
  country: Country,
): boolean {
  const [lastWord = ''] =
    /(?<=[ .])[a-z]+$/.exec(plain.slice(start, end)) ?? [];
  return (
    grammars[country].streetTypes.has(lastWord) ||
    [end, end + 1].some(to =>
      profiles[country].streetEnding?.test(plain.slice(start, to)),
    )
  );
}

const shortestUnknown = 7;

/** A word before a number may be a street that the map lacks, or one badly misspelt. */
function unknownName(
  text: Text,
  token: Token,
  previous?: Token,
): (Located & { country: Country }) | [] {
  const typed = countries.find(each =>
    grammars[each].streetTypes.has(token.word),
  );
  const first = typed ? previous : token;
  if (
    !first ||
    first.isNumber ||
    first.phrase !== token.phrase ||
    first.word.length < (typed ? 3 : shortestUnknown)
  )
    return [];
  const span: Span = [first.start, token.end];
  const country =
    typed ??
    countries.find(each => isStreetLike(text, span, each)) ??
    countries.find(each => profiles[each].streetShape.test(token.word));
  return country ? { span, country } : [];
}

/** In "ok Raekuja" the first word is no part of Okrakuja. */
const takesStrayWord = (
  text: Text,
  { tokens, streets, country }: KnownName,
): boolean =>
  tokens.length > 1 &&
  streets.length > 0 &&
  streets.every(({ name, altName = '' }) => !/[- ]/.test(name + altName)) &&
  tokens[0]!.word.length < 4 &&
  isStreetLike(text, [tokens.at(-1)!.start, tokens.at(-1)!.end], country);

/** Where two readings share words, the one listed earlier here wins. */
export function findStreetPhrases(
  text: Text,
  tokens: Token[],
  names: KnownName[],
): StreetPhrase[] {
  const phrase = (
    { span, country }: Located & { country: Country },
    door?: Span,
    known?: KnownName,
  ): StreetPhrase => {
    const [qualifier = ''] =
      profiles[country].qualifier?.exec(textBefore(text.written, span[0])) ??
      [];
    const name: Span = [span[0] - qualifier.length, span[1]];
    return {
      span: around([name, door ?? name]),
      name,
      door,
      country,
      known,
      hasStreetWord: isStreetLike(text, span, country),
    };
  };
  const streets = names.filter(
    name =>
      (name.streets.length > 0 ||
        profiles[name.country].villageWord?.test(
          text.plain.slice(...name.span),
        )) &&
      !takesStrayWord(text, name),
  );
  const unknown = tokens
    .flatMap((token, at) =>
      tokens.slice(at + 1, at + 4).some(({ isNumber }) => isNumber)
        ? unknownName(text, token, tokens[at - 1])
        : [],
    )
    .map(name => phrase(name, doorAfter(text, name.span, name.country)));
  const numbered = [
    ...streets.map(name =>
      phrase(name, doorAfter(text, name.span, name.country), name),
    ),
    ...unknown.filter(({ hasStreetWord }) => hasStreetWord),
    ...streets
      .map(name => phrase(name, doorBefore(text, name.span), name))
      .filter(({ hasStreetWord }) => hasStreetWord),
    ...unknown,
  ].filter(({ door }) => door);
  const bare = streets
    .filter(({ spelling }) => spelling === 'exact')
    .map(name => phrase(name, undefined, name));
  return inTextOrder(withoutOverlaps([...numbered, ...bare]));
}
