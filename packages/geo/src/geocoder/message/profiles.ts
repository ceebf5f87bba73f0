import type { Country } from '@cargo-ride/contract';
import type { Language } from './lexicon';

/** How addresses stand in running text in one country. Patterns are for folded text. */
interface Profile {
  /** The likeliest first. */
  languages: Language[];
  /** A name that says by itself that it is a street. */
  streetEnding?: RegExp;
  /** The shape of a name that may be a street which the map lacks. */
  streetShape: RegExp;
  /** Shorter words are streets only by chance: the Swedish "av" is also Åvägen, cut short. */
  shortestName: number;
  /** People leave out the word for street as a matter of course. */
  omitsStreetWord: boolean;
  /** A word that makes another street of the one after it: "Vanha Porvoontie". */
  qualifier?: RegExp;
  /** A village without streets numbers its houses itself: "Pušynėlių k. 5". */
  villageWord?: RegExp;
  /** The endings that say "in", "from" and "to". */
  locative: RegExp;
  endings: [string, RegExp][];
}

export const profiles: Record<Country, Profile> = {
  LT: {
    languages: ['lt', 'ru', 'pl', 'uk', 'en'],
    streetShape: /(?:o|[^td]u|[eou]s)$/,
    shortestName: 3,
    omitsStreetWord: true,
    villageWord: / (?:k|kaim[a-z]*|vs)$/,
    locative: /(?:[aeiouy]je?|[^aeiou]e)$/,
    endings: [],
  },
  FI: {
    languages: ['fi', 'sv', 'en'],
    streetEnding:
      /(?:(?<=..)(?:katu|kadu|tie|kuja|polku|polu|kaar[ie]|aukio|raitt?i|tori|rinne|rintee|ranta|ranna|vayla|linja)|bulevardi|esplanadi)(?:ll[ae]|lta|s[st]a|h?[aeiou]?n)?\.?$|(?:gatan?|vag(?:en)?|grand(?:en)?|stigen|platsen|torget|svangen|brinken|n[kt]\.)\.?$/,
    streetShape: /[a-z]$/,
    shortestName: 5,
    omitsStreetWord: false,
    qualifier:
      /\b(?:Vanha|Uusi|Iso|Pieni|Pohjoinen|(?:Etel|It)[aä]inen|L[aä]ntinen|Gamla|Stora|Lilla|Norra|S[oö]dra|V[aä]stra) $/,
    locative: /(?:ssa|lla)$/,
    endings: [
      ['from', /[aeiouy:][ls]ta$/],
      ['to', /(?:lle|([aeiou])h?\1n|:[a-z]{1,2}n)$/],
    ],
  },
};

/** "From" or "to", if some words say either by their case. "From" outranks "to", which plain names may resemble. */
export const directionOf = (country: Country, words: string[]): string[] =>
  profiles[country].endings
    .flatMap(([way, ending]) =>
      words.some(word => ending.test(word)) ? way : [],
    )
    .slice(0, 1);
