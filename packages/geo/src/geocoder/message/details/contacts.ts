import { takeWhile } from 'es-toolkit';
import { weigh } from '../evidence';
import { around, overlap, type Located } from '../spans';
import type { Message } from '../text/message';
import type { Word } from '../text/words';

/** That the words from `at` on are the name of whoever opens the door. */
function weighName(
  message: Message,
  name: Word[],
  at: number,
  places: Located[],
): number {
  const [first, end] = [name[0]!, at + name.length];
  const before = message.words.slice(Math.max(0, at - 3), at).reverse();
  const after = message.words.slice(end, end + 3);
  const [[previous], [next]] = [before, after];
  const isNear = (word?: Word): word is Word => first.shares('paragraph', word);
  // Past "tel." and the like.
  const neighbours = [before, after].map(side =>
    side.find(word => !word.is('other', 'number', 'call')),
  );
  const opensClause = !first.shares('clause', previous) || previous!.isNumeric;
  const endsClause =
    !first.shares('clause', next) || next!.isNumeric || next!.is('other', 'at');
  const intro = message.before(first, 'sentence').after('contact', 'named');
  // "Olen Riikka", but not "olen Prismassa"
  const isWhere = /^.{5,}(?:ssa|lla|oje)$/.test(first.text);
  const isIntroduced =
    !isWhere &&
    (intro?.isLight() ||
      (intro && !intro.words[1] && first.shares('clause', previous)));
  const isFull = name.length > 1;
  return weigh({
    introduced: isIntroduced && !previous?.is('at', 'from', 'to') && 3,
    // "Det står Berg på dörren"
    explained:
      next?.is('contact') &&
      first.shares('clause', previous) &&
      first.shares('clause', next) &&
      4.5,
    byPhone:
      neighbours.some(word => isNear(word) && word.figure?.kind === 'phone') &&
      2.5,
    signs: previous?.is('closing') && 2.5,
    saysWho: isFull && previous?.is('be') && 2,
    byAddress:
      [previous, next?.is('at') ? after[1] : next].some(
        word => isNear(word) && places.some(place => overlap(place, word)),
      ) && 1.5,
    party:
      previous?.is('sender', 'recipient', 'pickup', 'dropoff', 'from', 'to') &&
      1.5,
    called: previous?.is('call') && first.shares('clause', previous) && 3,
    standsAlone: opensClause && endsClause && 1.5,
    fullName: isFull && 1,
    runsOn: !endsClause && -1.5,
    opensSentence: !isFull && !first.shares('sentence', previous) && -1,
    company: (previous?.is('company') || next?.is('company')) && -9,
  });
}
const [enough, mostWordsInName, maxNames] = [3, 3, 40];

/** People's names outside the places, and other than `areas`. One in small letters counts only where it is introduced. */
export function findContactNames(
  message: Message,
  places: Located[],
  areas: Located[],
): Located[] {
  const { words } = message;
  const canBeName = (word: Word) =>
    word.isUnknown &&
    word.text.length > 1 &&
    !places.some(place => overlap(place, word));
  const starts = [...words.keys()].filter(
    at =>
      (words[at]!.isCapitalised || words[at - 1]?.is('named')) &&
      canBeName(words[at]!),
  );
  return starts.slice(0, maxNames).flatMap(at => {
    const first = words[at]!;
    const name = takeWhile(
      words.slice(at, at + mostWordsInName),
      word =>
        word.shares('clause', first) &&
        word.isCapitalised === first.isCapitalised &&
        canBeName(word),
    );
    const isArea =
      /^\d{5}/.test(words[at - 1]?.text ?? '') ||
      (areas.some(area => overlap(area, first)) &&
        (!words[at - 1]?.is('contact') || words[at - 1]!.is('be')));
    return !isArea && weighName(message, name, at, places) >= enough
      ? { span: around(name) }
      : [];
  });
}
