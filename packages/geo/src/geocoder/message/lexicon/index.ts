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
export const isSense = (tag: string): boolean => tag in en;

function expand(entry: string): string[] {
  const [group, choices] = /\(([^()]*)\)/.exec(entry) ?? [];
  return group && choices
    ? choices.split('|').flatMap(each => expand(entry.replace(group, each)))
    : [entry.replaceAll('_', ' ')];
}

const entries = Object.entries(lexicons).flatMap(([language, lexicon]) =>
  Object.entries(lexicon).flatMap(([sense, list]) =>
    words(list)
      .flatMap(expand)
      .map(text => ({ language, sense, text, plain: fold(text) })),
  ),
);
export type Entry = (typeof entries)[number];

const asListed = new Map<string, Entry[]>();
const asTyped = new Map<string, Entry[]>();
/** The words that a longer entry starts with, folded. */
export const phraseStarts = new Set<string>();
for (const entry of entries) {
  const { text, plain } = entry;
  asListed.set(text, [...(asListed.get(text) ?? []), entry]);
  // In Latin letters, a short Russian word would be some other language's.
  const isMistakable = /^[а-яі].{0,3}$/.test(text);
  if (!isMistakable) asTyped.set(plain, [...(asTyped.get(plain) ?? []), entry]);
  for (const { index } of plain.matchAll(/ /g))
    phraseStarts.add(plain.slice(0, index));
}

const [shortestStem, longestStem] = [3, 18];

/** The entries that a word or phrase fits, the longest first. One listed as `other` hides its stems. */
export function entriesFor(written: string, plain: string): Entry[] {
  const find = (end: number, star = '') =>
    (written !== plain && asListed.get(written.slice(0, end) + star)) ||
    asTyped.get(plain.slice(0, end) + star) ||
    [];
  const start = plain.lastIndexOf(' ') + 1;
  const found = [...find(Infinity)];
  const longest = Math.min(plain.length, start + longestStem);
  for (let end = longest; end >= start + shortestStem; end--)
    if (found[0]?.sense !== 'other') found.push(...find(end, '*'));
  return found;
}

/** A pattern for the words of some senses, in any language, in folded text. */
export function anyOf(...senses: Sense[]): string {
  const choices = entries
    .filter(({ sense, plain }) => plain && senses.includes(sense as Sense))
    .map(({ plain }) => escapeRegExp(plain).replace(/(?<=.)\\\*/, '[a-z]*'))
    .sort((a, b) => b.length - a.length);
  return `(?<![a-z])(?:${uniq(choices).join('|')})(?![a-z])`;
}
