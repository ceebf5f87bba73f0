import type { LngLat } from '../routing/lng-lat';
import type { OsmData, OsmNode, OsmTags } from './osm-pbf';
import { splitNames, type Names } from './plan';
import type { Road } from './road-network';
import { findHouse, type SampleMap } from './sample-map';
import type { Terrain } from './terrain';

const halfWidthM = 15;
const halfDepthM = 6;

/** A map's roads, buildings and venues, as OpenStreetMap would hold them. */
export function toOsmData({
  plan,
  terrain,
  roads,
  houses,
}: SampleMap): OsmData {
  const nodes = new Map<LngLat, OsmNode>();
  const nodeAt = (position: LngLat): OsmNode => {
    const [lng, lat] = position;
    const node = nodes.get(position) ?? { id: nodes.size + 1, lat, lng };
    nodes.set(position, node);
    return node;
  };

  const roadWays = roads
    .flatMap(road => (road.separated ? road : splitAtBridges(road, terrain)))
    .map(({ names, tags, line }) => ({
      refs: line.map(vertex => nodeAt(vertex).id),
      tags: { ...tags, ...nameTags(names) },
    }));

  for (const { names, tags, street, number } of plan.venues) {
    const { position, town } = findHouse(houses, street, number);
    nodeAt(position).tags = {
      ...tags,
      ...nameTags(names),
      'addr:street': street,
      'addr:housenumber': number,
      'addr:city': town,
    };
  }

  const outlines = plan.buildings.map(({ street, number, doors }) => {
    const { position } = findHouse(houses, street, number);
    const cornerAt = (east: number, north: number): OsmNode =>
      nodeAt(
        terrain.ruler.offset(position, east * halfWidthM, north * halfDepthM),
      );
    const front = doors.map((tags, index) =>
      Object.assign(cornerAt((2 * index + 1) / doors.length - 1, -1), { tags }),
    );
    const corners = [
      cornerAt(-1, -1),
      ...front,
      cornerAt(1, -1),
      cornerAt(1, 1),
      cornerAt(-1, 1),
    ];
    return {
      refs: [...corners, corners[0]!].map(({ id }) => id),
      tags: { building: 'yes' },
    };
  });

  return {
    nodes: [...nodes.values()],
    ways: [...roadWays, ...outlines].map((way, index) => ({
      id: index + 1,
      ...way,
    })),
  };
}

function nameTags(names: Names = ''): OsmTags {
  const { name, altName } = splitNames(names);
  return { ...(name && { name }), ...(altName && { 'name:sv': altName }) };
}

function splitAtBridges(road: Road, terrain: Terrain): Road[] {
  const { line, tags } = road;
  const wet = line.map(vertex => terrain.isWater(vertex));
  const firstWet = wet.indexOf(true);
  if (firstWet < 0) return [road];
  const farBank = wet.indexOf(false, firstWet);
  return [
    { ...road, line: line.slice(0, firstWet) },
    {
      ...road,
      line: line.slice(firstWet - 1, farBank + 1),
      tags: { ...tags, bridge: 'yes', layer: '1' },
    },
    ...splitAtBridges({ ...road, line: line.slice(farBank) }, terrain),
  ].filter(part => part.line.length > 1);
}
