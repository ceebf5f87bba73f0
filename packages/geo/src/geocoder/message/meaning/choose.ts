import { minBy, sortBy, uniq } from 'es-toolkit';
import type { Address } from './addresses';
import { beyondDoubt } from './objections';
import { speakerOf } from './replacements';
import { opposite, statedRole } from './roles';

/** An address that is set aside on slight evidence comes back, to be asked about, if nothing takes its place. */
function recall(addresses: Address[]): void {
  const open = addresses.filter(({ why }) => !why);
  const isMissed = ({ why, role, objection, heir }: Address): boolean => {
    if (why !== objection.why || heir) return false;
    // Even a signature's address is better than none.
    if (objection.weight >= beyondDoubt)
      return why === 'not_a_stop' && !open[0];
    return open.every(each => role && each.role && each.role !== role);
  };
  const recalled = minBy(
    addresses.filter(isMissed),
    each => each.objection.weight,
  );
  if (recalled) Object.assign(recalled, { why: undefined, isUnclear: true });
}

/** Whether the words make a trip of two addresses: each has a role, or two people give one each, or nothing else is said. */
function isTrip(one: Address, other: Address): boolean {
  // Goods that are fetched go to the writer's home.
  const isHome =
    one.role === 'pickup' && !other.role && other.context.preface.has('home');
  if (one.role ?? other.role)
    return (
      isHome ||
      (one.role !== other.role &&
        Math.min(one.roleWeight, other.roleWeight) >= 1)
    );
  const isBare = ({ context: { since } }: Address) =>
    !since.has('home') &&
    since
      .where(word => !word.isNumeric)
      .isLight('and', 'also', 'rather', 'moving');
  return (
    speakerOf(one.context) !== speakerOf(other.context) ||
    [one, other].every(isBare)
  );
}

/** The writer's own home is a likely drop-off. Any other objection tells against a stop that no word asks for. */
const isSlighted = ({ objection, context }: Address): boolean =>
  objection.weight > 0 &&
  !(objection.why === 'not_a_stop' && context.opening.has('home'));

/** Picks the trip's two ends, and says of every other address why it is not one. */
export function chooseStops(addresses: Address[]): Address[] {
  recall(addresses);
  const open = sortBy(
    addresses.filter(({ why }) => !why),
    [
      ({ kind, found }) => Number(kind === 'street' || !found),
      each => each.objection.weight + Number(isSlighted(each)),
      ({ roleWeight }) => -Math.min(roleWeight, statedRole),
    ],
  );
  const ends = Object.values(opposite).flatMap(
    role => open.find(each => each.role === role) ?? [],
  );
  const spare = open.filter(
    (each, at) =>
      each.roleWeight < statedRole && (at === 0 || !isSlighted(each)),
  );
  const stops = uniq([...ends, ...spare]).slice(0, 2);

  for (const other of open.filter(each => !stops.includes(each))) {
    const isWanted =
      other.roleWeight >= statedRole || other.context.opening.has('also');
    const isOutranked =
      stops[1] || (other.role && other.role === stops[0]?.role);
    if (other.objection.weight > 0 && isOutranked)
      other.why = other.objection.why;
    else other.why = isWanted ? 'extra_stop' : 'unexplained';
  }
  const [one, other] = stops;
  if (!one || !other) return stops;
  if (!isTrip(one, other)) for (const stop of stops) stop.isUnclear = true;
  if (one.role && stops.some(({ context }) => context.onward.has('swap')))
    one.role = opposite[one.role];
  // Naming one end of the trip names the other.
  other.role = one.role && opposite[one.role];
  return stops;
}
