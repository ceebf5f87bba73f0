import { escapeRegExp, groupBy, uniq } from 'es-toolkit';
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

// In Latin letters, a short Russian word would be some other language's.
const typable = entries.filter(({ text }) => !/^[а-яі].{0,3}$/.test(text));
const mapBy = <T>(items: T[], key: (item: T) => string) =>
  new Map(Object.entries(groupBy(items, key)));
const asListed = mapBy(entries, ({ text }) => text);
const asTyped = mapBy(typable, ({ plain }) => plain);
/** The words that a longer entry starts with, folded. */
export const phraseStarts = new Set<string>();
for (const { plain } of entries)
  for (const { index } of plain.matchAll(/ /g))
    phraseStarts.add(plain.slice(0, index));

const starred = entries.filter(({ plain }) => plain.endsWith('*'));
const stems = uniq(starred.map(({ plain }) => plain.slice(0, -1)));
stems.sort((a, b) => b.length - a.length);
const stemsByHead = mapBy(stems, stem => stem.slice(0, 3));

const star = (text: string, end: number): string => `${text.slice(0, end)}*`;
const find = (written: string | false, plain: string): Entry[] =>
  (written && asListed.get(written)) || asTyped.get(plain) || [];

/** The entries that a word or phrase fits, the longest first. One listed as `other` hides its stems. */
export function entriesFor(written: string, plain: string): Entry[] {
  const own = written !== plain && written;
  // A struck-out figure keeps the sense of its first word: "Noutokoodi 5521".
  const text = plain[0] === '|' ? fold(written) : plain;
  const found = [...find(own, plain)];
  for (const stem of stemsByHead.get(text.slice(0, 3)) ?? []) {
    const end = stem.length;
    const isStem = text.startsWith(stem) && !plain.includes(' ', end);
    if (!isStem || found[0]?.sense === 'other') continue;
    found.push(...find(own && star(own, end), star(plain, end)));
  }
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
