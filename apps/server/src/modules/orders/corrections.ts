import {
  entranceOfUnit,
  type Stop,
  type StopCorrection,
  type StopRole,
} from '@cargo-ride/contract';
import type { Geocoder } from '@cargo-ride/geo/geocoder';
import { isEqual, omit, pickBy } from 'es-toolkit';
import type { OrderContext } from './context';
import { lockOrder, reviseOrder, wrongStatus } from './order-store';

/** A stop on a staircase's door follows its flat to another. Where the map lacks that, it names no door. */
function atDoorOfFlat(stop: Stop, geocoder: Geocoder): Stop {
  const { entrance, unit, ...place } = stop;
  if (entrance?.kind !== 'staircase' || !unit) return stop;
  if (entranceOfUnit([{ ...place, ...entrance }], unit)) return stop;
  const door = entranceOfUnit(geocoder.entrances(stop), unit);
  if (!door) return { ...place, unit };
  const { lat, lng, ...other } = door;
  return { ...stop, lat, lng, entrance: other };
}

function corrected(
  stop: Stop,
  correction: StopCorrection,
  geocoder: Geocoder,
): Stop {
  const changed = {
    ...omit(stop, ['unit', 'note', 'contactName', 'contactPhone']),
    ...pickBy(correction, Boolean),
  };
  return changed.unit === stop.unit ? changed : atDoorOfFlat(changed, geocoder);
}

/** A repeat changes nothing. */
export const correctStop = (
  { db, clock, geocoder }: OrderContext,
  customerId: string,
  id: string,
  { role, ...correction }: StopCorrection & { role: StopRole },
): Promise<void> =>
  db.transaction(async tx => {
    const order = await lockOrder(tx, id, { customerId });
    if (order.endedAt) throw wrongStatus(order);
    const stop = corrected(order[role], correction, geocoder);
    if (isEqual(stop, order[role])) return;
    await reviseOrder(tx, id, {
      [role]: stop,
      [`${role}CorrectedAt` as const]: clock.now(),
    });
  });
