import { groupBy } from 'es-toolkit';
import type { Span } from '../../text';
import type { Sense } from '../lexicon';
import type { Figure } from './figures';

export type Stretch = 'clause' | 'sentence' | 'paragraph' | 'turn';

/** Words that only lead up to a place. A cue reaches across them. */
const light: Sense[] = [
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
];

/** A word, a phrase of the lexicon, a number, or a figure. */
export class Word {
  constructor(
    /** Folded. A figure's is bars. */
    readonly text: string,
    readonly span: Span,
    readonly senses: Sense[],
    /** The number of each stretch that it stands in. */
    readonly of: Record<Stretch, number>,
    readonly isCapitalised: boolean,
    readonly figure?: Figure,
  ) {}

  is(...senses: Sense[]): boolean {
    return this.senses.some(sense => senses.includes(sense));
  }

  shares(stretch: Stretch, other?: Word): boolean {
    return this.of[stretch] === other?.of[stretch];
  }

  get isNumeric(): boolean {
    return /^[\d|]/.test(this.text);
  }

  /** The lexicon lacks it, so it may be a name. */
  get isUnknown(): boolean {
    return this.senses.length === 0 && !this.isNumeric;
  }
}

/** Some words of a message, in their order. */
export class Passage {
  constructor(readonly words: Word[] = []) {}

  get isEmpty(): boolean {
    return this.words.length === 0;
  }

  get last(): Word | undefined {
    return this.words.at(-1);
  }

  get clauses(): Passage[] {
    const byClause = groupBy(this.words, word => word.of.clause);
    return Object.values(byClause).map(words => new Passage(words));
  }

  where(holds: (word: Word, at: number) => unknown): Passage {
    return new Passage(this.words.filter(holds));
  }

  /** Its words in the same stretch as another. */
  in(stretch: Stretch, other?: Word): Passage {
    return this.where(word => word.shares(stretch, other));
  }

  has(...senses: Sense[]): boolean {
    return this.words.some(word => word.is(...senses));
  }

  /** The words after the last one that has one of some senses, if any has. */
  after(...senses: Sense[]): Passage | undefined {
    const at = this.words.findLastIndex(word => word.is(...senses));
    return at < 0 ? undefined : new Passage(this.words.slice(at + 1));
  }

  /** Whether every word is light, or has one of some senses. */
  isLight(...senses: Sense[]): boolean {
    return this.words.every(word => word.is(...light, ...senses));
  }

  /** Whether a word of some sense bears on what follows the passage: "älä tuo sitä", but not "ei hissiä". */
  governs(...senses: Sense[]): boolean {
    return this.after(...senses)?.isLight() ?? false;
  }

  /** Whether it says one of some senses, and nothing else of weight: "se on väärä osoite". */
  saysOnly(...senses: Sense[]): boolean {
    return (
      this.has(...senses) && this.isLight('apology', 'and', 'but', ...senses)
    );
  }
}
