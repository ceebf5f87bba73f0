import type { OtherAddress, ParsedStop } from '@cargo-ride/contract';
import { minBy, sortBy, uniq } from 'es-toolkit';
import { has, is, isLight, isNumeric } from '../text/words';
import type { Address } from './addresses';
import { beyondDoubt } from './objections';
import { opposite, statedRole } from './roles';

export interface Choice {
  stops: Address[];
  doubtOf(stop: Address): ParsedStop['doubt'];
}

const leavesDoubt: OtherAddress['why'][] = [
  'extra_stop',
  'alternative',
  'unexplained',
];

/** An address that is set aside on slight evidence comes back, to be asked about, if nothing takes its place. */
function recall(addresses: Address[]): void {
  const isFilled = ({ role }: Address) =>
    addresses.some(
      each => !each.why && (!role || !each.role || each.role === role),
    );
  const recallable = addresses.filter(
    ({ why, heir, objection }) => why === objection.why && !heir,
  );
  const slight = recallable.filter(
    each => each.objection.weight < beyondDoubt && !isFilled(each),
  );
  // Even a signature's address is better than none.
  const lone = addresses.every(({ why }) => why)
    ? recallable.filter(({ why }) => why === 'not_a_stop')
    : [];
  const recalled = minBy(
    [...slight, ...lone],
    ({ objection }) => objection.weight,
  );
  if (recalled) Object.assign(recalled, { why: undefined, isUnclear: true });
}

/** Whether the words make a trip of two addresses: each has a role, or two people give one each, or nothing else is said. */
function isTrip([first, second]: [Address, Address]): boolean {
  if (first.role ?? second.role)
    return (
      first.role !== undefined &&
      second.role !== undefined &&
      first.role !== second.role
    );
  const { message, since, first: word } = second.context;
  const speakers = [first.context.first, word].map(
    ({ turn }) => message.turns[turn]?.speaker,
  );
  return (
    speakers[0] !== speakers[1] ||
    [...first.context.since, ...since].every(
      each =>
        isNumeric(each) ||
        is(each, 'and', 'also', 'rather', 'moving') ||
        (isLight(each) && !is(each, 'home')),
    )
  );
}

/** Picks the trip's two ends, and says of every other address why it is not one. */
export function chooseStops(addresses: Address[]): Choice {
  recall(addresses);
  const open = sortBy(
    addresses.filter(({ why }) => !why),
    [
      ({ kind }) => Number(kind === 'street'),
      ({ objection }) => objection.weight,
      ({ roleWeight }) => -Math.min(roleWeight, statedRole),
    ],
  );
  const ends = Object.values(opposite).flatMap(
    role => open.find(each => each.role === role) ?? [],
  );
  const spare = open.filter(
    ({ roleWeight, objection }) =>
      roleWeight < statedRole && !(roleWeight > 0 && objection.weight > 0),
  );
  const stops = uniq([...ends, ...spare]).slice(0, 2);

  for (const other of open.filter(each => !stops.includes(each))) {
    const { objection, roleWeight, context } = other;
    if (objection.weight > 0) other.why = objection.why;
    else
      other.why =
        roleWeight >= statedRole || has(context.opening, 'also')
          ? 'extra_stop'
          : 'unexplained';
  }
  const [first, second] = stops;
  const isUnpaired =
    first &&
    second &&
    !isTrip(
      addresses.indexOf(first) < addresses.indexOf(second)
        ? [first, second]
        : [second, first],
    );
  if (first?.role && second) {
    // Naming one end of the trip names the other.
    const isSwapped =
      has(second.context.onward, 'swap') || has(first.context.onward, 'swap');
    if (isSwapped) first.role = opposite[first.role];
    second.role = opposite[first.role];
  }
  const hasRival = addresses.some(
    ({ why }) => why && leavesDoubt.includes(why),
  );
  return {
    stops,
    doubtOf(stop) {
      if (hasRival) return 'other_address';
      return stop.isUnclear || isUnpaired ? 'unclear' : undefined;
    },
  };
}
