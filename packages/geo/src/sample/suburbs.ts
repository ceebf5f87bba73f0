import { randomLcg, randomUniform } from 'd3-random';
import type { LngLat } from '../routing/lng-lat';
import { street, type SamplePlan } from './plan';
import type { Road, RoadNetwork } from './road-network';
import type { Station } from './terrain';

const stepM = 65;
const sideStreetSteps = 8;
const laneSteps = 3;
const lanesPerStreet = 2;
const sharpestTurn = 22;

/** Grows the plan's side streets and their lanes, the same way every time. */
export function growSuburbs(network: RoadNetwork, plan: SamplePlan): void {
  const nextTurn = randomUniform.source(randomLcg(0.5))(
    -sharpestTurn,
    sharpestTurn,
  );
  const unusedNames = [...plan.suburbStreetNames];

  const branchOff = (parent: Road, count: number, steps: number): Road[] =>
    network.terrain
      .stations(parent.line, count)
      .flatMap(({ position, bearing }, index) => {
        const start = { position, bearing: bearing + (index % 2 ? 90 : -90) };
        const guides = wander(
          network,
          start,
          Array.from({ length: steps }, nextTurn),
        );
        const [, firstStep] = guides;
        const hasRoom = firstStep && !network.isBesideRoad(firstStep);
        const names = hasRoom && unusedNames.shift();
        return names ? network.add(street(names, ''), guides) : [];
      });

  const sideStreets = plan.suburbs.flatMap(({ along, sideStreets }) =>
    branchOff(network.named(along), sideStreets, sideStreetSteps),
  );
  for (const road of sideStreets) branchOff(road, lanesPerStreet, laneSteps);
}

/** Walks until it meets a street, stopping short of water and of roads that it cannot join. */
function wander(
  network: RoadNetwork,
  start: Station,
  turns: number[],
): LngLat[] {
  const { terrain } = network;
  const guides = [start.position];
  let { position, bearing } = start;
  for (const turn of turns) {
    const ahead = (metres: number) =>
      terrain.ruler.destination(position, metres, bearing);
    const inSight = network.crossings([ahead(1), ahead(3 * stepM)]);
    if (terrain.isWater(ahead(stepM)) || terrain.isWater(ahead(2 * stepM)))
      break;
    if (inSight.some(({ other }) => other.separated && !other.tags.tunnel))
      break;
    const [met] = network
      .crossings([ahead(5), ahead(1.5 * stepM)])
      .filter(({ other }) => !other.separated);
    if (met) return [...guides, met.position];
    position = ahead(stepM);
    bearing += turn;
    guides.push(position);
  }
  return guides;
}
