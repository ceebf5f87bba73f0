import { maxLength } from '@cargo-ride/contract';
import { sortBy } from 'es-toolkit';
import { pattern } from '../../grammar/grammar';
import { fold, normalise } from '../../text';
import { anyOf, entriesFor } from '../lexicon';

/** What one person wrote at one time. */
export interface Turn {
  text: string;
  speaker?: string;
  /** What a seller or a buyer is to the goods. */
  party?: string;
  /** Its place in the text as pasted. */
  position: number;
  /** How many replies stand on top of it. */
  age: number;
}

const emphasis = /(?<![\p{L}\d])([*_]{1,2})(\p{L}[^*_\n]{0,80})\1/gu;
/** A label may give the house or the flat a line of its own. */
const doorLine = /,?\n(?=(?:[1-9]\d{0,2} ?)?[A-Z](?: ?\d{1,3})?,?$)/gm;

const tidy = (text: string): string =>
  normalise(text)
    // Normalising makes some signs many times longer.
    .slice(0, maxLength.message)
    .replace(/=+>|-{2,9}>|[→➡➜]\ufe0f?/g, '->')
    .replace(/ +/g, ' ')
    .replace(/^ | $/gm, '')
    .replace(emphasis, '$2')
    .replace(doorLine, ' ');

const timestamp =
  /^(?:\[[\d.,:/ apmklo-]{4,30}\]|[\d./-]{6,10},? (?:klo )?[\d.:]{4,8}(?: [ap]m)? -) ?/i;
const speakerLabel = /^(\p{Lu}\p{L}+(?: \p{Lu}\p{L}*\.?)?): (?=\D)/u;
const anySpeaker = /^([^:]{1,40}): /;
/** "Anna wrote:", or a mail's header. */
const heading = pattern(
  '',
  `^-{2,20} ?${anyOf('wrote')}|^(?=.{0,120}:$).*${anyOf('wrote')}`,
  String.raw`|^${anyOf('header')}: .{0,80}(?:@|\b20\d\d\b)`,
);

/** "Myyjä:" and "Anna:" open a turn, but "Nouto:" and "Puh:" are a form's labels. */
function speakerOf(
  line: string,
  isStamped: boolean,
): Pick<Turn, 'speaker' | 'party'> {
  const speaker = (isStamped ? anySpeaker : speakerLabel).exec(line)?.[1];
  const words = speaker?.toLowerCase().split(' ') ?? [];
  const senses = words.flatMap(word =>
    entriesFor(word, fold(word)).map(({ sense }) => sense),
  );
  const party = senses.find(sense => /sender|recipient/.test(sense));
  return isStamped || party || !senses[0] ? { speaker, party } : {};
}

/** Splits a chat export or a chain of mail into turns, the oldest first. What the programs added is dropped. */
export function splitTurns(pasted: string): Turn[] {
  const turns: Turn[] = [];
  let history = 0;
  for (const quoted of tidy(pasted).split('\n')) {
    const [marks = ''] = /^[> ]*/.exec(quoted) ?? [];
    const stamped = quoted.slice(marks.length);
    const last = turns.at(-1);
    if (/[-:]/.test(stamped) && heading.test(fold(stamped))) {
      // What follows is older, unless nothing was written above it.
      if (last?.text.trim() && last.age >= history) history = last.age + 1;
      continue;
    }
    const age = history + marks.replaceAll(' ', '').length;
    const line = stamped.replace(timestamp, '');
    const { speaker, party } = speakerOf(line, line !== stamped);
    // A name could pass for a place.
    const text = speaker && !party ? line.slice(speaker.length + 2) : line;
    if (last && !speaker && line === stamped && (last.age === age || !line))
      last.text += `\n${text}`;
    else turns.push({ text, speaker, party, age, position: turns.length });
  }
  return sortBy(turns, [({ age }) => -age]);
}
