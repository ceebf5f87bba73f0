import type { Mention } from '../mentions/mention';
import type { Message } from '../text/message';
import type { Passage, Word } from '../text/words';

/** The words around a mention, as far as the mentions on either side. */
export interface Context {
  message: Message;
  mention: Mention;
  first: Word;
  /** Before it: all since the last mention, and those of its paragraph, its sentence and its clause. */
  since: Passage;
  approach: Passage;
  opening: Passage;
  lead: Passage;
  /** Its clause, or the one before if it stands alone: "Sohva on kotona, Siilitie 9". */
  preface: Passage;
  /** After it: all up to the next mention, the rest of its clause, and the clauses that follow soon. */
  onward: Passage;
  tail: Passage;
  sequel: Passage[];
  next?: Mention;
  nextInSentence: boolean;
  /** Nothing but "to" parts it from the next: "Bulevardi 12 -> Siilitie 9". */
  leadsOn: boolean;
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
  const [first, last] = [message.firstOf(mention), message.lastOf(mention)];
  const [behind, ahead] = [
    previous && message.lastOf(previous),
    next && message.firstOf(next),
  ];
  const since = message.between(previous?.span[1] ?? 0, first.span[0]);
  const onward = message.between(mention.span[1], ahead?.span[0] ?? Infinity);
  // The words that end the previous mention's clause or sentence are about that one.
  const approach = since
    .in('paragraph', first)
    .where(word =>
      (['clause', 'sentence'] as const).every(
        each => word.shares(each, first) || !word.shares(each, behind),
      ),
    );
  const opening = approach.in('sentence', first);
  const [lead, lastClause] = [
    opening.in('clause', first),
    opening.in('clause', opening.last),
  ];
  const own = onward.where(word => !word.shares('clause', ahead));
  const saysTo = onward.has('to', 'toward') || next?.direction === 'dropoff';
  return {
    ...{
      message,
      mention,
      first,
      since,
      approach,
      opening,
      lead,
      onward,
      next,
    },
    preface: lastClause.has('not', 'cannot') ? lead : lastClause,
    tail: own.in('clause', last),
    sequel: own.where(
      ({ of }) =>
        of.clause > last.of.clause &&
        of.sentence <= last.of.sentence + sentencesInSequel,
    ).clauses,
    nextInSentence: last.shares('sentence', ahead),
    leadsOn:
      last.shares('clause', ahead) &&
      saysTo &&
      onward.words.every(word => word.is('to', 'toward', 'address')),
    isQuestion: /^[^.!\n]{0,80}\?/.test(
      message.text.rest.slice(last.span[1], last.span[1] + 81),
    ),
  };
}
