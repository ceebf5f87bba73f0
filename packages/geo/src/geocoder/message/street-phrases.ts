import { countries, type Country } from '@cargo-ride/contract';
import { grammars } from '../grammar';
import { pattern } from '../grammar/grammar';
import type { Span, Token } from '../text';
import { doorAfter, doorBefore } from './doors';
import type { Message } from './message';
import { longestFirst, type KnownName } from './names';
import {
  anyOf,
  around,
  inTextOrder,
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
  /** Missing when the map has no street spelt so, or nearly so. */
  known?: KnownName;
}

const finnishEnding =
  /(?:(?<=..)(?:katu|kadu|tie|kuja|polku|polu|kaar[ie]|aukio|raitt?i|tori|rinne|rintee|ranta|ranna|vayla|linja)|bulevardi|esplanadi)(?:ll[ae]|lta|s[st]a|h?[aeiou]?n)?$|(?:gatan?|vag(?:en)?|grand(?:en)?|stigen|platsen|torget|svangen|brinken|n[kt]\.)$/;

/** Whether a name says that it is a street, as "Siilitielle" and "Ozo g." do. */
export function hasStreetWord(name: string, country: Country): boolean {
  const [lastWord = ''] = /(?<=[ .])[a-z]+(?=\.?$)/.exec(name) ?? [];
  return (
    grammars[country].streetTypes.has(lastWord) ||
    (country === 'FI' && finnishEnding.test(name))
  );
}

function phraseOf(
  name: Span,
  door: Span | undefined,
  country: Country,
  known?: KnownName,
): StreetPhrase {
  return { span: around([name, door ?? name]), name, door, country, known };
}

const shortestUnknown = 7;

/** A word before a number may be a street that the map lacks, or one badly misspelt. */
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
  if (first.word.length < (typeOf ? 3 : shortestUnknown)) return [];
  const country =
    typeOf ??
    (/(?:o|u|[eou]s)$/.test(token.word) && !finnishEnding.test(token.word)
      ? 'LT'
      : 'FI');
  const door = doorAfter(message, token.end, country);
  return door ? phraseOf([first.start, token.end], door, country) : [];
}

const qualifier = pattern(
  '',
  anyOf(
    'Vanha Uusi Iso Pieni Pohjoinen Etel[aä]inen It[aä]inen L[aä]ntinen Gamla Stora Lilla Norra S[oö]dra [OÖ]stra V[aä]stra',
  ),
  ' $',
);

/** "Vanha Porvoontie" is not Porvoontie, even where the map has only that. */
function withQualifier(
  { written }: Message,
  phrase: StreetPhrase,
): StreetPhrase {
  const { name, door, country, known } = phrase;
  const [word = ''] = qualifier.exec(textBefore(written, name[0])) ?? [];
  return phraseOf([name[0] - word.length, name[1]], door, country, known);
}

/** A village without streets numbers its houses itself: "Pušynėlių k. 5". */
const canHaveHouses = ({ streets, tokens, country }: KnownName): boolean =>
  streets.length > 0 ||
  (country === 'LT' && /^(?:k|kaim.*|vs)$/.test(tokens.at(-1)?.word ?? ''));

/** In "ok Raekuja" the first word is no part of Okrakuja. */
const takesStrayWord = (
  { tokens, streets, span }: KnownName,
  names: KnownName[],
): boolean =>
  tokens.length > 1 &&
  streets.length > 0 &&
  streets.every(({ name, altName = '' }) => !/[- ]/.test(name + altName)) &&
  names.some(
    other =>
      other.span[1] === span[1] &&
      other.span[0] > span[0] &&
      hasStreetWord(other.tokens[0]!.word, other.country),
  );

/** Where two readings share words, the one listed earlier here wins. */
export function findStreetPhrases(
  message: Message,
  tokens: Token[],
  names: KnownName[],
): StreetPhrase[] {
  const streets = names
    .filter(name => canHaveHouses(name) && !takesStrayWord(name, names))
    .sort(longestFirst);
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
      ...streets
        .filter(({ spelling }) => spelling === 'exact')
        .map(name => phraseOf(name.span, undefined, name.country, name)),
    ]),
  ).map(phrase => withQualifier(message, phrase));
}
