import type { Country } from '@cargo-ride/contract';
import { grammars } from '../../grammar';
import { pattern } from '../../grammar/grammar';
import { tokenise, type Token } from '../../text';
import { anyOf } from '../lexicon';
import { profiles } from '../profiles';
import {
  around,
  findAll,
  inTextOrder,
  textBefore,
  withoutOverlaps,
  type Located,
} from '../spans';
import type { Text } from '../text/message';
import type { KnownName } from './names';

type Name = Located & { country: Country };

/** Words shaped like a street address. */
export interface StreetPhrase extends Name {
  name: Located;
  /** The house number, with the unit that follows it. */
  door?: Located;
  /** The name says that it is a street, as "Siilitielle" and "Ozo g." do. */
  streetWord: boolean;
  /** Missing when the map has no street spelt so, or nearly so. */
  known?: KnownName;
}

const countries = Object.keys(profiles) as Country[];

const gapBeforeNumber = pattern(
  '',
  String.raw`^(?: ?\.)?(?:,?\s?${anyOf('number')}[.:]{0,2}|,(?! ?\d+ [a-z]{3}))? ?#?(?=[1-9]\d{0,3}(?!\d|-[a-z]{2}))`,
);
const longestDoor = 40;
/** Where the sentence goes on, though it could pass for more of the unit. */
const endOfDoor = pattern(
  'u',
  String.raw`(?<=\d ?\p{L}?)(?<! [mм])\. | -+ (?!\d)| ?-+>|(?<=\d ?\p{L}):\p{L}`,
  // Words of one letter, and the short forms "p.", "t." and "n."
  String.raw`|[ ,]+(?:[įĮ]|[iIowzавсизі](?=[ '’]\p{L})|\p{L}(?=[/'’]\p{L})|[pPtTn][.:])`,
  String.raw`|, ?a(?= \p{L})| a(?= (?:bit|couple|little|few|lot|big|small|large)\b)`,
  // A count, or a range of hours.
  String.raw`|(?<=\d) \d+(?: ?- ?\d|(?= \p{Ll}{3})(?! but))`,
);

/** The house number and unit that start at an offset. */
export function doorAt(
  text: Text,
  start: number,
  country: Country,
): Located | undefined {
  const written = text.written.slice(start, start + longestDoor);
  const end = start + (endOfDoor.exec(written)?.index ?? longestDoor);
  const [door] = findAll(text.rest.slice(start, end), grammars[country].door);
  return door && { span: [start, start + door.span[1]] };
}

function doorAfter(
  text: Text,
  { span: [, end], country }: Name,
): Located | undefined {
  const gap = gapBeforeNumber.exec(text.rest.slice(end, end + longestDoor));
  return gap ? doorAt(text, end + gap[0].length, country) : undefined;
}

/** English puts the number first: "12 Bulevardi". */
function doorBefore(text: Text, { span: [start] }: Name): Located | undefined {
  const [all, door] =
    /(?<![\d-])([1-9]\d{0,2}[a-z]?),? $/.exec(textBefore(text.rest, start)) ??
    [];
  return all && door
    ? { span: [start - all.length, start - all.length + door.length] }
    : undefined;
}

function isStreetLike({ plain }: Text, { span, country }: Name): boolean {
  const name = plain.slice(span[0], span[1] + Number(plain[span[1]] === '.'));
  const [lastWord = ''] = /(?<=[ .])[a-z]+(?=\.?$)/.exec(name) ?? [];
  const { streetEnding } = profiles[country];
  return (
    grammars[country].streetTypes.has(lastWord) ||
    Boolean(streetEnding?.test(name))
  );
}

const shortestUnknown = 7;

/** A word before a number may be a street that the map lacks, or one badly misspelt. */
function unknownName(text: Text, token: Token, previous?: Token): Name | [] {
  const typed = countries.find(each =>
    grammars[each].streetTypes.has(token.word),
  );
  // The "a" of "a 2-seater" is no square.
  if (
    typed &&
    /^(?:a|al|pl)$/.test(token.word) &&
    text.plain[token.end] !== '.'
  )
    return [];
  const first = typed ? previous : token;
  if (!first || first.isNumber || first.phrase !== token.phrase) return [];
  if (first.word.length < (typed ? 3 : shortestUnknown)) return [];
  const names = countries.map((country): Name => ({
    span: [first.start, token.end],
    country,
  }));
  return (
    names.find(name => isStreetLike(text, name)) ??
    names.find(({ country }) =>
      profiles[country].streetShape.test(token.word),
    ) ??
    []
  );
}

/** In "finns på Eglinės g." the "på" is no part of Paeglinės. */
const takesStrayWord = ({
  tokens: [first, second],
  streets,
  cost,
}: KnownName): boolean =>
  first!.word.length < 4 &&
  (second?.word.length ?? 0) > 5 &&
  cost === 0 &&
  streets.every(({ name }) => tokenise(name).tokens[0]?.word !== first!.word);

/** Where two readings share words, the one listed earlier here wins. */
export function findStreetPhrases(
  text: Text,
  tokens: Token[],
  names: KnownName[],
): StreetPhrase[] {
  function phrase(at: Name, door?: Located, known?: KnownName): StreetPhrase {
    const {
      country,
      span: [start, end],
    } = at;
    const [qualifier = ''] =
      profiles[country].qualifier?.exec(textBefore(text.written, start)) ?? [];
    const name: Located = { span: [start - qualifier.length, end] };
    const [span, streetWord] = [
      around([name, door ?? name]),
      isStreetLike(text, at),
    ];
    return { span, name, door, country, known, streetWord };
  }
  const streets = names
    .filter(
      ({ streets, country, span }) =>
        streets.length > 0 ||
        profiles[country].villageWord?.test(text.plain.slice(...span)),
    )
    .filter(name => !takesStrayWord(name));
  const unknown = tokens
    .flatMap((token, at) =>
      tokens[at + 1]?.isNumber || tokens[at + 2]?.isNumber
        ? unknownName(text, token, tokens[at - 1])
        : [],
    )
    .map(name => phrase(name, doorAfter(text, name)));
  const numberFirst = streets.map(name =>
    phrase(name, doorBefore(text, name), name),
  );
  const numbered = [
    ...streets.map(name => phrase(name, doorAfter(text, name), name)),
    ...[...unknown, ...numberFirst].filter(each => each.streetWord),
    ...unknown,
  ].filter(({ door }) => door);
  const bare = streets
    .filter(({ spelling }) => spelling === 'exact')
    .map(name => phrase(name, undefined, name));
  return inTextOrder(withoutOverlaps([...numbered, ...bare]));
}
