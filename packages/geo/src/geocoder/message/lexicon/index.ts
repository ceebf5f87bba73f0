import { escapeRegExp, uniq } from 'es-toolkit';
import { words } from '../../grammar/grammar';
import { fold } from '../../text';
import { en } from './en';
import { fi } from './fi';
import type { Sense } from './lexicon';
import { lt } from './lt';
import { pl } from './pl';
import { ru } from './ru';
import { sv } from './sv';
import { uk } from './uk';

export type { Sense };

const lexicons = { fi, sv, lt, en, ru, uk, pl };
export type Language = keyof typeof lexicons;

/** What one spelling means in each language that has it. */
export type Meanings = Map<Language, Sense[]>;

function expand(entry: string): string[] {
  const [group, choices] = /\(([^()]*)\)/.exec(entry) ?? [];
  return group && choices
    ? choices.split('|').flatMap(each => expand(entry.replace(group, each)))
    : [entry.replaceAll('_', ' ')];
}

const entries = Object.entries(lexicons).flatMap(([language, lexicon]) =>
  Object.entries(lexicon).flatMap(([sense, list]) =>
    uniq(words(list).flatMap(expand)).map(text => ({
      text,
      sense: sense as Sense,
      language: language as Language,
    })),
  ),
);

/** By an entry as it is listed, and as it is typed without accents. */
export const meanings = new Map<string, Meanings>();
/** The words that a longer entry starts with. */
export const phraseStarts = new Set<string>();

for (const { text, sense, language } of entries)
  for (const key of /\p{sc=Cyrl}/u.test(text) ? [text] : [text, fold(text)]) {
    const known: Meanings = meanings.get(key) ?? new Map();
    known.set(language, [...(known.get(language) ?? []), sense]);
    meanings.set(key, known);
    for (const { index } of key.matchAll(/ /g))
      phraseStarts.add(fold(key.slice(0, index)));
  }

// An entry also has the senses of the stems that it begins with, unless it is there to shield a word from them.
for (const [key, known] of meanings)
  for (
    let end = 1;
    end < key.replace('*', '').length + Number(!key.endsWith('*'));
    end++
  )
    for (const [language, senses] of meanings.get(`${key.slice(0, end)}*`) ??
      [])
      if (!key.includes(' ', end) && !known.get(language)?.includes('other'))
        known.get(language)?.push(...senses);

/** A pattern for the words of some senses, in any language, in folded text. */
export function anyOf(...senses: Sense[]): string {
  const choices = entries
    .filter(({ sense }) => senses.includes(sense))
    .map(({ text }) => escapeRegExp(fold(text)).replace(/(?<=.)\\\*/, '[a-z]*'))
    .sort((a, b) => b.length - a.length);
  return `(?<![a-z])(?:${uniq(choices).join('|')})(?![a-z])`;
}
