import type { Country } from '@cargo-ride/contract';
import { grammars } from '../grammar';
import { pattern } from '../grammar/grammar';
import type { Span } from '../text';
import type { Message } from './message';
import { anyOf, spansOf, textBefore } from './spans';

const numberWord = anyOf(
  'nro no nr numero(?:ssa|on|sta)? (?:house_)?number nummer talon_numero talo(?:ssa|on|sta)? namas namo(?:_nr)?',
);
const gapBeforeNumber = pattern(
  '',
  String.raw`^\.?(?:,?\s?${numberWord}[.:]{0,2}|,)? ?#?(?=[1-9]\d{0,3}(?!\d|-[a-z]{2}))`,
);
const longestDoor = 40;

/** Where the sentence goes on, though it could pass for more of the unit. */
const endOfDoor = pattern(
  'u',
  String.raw`(?<=\d ?\p{L}?)\. | -+ (?!\d)| ?-+>|(?<=\d ?\p{L}):\p{L}`,
  // Words of one letter, and the short forms "p.", "t." and "n."
  String.raw`|[ ,]+(?:[įĮ]|[iIo](?=[ '’]\p{L})|\p{L}(?=[/'’]\p{L})|[pPtTn][.:])`,
  String.raw`|, ?a(?= \p{L})| a(?= (?:bit|couple|little|few|lot|big|small|large)\b)`,
  // A count, or a range of hours.
  String.raw`|(?<=\d) \d+(?: ?- ?\d|(?= \p{Ll}{3})(?! but))`,
);
const numberFirst = /(?<![\d-])[1-9]\d{0,2}[a-z]?(?=,? $)/g;

/** The house number and unit that follow a street's name. */
export function doorAfter(
  { rest, written }: Message,
  nameEnd: number,
  country: Country,
): Span | undefined {
  const gap = gapBeforeNumber.exec(rest.slice(nameEnd));
  if (!gap) return undefined;
  const start = nameEnd + gap[0].length;
  const length =
    endOfDoor.exec(written.slice(start, start + longestDoor))?.index ??
    longestDoor;
  const [door] = spansOf(
    rest.slice(start, start + length),
    grammars[country].door,
  );
  return door && [start, start + door[1]];
}

/** English puts the number first: "12 Bulevardi". */
export function doorBefore(
  { rest }: Message,
  nameStart: number,
): Span | undefined {
  const before = textBefore(rest, nameStart);
  const [door] = spansOf(before, numberFirst);
  const offset = nameStart - before.length;
  return door && [offset + door[0], offset + door[1]];
}
