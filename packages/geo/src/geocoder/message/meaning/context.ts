import { groupBy } from 'es-toolkit';
import type { Mention } from '../mentions/mention';
import { wordAt, wordsBefore, wordsIn, type Message } from '../text/message';
import { has, type Word } from '../text/words';

/** The words around a mention, as far as the mentions on either side. */
export interface Context {
  message: Message;
  mention: Mention;
  first: Word;
  /** Before it: all since the last mention, those of its paragraph, of its sentence, and of its clause. */
  since: Word[];
  approach: Word[];
  opening: Word[];
  lead: Word[];
  /** Its clause, or the one before if it stands alone: "Sohva on kotona, Siilitie 9". */
  preface: Word[];
  /** All that its turn says before it. */
  turn: Word[];
  /** After it: all up to the next mention, the rest of its clause, and the clauses that follow soon. */
  onward: Word[];
  tail: Word[];
  sequel: Word[][];
  next?: Mention;
  nextShares: { clause: boolean; sentence: boolean };
  isQuestion: boolean;
}

const sentencesInSequel = 2;

export function contextOf(
  message: Message,
  mentions: Mention[],
  at: number,
): Context {
  const [previous, mention, next] = [
    mentions[at - 1],
    mentions[at]!,
    mentions[at + 1],
  ];
  const [start, end] = mention.span;
  const [first, last] = [wordAt(message, start), wordAt(message, end - 1)];
  const behind = previous && wordAt(message, previous.span[1] - 1);
  const ahead = next && wordAt(message, next.span[0]);
  const since = wordsIn(message, [previous?.span[1] ?? 0, first.span[0]]);
  const onward = wordsIn(message, [end, ahead?.span[0] ?? Infinity]);
  // The words that end the previous mention's clause or sentence are about that one.
  const approach = since.filter(
    word =>
      word.paragraph === first.paragraph &&
      (['clause', 'sentence'] as const).every(
        each => word[each] === first[each] || word[each] !== behind?.[each],
      ),
  );
  const opening = approach.filter(
    ({ sentence }) => sentence === first.sentence,
  );
  const lead = opening.filter(({ clause }) => clause === first.clause);
  const lastClause = opening.filter(
    ({ clause }) => clause === opening.at(-1)?.clause,
  );
  const own = onward.filter(({ clause }) => clause !== ahead?.clause);
  const later = own.filter(
    word =>
      word.clause > last.clause &&
      word.sentence <= last.sentence + sentencesInSequel,
  );
  const lastOfSentence =
    message.words.findLast(({ sentence }) => sentence === last.sentence) ??
    last;
  return {
    message,
    mention,
    first,
    since,
    approach,
    opening,
    lead,
    preface:
      lead.length > 0 || has(lastClause, 'not', 'cannot') ? lead : lastClause,
    turn: wordsBefore(message, start, 'turn'),
    onward,
    tail: own.filter(({ clause }) => clause === last.clause),
    sequel: Object.values(groupBy(later, ({ clause }) => clause)),
    next,
    nextShares: {
      clause: ahead?.clause === last.clause,
      sentence: ahead?.sentence === last.sentence,
    },
    isQuestion: /^\W{0,2}\?/.test(
      message.rest.slice(lastOfSentence.span[1], lastOfSentence.span[1] + 3),
    ),
  };
}
