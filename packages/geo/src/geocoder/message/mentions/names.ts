import type { Country } from '@cargo-ride/contract';
import { sortBy, uniq } from 'es-toolkit';
import type { Catalogue } from '../../catalogue/catalogue';
import { matchNames, reaches, type NameMatch } from '../../search/match-names';
import { findMentions, type Mention } from '../../search/mentions';
import { spanOf, type Token } from '../../text';
import type { Located } from '../spans';

/** Words of a message that spell a street or an area of the map, by design or by chance. */
export type KnownName = Mention & Located & { country: Country };

/** Of a long text, only the words nearest to numbers are tried against the map, and typos before fewer numbers. */
const [maxWords, maxMisspelt] = [120, 6];
/** "Kryžiokų Sodų 9-oji g." */
const mostWordsInName = 5;

/** The streets that a run of words is one letter away from. A typo never joins a stray word to the name: "i Ozo g." */
function asMisspelt({ index, tokens, hits }: NameMatch): Mention[] {
  const streets = hits
    .filter(hit => hit.isComplete && hit.typos === 1 && tokens[0]!.word[2])
    .flatMap(hit =>
      index.keys
        .slice(hit.firstKey, hit.endKey)
        .filter(key => reaches(hit, key)),
    )
    .filter(
      key =>
        key.name.split(/[- ]/).length - key.skipped - Number(key.lacksType) >=
        tokens.length,
    )
    .flatMap(({ entry }) => (entry.type === 'street' ? entry : []));
  return streets[0]
    ? [{ tokens, streets, areas: [], spelling: 'misspelt', cost: 1 }]
    : [];
}

/** The longest come first, and of those the best spelt. */
export function findKnownNames(
  { indexes }: Catalogue,
  all: Token[],
): KnownName[] {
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
  const misspelt = numbers
    .slice(0, maxMisspelt)
    .map(at => all.slice(Math.max(0, at - mostWordsInName), at))
    .flatMap(words =>
      match(words, 1).filter(each => each.tokens.at(-1) === words.at(-1)),
    )
    .flatMap(asMisspelt);
  return sortBy(
    [...exact, ...misspelt],
    [name => -name.tokens.length, 'cost'],
  ).map(name => {
    const { country } = name.streets[0] ?? name.areas[0]!;
    return { ...name, country, span: spanOf(name.tokens) };
  });
}
