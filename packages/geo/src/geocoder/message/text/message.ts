import type { Country } from '@cargo-ride/contract';
import { pattern } from '../../grammar/grammar';
import type { Span } from '../../text';
import { anyOf } from '../lexicon';
import type { Pin } from '../spans';
import type { Figure } from './figures';
import type { Turn } from './turns';
import { is, readWords, type Word } from './words';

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

export interface Message extends Text {
  words: Word[];
}

/** Parts turns in the text. Normalising has left none of these in it. */
export const turnBreak = '\n\f\n';

const abbreviation = pattern(
  '',
  `^(?:[a-z]|${anyOf('abbreviation', 'clock')})$`,
);

/** Numbers the clauses, sentences, paragraphs and turns of the words. A colon ties a line to the next. */
export function splitClauses(text: Text, country: Country): Message {
  const count = { clause: 0, sentence: 0, paragraph: 0, turn: 0 };
  const words = readWords(text.written, text.rest, country).map(
    (word, at, all) => {
      const previous = all[at - 1];
      const gap = text.rest.slice(previous?.span[1] ?? 0, word.span[0]);
      // The B of "12 B." is no abbreviation.
      const isCutShort =
        abbreviation.test(previous?.text ?? '') &&
        !(previous?.text.length === 1 && /^\d/.test(all[at - 2]?.text ?? ''));
      const turns = gap.split('\f').length - 1;
      const isTied = turns === 0 && gap.startsWith(':');
      const endsSentence =
        !isTied && (/[!?\n]/.test(gap) || (!isCutShort && gap.includes('. ')));
      count.turn += turns;
      if (!isTied && /\n[^]*\n/.test(gap)) count.paragraph++;
      if (endsSentence) count.sentence++;
      if (
        endsSentence ||
        /[,;)]| - |[^\s -~„“”’]/.test(gap) ||
        is(word, 'and', 'but', 'rather', 'or', 'if')
      )
        count.clause++;
      return { ...word, ...count };
    },
  );
  return { ...text, words };
}

/** The words that start within a span. */
export const wordsIn = ({ words }: Message, [start, end]: Span): Word[] =>
  words.filter(({ span }) => span[0] >= start && span[0] < end);

/** The word at an offset, or else the last one before it. */
export const wordAt = ({ words }: Message, offset: number): Word =>
  words.findLast(({ span }) => span[0] <= offset) ?? words[0]!;

/** The words before an offset in its own clause, sentence, paragraph or turn. */
export function wordsBefore(
  message: Message,
  offset: number,
  stretch: 'clause' | 'sentence' | 'paragraph' | 'turn',
): Word[] {
  const own = wordAt(message, offset)[stretch];
  return message.words.filter(
    word => word.span[1] <= offset && word[stretch] === own,
  );
}

/** The word after an offset, if the clause goes on. */
export function wordAfter(message: Message, offset: number): Word | undefined {
  const next = message.words.find(({ span }) => span[0] >= offset);
  return next?.clause === wordAt(message, offset - 1).clause ? next : undefined;
}

export const isCapitalised = ({ written }: Text, [start]: Span): boolean =>
  /\p{Lu}/u.test(written.charAt(start));
