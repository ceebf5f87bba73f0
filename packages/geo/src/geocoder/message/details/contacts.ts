import { takeWhile } from 'es-toolkit';
import type { Span } from '../../text';
import { weigh, type Evidence } from '../evidence';
import { around, overlap } from '../spans';
import { isCapitalised, type Message } from '../text/message';
import { governs, has, is, isNumeric, type Word } from '../text/words';

interface Candidate {
  message: Message;
  name: Word[];
  before: Word[];
  after: Word[];
  addresses: Span[];
}

const isPhone = ({ figures }: Message, word?: Word): boolean =>
  figures.some(
    ({ kind, span }) => kind === 'phone' && word && overlap(span, word.span),
  );
/** The nearest word, past "tel." and the like. */
const nearest = (words: Word[]) =>
  words.find(word => !is(word, 'other', 'number', 'abbreviation'));
const endsClause = ({ name, after }: Candidate): boolean =>
  after[0]?.clause !== name[0]!.clause ||
  isNumeric(after[0]!) ||
  is(after[0], 'other', 'at');
const opensClause = ({ name, before }: Candidate): boolean =>
  before.at(-1)?.clause !== name[0]!.clause || isNumeric(before.at(-1)!);

/** That some words are the name of whoever opens the door. */
const isContact: Evidence<Candidate> = {
  introduced: [
    3,
    ({ before, name }) =>
      governs(
        before.filter(({ sentence }) => sentence === name[0]!.sentence),
        'contact',
      ) && !is(before.at(-1), 'at', 'from', 'to'),
  ],
  byPhone: [
    2.5,
    ({ message, name, before, after }) =>
      [nearest(before.toReversed()), nearest(after)].some(
        word =>
          isPhone(message, word) && word?.paragraph === name[0]!.paragraph,
      ),
  ],
  byAddress: [
    1.5,
    ({ addresses, name, before, after }) =>
      [before.at(-1), after[0]].some(
        word =>
          word?.paragraph === name[0]!.paragraph &&
          addresses.some(span => overlap(span, word.span)),
      ),
  ],
  signs: [2.5, ({ before }) => is(before.at(-1), 'closing')],
  party: [
    1.5,
    ({ before }) =>
      is(
        before.at(-1),
        'sender',
        'recipient',
        'pickup',
        'dropoff',
        'to',
        'call',
      ),
  ],
  fullName: [1, ({ name }) => name.length > 1],
  standsAlone: [1.5, each => opensClause(each) && endsClause(each)],
  runsOn: [-1.5, each => !endsClause(each)],
  opensSentence: [
    -1,
    ({ name, before }) =>
      name.length === 1 && before.at(-1)?.sentence !== name[0]!.sentence,
  ],
  company: [
    -9,
    ({ before, after }) =>
      has([...before.slice(-1), ...after.slice(0, 1)], 'company'),
  ],
};
const enough = 3;
const mostWordsInName = 3;

/** People's names outside the addresses. One in small letters counts only where it is introduced. */
export function findContactNames(message: Message, addresses: Span[]): Span[] {
  const { words } = message;
  const canBeName = (word: Word) =>
    word.senses.length === 0 &&
    /^[a-z]{2}/.test(word.text) &&
    !addresses.some(span => overlap(span, word.span));
  const names: Span[] = [];
  for (const [at, word] of words.entries()) {
    const capitalised = isCapitalised(message, word.span);
    if (
      !(capitalised || is(words[at - 1], 'contact')) ||
      word.span[0] < (names.at(-1)?.[1] ?? 0) ||
      !canBeName(word)
    )
      continue;
    const name = takeWhile(
      words.slice(at, at + mostWordsInName),
      each =>
        each.clause === word.clause &&
        canBeName(each) &&
        isCapitalised(message, each.span) === capitalised,
    );
    const candidate = {
      message,
      name,
      addresses,
      before: words.slice(Math.max(0, at - 4), at),
      after: words.slice(at + name.length, at + name.length + 3),
    };
    if (
      weigh(isContact, candidate) >= enough &&
      (capitalised || name.length < mostWordsInName)
    )
      names.push(around(name.map(({ span }) => span)));
  }
  return names;
}
