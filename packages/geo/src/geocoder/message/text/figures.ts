import type { Country } from '@cargo-ride/contract';
import { pattern } from '../../grammar/grammar';
import { findCoordinates } from '../coordinates';
import { anyOf } from '../lexicon';
import { findAll, strikeOut, textBefore } from '../spans';
import type { Located, Pin } from '../spans';
import { findPhones } from './phones';

/** A number, with the words that show it is no part of an address. */
export interface Figure extends Located {
  kind: 'code' | 'floor' | 'time' | 'phone' | 'other';
  /** A phone's, as E.164. */
  number?: string;
}

/** `rest` is the text with them struck out. */
export type Figures = { figures: Figure[]; pins: Pin[]; rest: string };

/** Long numbers that could pass for a phone or a door code, and a postcode's label. */
const references = pattern(
  'g',
  String.raw`${anyOf('reference')}(?:[.:# ]{1,3}${anyOf('number', 'code', 'be')})?[.:# ]{0,4}[a-z]{0,4}-?\d{3}[\d-]*(?: \d{4,5}\b)*`,
  String.raw`|\b(?:fi|lt)\d\d(?: ?\d{4}){3,4}(?: ?\d\d)?\b`,
  String.raw`|(?<![\w.+-])[\w.+-]{1,64}@[\w-]{1,63}\.[a-z.]{1,20}[a-z]`,
  `|${anyOf('postcode')}:?`,
);

