import { escapeRegExp, uniq } from 'es-toolkit';
import { words } from '../../grammar/grammar';
import { fold } from '../../text';
import { en, type Sense } from './en';
import { fi } from './fi';
import { lt } from './lt';
import { pl } from './pl';
import { ru } from './ru';
import { sv } from './sv';
import { uk } from './uk';

const lexicons = { fi, sv, lt, en, ru, uk, pl };
export type Language = keyof typeof lexicons;
export type { Sense };
/** What one spelling means in each language that has it. */
export type Meanings = Map<Language, Sense[]>;

function expand(entry: string): string[] {
  const [group, choices] = /\(([^()]*)\)/.exec(entry) ?? [];
  return group && choices
    ? choices.split('|').flatMap(each => expand(entry.replace(group, each)))
    : [entry.replaceAll('_', ' ')];
}

/** By an entry as it is listed, and as it is typed without accents. */
const index = new Map<string, Meanings>();
const bySense = new Map<Sense, Set<string>>();
/** The words that a longer entry starts with, folded. */
export const phraseStarts = new Set<string>();

function add(language: Language, sense: Sense, text: string): void {
  const plain = fold(text);
  bySense.set(sense, (bySense.get(sense) ?? new Set<string>()).add(plain));
  for (const gap of plain.matchAll(/ /g))
    phraseStarts.add(plain.slice(0, gap.index));
  // In Latin letters, a short Russian word would be some other language's.
  const isMistakable = /\p{sc=Cyrl}/u.test(text) && text.length < 5;
  for (const key of isMistakable ? [text] : [text, plain]) {
    const meanings: Meanings = index.get(key) ?? new Map();
    meanings.set(language, uniq([...(meanings.get(language) ?? []), sense]));
    index.set(key, meanings);
  }
}

for (const [language, lexicon] of Object.entries(lexicons))
  for (const [sense, list] of Object.entries(lexicon))
    for (const text of words(list).filter(Boolean).flatMap(expand))
      add(language as Language, sense as Sense, text);

const [shortestStem, longestStem] = [3, 18];

/** The longest entry that some spellings of a word or phrase fit. It has its shorter stems' senses too, unless it shields from them. */
export function meaningsOf(
  ...spellings: [string, string]
): Meanings | undefined {
  const [written] = spellings;
  const lastWord = written.lastIndexOf(' ') + 1;
  const keys = uniq(spellings);
  const found = keys.flatMap(key => index.get(key) ?? []);
  for (
    let end = Math.min(written.length, lastWord + longestStem);
    end >= lastWord + shortestStem;
    end--
  )
    for (const key of keys) {
      const stem = index.get(`${key.slice(0, end)}*`);
      if (stem) found.push(stem);
    }
  if (found.length < 2) return found[0];
  return new Map(
    [...found[0]!].map(([language, senses]) => [
      language,
      senses.includes('other')
        ? senses
        : found.flatMap(each => each.get(language) ?? []),
    ]),
  );
}

/** A pattern for the words of some senses, in any language, in folded text. */
export function anyOf(...senses: Sense[]): string {
  const choices = uniq(senses.flatMap(sense => [...bySense.get(sense)!]))
    .map(text => escapeRegExp(text).replace(/(?<=.)\\\*/, '[a-z]*'))
    .sort((a, b) => b.length - a.length);
  return `(?<![a-z])(?:${choices.join('|')})(?![a-z])`;
}
