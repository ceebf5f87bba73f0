import type { VehicleClass } from '@cargo-ride/contract';
import { sumBy } from 'es-toolkit';
import type { LoadItem, SizeCm } from './load';

type Misfit =
  | { lacks: keyof SizeCm; limit: number; item: LoadItem['code'] }
  | { lacks: 'payload' | 'pallets' | 'room'; limit: number; item?: undefined };

/** Furniture and boxes never fill a load space to its corners. */
const usableShare = 0.8;

type Side = keyof SizeCm;

const longestFirst = (size: SizeCm, sides: Side[]): Side[] =>
  [...sides].sort((one, other) => size[other] - size[one]);

/** The side of the load space that is too short, however the item is turned. */
function shortSide(item: LoadItem, space: SizeCm): Side | undefined {
  if (item.upright && item.height > space.height) return 'height';
  const turnable: Side[] = item.upright
    ? ['length', 'width']
    : ['length', 'width', 'height'];
  const needed = longestFirst(item, turnable).map(side => item[side]);
  return longestFirst(space, turnable).find(
    (side, rank) => space[side] < (needed[rank] ?? 0),
  );
}

/** The first reason that a class does not take the load, if there is one. */
export function misfitOf(
  items: LoadItem[],
  vehicle: VehicleClass,
): Misfit | undefined {
  const { loadSpaceCm: space, maxKg, volumeM3, pallets } = vehicle;
  const total = (amountOf: (item: LoadItem) => number): number =>
    sumBy(items, item => item.count * amountOf(item));

  if (total(item => (item.code === 'pallet' ? 1 : 0)) > pallets)
    return { lacks: 'pallets', limit: pallets };
  for (const item of items) {
    const side = shortSide(item, space);
    if (side) return { lacks: side, limit: space[side], item: item.code };
  }
  if (total(item => item.kg) > maxKg) return { lacks: 'payload', limit: maxKg };

  const cubicMetres =
    total(item => item.length * item.width * item.height) / 100 ** 3;
  const floorCm2 = total(item => (item.upright ? item.length * item.width : 0));
  const isCramped =
    cubicMetres > volumeM3 * usableShare ||
    floorCm2 > space.length * space.width;
  return isCramped && total(() => 1) > 1
    ? { lacks: 'room', limit: volumeM3 }
    : undefined;
}
