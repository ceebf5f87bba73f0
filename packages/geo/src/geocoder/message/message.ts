import type { Country } from '@cargo-ride/contract';
import { pattern } from '../grammar/grammar';
import { fold, type Span } from '../text';
import { findCoordinates, type Coordinates } from './coordinates';
import { doorCodes, floors } from './driver-notes';
import { counts, measures, references } from './other-numbers';
import { findPhones, isContact, type Phone } from './phones';
import { anyOf, spansOf, strikeOut, type Located } from './spans';

/** A message with every number that is not part of an address accounted for. Its texts share offsets. */
export interface Message {
  written: string;
  plain: string;
  /** `plain` with those numbers struck out. */
  rest: string;
  coordinates: Coordinates[];
  doorCodes: Span[];
  floors: Span[];
  phones: Phone[];
}

export function readMessage(written: string, home?: Country): Message {
  const plain = fold(written);
  let rest = plain;
  const take = <T extends Located>(found: T[]): T[] => {
    rest = strikeOut(rest, found.map(({ span }) => span));
    return found;
  };
  const takeAll = (kind: RegExp): Span[] => {
    const spans = spansOf(rest, kind);
    rest = strikeOut(rest, spans);
    return spans;
  };

  // The surest kinds go first, so that looser patterns cannot take their digits.
  const coordinates = take(findCoordinates(rest));
  takeAll(references);
  const codeSpans = takeAll(doorCodes);
  takeAll(measures);
  const phones = take(findPhones(rest, home)).filter(phone => isContact(phone, plain));
  const floorSpans = takeAll(floors);
  takeAll(counts);
  return { written, plain, rest, coordinates, phones, doorCodes: codeSpans, floors: floorSpans };
}

const abbreviation = anyOf('[a-z] pr al pl nr as os puh tel mob nro sav sen skg raj mstl');

/** What ends each stretch of text. */
export const breaks = {
  clause: /[,;.!?\n]/,
  sentence: pattern('', String.raw`[!?\n]|(?<!${abbreviation})\. |(?<=\d ?[a-z])\. `),
  paragraph: /\n ?\n/,
};

export const textBetween = ({ rest }: Message, a: Span, b: Span): string =>
  rest.slice(Math.min(a[1], b[1]), Math.max(a[0], b[0]));

export const inSame = (stretch: keyof typeof breaks, message: Message, a: Span, b: Span): boolean =>
  !breaks[stretch].test(textBetween(message, a, b));
