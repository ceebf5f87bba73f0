import { minBy } from 'es-toolkit';
import { costs } from '../costs';
import type { Door, DoorParts, Grammar } from '../grammar';
import type { Span, Text } from '../text';
import { allMatches, blank, isInside } from '../text';

/** The house number and unit that go with a name. */
export interface TypedDoor extends Door {
  /** The number with what follows it, then any parts of the unit that stand apart. */
  spans: [Span, ...Span[]];
  /** For standing anywhere but right after the name. */
  cost: number;
}

/** Stands for the name, so that no pattern reads into it or across it. */
const nameMask = '_';

const spanOfMatch = (match: RegExpExecArray): Span => [
  match.index,
  match.index + match[0].length,
];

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

/** Reads the numbers around a name: its door, and the asides that are no part of it. */
export function findDoor(
  text: Text,
  name: Span,
  grammar: Grammar,
): { door?: TypedDoor; asides: Span[] } {
  const masked = blank(text.plain, name, nameMask);
  const asides = allMatches(masked, grammar.asides).map(spanOfMatch);
  let rest = asides.reduce((left, span) => blank(left, span), masked);

  const costOf = (match: RegExpExecArray): number =>
    placementCost(spanOfMatch(match), name, text, grammar);
  const nearest = minBy(allMatches(rest, grammar.door), costOf);
  if (!nearest) return { asides };

  const spans: TypedDoor['spans'] = [spanOfMatch(nearest)];
  const parts = partsOf(nearest, text);
  for (const looseUnit of grammar.looseUnits) {
    rest = blank(rest, spans.at(-1)!, nameMask);
    const [match] = allMatches(rest, looseUnit);
    if (!match) continue;
    const more = partsOf(match, text);
    if (Object.keys(more).some(part => part in parts)) continue;
    Object.assign(parts, more);
    spans.push(spanOfMatch(match));
  }
  return {
    door: { ...grammar.readDoor(parts), spans, cost: costOf(nearest) },
    asides,
  };
}
