import type { Country } from '@cargo-ride/contract';
import { countBy, maxBy } from 'es-toolkit';
import {
  meanings,
  phraseStarts,
  type Language,
  type Meanings,
  type Sense,
} from '../lexicon';
import { profiles } from '../profiles';
import { spansOf, type Located } from '../spans';

/** A word, a phrase of the lexicon, a number, or a figure. */
interface Spelt extends Located {
  /** Folded. A figure's is bars. */
  text: string;
  senses: Sense[];
}

/** Each counts the stretches before the word's own. */
export interface Word extends Spelt {
  clause: number;
  sentence: number;
  paragraph: number;
  turn: number;
}

const wordPattern =
  /[a-z]+(?:['’][a-z]+)?|\d+(?:[a-z]?:[a-z]+)?|\|+|->|^--$|\*/gm;
const shortestStem = 3;

/** The entry for some words as written, else without accents, else the longest that they begin with. */
function entryFor(
  spellings: string[],
  lastWordAt: number,
): Meanings | undefined {
  let found = spellings.map(each => meanings.get(each)).find(Boolean);
  for (
    let end = Math.min(spellings[0]!.length, lastWordAt + 20);
    !found && end >= lastWordAt + shortestStem;
    end--
  )
    for (const each of spellings)
      found ??= meanings.get(`${each.slice(0, end)}*`);
  return found;
}

/** Splits a text into words, joining those that are one entry of the lexicon. */
function lookUpWords(
  written: string,
  rest: string,
): (Spelt & { known?: Meanings })[] {
  const spans = spansOf(rest, wordPattern);
  const spell = (text: string) =>
    text
      .toLowerCase()
      .replace(/['’]/g, '')
      .replace(/(?<=.)[-/](?=.)/g, ' ');
  const found = [];
  for (let at = 0; at < spans.length; at++) {
    const [start] = spans[at]!;
    let best;
    for (let last = at; last < spans.length; last++) {
      const end = spans[last]![1];
      const text = spell(rest.slice(start, end));
      const known = entryFor(
        [spell(written.slice(start, end)), text],
        text.lastIndexOf(' ') + 1,
      );
      if (known || !best) best = { last, text, known };
      if (!phraseStarts.has(text)) break;
    }
    at = best!.last;
    found.push({
      ...best!,
      span: [start, spans[at]![1]] as [number, number],
      senses: [],
    });
  }
  return found;
}

/**
 * Gives each word its senses. "Is", "ne" and "to" are words of several languages, so the rest of the text votes on
 * which, and a word of one or two letters counts only in a language that the text uses.
 */
export function readWords(
  written: string,
  rest: string,
  country: Country,
): Spelt[] {
  const found = lookUpWords(written, rest);
  const votes = countBy(
    found.flatMap(({ text, known }) =>
      text.length > 2 && known?.size === 1 ? [...known.keys()] : [],
    ),
    language => language,
  );
  const { languages } = profiles[country];
  const rank = (language: Language): number =>
    (votes[language] ?? 0) +
    (languages.includes(language)
      ? 0.5 / (1 + languages.indexOf(language))
      : 0);
  return found.map(({ span, text, known }) => {
    const language = known && maxBy([...known.keys()], rank);
    const counts =
      language && (rank(language) > 0 || !/^[a-z]{1,2}$/.test(text));
    return { span, text, senses: counts ? known.get(language)! : [] };
  });
}

export const is = (word: Spelt | undefined, ...senses: Sense[]): boolean =>
  word?.senses.some(sense => senses.includes(sense)) ?? false;

export const has = (words: Word[], ...senses: Sense[]): boolean =>
  words.some(word => is(word, ...senses));

export const isNumeric = ({ text }: Word): boolean => /^[\d|]/.test(text);

/** Words that only lead up to a place. A cue reaches across them. */
export const isLight = (word: Word): boolean =>
  is(
    word,
    'filler',
    'be',
    'at',
    'from',
    'to',
    'toward',
    'address',
    'home',
    'work',
    'there',
    'pickup',
    'dropoff',
    'come',
  );

/** The words after the last one that has one of some senses. Undefined if none has. */
export function wordsAfter(
  words: Word[],
  ...senses: Sense[]
): Word[] | undefined {
  const at = words.findLastIndex(word => is(word, ...senses));
  return at < 0 ? undefined : words.slice(at + 1);
}

/** Whether a word with one of some senses bears on what follows the words: "älä tuo sitä", but not "ei hissiä". */
export const governs = (words: Word[], ...senses: Sense[]): boolean =>
  wordsAfter(words, ...senses)?.every(isLight) ?? false;

/** Whether the words say one of some senses, and nothing else of weight: "se on väärä osoite". */
export const saysOnly = (words: Word[], ...senses: Sense[]): boolean =>
  has(words, ...senses) &&
  words.every(
    word => isLight(word) || is(word, 'apology', 'and', 'but', ...senses),
  );
