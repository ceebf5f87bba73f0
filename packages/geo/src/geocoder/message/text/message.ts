import type { Country } from '@cargo-ride/contract';
import { capitalize } from 'es-toolkit';
import { sortedIndex } from 'es-toolkit/compat';
import type { Located, Pin } from '../spans';
import type { Figure } from './figures';
import type { Turn } from './turns';
import { readWords, type Word } from './words';

/** The turns of a message, the oldest first, as one text. Its three spellings share offsets. */
export interface Text {
  turns: Turn[];
  written: string;
  /** In lower case and without accents. */
  plain: string;
  /** `plain` with the figures struck out. */
  rest: string;
  figures: Figure[];
  pins: Pin[];
}

/** A word with what ends before it, its shapes, and the number of each stretch that it stands in. */
export interface PlacedWord extends Word {
  end: string;
  shapes: string[];
  of: Record<'clause' | 'sentence' | 'paragraph' | 'turn', number>;
}

/** What wordings are read around. `direction` holds "from" or "to" where its case ending says so. */
export type Focus = Located & { direction?: string[] };

/** Parts the turns in a text. Normalising has left no form feed in it. */
export const turnBreak = '\n\f\n';
/** No cue reaches further, and a flood of words costs no more. */
const longestReach = 40;

/** A colon ties a line to the next, and a conjunction opens a clause. */
function endBefore(
  { senses }: Word,
  gap: string,
  isCutShort?: boolean,
): string {
  if (gap.includes('\f')) return ';';
  if (gap[0] !== ':' && (isCutShort ? /[!?\n]/ : /[!?\n]|\. /).test(gap))
    return /\n.*\n/.test(gap) ? '¶' : '.';
  const opens = senses.some(each => /^(?:and|but|rather|or|if)$/.test(each));
  return opens || /[,;)]| - |[^\s -~„“”’]/.test(gap) ? ',' : '';
}

function placeWords(
  { written, rest, figures }: Text,
  country: Country,
): PlacedWord[] {
  const figureAt = new Map(figures.map(({ span, kind }) => [span[0], kind]));
  let of = { clause: 0, sentence: 0, paragraph: 0, turn: 0 };
  return readWords(written, rest, country).map((word, at, all) => {
    const [{ span, text, senses }, last] = [word, all[at - 1]];
    const gap = rest.slice(last?.span[1] ?? 0, span[0]);
    // The B of "12 B." is no abbreviation.
    const isInitial =
      /^[a-z]$/.test(last?.text ?? '') && !/\d/.test(all[at - 2]?.text ?? '');
    const end = endBefore(
      word,
      gap,
      isInitial || last?.senses.includes('abbreviation'),
    );
    const step = (ends: string) => Number(end !== '' && ends.includes(end));
    of = {
      clause: of.clause + step(',.¶;'),
      sentence: of.sentence + step('.¶;'),
      paragraph: of.paragraph + step('¶;'),
      turn: of.turn + gap.split('\f').length - 1,
    };
    const shapes = [
      /^\d/.test(text) && 'digits',
      /^[a-z]/.test(text) && !senses[0] && 'unknown',
      /^[a-z]$/.test(text) && 'letter',
      /\p{Lu}/u.test(written.charAt(span[0])) && 'capital',
      rest[span[1]] === ':' && 'heading',
      figureAt.has(span[0]) && `aFigure a${capitalize(figureAt.get(span[0])!)}`,
    ].filter(shape => shape !== false);
    return { span, text, senses, end, shapes, of };
  });
}

const spell = (...tags: string[]): string => `< ${tags.join(' ')} >`;

/** A text with its words. */
export class Message {
  readonly words: PlacedWord[];
  private readonly starts: number[];

  constructor(
    readonly text: Text,
    readonly country: Country,
  ) {
    this.words = placeWords(text, country);
    this.starts = this.words.map(({ span }) => span[0]);
  }

  private rangeOf({ span }: Located): [first: number, last: number] {
    const at = (offset: number) =>
      Math.max(0, sortedIndex(this.starts, offset) - 1);
    return [at(span[0] + 1), at(span[1])];
  }

  firstOf(item: Located): PlacedWord {
    return this.words[this.rangeOf(item)[0]]!;
  }

  lastOf(item: Located): PlacedWord {
    return this.words[this.rangeOf(item)[1]]!;
  }

  quote({ span }: Located): string {
    return this.text.written.slice(...span).replaceAll('\n', ' ');
  }

  /**
   * Spells out the words around a focus, as far as the nearest of `places`, for wordings to be tried on.
   * With the fact `apart`, the words that belong to those places lose their senses.
   */
  around(
    focus: Focus,
    places: Focus[] = [],
    facts: Record<string, unknown> = {},
  ): string {
    const previous = places.findLast(({ span }) => span[1] <= focus.span[0]);
    const next = places.find(({ span }) => span[0] >= focus.span[1]);
    const [first, last] = this.rangeOf(focus);
    const from = previous ? this.rangeOf(previous)[1] + 1 : 0;
    const to = next ? this.rangeOf(next)[0] : this.words.length;
    const [start, end] = [
      Math.max(from, first - longestReach),
      Math.min(to, last + 1 + longestReach),
    ];
    const shares = (
      word: PlacedWord,
      stretch: 'clause' | 'sentence',
      at: number,
    ) => word.of[stretch] === this.words[at]?.of[stretch];
    const isOthers = (word: PlacedWord, at: number) =>
      at < first
        ? (['clause', 'sentence'] as const).some(
            each => shares(word, each, from - 1) && !shares(word, each, first),
          )
        : shares(word, 'clause', to) &&
          !shares(word, 'clause', last) &&
          !word.end;
    const spellAll = (a: number, b: number) =>
      this.words
        .slice(a, b)
        .map(
          (word, step) =>
            word.end +
            spell(
              ...word.shapes,
              ...(facts.apart && isOthers(word, a + step) ? [] : word.senses),
            ),
        )
        .join('');
    // A case ending is spelt as a preposition.
    const open = ({ direction = [] }: Focus, at: number) =>
      this.words[at]!.end +
      direction.map(each => spell(each, 'light', 'soft')).join('');
    const held = Object.keys(facts).filter(fact => facts[fact]);
    return [
      previous && start === from ? '#' : ';',
      spellAll(start, first),
      `${open(focus, first)}@${spell(...held, ...this.words[first]!.shapes)}`,
      spellAll(last + 1, end),
      next && end === to ? `${open(next, to)}#` : ';',
    ].join('');
  }
}
