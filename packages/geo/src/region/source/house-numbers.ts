import type { Country } from '@cargo-ride/contract';

interface HouseNumber {
  number: string;
  /** The "C" of "Suomenlinna C 31", which belongs to the street's name. */
  streetLetter?: string;
}

const finnish =
  /^(?:(?<streetLetter>\p{L}) ?)?(?<house>\d{1,5}(?!\d)(?: ?\p{L}(?![\p{L}.]| ?\d)|\p{Ll}(?= ))?(?: ?- ?\d+(?:\p{L}(?!\p{L}))?)?)/u;
const lithuanian =
  /^(?<digits>\d{1,5})(?!\d) ?(?<letter>(?!K ?\d)\p{L}(?!\p{L}))?(?: ?K(?:orp)?\.? ?(?<block>\d+))?/iu;

/** Each keeps the house and drops any staircase, flat or floor after it. */
const readers: Record<Country, (text: string) => HouseNumber | undefined> = {
  FI(text) {
    const { house, streetLetter } = finnish.exec(text)?.groups ?? {};
    if (!house) return undefined;
    return {
      number: house.replaceAll(' ', '').toLowerCase(),
      streetLetter: streetLetter?.toUpperCase(),
    };
  },
  LT(text) {
    const { digits, letter = '', block } = lithuanian.exec(text)?.groups ?? {};
    if (!digits) return undefined;
    return {
      number: digits + letter.toUpperCase() + (block ? ` K${block}` : ''),
    };
  },
};

// What a spreadsheet makes of a range such as 5-7.
const date = /^\d+([./-]\d+[./-]\d{2,4}|[.-]\p{L}{3,})$/u;
const listSeparator = /;|,(?= ?[1-9]\d*\p{L}? ?(?:,|$))/u;

/** The houses that a source's number field names, in the country's own spelling. */
export function readHouseNumbers(
  text: string,
  country: Country = 'FI',
): HouseNumber[] {
  if (date.test(text)) return [];
  return text
    .replace(/\p{Pd}/gu, '-')
    .split(listSeparator)
    .flatMap(part => readers[country](part.replace(/^[ 0]+/, '')) ?? []);
}
