import { groupBy } from '../../region/collections';
import { costs } from '../costs';

/** Another spelling that a typed word may have in a name. */
export interface WordForm {
  /** Empty for a word that names leave out. */
  text: string;
  cost: number;
  /** An inflected word ends only a whole name. */
  needsWholeName?: boolean;
  /** A word such as "village" follows only an area's name. */
  needsArea?: boolean;
  /** The same word in other letters, so it may hold a typo anywhere. */
  isRespelling?: boolean;
}

type Context = { previous?: string; next?: string; isCyrillic?: boolean };

type HousePart = 'number' | 'last' | 'letter' | 'block';
type UnitPart = 'stair' | 'flat' | 'tail';
/** The named groups of a grammar's door patterns, as they were written. */
export type DoorParts = Partial<Record<HousePart | UnitPart, string>>;

/** One way to share what follows a number between the house and the unit. */
export interface DoorReading {
  /** The house's letter or block, written as the country writes it. */
  suffix: string;
  unit: string;
  cost: number;
}

export interface Door {
  number: number;
  /** The end of a range. */
  last?: number;
  /** The first is the one to assume when the data has none of them. */
  readings: [DoorReading, ...DoorReading[]];
}

/** What a postcode's first digits tell, even where the map has no postcodes. */
export interface PostTowns {
  names: ReadonlySet<string>;
  townOf(postcode: string): string | undefined;
}

/** One country's profile: how it writes addresses. Words are in lower case, without accents. */
export interface Grammar {
  formsOf(word: string, context: Context): WordForm[];
  /** "Street" and "road", as words of their own. */
  streetTypes: ReadonlySet<string>;
  /** Whether a word ends a street's name, alone or as the end of a compound. */
  endsInStreetType(word: string): boolean;
  /** "Town" and "village", which may follow an area's name. */
  areaTypes: ReadonlySet<string>;
  /** Those of `areaTypes` that mean a village, and not the town of its name. */
  villageTypes: ReadonlySet<string>;
  /** Those that mean the countryside around it too. */
  wideTypes: ReadonlySet<string>;
  /** Whether 62A is another building than 62, rather than a part of it. */
  isLetterOwnBuilding: boolean;
  /** What people call a kind of place, whether or not its name says so. */
  kindWords(kind: string): string[];
  postTowns: PostTowns;
  /** Words that say nothing about the place. */
  fillers: ReadonlySet<string>;
  /** Floors and door codes, which a driver needs to know. Global. */
  remarks: RegExp;
  /** Post boxes, companies and the like, which nobody needs. Global. */
  asides: RegExp;
  /** A house number and the unit that follows it. Global, with indices. */
  door: RegExp;
  /** Parts of a unit written apart from the house number. Global, with indices. */
  looseUnits: RegExp[];
  /** A hall, dock or gate with its number, which joins the unit as written. Global. */
  premises: RegExp;
  readDoor(parts: DoorParts): Door;
}

export const words = (list: string): string[] => list.trim().split(/\s+/);

/** Reads a table of `from:to` pairs, in which `|` separates alternatives. */
export const pairs = (table: string): [from: string, to: string][] =>
  words(table).flatMap(row => {
    const [sources = '', targets = ''] = row.split(':');
    return sources
      .split('|')
      .flatMap(from =>
        targets.split('|').map((to): [string, string] => [from, to]),
      );
  });

/** Gives a function that lists what a table turns a whole word into. */
export function wordTable(table: string): (word: string) => string[] {
  const rows = groupBy(pairs(table), ([from]) => from);
  return word => rows.get(word)?.map(([, to]) => to) ?? [];
}

/** Gives a function that rewrites a word's ending in each way a table allows. */
export function endingTable(table: string): (word: string) => string[] {
  const rules = groupBy(pairs(table), ([from]) => from.at(-1));
  return word =>
    (rules.get(word.at(-1)) ?? [])
      .filter(([from]) => word.endsWith(from))
      .map(([from, to]) => word.slice(0, word.length - from.length) + to);
}

export const formsAt = (
  cost: number,
  texts: string[],
  needsWholeName = false,
): WordForm[] => texts.map(text => ({ text, cost, needsWholeName }));

/** The first is the likeliest, and only it may hold a typo as well. */
export const respellings = (texts: string[]): WordForm[] =>
  texts.map((text, i) => ({
    text,
    cost: costs.shortForm,
    isRespelling: i === 0,
  }));

export const areaTypeLeftOut: WordForm = {
  text: '',
  cost: 0,
  needsWholeName: true,
  needsArea: true,
};

export const joinUnit = (...parts: (string | undefined)[]): string =>
  parts.filter(Boolean).join(' ');

/** Builds a pattern from parts that are each small enough to read. */
export const pattern = (flags: string, ...parts: string[]): RegExp =>
  new RegExp(parts.join(''), flags);

/** One letter that is not part of a word. */
export const loneLetter = '(?<![a-z])[a-z](?!:?[a-z])';
/** At most four digits, so never a postcode. */
export const houseDigits = String.raw`(?<!\d)[1-9]\d{0,3}(?!\d)`;
/** A door code or a phone number, short of the postcode that may follow. */
export const codeDigits = String.raw`[+#*]?\d(?:(?! \d{5} [a-z])[ -]?\d|[a-z#*](?![a-z]))*`;
/** The comma of "12, 34", but not one before a postcode or a numbered name. */
export const commaBeforeFlat = String.raw`, ?(?=[1-9]\d{0,2}(?:$|,| \d{5}))`;
/** Registers pad a flat's number with zeros. */
export const flatDigits = String.raw`(?<!\d)(?!0+\b|0\d{3})\d{1,4}(?!\d)(?:[a-z](?![a-z])| [a-d](?=$|,| \d{5}))?`;
/** Whatever a unit runs on with: the "/2" of "B 7/2", or the "C 45" of "29/4 C 45". */
export const unitTail = String.raw`(?<tail>(?:(?<=\d)(?:[-/][a-z]?| [a-z] ?)[1-9]\d{0,3}[a-z]?\b)+)?`;

const englishPremises =
  'building hall warehouse dock gate door suite unit office room';

/** One of these words, or an English one, and then its number or letter: "halli 3". */
export const numberedPremises = (list: string): string =>
  String.raw`\b(?:${words(`${list} ${englishPremises}`).join('|')})(?:[. #]*(?:n[or]{1,2}[. ]*)?\d{1,4}[a-z]?|[. ]+[a-z]\d{0,4})\b`;
