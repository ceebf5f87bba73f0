import { costs } from '../costs';
import type { Grammar } from '../grammar';
import { tokenise } from '../text';
import type { Entry } from './entries';

/** One way into an entry: a run of the words of one of its names. */
export interface Key {
  /** The words joined, so that it does not matter where a typist splits them. */
  text: string;
  entry: Entry;
  name: string;
  /** How many of the name's words come before the run. */
  skipped: number;
  /** The run stops short of a last word such as "street". */
  lacksType: boolean;
  cost: number;
}

/** Keeps a long name's keys in proportion to its length. */
const maxSkippedWords = 5;
const shortestLaterWord = 3;

export const costOfLeavingOut = (word: string): number =>
  word.length > 2 ? costs.wordLeftOut : costs.initial;

/** "Urho Kekkosen katu" is also found as "Kekkosen katu", and either without its "katu". */
function runKeys(entry: Entry, name: string, words: string[], { streetTypes, areaTypes }: Grammar): Key[] {
  const isType = (word: string): boolean => streetTypes.has(word) || areaTypes.has(word);
  const endsInType = words.length > 1 && isType(words.at(-1)!);
  const keys: Key[] = [];
  let cost = name === entry.name ? 0 : costs.otherLanguage;
  words.slice(0, maxSkippedWords + 1).forEach((word, skipped) => {
    if (skipped === 0 || (word.length >= shortestLaterWord && !isType(word)))
      for (const lacksType of endsInType ? [false, true] : [false]) {
        const text = words.slice(skipped, lacksType ? -1 : undefined).join('');
        keys.push({ text, entry, name, skipped, lacksType, cost: cost + (lacksType ? costs.typeLeftOut : 0) });
      }
    cost += costOfLeavingOut(word);
  });
  return keys;
}

/** "Kryžiokų Sodų 9-oji g." is also said "9-oji Kryžiokų Sodų g." */
function ordinalFirstKeys(whole: Key, words: string[]): Key[] {
  const at = words.findIndex(word => /^\d/.test(word));
  if (whole.entry.type !== 'street' || at < 1 || at + 2 >= words.length) return [];
  const text = [...words.slice(at, at + 2), ...words.toSpliced(at, 2)].join('');
  return [{ ...whole, text, cost: costs.wordLeftOut }];
}

const stationKeys = (whole: Key, { stationWords }: Grammar): Key[] =>
  whole.entry.type === 'place' && whole.entry.place.kind === 'station'
    ? stationWords.flatMap(word => [
        { ...whole, text: whole.text + word },
        { ...whole, text: word, cost: whole.cost + (whole.name === whole.entry.town ? 0 : costs.wordLeftOut) },
      ])
    : [];

export function keysOf(entry: Entry, grammar: Grammar): Key[] {
  const names = entry.altName && entry.altName !== entry.name ? [entry.name, entry.altName] : [entry.name];
  return names.flatMap(name => {
    const words = tokenise(name).tokens.map(({ word }) => word);
    const keys = runKeys(entry, name, words, grammar);
    const [whole] = keys;
    return whole ? keys.concat(ordinalFirstKeys(whole, words), stationKeys(whole, grammar)) : [];
  });
}
