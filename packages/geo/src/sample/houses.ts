import { minBy } from 'es-toolkit';
import Flatbush from 'flatbush';
import type { LngLat } from '../routing/lng-lat';
import { splitNames, type Names, type SamplePlan } from './plan';
import type { Road, RoadNetwork } from './road-network';
import type { Station } from './terrain';

export interface House {
  street: string;
  streetAlt?: string;
  number: string;
  position: LngLat;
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
  const postAreas = plan.areas.filter(({ post }) => post);

  function house(street: Names, number: string, position: LngLat): House {
    const { names, kind, post } = minBy(postAreas, ({ at }) =>
      terrain.ruler.distance(position, terrain.locate(at)),
    )!;
    const district = kind === 'district' ? splitNames(names).name : undefined;
    const { name, altName: streetAlt } = splitNames(street);
    return { street: name, streetAlt, number, position, district, ...post! };
  }

  function buildSide(road: Road, side: 1 | -1): House[] {
    const { names, line, plotWidthM } = road;
    if (!names || !plotWidthM) return [];
    const irregular = plan.irregularPlots[splitNames(names).name];
    const plotAt = (station: Station, depth: number): LngLat =>
      terrain.beside(station, side * (setbackM + depth * backyardM));
    return terrain
      .stationsEvery(line, plotWidthM)
      .filter(station => isFree(plotAt(station, 0), road))
      .flatMap((station, index) => {
        const plot = 2 * index + (side === 1 ? 1 : 2);
        return (irregular?.[plot] ?? [String(plot)]).map((number, depth) =>
          house(names, number, plotAt(station, depth)),
        );
      });
  }

  return [
    ...roads.flatMap(road => [...buildSide(road, 1), ...buildSide(road, -1)]),
    ...plan.farms.map(({ street, number, at }) =>
      house(street, number, terrain.locate(at)),
    ),
  ];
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
