import type { Country } from '@cargo-ride/contract';
import { takeRightWhile } from 'es-toolkit';
import { sortedLastIndex } from 'es-toolkit/compat';
import { lookUpWords } from '../lexicon/look-up';
import { profiles } from '../profiles';
import type { Located, Pin } from '../spans';
import type { Figure } from './figures';
import type { Turn } from './turns';
import { Passage, Word, type Stretch } from './words';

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

/** Parts the turns in a text. Normalising has left no form feed in it. */
export const turnBreak = '\n\f\n';

const conjunctions = ['and', 'but', 'rather', 'or', 'if'];

/** Numbers the clauses, sentences, paragraphs and turns of the words. A colon ties a line to the next. */
function splitClauses(
  { written, rest, figures }: Text,
  country: Country,
): Word[] {
  const figureAt = new Map(figures.map(each => [each.span[0], each]));
  const of = { clause: 0, sentence: 0, paragraph: 0, turn: 0 };
  const words: Word[] = [];
  for (const { text, span, senses } of lookUpWords(
    written,
    rest,
    profiles[country].languages,
  )) {
    const last = words.at(-1);
    const gap = rest.slice(last?.span[1] ?? 0, span[0]);
    // The B of "12 B." is no abbreviation.
    const isCutShort =
      last?.is('abbreviation') ||
      (last?.text.length === 1 && !last.isNumeric && !words.at(-2)?.isNumeric);
    const isTied = gap.startsWith(':') && !gap.includes('\f');
    const ends = !isTied && (isCutShort ? /[!?\n]/ : /[!?\n]|\. /).test(gap);
    const opens = senses.some(sense => conjunctions.includes(sense));
    of.turn += gap.split('\f').length - 1;
    if (ends && gap.split('\n').length > 2) of.paragraph++;
    if (ends) of.sentence++;
    if (ends || opens || /[,;)]| - |[^\s -~„“”’]/.test(gap)) of.clause++;
    const isCapitalised = /\p{Lu}/u.test(written.charAt(span[0]));
    const figure = figureAt.get(span[0]);
    words.push(new Word(text, span, senses, { ...of }, isCapitalised, figure));
  }
  return words;
}

/** No cue reaches further, and a flood of words costs no more. */
const longestReach = 60;

/** A text with its words. */
export class Message {
  readonly words: Word[];
  private readonly starts: number[];

  constructor(
    readonly text: Text,
    country: Country,
  ) {
    this.words = splitClauses(text, country);
    this.starts = this.words.map(({ span }) => span[0]);
  }

  /** How many words start before an offset. */
  private countTo(offset: number): number {
    return sortedLastIndex(this.starts, offset - 1);
  }

  /** The words that start from one offset up to another. */
  between(start: number, end: number): Passage {
    return new Passage(
      this.words.slice(this.countTo(start), this.countTo(end)),
    );
  }

  firstOf({ span }: Located): Word {
    return this.words[Math.max(0, this.countTo(span[0] + 1) - 1)]!;
  }

  lastOf({ span }: Located): Word {
    return this.words[Math.max(0, this.countTo(span[1]) - 1)]!;
  }

  /** The words before something in its own stretch. */
  before(item: Located, stretch: Stretch): Passage {
    const [end, first] = [this.countTo(item.span[0]), this.firstOf(item)];
    const words = this.words.slice(Math.max(0, end - longestReach), end);
    return new Passage(
      takeRightWhile(words, word => word.shares(stretch, first)),
    );
  }

  /** The word after something, if its clause goes on. */
  after(item: Located): Word | undefined {
    const next = this.words[this.countTo(item.span[1])];
    return next?.shares('clause', this.lastOf(item)) ? next : undefined;
  }

  quote({ span }: Located): string {
    return this.text.written.slice(...span).replaceAll('\n', ' ');
  }
}
