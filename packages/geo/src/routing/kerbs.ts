import { clamp, memoize } from 'es-toolkit';
import type { RoadTable } from '../region/region';
import type { Connectivity } from './connectivity';
import { gapRules } from './gap';
import { lngLatOf, rulerAt, type LngLat } from './lng-lat';
import { allowsStopping, isBridge, isTrunk } from './road-rules';
import type { Door } from './router';
import { indexSegments, type Segment } from './segment-index';
import type { Shores } from './shores';
import { isSameStreet } from './street-name';

/** Where a vehicle stops for a door. */
export interface Kerb {
  door: Door;
  position: LngLat;
  segment: Segment;
  gapM: number;
  onOwnStreet: boolean;
}

export type KerbFinder = (
  door: Door,
  suits?: (kerb: Kerb) => boolean,
) => Promise<Kerb | undefined>;

const searchRadiiM = [gapRules.reachedM, 400, 1000, 2500, gapRules.longestM];
// How much further than the nearest road a way round the water is looked for.
const wayRoundM = 500;
const junctionClearanceM = 1;

/** Right at a junction, Valhalla could take the stop for one on another road. */
function clearOfJunctions(kerb: Kerb): Kerb {
  const { from, to } = kerb.segment;
  const ruler = rulerAt(from);
  const lengthM = ruler.distance(from, to);
  const marginM = Math.min(junctionClearanceM, lengthM / 2);
  const alongM = clamp(
    ruler.distance(from, kerb.position),
    marginM,
    lengthM - marginM,
  );
  return { ...kerb, position: ruler.along([from, to], alongM) };
}

export function createKerbFinder(
  roads: RoadTable,
  isConnected: Connectivity,
  passageOf: Shores,
): KerbFinder {
  const segmentsIn = indexSegments(roads, road => allowsStopping(roads, road));

  /** The nearest point of each road around the door. */
  function kerbsWithin(door: Door, radiusM: number): Kerb[] {
    const at = lngLatOf(door);
    const ruler = rulerAt(at);
    const nearest = new Map<number, Omit<Kerb, 'onOwnStreet'>>();
    for (const segment of segmentsIn(ruler.bufferPoint(at, radiusM))) {
      const { point, dist } = ruler.pointOnLine([segment.from, segment.to], at);
      if (dist > (nearest.get(segment.line)?.gapM ?? radiusM)) continue;
      nearest.set(segment.line, { door, segment, position: point, gapM: dist });
    }
    const isOwnName = memoize((text: number) =>
      isSameStreet(roads.texts[text]!, door.street ?? ''),
    );
    return [...nearest].map(([road, kerb]) => ({
      ...kerb,
      onOwnStreet:
        kerb.gapM <= gapRules.reachedM &&
        (isOwnName(roads.name[road]!) || isOwnName(roads.altName[road]!)),
    }));
  }

  /** Of the roads within reach, the door's own street is best and a trunk road worst. */
  function tierOf({ onOwnStreet, gapM, segment }: Kerb): number {
    if (onOwnStreet) return 0;
    return gapM <= gapRules.reachedM && !isTrunk(roads, segment.line) ? 1 : 2;
  }

  function* bestFirst(door: Door): Generator<Kerb> {
    let searchedM = -1;
    for (const radiusM of searchRadiiM) {
      yield* kerbsWithin(door, radiusM)
        .filter(kerb => kerb.gapM > searchedM)
        .filter(kerb => kerb.onOwnStreet || !isBridge(roads, kerb.segment.line))
        .sort((a, b) => tierOf(a) - tierOf(b) || a.gapM - b.gapM);
      searchedM = radiusM;
    }
  }

  return async (door, suits = () => true) => {
    let wetKerb: Kerb | undefined;
    let horizonM = Infinity;
    for (const kerb of bestFirst(door)) {
      if (kerb.gapM > horizonM) break;
      if (!suits(kerb)) continue;
      const { waterM, isOpenWater } = passageOf(kerb.position, lngLatOf(door));
      if (waterM > 0) horizonM = Math.min(horizonM, kerb.gapM + wayRoundM);
      if (isOpenWater || (waterM > 0 && wetKerb)) continue;
      if (!(await isConnected(kerb.segment))) continue;
      if (waterM === 0) return clearOfJunctions(kerb);
      wetKerb = kerb;
    }
    return wetKerb && clearOfJunctions(wetKerb);
  };
}
