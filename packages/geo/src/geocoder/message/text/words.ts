import { capitalize, countBy, maxBy, uniq } from 'es-toolkit';
import type { Span } from '../../text';
import { entriesFor, phraseStarts, type Entry } from '../lexicon';
import { pastTenses } from '../lexicon/past-tenses';
import { directionOf, type Profile } from '../profiles';
import { findAll, isAsked, textBefore, type Located } from '../spans';
import type { Figures } from './figures';
import type { Turn } from './turns';

/** The turns of a message, the oldest first, as one text. `plain` is folded, at the same offsets. */
export type Text = Figures & { turns: Turn[]; written: string; plain: string };

/** A word, a phrase of the lexicon, a number, or a struck-out figure. */
export interface Word extends Located {
  text: string;
  /** Its senses and shapes, each between spaces. */
  tags: string;
  /** What ends before it, as wordings write it: a clause, sentence, paragraph or turn. */
  end: string;
}

const shape = /[a-z]+(?:['’][a-z]+)?|\d+(?:[a-z]?:[a-z]+)?|\|+|->|^--$|\*/gm;
const spell = (text: string): string =>
  text.replace(/['’]/g, '').replace(/\b[-/.]\b/g, ' ');

/** Splits a text into words, joining those that are one entry. */
function split({ written, rest }: Text) {
  const found: { span: Span; text: string; entries: Entry[] }[] = [];
  findAll(rest, shape).forEach(({ span: [start] }, first, all) => {
    if (start < (found.at(-1)?.span[1] ?? 0)) return;
    for (let at = first, own = found.length; at < all.length; at++) {
      const span: Span = [start, all[at]!.span[1]];
      const text = spell(rest.slice(...span));
      const entries = entriesFor(
        spell(written.slice(...span).toLowerCase()),
        text,
      );
      if (entries[0] || at === first) found[own] = { span, text, entries };
      if (!phraseStarts.has(text)) break;
    }
  });
  return found;
}

/** A colon ties a line to the next, and a conjunction opens a clause. */
function endOf(gap: string, tags: string, isShort: boolean): string {
  const opens = / (?:and|but|rather|or|if) /.test(tags);
  if (gap === ' ') return opens ? ',' : '';
  const ends = gap[0] !== ':' && (isShort ? /[!?\n]/ : /[!?\n]|\. /).test(gap);
  if (gap.includes('\f')) return ';';
  if (ends) return /\n.*\n/.test(gap) ? '¶' : '.';
  return opens || /[,;)]| - |[^\s -~„“”’]/.test(gap) ? ',' : '';
}

function languagesOf(entries: Entry[]): string[] {
  const longest = entries.filter(({ plain }) => plain === entries[0]!.plain);
  return uniq(longest.map(({ language }) => language));
}

/** Words that only lead up to a place, so that a cue reaches across them. */
const light =
  / (?:filler|be|at|from|to|toward|address|home|work|there|pickup|dropoff|come) /;

/**
 * Gives each word its senses. "Is", "ne" and "to" are words of several languages, so the rest of the text votes on
 * which, and a word of one or two letters counts only in a language that is used or expected.
 */
export function readWords(source: Text, profile: Profile): Word[] {
  const { written, rest, figures } = source;
  const found = split(source);
  const kinds = new Map(figures.map(({ span, kind }) => [span[0], kind]));
  const voters = found.filter(({ text, entries }) => text[2] && entries[0]);
  const votes = countBy(voters, ({ entries }) => languagesOf(entries).join());
  const expected: string[] = profile.languages.toReversed();
  const rank = (language = 'none') =>
    (votes[language] ?? 0) + (expected.indexOf(language) + 1) / 10;
  const pastTense = pastTenses[maxBy(Object.keys(pastTenses), rank)!]!;

  return found.map(({ span, text, entries }, at) => {
    const best = maxBy(languagesOf(entries), rank);
    const own = entries.filter(({ language }) => language === best);
    const counts = rank(best) > 0 || !/^[a-z]{1,2}$/.test(text);
    let tags = counts ? ` ${own.map(({ sense }) => sense).join(' ')} ` : ' ';
    // A word of small talk may be a name or a street as well.
    if (/^[a-z]/.test(text) && /^(?: |smallTalk)*$/.test(tags))
      tags += 'unknown ';
    // "Osoitteesta" and "kotiin" say from and to.
    if (/ (?:address|home|work) /.test(tags))
      tags += `${directionOf(profile, text)} `;
    if (light.test(tags)) tags += 'light ';
    if (/ (?:light|apology|and|but) /.test(tags)) tags += 'soft ';
    if (/ (?:pickup|dropoff) /.test(tags)) tags += 'verb ';
    if (/^\d/.test(text)) tags += 'digits ';
    if (/^[a-z]$/.test(text)) tags += 'letter ';
    if (/\p{Lu}/u.test(written.charAt(span[0]))) tags += 'capital ';
    if (rest[span[1]] === ':') tags += 'heading ';
    const kind = kinds.get(span[0]);
    if (kind) tags += `aFigure a${capitalize(kind)} `;

    const [last, from] = [found[at - 1], found[at - 1]?.span[1] ?? 0];
    // The B of "12 B." is no abbreviation.
    const isInitial = /(?<!\d ?)\b[a-z]$/.test(textBefore(rest, from, 3));
    const isShort = last?.entries.some(each => each.sense === 'abbreviation');
    const end = endOf(rest.slice(from, span[0]), tags, isShort || isInitial);
    // A capital within a sentence makes a name, which says nothing of the trip.
    const isName = tags.includes('capital') && last && !/[.¶;]/.test(end);
    const isUnread = tags.includes('unknown') && text[2] && !isName;
    if (isUnread) tags += isAsked(rest, span) ? 'unread asking ' : 'unread ';
    if (isUnread && pastTense.test(written.slice(...span))) tags += 'narrates ';
    return { span, text, tags, end };
  });
}
