import { memoize, sum } from 'es-toolkit';
import { isSense } from './lexicon';

/*
 * A wording is a pattern over the words around a focus, `@`. It speaks of senses, so it holds in every language.
 *
 *   not            a word with that sense or shape. `a|b` is either, `!a|b` neither, `a&b` both, and `_` any word
 *   @stated        the focus, if it has that fact
 *   #              the nearest other place, beyond which nothing is seen
 *   ,  .  ;        the end of a clause; of a sentence or more; of a turn
 *   ^  $           the start and the end of a clause
 *   ~  ~~  ~~~     any words within the sentence, the paragraph, the turn, and with a fourth any at all. `~!but` is any but those
 *   ( / ) * ? {}   as in a regular expression
 */
const symbols: Record<string, string> = {
  '.': '[.¶;]',
  '^': '[,.¶;#]',
  $: '[,.¶;]',
  '/': '|',
};
const reaches = ['', ',', ',.', ',.¶', ',.¶;'];
const required = /(?<=^|[ @])[a-z][\w|]*(?=(?:&[!\w|&]+)?(?: |$))/g;
const shapes =
  /^(?:light|soft|verb|unknown|unread|narrates|asking|capital|letter|digits|heading|a[A-Z][a-z]+)$/;

function wordOf(term: string, isKnown: (tag: string) => boolean): string {
  const tests = term.split('&').filter(each => /[a-z]/.test(each));
  const stray = term.match(/[a-z]+/gi)?.find(tag => !isKnown(tag));
  if (stray) throw new Error(`No sense is called "${stray}".`);
  return `<${tests.map(each => `(?${each[0] === '!' ? '!' : '='}[^>]* (?:${each.replace('!', '')}) )`).join('')}[^<>]*>`;
}

const compile = memoize((wording: string) => {
  const source = wording.replace(
    /\{.*?\}|(@|~*)([!\w][!\w|&]*)|[@,.^$/ ]|~+/g,
    (token, lead = token, term = '') => {
      if (lead === '@') return `)@${wordOf(term, () => true)}`;
      if (!term && lead[0] !== '~') return symbols[token] ?? token.trim();
      const word = wordOf(term, tag => isSense(tag) || shapes.test(tag));
      return lead ? `(?:${word}|[${reaches[lead.length]}])*` : `(?:${word})`;
    },
  );
  // Most wordings fail for want of some word, which is quick to see.
  const terms = wording.replace(/\(.*\)/, '').match(required) ?? [];
  const needs = terms.map(term => term.split('|'));
  const pattern = new RegExp(`(?<=${source}`, 'y');
  return (text: string): boolean => {
    if (!needs.every(any => any.some(tag => text.includes(tag)))) return false;
    pattern.lastIndex = text.indexOf('@');
    return pattern.test(text);
  };
});

/** Whether some surroundings, as `Message.around` spells them, fit a wording. */
export const fits = (surroundings: string, wording: string): boolean =>
  compile(wording)(surroundings);

/** Makes a scale of rows that give a name, a weight and a wording. A name counts once, and `--` opens an example. */
export function scale(table: string): (surroundings: string) => number {
  const rows = [...table.matchAll(/^ *(\w+) +(\S+) +(.+?)(?: +--.*)?$/gm)];
  const tests = rows.map(row => compile(row[3]!));
  return surroundings => {
    const held = rows.filter((_, at) => tests[at]!(surroundings));
    const weights = new Map(held.map(row => [row[1], Number(row[2])]));
    return sum([...weights.values()]);
  };
}

/** What is known of a focus apart from the words around it. Whatever is truthy holds. */
export type Facts = Record<string, unknown>;

export function withFacts(surroundings: string, facts: Facts): string {
  const held = Object.keys(facts).filter(fact => facts[fact]);
  return surroundings.replace('@<', `@< ${held.join(' ')}`);
}
