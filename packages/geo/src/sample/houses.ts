import { minBy } from 'es-toolkit';
import Flatbush from 'flatbush';
import type { LngLat } from '../routing/lng-lat';
import { splitNames, type Names, type SamplePlan } from './plan';
import type { Road, RoadNetwork } from './road-network';
import type { Terrain } from './terrain';

interface Building {
  street: Names;
  number: string;
  position: LngLat;
}

export interface House extends Building {
  streetAlt?: string;
  town: string;
  district?: string;
  postcode: string;
}

const setbackM = 16;
const backyardM = 14;
const roadProbeM = 10;
const clearanceM = 24;

/** Lines the streets with houses: odd numbers on the right, even on the left. */
export function buildHouses(network: RoadNetwork, plan: SamplePlan): House[] {
  const { terrain, roads } = network;
  const isFree = createPlotCheck(network);

  const buildSide = (road: Road, side: 1 | -1): Building[] => {
    const { names: street, line, plotWidthM } = road;
    if (!street || !plotWidthM) return [];
    const irregular = plan.irregularPlots[splitNames(street).name];
    return terrain
      .stationsEvery(line, plotWidthM)
      .filter(station => isFree(terrain.beside(station, side * setbackM), road))
      .flatMap((station, index) => {
        const plot = 2 * index + (side === 1 ? 1 : 2);
        return (irregular?.[plot] ?? [String(plot)]).map((number, depth) => ({
          street,
          number,
          position: terrain.beside(
            station,
            side * (setbackM + depth * backyardM),
          ),
        }));
      });
  };

  return [
    ...roads.flatMap(road => [...buildSide(road, 1), ...buildSide(road, -1)]),
    ...plan.farms.map(({ at, ...farm }) => ({
      ...farm,
      position: terrain.locate(at),
    })),
  ].map(createAddresser(terrain, plan));
}

/** A plot is free when it is dry, and clear of every road but its own. */
function createPlotCheck({ terrain, roads }: RoadNetwork) {
  const probes = roads
    .filter(road => !road.tags.tunnel)
    .flatMap(road =>
      terrain
        .stationsEvery(road.line, roadProbeM)
        .map(({ position }) => ({ road, position })),
    );
  const index = new Flatbush(probes.length);
  for (const { position } of probes) index.add(...position);
  index.finish();
  return (plot: LngLat, ownRoad: Road): boolean =>
    !terrain.isWater(plot) &&
    index
      .search(...terrain.ruler.bufferPoint(plot, clearanceM))
      .every(found => probes[found]?.road === ownRoad);
}

function createAddresser(terrain: Terrain, { areas }: SamplePlan) {
  const postAreas = areas.flatMap(({ names, kind, at, post }) => {
    const district = kind === 'district' ? splitNames(names).name : undefined;
    return post
      ? { centre: terrain.locate(at), parts: { ...post, district } }
      : [];
  });
  return (building: Building): House => {
    const { parts } = minBy(postAreas, ({ centre }) =>
      terrain.ruler.distance(building.position, centre),
    )!;
    const { name, altName } = splitNames(building.street);
    return { ...building, ...parts, street: name, streetAlt: altName };
  };
}
