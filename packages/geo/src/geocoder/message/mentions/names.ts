import type { Country } from '@cargo-ride/contract';
import { isEqual, sortBy, takeRightWhile, uniq } from 'es-toolkit';
import type { Catalogue } from '../../catalogue/catalogue';
import { matchNames, type NameMatch } from '../../search/match-names';
import { findMentions, type Mention } from '../../search/mentions';
import { spanOf, type Token } from '../../text';
import { anyOf } from '../lexicon';
import type { Located } from '../spans';

/** Words of a message that spell a street or an area of the map, by design or by chance. */
export type KnownName = Mention &
  Located & { country: Country; large: boolean };

/** Of a long text, only the words nearest to numbers are tried against the map, and typos before fewer numbers. */
const [maxWords, maxMisspelt] = [100, 6];
/** "Kryžiokų Sodų 9-oji g." */
const mostWordsInName = 5;
const leadsUp = RegExp(
  `^(?=..)${anyOf('pickup', 'dropoff', 'from', 'to', 'at', 'be', 'address')}$`,
);

/** The streets that a run of words is one letter away from. A typo never joins a stray word to the name: "i Ozo g." */
function asMisspelt({ index, tokens, hits }: NameMatch): Mention[] {
  const streets = hits
    .filter(hit => hit.isComplete && hit.typos === 1 && tokens[0]!.word[2])
    .flatMap(hit => index.keys.slice(hit.firstKey, hit.endKey))
    .filter(key => key.name.split(/[- ]/).length - key.skipped >= tokens.length)
    .flatMap(({ entry }) => (entry.type === 'street' ? entry : []));
  const name = { tokens, streets, areas: [], cost: 1 };
  return streets[0] ? [{ ...name, spelling: 'misspelt' }] : [];
}

/** The longest come first, and of those the best spelt. */
export function findNames({ indexes }: Catalogue, all: Token[]): KnownName[] {
  const match = (words: Token[], typos: number) =>
    indexes.flatMap(index => matchNames(index, words, typos));
  const numbers = [...all.keys()].filter(at => all[at]!.isNumber);
  const nearest = [-1, 0, -2, 1, -3, 2, -4, 3].flatMap(step =>
    numbers.slice(0, maxWords / 4).map(at => at + step),
  );
  // Words that stood apart must not run together into a name.
  const tokens = uniq([...nearest, ...all.keys()].filter(at => all[at]))
    .slice(0, maxWords)
    .sort((a, b) => a - b)
    .map((at, kept) => ({ ...all[at]!, phrase: all[at]!.phrase + at - kept }));
  const exact = match(tokens, 0)
    .filter(each => each.tokens.some(({ word }) => /^[a-z]{2}/.test(word)))
    .flatMap(each => findMentions([each]))
    .filter(({ spelling }) => spelling === 'exact');
  const misspelt = numbers.slice(0, maxMisspelt).flatMap(at => {
    const words = takeRightWhile(
      all.slice(Math.max(0, at - mostWordsInName), at),
      (token, own, run) =>
        own === run.length - 1
          ? !token.isNumber
          : token.phrase === run.at(-1)!.phrase && !leadsUp.test(token.word),
    );
    // Correcting is slow, and needless where the words are a whole street already.
    const isWhole = ({ tokens, cost, streets }: Mention) =>
      streets[0] && cost === 0 && isEqual(spanOf(tokens), spanOf(words));
    if (exact.some(isWhole)) return [];
    return match(words, 1).filter(each => each.tokens.at(-1) === all[at - 1]);
  });
  const names = [...exact, ...misspelt.flatMap(asMisspelt)].map(name => ({
    ...name,
    span: spanOf(name.tokens),
    country: (name.streets[0] ?? name.areas[0]!).country,
    large: name.areas.some(({ place }) => place.kind !== 'village'),
  }));
  return sortBy(names, [name => -name.tokens.length, 'cost']);
}
