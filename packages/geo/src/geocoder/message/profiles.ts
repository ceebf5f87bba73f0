import type { Country } from '@cargo-ride/contract';
import { grammars } from '../grammar';
import type { Language } from './lexicon';

/** How addresses stand in running text in one country. Patterns are for the end of a folded name. */
export interface Profile {
  /** The likeliest first. */
  languages: Language[];
  /** It says by itself that it is a street, as "Siilitielle" and "Ozo g." do. */
  streetWord: RegExp;
  /** It may be a street all the same. */
  streetShape: RegExp;
  /** Shorter words are streets only by chance: the Swedish "av" is also Åvägen, cut short. */
  shortestName: number;
  omitsStreetWord?: boolean;
  /** A village without streets numbers its houses itself: "Pušynėlių k. 5". */
  villageWord?: RegExp;
  /** The case endings that say so. */
  endings: { in: RegExp; from?: RegExp; to?: RegExp };
}

const typesOf = (country: Country): string =>
  `[ .](?:${[...grammars[country].streetTypes].join('|')})`;

export const profiles: Record<Country, Profile> = {
  LT: {
    languages: ['lt', 'ru', 'pl', 'uk', 'en'],
    streetWord: RegExp(`${typesOf('LT')}$`),
    streetShape: /(?:o|[^td]u|[eou]s)$/,
    shortestName: 3,
    omitsStreetWord: true,
    villageWord: / (?:k|kaim[a-z]*|vs)$/,
    endings: { in: /(?:[aeiouy]je?|[^aeiou]e)$/ },
  },
  FI: {
    languages: ['fi', 'sv', 'en'],
    streetWord: RegExp(
      `(?:(?:(?<=..)(?:katu|kadu|tie|kuja|polku|polu|kaar[ie]|aukio|raitt?i|tori|rinne|rintee|ranta|ranna|vayla|linja)|bulevardi|esplanadi)(?:ll[ae]|lta|s[st]a|h?[aeiou]?n)?` +
        `|gatan?|vag(?:en)?|grand(?:en)?|stigen|platsen|torget|svangen|brinken|${typesOf('FI')})$`,
    ),
    streetShape: /(?:[^osu]|[td]u|[^eou]s)$/,
    shortestName: 5,
    endings: {
      in: /(?:ssa|lla)$/,
      from: /[aeiouy:][ls]ta$/,
      to: /(?:lle|([aeiou])h?\1n|:[a-z]{1,2}n)$/,
    },
  },
};

/** "From" or "to", if some words say either by their case. "From" outranks "to", which plain names may resemble. */
export const directionOf = ({ endings }: Profile, ...words: string[]): string =>
  (['from', 'to'] as const).find(way =>
    words.some(word => endings[way]?.test(word)),
  ) ?? '';
