import { costs } from '../costs';
import { grammars } from '../grammar';
import { words } from '../grammar/grammar';
import type { Text, Token } from '../text';

const fillers = [
  ...Object.values(grammars).flatMap(grammar => [...grammar.fillers]),
  ...words('in at to from street st road rd avenue ave'),
];

const fillerStarts = new Set(
  fillers.flatMap(filler => [...filler].map((_, i) => filler.slice(0, i + 1))),
);

/** Whether a word says nothing about the place. The last one may be half typed. */
export const isFiller = ({ word, end }: Token, { plain }: Text): boolean =>
  fillerStarts.has(word) && (end === plain.length || fillers.includes(word));

export const fillerCost = ({ word }: Token): number =>
  fillers.includes(word) && word.length > 1 ? costs.filler : costs.unfinished;
