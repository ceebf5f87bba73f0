import type { Stop, StopCorrection, StopRole } from '@cargo-ride/contract';
import { isEqual, omit, pickBy } from 'es-toolkit';
import type { Core } from '../../core/core';
import { lockOrder, reviseOrder, wrongStatus } from './order-store';

const staircaseOf = (unit = ''): string =>
  /^\p{L}+/u.exec(unit)?.[0].toUpperCase() ?? unit;

/** A door that was found from the flat no longer holds when the flat is in another staircase. */
function corrected(stop: Stop, correction: StopCorrection): Stop {
  const changed = {
    ...omit(stop, ['unit', 'note', 'contactName', 'contactPhone']),
    ...pickBy(correction, Boolean),
  };
  const isAnotherDoor =
    stop.entrance?.kind === 'staircase' &&
    changed.unit !== undefined &&
    ![stop.unit, stop.entrance.ref].some(
      known => staircaseOf(known) === staircaseOf(changed.unit),
    );
  return isAnotherDoor ? omit(changed, ['entrance']) : changed;
}

/** A repeat changes nothing. */
export const correctStop = (
  { db, clock }: Core,
  customerId: string,
  id: string,
  { role, ...correction }: StopCorrection & { role: StopRole },
): Promise<void> =>
  db.transaction(async tx => {
    const order = await lockOrder(tx, id, { customerId });
    if (order.endedAt) throw wrongStatus(order);
    const stop = corrected(order[role], correction);
    if (isEqual(stop, order[role])) return;
    await reviseOrder(tx, id, {
      [role]: stop,
      [`${role}CorrectedAt` as const]: clock.now(),
    });
  });
