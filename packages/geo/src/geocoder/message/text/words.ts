import type { Country } from '@cargo-ride/contract';
import { countBy, maxBy, uniq } from 'es-toolkit';
import { words as list } from '../../grammar/grammar';
import type { Span } from '../../text';
import { entriesFor, phraseStarts, type Entry } from '../lexicon';
import { directionOf, profiles } from '../profiles';
import { findAll, type Located } from '../spans';

/** A word, a phrase of the lexicon, a number, or a struck-out figure. */
export interface Word extends Located {
  /** Folded. */
  text: string;
  senses: string[];
}

/** Senses that follow from others. `light` words only lead up to a place, so a cue reaches across them. */
const light =
  'filler be at from to toward address home work there pickup dropoff come';
const implied = Object.entries({
  light,
  soft: `${light} apology and but`,
  verb: 'pickup dropoff',
}).map(([sense, from]) => ({ sense, from: list(from) }));

const wordPattern =
  /[a-z]+(?:['’][a-z]+)?|\d+(?:[a-z]?:[a-z]+)?|\|+|->|^--$|\*/gm;
const spell = (text: string): string =>
  text
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/\b[-/.]\b/g, ' ');

/** Splits a text into words, joining those that are one entry. */
function split(written: string, plain: string) {
  const found: { span: Span; text: string; entries: Entry[] }[] = [];
  findAll(plain, wordPattern).forEach(({ span: [start] }, first, all) => {
    if (start < (found.at(-1)?.span[1] ?? 0)) return;
    const own = found.length;
    for (let at = first; at < all.length; at++) {
      const span: Span = [start, all[at]!.span[1]];
      const text = spell(plain.slice(...span));
      const entries = entriesFor(spell(written.slice(...span)), text);
      if (entries[0] || at === first) found[own] = { span, text, entries };
      if (!phraseStarts.has(text)) break;
    }
  });
  return found;
}

/**
 * Gives each word its senses. "Is", "ne" and "to" are words of several languages, so the rest of the text votes on
 * which, and a word of one or two letters counts only in a language that is used or expected.
 */
export function readWords(
  written: string,
  plain: string,
  country: Country,
): Word[] {
  const found = split(written, plain);
  const languagesOf = (entries: Entry[]) =>
    uniq(
      entries
        .filter(each => each.plain === entries[0]!.plain)
        .map(each => each.language),
    );
  const votes = countBy(
    found.filter(({ text }) => text[2]),
    ({ entries }) => languagesOf(entries).join(),
  );
  const expected: string[] = profiles[country].languages.toReversed();
  const rank = (language = '') =>
    (votes[language] ?? 0) + (expected.indexOf(language) + 1) / 10;
  return found.map(({ span, text, entries }) => {
    const best = maxBy(languagesOf(entries), rank);
    const counts = rank(best) > 0 || !/^[a-z]{1,2}$/.test(text);
    const senses = entries.flatMap(each =>
      counts && each.language === best ? each.sense : [],
    );
    // "Osoitteesta" and "kotiin" say from and to.
    if (/address|home|work/.test(senses.join()))
      senses.push(...directionOf(country, [text]));
    for (const { sense, from } of implied)
      if (senses.some(each => from.includes(each))) senses.push(sense);
    return { span, text, senses };
  });
}
