import { maxLength } from '@cargo-ride/contract';
import { pattern } from '../grammar/grammar';
import { normalise } from '../text';

const quoteMarks = /^[> ]+| $/gm;
const emphasis = /(?<![\p{L}\d])([*_]{1,2})(\p{L}[^*_\n]{0,80})\1/gu;
/** A label may give the house or the flat a line of its own. */
const doorLine = /,?\n(?=(?:[1-9]\d{0,2} ?)?[A-Z](?: ?\d{1,3})?,?$)/gm;
/** "Rappu on C" */
const staircaseVerb =
  /(?<=\b(?:[Rr]appu|[Tt]rappan?|[Ss]taircase)) (?:on|är|is)(?= [A-Z]\b)/g;
const house = String.raw`[1-9]\d{0,2}(?: ?[a-z](?: ?\d{1,3})?|-\d{1,3})?`;
const slip =
  'ei ?kun?|vaan|sori|sorry|siis|korjaan|i mean|utan|nej|tai yra|tiksliau|oi ne';
/** "Hämeentie 12, eiku 14" */
const correctedNumber = pattern(
  'gi',
  `(?<=[a-zäö.] )${house}(?:[,. ]{1,4}(?:${slip})){1,3},? (?=${house} ?(?:[,.!\\n](?!\\d)|$))`,
);

/** Drops the marks of quoted mail and of bold type, and what else would split an address. */
export const tidy = (text: string): string =>
  normalise(text)
    // Normalising makes some signs many times longer.
    .slice(0, 2 * maxLength.message)
    .replace(/ +/g, ' ')
    .replace(quoteMarks, '')
    .replace(emphasis, '$2')
    .replace(doorLine, ' ')
    .replace(staircaseVerb, '')
    .replace(correctedNumber, '');
