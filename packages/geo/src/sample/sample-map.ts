import { buildHouses, type House } from './houses';
import type { SamplePlan } from './plan';
import { RoadNetwork, type Road } from './road-network';
import { growSuburbs } from './suburbs';
import { Terrain } from './terrain';

export interface SampleMap {
  plan: SamplePlan;
  terrain: Terrain;
  roads: Road[];
  houses: House[];
}

export function drawMap(plan: SamplePlan): SampleMap {
  const terrain = new Terrain(plan);
  const network = new RoadNetwork(terrain);
  for (const { path, ...road } of plan.roads)
    network.add(road, terrain.trace(path));
  growSuburbs(network, plan);
  const houses = buildHouses(network, plan);
  return { plan, terrain, roads: network.roads, houses };
}

export function findHouse(
  houses: House[],
  street: string,
  number: string,
): House {
  const found = houses.find(
    house => house.street === street && house.number === number,
  );
  if (!found) throw new Error(`The sample has no ${street} ${number}`);
  return found;
}
