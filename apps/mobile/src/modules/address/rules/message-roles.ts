import type { ParsedStop, Place, StopRole } from '@cargo-ride/contract';
import { isSameAddress } from './address-text';
import { otherRole } from './draft';

export type CastStop = ParsedStop & { role: StopRole };

/** Where the words do not say, two stops run first to second, and a lone one fills the field in hand. */
export function castStops(
  [first, second]: ParsedStop[],
  inHand: StopRole,
  swapped: boolean,
): CastStop[] {
  if (!first) return [];
  const byOrder = second ? otherRole(second.role ?? 'dropoff') : inHand;
  const read = first.role ?? byOrder;
  const role = swapped ? otherRole(read) : read;
  return [
    { ...first, role },
    ...(second ? [{ ...second, role: otherRole(role) }] : []),
  ];
}

/** Whether picking the top search row would lose something that the message says. */
export const saysMoreThanAnAddress = (
  stops: ParsedStop[],
  topRow?: Place,
): boolean =>
  stops.some(
    ({ place, note, contactPhone }) =>
      note || contactPhone || !topRow || !isSameAddress(place, topRow),
  );
