import { countries, type Country } from '@cargo-ride/contract';
import { grammars } from '../grammar';
import { pattern } from '../grammar/grammar';
import type { Span, Token } from '../text';
import type { Message } from './message';
import type { KnownName } from './names';
import {
  anyOf,
  around,
  inTextOrder,
  spansOf,
  textBefore,
  withoutOverlaps,
  type Located,
} from './spans';

/** Words shaped like a street address. */
export interface StreetPhrase extends Located {
  name: Span;
  /** The house number, with the unit that follows it. */
  door?: Span;
  country: Country;
  /** Missing when the map has no street spelt so. */
  known?: KnownName;
}

const finnishEnding =
  /(?:(?<=..)(?:katu|kadu|tie|kuja|polku|polu|kaar[ie]|aukio|raitt?i|tori|rinne|rintee|ranta|ranna|vayla|linja)|bulevardi|esplanadi)(?:ll[ae]|lta|s[st]a|h?[aeiou]?n)?$|(?:gatan?|vag(?:en)?|grand(?:en)?|stigen|platsen|torget|n[kt]\.)$/;

/** Whether a name says that it is a street, as "Siilitielle" and "Ozo g." do. */
export function hasStreetWord(name: string, country: Country): boolean {
  const [lastWord = ''] = /(?<=[ .])[a-z]+(?=\.?$)/.exec(name) ?? [];
  return (
    grammars[country].streetTypes.has(lastWord) ||
    (country === 'FI' && finnishEnding.test(name))
  );
}

const numberWord = anyOf(
  'nro no nr numero(?:ssa|on|sta)? number nummer talo(?:ssa|on|sta)? namas namo(?:_nr)?',
);
const gapBeforeNumber = pattern(
  '',
  String.raw`^\.?(?:,?\s?${numberWord}[.:]?|,)? ?#?(?=[1-9]\d{0,3}(?!\d))`,
);
const longestDoor = 40;
/** A full stop after the number, a count, or a letter that is a word: "į", "i", "o", "I" and "a". */
const endOfDoor =
  /(?<=\d ?\p{L}?)\. |[ ,]+[įĮ]|[ ,]+[iIo](?=[ '’]\p{L})|, ?a(?= \p{L})| a(?= (?:bit|couple|little|few|lot|big|small|large)\b)|[ ,]+\p{L}(?=[/'’]\p{L})|[ ,]+[pPtTn][.:]|(?<=\d) \d+(?: ?- ?\d|(?= \p{Ll}{3})(?! but))| -+ (?!\d)| ?-+>/u;
const numberFirst = /(?<![\d-])[1-9]\d{0,2}[a-z]?(?=,? $)/g;

function doorAfter(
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

function doorBefore({ rest }: Message, nameStart: number): Span | undefined {
  const before = textBefore(rest, nameStart);
  const [door] = spansOf(before, numberFirst);
  const offset = nameStart - before.length;
  return door && [offset + door[0], offset + door[1]];
}

function phraseOf(
  name: Span,
  door: Span | undefined,
  country: Country,
  known?: KnownName,
): StreetPhrase {
  return { span: around([name, door ?? name]), name, door, country, known };
}

/** A shorter word is within a typo of too many streets. */
const shortestMisspelt = 7;

/** A word before a number may be a misspelt street, or one that the map lacks. */
function unknownPhrase(
  message: Message,
  token: Token,
  previous?: Token,
): StreetPhrase | [] {
  const typeOf = countries.find(country =>
    grammars[country].streetTypes.has(token.word),
  );
  const first = typeOf ? previous : token;
  if (!first || first.isNumber || first.phrase !== token.phrase) return [];
  if (first.word.length < (typeOf ? 3 : shortestMisspelt)) return [];
  const country =
    typeOf ??
    (/(?:o|u|[eou]s)$/.test(token.word) && !finnishEnding.test(token.word)
      ? 'LT'
      : 'FI');
  const door = doorAfter(message, token.end, country);
  return door ? phraseOf([first.start, token.end], door, country) : [];
}

/** A village without streets numbers its houses itself: "Pušynėlių k. 5". */
const canHaveHouses = ({ streets, tokens, country }: KnownName): boolean =>
  streets.length > 0 ||
  (country === 'LT' && /^(?:k|kaim.*|vs)$/.test(tokens.at(-1)?.word ?? ''));

/** Where two readings share words, the one listed earlier here wins. */
export function findStreetPhrases(
  message: Message,
  tokens: Token[],
  names: KnownName[],
): StreetPhrase[] {
  const streets = names.filter(canHaveHouses);
  const numbered = (findDoor: (name: KnownName) => Span | undefined) =>
    streets
      .map(name => phraseOf(name.span, findDoor(name), name.country, name))
      .filter(({ door }) => door);
  return inTextOrder(
    withoutOverlaps([
      ...numbered(({ span, country }) => doorAfter(message, span[1], country)),
      ...tokens
        .flatMap((token, at) => unknownPhrase(message, token, tokens[at - 1]))
        .filter(({ name, country }) =>
          hasStreetWord(message.plain.slice(...name), country),
        ),
      ...numbered(({ span, country }) =>
        hasStreetWord(message.plain.slice(...span), country)
          ? doorBefore(message, span[0])
          : undefined,
      ),
      ...tokens.flatMap((token, at) =>
        unknownPhrase(message, token, tokens[at - 1]),
      ),
      ...streets.map(name =>
        phraseOf(name.span, undefined, name.country, name),
      ),
    ]),
  );
}
