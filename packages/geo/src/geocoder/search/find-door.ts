import { maxLength } from '@cargo-ride/contract';
import { compact, inRange, minBy } from 'es-toolkit';
import { costs } from '../costs';
import type { Door, DoorParts, Grammar } from '../grammar';
import type { Span, Text } from '../text';
import { allMatches, blank, fold, isInside, spanOfMatch } from '../text';

/** The house number and unit that go with a name. */
export interface TypedDoor extends Door {
  /** The number with what follows it, then any parts of the unit that stand apart. */
  spans: [Span, ...Span[]];
  /** For standing anywhere but right after the name. */
  cost: number;
}

export interface Numbers {
  door?: TypedDoor;
  /** Floors, companies and the like. */
  asides: Span[];
  /** Those of `asides` that a driver needs. */
  remarks: Span[];
}

/** Stands for the name, so that no pattern reads into it or across it. */
const nameMask = '_';

function partsOf({ indices }: RegExpExecArray, { written }: Text): DoorParts {
  const parts: Record<string, string> = {};
  for (const [part, span] of Object.entries(indices?.groups ?? {}))
    if (span) parts[part] = written.slice(...span);
  return parts;
}

function placementCost(
  door: Span,
  name: Span,
  { tokens }: Text,
  { fillers }: Grammar,
): number {
  const isFirst = door[0] < name[0];
  const gap: Span = isFirst ? [door[1], name[0]] : [name[1], door[0]];
  const isApart = tokens.some(
    token => isInside(token, gap) && !fillers.has(token.word),
  );
  return (isFirst ? costs.numberFirst : 0) + (isApart ? costs.numberApart : 0);
}

/** The 3 of "halli 3" is no house when another number comes before it. */
function findHouseNumbers(text: string, grammar: Grammar): RegExpExecArray[] {
  const numbers = allMatches(text, grammar.door);
  if (numbers.length < 2) return numbers;
  const premises = allMatches(text, grammar.premises).map(spanOfMatch);
  return numbers.filter(
    ({ index }, i) =>
      i === 0 || !premises.some(([start, end]) => inRange(index, start, end)),
  );
}

const differs = (more: DoorParts, known: DoorParts): boolean =>
  (['block', 'stair', 'flat'] as const).some(
    part => more[part] && known[part] && fold(more[part]) !== fold(known[part]),
  );

/** What the grammar has no place for still reaches the driver, as written. */
function withLeftovers(door: Door, tail: string, premises: string[]): Door {
  for (const reading of door.readings)
    reading.unit = compact([reading.unit + tail, ...premises])
      .join(', ')
      .replace(/^[-/ ]/, '')
      .slice(0, maxLength.unit);
  return door;
}

/** Reads the numbers around a name: its door, and what is no part of it. */
export function findDoor(text: Text, name: Span, grammar: Grammar): Numbers {
  let rest = blank(text.plain, name, nameMask);
  const take = (kind: RegExp): Span[] => {
    const spans = allMatches(rest, kind).map(spanOfMatch);
    for (const span of spans) rest = blank(rest, span);
    return spans;
  };
  const remarks = take(grammar.remarks);
  const asides = [...remarks, ...take(grammar.asides)];

  const costOf = (match: RegExpExecArray): number =>
    placementCost(spanOfMatch(match), name, text, grammar);
  const nearest = minBy(findHouseNumbers(rest, grammar), costOf);
  if (!nearest) return { asides, remarks };

  const parts = partsOf(nearest, text);
  rest = blank(rest, spanOfMatch(nearest), nameMask);
  const premises = take(grammar.premises);
  const spans: TypedDoor['spans'] = [spanOfMatch(nearest), ...premises];
  for (const looseUnit of grammar.looseUnits) {
    const [match] = allMatches(rest, looseUnit);
    if (!match) continue;
    const more = partsOf(match, text);
    if (differs(more, parts)) premises.push(spanOfMatch(match));
    else Object.assign(parts, more);
    spans.push(spanOfMatch(match));
    rest = blank(rest, spanOfMatch(match), nameMask);
  }
  const door = withLeftovers(
    grammar.readDoor(parts),
    parts.tail ?? '',
    premises.map(span => text.written.slice(...span)),
  );
  return { door: { ...door, spans, cost: costOf(nearest) }, asides, remarks };
}
