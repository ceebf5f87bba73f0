import type { RoadTable } from '../region/region';
import type { Connectivity } from './connectivity';
import { gapRules } from './gap';
import { lngLatOf, rulerAt, type LngLat } from './lng-lat';
import { allowsStopping, isBridge } from './road-rules';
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

export function createKerbFinder(
  roads: RoadTable,
  isConnected: Connectivity,
  passageOf: Shores,
): KerbFinder {
  const segmentsIn = indexSegments(roads, road => allowsStopping(roads, road));

  const isNamed = (road: number, street = ''): boolean =>
    [roads.name[road]!, roads.altName[road]!].some(
      text => text !== 0 && isSameStreet(roads.texts[text]!, street),
    );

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
    return [...nearest].map(([road, kerb]) => ({
      ...kerb,
      onOwnStreet: kerb.gapM <= gapRules.reachedM && isNamed(road, door.street),
    }));
  }

  /** The door's own street first, then the nearest. */
  function* bestFirst(door: Door): Generator<Kerb> {
    let searchedM = -1;
    for (const radiusM of searchRadiiM) {
      yield* kerbsWithin(door, radiusM)
        .filter(kerb => kerb.gapM > searchedM)
        .filter(kerb => kerb.onOwnStreet || !isBridge(roads, kerb.segment.line))
        .sort((a, b) => +b.onOwnStreet - +a.onOwnStreet || a.gapM - b.gapM);
      searchedM = radiusM;
    }
  }

  return async (door, suits = () => true) => {
    let wetKerb: Kerb | undefined;
    let horizonM = Infinity;
    for (const kerb of bestFirst(door)) {
      if (kerb.gapM > horizonM) break;
      if (!suits(kerb)) continue;
      const { waterM, endsOnIsland } = passageOf(kerb.position, lngLatOf(door));
      if (waterM > 0) horizonM = Math.min(horizonM, kerb.gapM + wayRoundM);
      if (endsOnIsland || waterM > gapRules.widestWaterM) continue;
      if (waterM > 0 && wetKerb) continue;
      if (!(await isConnected(kerb.segment))) continue;
      if (waterM === 0) return kerb;
      wetKerb = kerb;
    }
    return wetKerb;
  };
}
