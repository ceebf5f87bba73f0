import { countries, type Country } from '@cargo-ride/contract';
import { grammars } from '../../grammar';
import { pattern } from '../../grammar/grammar';
import { fold } from '../../text';
import { anyOf } from '../lexicon';
import { profiles } from '../profiles';
import { around, findAll, textBefore, type Located } from '../spans';
import type { Text } from '../text/words';
import type { KnownName } from './names';

/** Words shaped like a street address. */
export interface Phrase extends Located {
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
const types = Object.values(grammars).flatMap(each => [...each.streetTypes]);
/** A word before a number may be a street that the map lacks, or one badly misspelt. The "a" of "a 2-seater" is no square. */
const unknownName = pattern(
  'g',
  String.raw`\b(?:[a-z]{3,40} (?!(?:a|al|pl) )(?:${types.join('|')})|[a-z]{7,40})(?=${beforeNumber})`,
);
const numberFirst = /(?<![\d-])[1-9]\d{0,2}[a-z]?(?=,? $)/g;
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
function phrasesOf(text: Text, at: Located, known?: KnownName): Phrase[] {
  const [start, end] = at.span;
  const words = text.plain.slice(start, end);
  const country =
    known?.country ??
    countries.find(each => profiles[each].streetWord.test(words)) ??
    countries.find(each => profiles[each].streetShape.test(words))!;
  const streetWord = profiles[country].streetWord.test(words);
  const before = textBefore(text.written, start);
  const [first = ''] = /\p{Lu}\S+ $/u.exec(before) ?? [];
  // The map has "Jono Basanavičiaus g." as "J. Basanavičiaus g."
  const isGivenName = known?.streets[0]?.name.startsWith(`${first[0]}. `);
  const isLonger = isGivenName || qualifier.test(fold(first));
  const from = isLonger ? start - first.length : start;
  const name: Located = { span: [from, end] };

  const gap = gapAfterName.exec(text.rest.slice(end, end + longestDoor));
  const doors = gap ? doorAt(text, end + gap[0].length, country) : [];
  const offset = start - before.length;
  if (known && streetWord)
    for (const { span } of findAll(textBefore(text.rest, start), numberFirst))
      doors.push({ span: [offset + span[0], offset + span[1]] });
  const phrase = { ...name, name, country, known, streetWord };
  return [
    ...doors.map(door => ({ ...phrase, door, span: around([name, door]) })),
    ...(known?.spelling === 'exact' ? [phrase] : []),
  ];
}

function isStreet({ plain }: Text, name: KnownName): boolean | undefined {
  const words = plain.slice(...name.span);
  // In "finns på Eglinės g." the "på" is no part of Paeglinės.
  const [short] =
    (name.cost === 0 && /^[a-z]{2,3} (?=\S{6})/.exec(words)) || [];
  if (!name.streets[0]) return profiles[name.country].villageWord?.test(words);
  return !short || name.streets.some(each => fold(each.name).includes(short));
}

/** Where two phrases share words, the lower rank wins. */
function rankOf({ name, door, known, streetWord }: Phrase): number {
  if (!door) return 4;
  if (door.span[0] < name.span[0]) return 2;
  return known ? 0 : 3 - 2 * Number(streetWord);
}

/** Every reading of the words, the likeliest first. */
export const findPhrases = (text: Text, names: KnownName[]): Phrase[] =>
  names
    .flatMap(name => (isStreet(text, name) ? phrasesOf(text, name, name) : []))
    .concat(...findAll(text.rest, unknownName).map(at => phrasesOf(text, at)))
    .sort((a, b) => rankOf(a) - rankOf(b));
