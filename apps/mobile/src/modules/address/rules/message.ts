import {
  stopRoleSchema,
  type OtherAddress,
  type ParsedMessage,
  type ParsedStop,
  type StopRole,
  type Suggestion,
} from '@cargo-ride/contract';
import { fromMessage, type Choice } from './choice';
import { otherRole } from './draft';
import { isSameFlat } from './same-door';

/** A message's addresses, with the end of the trip that each is taken for. */
export type Cast = Partial<Record<StopRole, ParsedStop>> & {
  others: OtherAddress[];
};

/** Where the words do not say, two stops run first to second, and a lone one fills the field in hand. */
export function castOf(
  { stops: [first, second], others }: ParsedMessage,
  inHand: StopRole,
): Cast {
  const byOrder = second ? otherRole(second.role ?? 'dropoff') : inHand;
  const role = first?.role ?? byOrder;
  return { [role]: first, [otherRole(role)]: second, others };
}

export type CastStop = Choice & { role: StopRole };

/** Pickup first. */
export const stopsOf = (cast: Cast): CastStop[] =>
  stopRoleSchema.options.flatMap(role =>
    cast[role] ? { role, ...fromMessage(cast[role]) } : [],
  );

export const swapped = ({ pickup, dropoff, others }: Cast): Cast => ({
  pickup: dropoff,
  dropoff: pickup,
  others: others.map(other => ({
    ...other,
    role: other.role && otherRole(other.role),
  })),
});

/** An address that was set aside takes the end that its words name, or else the one in doubt. */
export const roleFor = (
  other: OtherAddress,
  cast: Cast,
  inHand: StopRole,
): StopRole =>
  other.role ??
  [inHand, otherRole(inHand)].find(role => cast[role]?.sure === false) ??
  inHand;

/** The stop that gives way is set aside in turn, with its details, so a second tap undoes it. */
export function withOther(
  cast: Cast,
  other: OtherAddress,
  inHand: StopRole,
): Cast {
  const role = roleFor(other, cast, inHand);
  const stop = cast[role];
  const setAside: OtherAddress[] = stop
    ? [{ ...stop, role, why: 'alternative' }]
    : [];
  return {
    ...cast,
    [role]: other,
    others: cast.others.flatMap(one => (one === other ? setAside : one)),
  };
}

function sharedLength(one: string[], other: string[]): number {
  const index = one.findIndex((char, at) => char !== other[at]);
  return index < 0 ? one.length : index;
}

/** No keyboard adds this many characters at once. */
const pastedChars = 12;
/** Anything shorter is an address at most. */
const messageChars = 20;

/** By how much of the text is new, since a paste may replace as much as it brings. */
export function mayBePastedMessage(before: string, after: string): boolean {
  const [old, now] = [[...before], [...after]];
  const start = sharedLength(old, now);
  const end = sharedLength(
    old.slice(start).reverse(),
    now.slice(start).reverse(),
  );
  return now.length >= messageChars && now.length - start - end >= pastedChars;
}

/** Whether picking the top search row would lose something that the message says. */
export const saysMoreThanAnAddress = (
  { stops, others }: ParsedMessage,
  inHand: StopRole,
  topRow?: Suggestion,
): boolean =>
  others.length > 0 ||
  stops.some(
    ({ place, role = inHand, note, contactName, contactPhone, doubt }) =>
      role !== inHand ||
      !!(note ?? contactName ?? contactPhone ?? doubt) ||
      !topRow ||
      !isSameFlat(place, topRow),
  );
