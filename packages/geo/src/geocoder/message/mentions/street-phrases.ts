import type { Country } from '@cargo-ride/contract';
import { grammars } from '../../grammar';
import { pattern } from '../../grammar/grammar';
import { fold } from '../../text';
import { anyOf } from '../lexicon';
import { profiles } from '../profiles';
import { around, findAll, textBefore, type Located } from '../spans';
import type { Text } from '../text/message';
import type { KnownName } from './names';

/** Words shaped like a street address. */
export interface StreetPhrase extends Located {
  name: Located;
  /** The house number, with the unit that follows it. */
  door?: Located;
  country: Country;
  streetWord: boolean;
  /** Missing when the map has no street spelt so, or nearly so. */
  known?: KnownName;
}

const beforeNumber = String.raw`(?: ?\.)?(?:,?\s?${anyOf('number')}[.:]{0,2}|,(?! ?\d+ [a-z]{3}))? ?#?(?=[1-9]\d{0,3}(?!\d|-[a-z]{2}))`;
const gapAfterName = pattern('', '^', beforeNumber);
/** A word before a number may be a street that the map lacks, or one badly misspelt. The "a" of "a 2-seater" is no square. */
const unknownName = pattern(
  'g',
  String.raw`\b(?:[a-z]{3,40} (?!(?:a|al|pl) )(?:${Object.values(grammars)
    .flatMap(each => [...each.streetTypes])
    .join('|')})|[a-z]{7,40})(?=${beforeNumber})`,
);
/** "Vanha Porvoontie" is not Porvoontie, even where the map has only that. */
const qualifier = pattern('', `${anyOf('qualifier')} $`);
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
export function doorAt(text: Text, start: number, country: Country): Located[] {
  const written = text.written.slice(start, start + longestDoor);
  const end = start + (endOfDoor.exec(written)?.index ?? longestDoor);
  const [door] = findAll(text.rest.slice(start, end), grammars[country].door);
  return door ? [{ span: [start, start + door.span[1]] }] : [];
}

/** A name with the number after it, with the number before it as in English, and alone. */
function phrasesOf(text: Text, at: Located, known?: KnownName): StreetPhrase[] {
  const [start, end] = at.span;
  const words = text.plain.slice(start, end);
  const countries = Object.keys(profiles) as Country[];
  const country =
    known?.country ??
    countries.find(each => profiles[each].streetWord.test(words)) ??
    countries.find(each => profiles[each].streetShape.test(words))!;
  const streetWord =
    profiles[country].streetWord.test(words) ||
    /^n[kt]\./.test(text.plain.slice(end - 2));
  const [first = ''] =
    /\p{Lu}\S+ $/u.exec(textBefore(text.written, start)) ?? [];
  const name: Located = {
    span: [qualifier.test(fold(first)) ? start - first.length : start, end],
  };
  const gap = gapAfterName.exec(text.rest.slice(end, end + longestDoor));
  const [before, number = ''] =
    /(?<![\d-])([1-9]\d{0,2}[a-z]?),? $/.exec(textBefore(text.rest, start)) ??
    [];
  const doors = gap ? doorAt(text, end + gap[0].length, country) : [];
  if (before && known && streetWord)
    doors.push({
      span: [start - before.length, start - before.length + number.length],
    });
  return [...doors, undefined]
    .filter(door => door ?? known?.spelling === 'exact')
    .map(door => ({
      span: around([name, door ?? name]),
      name,
      door,
      country,
      known,
      streetWord,
    }));
}

/** In "finns på Eglinės g." the "på" is no part of Paeglinės. */
const takesStrayWord = ({
  tokens: [first, second],
  streets,
  cost,
}: KnownName) =>
  !first!.word[3] &&
  second?.word[5] &&
  cost === 0 &&
  streets.every(({ name }) => fold(name).split(/\W/)[0] !== first!.word);

/** Where two phrases share words, the lower rank wins. */
function rankOf({ name, door, known, streetWord }: StreetPhrase): number {
  if (!door) return 4;
  if (door.span[0] < name.span[0]) return 2;
  return known ? 0 : 3 - 2 * Number(streetWord);
}

/** Every reading of the words, the likeliest first. */
export function findStreetPhrases(
  text: Text,
  names: KnownName[],
): StreetPhrase[] {
  const isVillage = ({ country, span }: KnownName) =>
    profiles[country].villageWord?.test(text.plain.slice(...span));
  return names
    .filter(
      name => (name.streets[0] ?? isVillage(name)) && !takesStrayWord(name),
    )
    .flatMap(name => phrasesOf(text, name, name))
    .concat(
      findAll(text.rest, unknownName).flatMap(name => phrasesOf(text, name)),
    )
    .sort((a, b) => rankOf(a) - rankOf(b));
}
