import { metresBetween, type Point } from '@cargo-ride/contract';
import { meanBy, minBy, union } from 'es-toolkit';
import { cluster, groupBy } from '../collections';
import type { AddressMention, Findings, StreetMention } from '../findings';
import type { Street } from '../region';
import { distinctHouses, type House } from './houses';
import { isWithin } from './point-index';
import {
  bestSpelling,
  gatherNames,
  groupByName,
  nameKey,
  otherNamesOf,
} from './spellings';
import type { Settlement } from './settlements';
import type { Towns } from './towns';

interface StreetWithHouses extends Omit<Street, 'firstHouse' | 'houseCount'> {
  houses: House[];
}

/** Further apart than this, houses are in two villages that share a name. */
const maxGapM = 15_000;
/** A road this near a house of its own name is that house's street, whatever the borders say. */
const frontageM = 500;

export function middlemost(points: Point[]): Point {
  const mean = {
    lat: meanBy(points, ({ lat }) => lat),
    lng: meanBy(points, ({ lng }) => lng),
  };
  const { lat, lng } = minBy(points, point => metresBetween(point, mean))!;
  return { lat, lng };
}

const stretchesOf = (houses: House[]): House[][] =>
  cluster(houses, (house, stretch) =>
    isWithin(maxGapM, house, stretch.at(-1)!),
  );

/** The streets, in all towns, that share one name. */
function* namesakes(
  addresses: AddressMention[],
  roads: StreetMention[],
  towns: Towns,
): Generator<StreetWithHouses> {
  const name = bestSpelling(
    [...addresses, ...roads].map(({ street }) => street),
  )!;
  const allHouses = distinctHouses(addresses, towns);
  const housesByTown = groupBy(allHouses, ({ settlement }) => settlement);
  const roadsByTown = groupBy(roads, road =>
    towns.settlementAt(road, towns.ofRoad(road)),
  );

  function street(settlement: Settlement, houses: House[]): StreetWithHouses {
    const { town, municipality } = settlement;
    const ownRoads = roadsByTown.get(settlement) ?? [];
    const altName = [houses, ownRoads]
      .map(mentions => bestSpelling(mentions.map(({ streetAlt }) => streetAlt)))
      .find(other => other && nameKey(other) !== nameKey(name));
    const centre = middlemost(houses.length > 0 ? houses : ownRoads);
    return {
      ...gatherNames(name, altName, otherNamesOf(ownRoads)),
      town,
      municipality,
      centre,
      houses,
    };
  }

  const hasFrontage = (road: Point): boolean =>
    allHouses.some(house => isWithin(frontageM, road, house));

  for (const [settlement, houses] of housesByTown) {
    for (const stretch of stretchesOf(houses))
      yield street(settlement, stretch);
  }
  for (const [settlement, ownRoads] of roadsByTown) {
    if (
      settlement.town &&
      !housesByTown.has(settlement) &&
      !ownRoads.every(hasFrontage)
    ) {
      yield street(settlement, []);
    }
  }
}

/** A way named for the house that it serves, "Kotitie 8", would be found in that house's place. */
function isDriveway(
  road: StreetMention,
  addresses: Map<string, AddressMention[]>,
): boolean {
  const [, street, number] = /^(.+) (\d+\p{Ll}?)$/u.exec(road.street) ?? [];
  const houses = (street && addresses.get(nameKey(street))) || [];
  return houses.some(
    house => house.number === number && isWithin(frontageM, road, house),
  );
}

/** Every street that an address or a named road speaks of, in order of name. */
export function* gatherStreets(
  findings: Findings,
  towns: Towns,
): Generator<StreetWithHouses> {
  const addresses = groupByName(findings.addresses, ({ street }) => street);
  const roads = groupByName(
    findings.namedRoads.filter(road => !isDriveway(road, addresses)),
    ({ street }) => street,
  );
  for (const key of union([...addresses.keys()], [...roads.keys()]).sort()) {
    yield* namesakes(addresses.get(key) ?? [], roads.get(key) ?? [], towns);
  }
}