const measure = `(?:${anyOf('measure')}|[€$%](?!\\d)|,-)`;
export const codeWord = pattern('', `(?:${anyOf('door')} )?${anyOf('code')}`);
const codeValue = [
  '(?<![a-z\\d])(?:[a-z]{1,3}-|[a-z#*]{0,4})(?:',
  // "12 34 56", "123 456" and "4 8 2 1"
  String.raw`(?:\d\d(?: \d\d\b){1,3}|\d{3} \d{3}\b|\d(?:[- ]\d\b){2,7})(?! ?(?:${measure}|${anyOf('floor', 'afterHour')}))`,
  // "12K3456" and "12 raktas 3456"
  String.raw`|\d{1,8}(?:[a-z#*]{1,2}\d{1,6}|(?:-| ?(?:${anyOf('key')}|[#*+]) ?)\d{2,6}){0,3}[a-z]?`,
  String.raw`)[#*]?(?![a-z\d])`,
].join('');
const codes = pattern(
  'g',
  codeWord.source,
  // "The code for the downstairs door is 5566", "kod do bramy 9090"
  String.raw`(?:['’]s)?(?:(?: [a-z]{1,20}){0,5}(?: ${anyOf('be')}:? |: ?| (?=[#*]?\d{4}))|\.? ?(?=\d{3})|[-=:"( ]{0,3}\n?)${codeValue}`,
  String.raw`|(?<![\d-])\d{4,6}[#*]? (?:${anyOf('be')} (?:[a-z]{2,3} )?|\()${codeWord.source}(?![-: ]*\d)\)?`,
);
/** A code needs no word of its own soon after one: "What is the code?" "4821". */
const bareCodes = /(?<![\d-])[#*]?\b[a-z]?\d{4}(?:\d\d)?\b[#*]?(?![.-]\d)/g;

const hour = String.raw`(?:(?<![\d.:])(?:[01]?\d|2[0-4])(?:[.:][0-5]\d)?(?!\d)(?: ?[ap]m\b)?|${anyOf('hour')})`;
const hours = `${hour}(?: ?- ?${hour})?`;
const [day, clock, before, after] = (
  ['day', 'clock', 'beforeHour', 'afterHour'] as const
).map(sense => anyOf(sense));
const timeOfDay = [
  `(?:(?:${before} )?(?:${clock}[.: ]{0,2}${hours}|${hours}(?= ?${after})|(?=\\d\\d?(?::\\d|(?:-\\d\\d?)? ?[ap]m\\b))${hours})`,
  `|${anyOf('from', 'beforeHour')} ${hour} ${anyOf('to', 'and', 'beforeHour')} ${hour}`,
  `|${before} ${hours}(?![-/]| ?${measure}| ${anyOf('counted', 'goods', 'floor')}))(?: ?${after}|h\\b)?`,
].join('');
const times = pattern(
  'g',
  String.raw`(?:(?:${before} )?${day} ){0,2}(?:(?<=[a-z] )\d\d?\.\d\d?\.(?:20\d\d)? )?${timeOfDay}(?: ${day})?(?:,? ${anyOf('correction')} ${hours}(?! ?[a-z]))?|(?<!good )${day}(?: ${day})?`,
);

/** Prices, sizes and dates. */
const amount = String.raw`(?<!\d)\d{1,7}(?:[.,]\d{1,2})?`;
const measures = pattern(
  'g',
  String.raw`${amount}(?: ?[x×] ?\d{1,4}(?:[.,]\d{1,2})?){1,2}(?: ?[cm]?m\b)?`,
  String.raw`|(?:(?<=\d[a-z]?,? )\d{1,2} ?- ?)?${amount} ?${measure}|[€$] ?${amount}`,
  String.raw`|\b20\d\d[-. ][01]\d[-. ][0-3]\d\b|\b\d{1,2}/\d{1,2}/\d{2,4}\b`,
  String.raw`|(?<![\d.])\d{1,2}\.\d{1,2}(?:\.(?:20)?\d\d)?(?!\.?\d)`,
  // Not the streets named for dates: "Kovo 11-osios g."
  String.raw`|${anyOf('month')} \d{1,2}\b(?![- ]*(?:i?osios|g\b|gatv))(?: ?d\b)?`,
);

const floor = anyOf('floor');
const ordinal = String.raw`\b\d{1,2}(?:/\d{1,2})?(?:\.|:[a-z]{1,4}|st|nd|rd|th|-?(?:[ct]?i?as|[ct]?i?ame|me|[aoim]))?`;
const floors = pattern(
  'g',
  // The 12 of "Bulevardi 12 krs 3" is the house.
  String.raw`(?:(?<!\d-)${ordinal} ?|(?:${anyOf('ordinal')}|\b[ivx]{1,4}) )${floor}(?!:? ?\d{1,2}\b(?! but))`,
  String.raw`|${floor}[.:]? ?\d{1,2}(?:/\d{1,2})?\b`,
  String.raw`|(?<=\d[a-z]?,? \(?|, )(?:\d{1,2}|[ivx]{1,4}(?= a\.))(?: ?a\.| a\b(?! ?\d)| ?tr\b)`,
);

/** A count or a price where a flat's number could be: "Bulevardi 12 B 3 boxes". */
const counts = pattern(
  'g',
  String.raw`(?<=\d(?: ?[a-z])? (?:- )?)\d{1,3}(?:-\d{1,2})?(?= ${anyOf('counted', 'goods')})`,
  String.raw`|(?<=\d (?:- )?|, )\d{1,4} ?e\b(?! ?\d)`,
);

/** Accounts for every number in a folded text that is not part of an address. */
export function findFigures(plain: string, home: Country): Figures {
  const pins = findCoordinates(plain);
  const figures: Figure[] = [];
  let rest = plain;
  function take(kind: Figure['kind'], found: Located[]): void {
    figures.push(...found.map(each => ({ ...each, kind })));
    rest = strikeOut(rest, found);
  }
  const followsCodeWord = ({ span }: Located) =>
    codeWord.test(textBefore(plain, span[0], 120));
  const all = (shape: RegExp) => findAll(rest, shape);

  // The surest kinds go first, so that looser patterns cannot take their digits.
  take('other', pins);
  take('other', all(references));
  take('code', all(codes));
  take('time', all(times));
  take('other', all(measures));
  take('phone', findPhones(rest, home));
  take('code', all(bareCodes).filter(followsCodeWord));
  take('floor', all(floors));
  take('other', all(counts));
  return { figures, pins, rest };
}
