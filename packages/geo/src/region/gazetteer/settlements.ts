import { metresBetween, type Point } from '@cargo-ride/contract';
import { maxBy, minBy, partition, sumBy } from 'es-toolkit';
import { groupBy } from '../collections';
import { isWithin } from './point-index';

/** A town or village, told apart from others of its name. */
export interface Settlement {
  town: string;
  municipality?: string;
}

type MunicipalityFinder = (point: Point) => string | undefined;

/** The houses of one square kilometre or so, on one side of any border. */
interface Patch extends Point {
  municipality?: string;
  houses: Point[];
}

/** In Lithuania's register, a gap this wide nearly always parts two villages. */
const widestGapM = 5000;
/** How far off a simplified border may run: some 200 m. */
const borderErrorDeg = { lat: 0.002, lng: 0.0035 };
/** A city this large grows past a border that is a few years old. */
const cityHouses = 10_000;

const houseCountOf = (patches: Patch[]): number =>
  sumBy(patches, ({ houses }) => houses.length);

const cellOf = ({ lat, lng }: Point): number =>
  Math.floor(lat * 100) * 10_000 + Math.floor(lng * 60);

function patchesOf(
  houses: Point[],
  municipalityAt: MunicipalityFinder,
): Patch[] {
  return [...groupBy(houses, cellOf).values()]
    .flatMap(inCell => [...groupBy(inCell, municipalityAt)])
    .map(([municipality, own]) => ({
      lat: own[0]!.lat,
      lng: own[0]!.lng,
      municipality,
      houses: own,
    }));
}

function* adjoining(patches: Patch[]): Generator<Patch[]> {
  const unseen = new Set(patches);
  for (const first of unseen) {
    unseen.delete(first);
    const group = [first];
    for (const patch of group) {
      for (const other of unseen) {
        if (isWithin(widestGapM, patch, other) && unseen.delete(other))
          group.push(other);
      }
    }
    yield group;
  }
}

/** A settlement is in one municipality. Houses only just over a border belong with the rest. */
function partedAtBorders(
  patches: Patch[],
  municipalityAt: MunicipalityFinder,
): Patch[][] {
  const sides = [
    ...groupBy(patches, ({ municipality }) => municipality).values(),
  ];
  if (sides.length === 1) return sides;
  const isWellInside = ({ houses, municipality }: Patch): boolean =>
    municipality !== undefined &&
    houses.some(({ lat, lng }) =>
      [-1, 1].every(
        way =>
          municipalityAt({ lat: lat + way * borderErrorDeg.lat, lng }) ===
            municipality &&
          municipalityAt({ lat, lng: lng + way * borderErrorDeg.lng }) ===
            municipality,
      ),
    );
  const main = maxBy(sides, side =>
    side[0]!.municipality ? houseCountOf(side) : 0,
  )!;
  const [apart, strays] = partition(
    sides.filter(side => side !== main),
    side => houseCountOf(main) < cityHouses && side.some(isWellInside),
  );
  return [[...main, ...strays.flat()], ...apart];
}

export interface Village extends Settlement {
  patches: Patch[];
}

/** Sorts the houses that give one town's name into the places that bear it. */
export const villagesOf = (
  town: string,
  houses: Point[],
  municipalityAt: MunicipalityFinder,
): Village[] =>
  [...adjoining(patchesOf(houses, municipalityAt))]
    .flatMap(group => partedAtBorders(group, municipalityAt))
    .map(patches => ({
      town,
      municipality: patches[0]!.municipality,
      patches,
    }));

/** Which of some namesakes a point is in, if any. */
export function villageAt(
  point: Point,
  namesakes: Village[],
  municipalityAt: MunicipalityFinder,
): Village | undefined {
  const near = namesakes.filter(({ patches }) =>
    patches.some(patch => isWithin(widestGapM, point, patch)),
  );
  if (near.length < 2) return near[0];
  const municipality = municipalityAt(point);
  return minBy(near, ({ patches }) =>
    Math.min(
      ...patches
        .filter(patch => patch.municipality === municipality)
        .map(patch => metresBetween(point, patch)),
    ),
  );
}
