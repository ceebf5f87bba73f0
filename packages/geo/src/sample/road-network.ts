import { bbox } from '@turf/bbox';
import { lineString } from '@turf/helpers';
import { lineIntersect } from '@turf/line-intersect';
import type { LngLat } from '../routing/lng-lat';
import type { Bounds } from '../region';
import { splitNames, type RoadPlan } from './plan';
import type { Terrain } from './terrain';

export interface Road extends Omit<RoadPlan, 'path'> {
  /** Roads that meet hold the very same vertex object. */
  line: LngLat[];
}

const joinWithinM = 60;
const sameVertexM = 4;

/** Roads that gain a junction wherever a new one touches or crosses them. */
export class RoadNetwork {
  readonly roads: Road[] = [];

  constructor(readonly terrain: Terrain) {}

  add(plan: Omit<RoadPlan, 'path'>, guides: LngLat[]): Road {
    const start = this.joined(guides[0]!);
    const end = this.joined(guides.at(-1)!);
    const curve = this.terrain.curve([start, ...guides.slice(1, -1), end]);
    const road = { ...plan, line: [start, ...curve.slice(1, -1), end] };
    for (const { other, position } of this.crossings(road.line)) {
      if (!road.separated && !other.separated) {
        this.attach(road, this.vertexAt(other, position));
      }
    }
    this.roads.push(road);
    return road;
  }

  named(name: string): Road {
    const road = this.roads.find(
      ({ names = '' }) => splitNames(names).name === name,
    );
    if (!road) throw new Error(`The sample has no road named ${name}`);
    return road;
  }

  crossings(line: LngLat[]): { other: Road; position: LngLat }[] {
    return this.roadsNear(line).flatMap(other =>
      lineIntersect(lineString(line), lineString(other.line)).features.map(
        ({ geometry }) => ({ other, position: geometry.coordinates as LngLat }),
      ),
    );
  }

  isBesideRoad(position: LngLat): boolean {
    return this.nearestRoad(position) !== undefined;
  }

  private roadsNear(line: LngLat[]): Road[] {
    const { ruler } = this.terrain;
    const box = bbox({ type: 'LineString', coordinates: line }) as Bounds;
    const reach = ruler.bufferBBox(box, 2 * joinWithinM);
    return this.roads.filter(road =>
      road.line.some(vertex => ruler.insideBBox(vertex, reach)),
    );
  }

  private nearestRoad(position: LngLat) {
    const { ruler } = this.terrain;
    return this.roadsNear([position])
      .map(road => ({ road, ...ruler.pointOnLine(road.line, position) }))
      .filter(({ dist }) => dist < joinWithinM)
      .sort((a, b) => a.dist - b.dist)[0];
  }

  /** A junction on the road beside a position, if there is one. */
  private joined(position: LngLat): LngLat {
    const nearest = this.nearestRoad(position);
    return nearest ? this.vertexAt(nearest.road, nearest.point) : position;
  }

  private vertexAt(road: Road, position: LngLat): LngLat {
    const vertex =
      road.line.find(
        known => this.terrain.ruler.distance(known, position) < sameVertexM,
      ) ?? position;
    this.attach(road, vertex);
    return vertex;
  }

  private attach({ line }: Road, vertex: LngLat): void {
    if (line.includes(vertex)) return;
    const { index } = this.terrain.ruler.pointOnLine(line, vertex);
    line.splice(index + 1, 0, vertex);
  }
}
