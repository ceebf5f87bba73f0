import { countBy, maxBy } from 'es-toolkit';
import type { Span } from '../../text';
import { findAll } from '../spans';
import {
  meaningsOf,
  phraseStarts,
  type Language,
  type Meanings,
  type Sense,
} from '.';

interface Entry {
  span: Span;
  text: string;
  meanings?: Meanings;
}

const wordPattern =
  /[a-z]+(?:['’][a-z]+)?|\d+(?:[a-z]?:[a-z]+)?|\|+|->|^--$|\*/gm;

const spell = (text: string): string =>
  text
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/\b[-/.]\b/g, ' ');

/** Splits a text into words, joining those that are one entry. */
function findEntries(written: string, plain: string): Entry[] {
  const words = findAll(plain, wordPattern);
  const entries: Entry[] = [];
  words.forEach(({ span: [start] }, first) => {
    if (start < (entries.at(-1)?.span[1] ?? 0)) return;
    let longest: Entry | undefined;
    for (let at = first; at < words.length; at++) {
      const span: Span = [start, words[at]!.span[1]];
      const text = spell(plain.slice(...span));
      const meanings = meaningsOf(spell(written.slice(...span)), text);
      if (meanings || !longest) longest = { span, text, meanings };
      if (!phraseStarts.has(text)) break;
    }
    entries.push(longest!);
  });
  return entries;
}

/**
 * Gives each word its senses. "Is", "ne" and "to" are words of several languages, so the rest of the text votes on
 * which, and a word of one or two letters counts only in a language that is used or expected.
 */
export function lookUpWords(
  written: string,
  plain: string,
  expected: Language[],
): (Entry & { senses: Sense[] })[] {
  const entries = findEntries(written, plain);
  const votes = countBy(
    entries.filter(
      ({ text, meanings }) => text.length > 2 && meanings?.size === 1,
    ),
    ({ meanings }) => [...meanings!.keys()].join(),
  );
  const rank = (language: Language): number =>
    (votes[language] ?? 0) +
    (expected.includes(language) ? 1 / (2 + expected.indexOf(language)) : 0);
  return entries.map(({ span, text, meanings }) => {
    const language = meanings && maxBy([...meanings.keys()], rank);
    const counts = language && (rank(language) || !/^[a-z]{1,2}$/.test(text));
    return { span, text, senses: counts ? meanings.get(language)! : [] };
  });
}
