import type { Country } from '@cargo-ride/contract';
import { pattern } from '../grammar/grammar';
import { fold, type Span } from '../text';
import { findCoordinates } from './coordinates';
import { impliedCodes, doorCodes } from './door-codes';
import { floors, timedInstructions } from './driver-notes';
import { counts, measures, references } from './other-numbers';
import { findPhones, isContact, type Phone } from './phones';
import { anyOf, spansOf, strikeOut, type Located, type Pin } from './spans';

/** A message with every number that is not part of an address accounted for. Its texts share offsets. */
export interface Message {
  written: string;
  plain: string;
  /** `plain` with those numbers struck out. */
  rest: string;
  pins: Pin[];
  /** Floors, door codes and hours, the most needed first. */
  remarks: Span[];
  phones: Phone[];
}

export function readMessage(written: string, home?: Country): Message {
  const plain = fold(written);
  let rest = plain;
  const take = <T extends Located>(found: T[]): T[] => {
    rest = strikeOut(
      rest,
      found.map(({ span }) => span),
    );
    return found;
  };
  const takeAll = (kind: RegExp): Span[] => {
    const spans = spansOf(rest, kind);
    rest = strikeOut(rest, spans);
    return spans;
  };

  // The surest kinds go first, so that looser patterns cannot take their digits.
  const pins = take(findCoordinates(rest));
  takeAll(references);
  const codes = [...takeAll(doorCodes), ...takeAll(impliedCodes)];
  const hours = takeAll(timedInstructions);
  takeAll(measures);
  const phones = take(findPhones(rest, home)).filter(phone =>
    isContact(phone, plain),
  );
  const remarks = [...takeAll(floors), ...codes, ...hours];
  takeAll(counts);
  return { written, plain, rest, pins, phones, remarks };
}

const abbreviation = anyOf(
  '[a-z] pr al pl nr as os puh tel mob nro sav sen skg raj mstl',
);

/** What ends each stretch of text. */
export const breaks = {
  clause: /[,;.!?\n]/,
  sentence: pattern(
    '',
    String.raw`[!?\n]|(?<!${abbreviation})\. |(?<=\d ?[a-z])\. `,
  ),
  paragraph: /\n ?\n/,
};

export const textBetween = ({ rest }: Message, a: Span, b: Span): string =>
  rest.slice(Math.min(a[1], b[1]), Math.max(a[0], b[0]));

export const inSame = (
  stretch: keyof typeof breaks,
  message: Message,
  a: Span,
  b: Span,
): boolean => !breaks[stretch].test(textBetween(message, a, b));
