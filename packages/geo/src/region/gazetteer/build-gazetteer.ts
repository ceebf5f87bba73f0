import { polygonsOf } from '../area';
import { groupBy } from '../collections';
import type { Findings } from '../findings';
import type { Gazetteer, Municipality, NamedPlace, Street } from '../region';
import { HouseTableWriter } from '../tables/house-table';
import type { House } from './houses';
import { nameMunicipalityCodes } from './municipality-codes';
import { distinctPlaces, unlistedVillages } from './places';
import { indexPoints } from './point-index';
import { groupByName, unifySpellings } from './spellings';
import { unifyStreetNames } from './street-names';
import { gatherStreets } from './streets';
import { Towns } from './towns';

const districtReachM = 2000;

/** A house's district is its own, else the nearest one of its town. */
function districtFinder(
  { addresses }: Findings,
  places: NamedPlace[],
): (house: House) => string | undefined {
  const spellings = unifySpellings(addresses.map(({ district }) => district));
  const districts = places.filter(({ kind }) => kind === 'district');
  const nearestByTown = new Map(
    [...groupBy(districts, ({ town }) => town)].map(([town, own]) => [
      town,
      indexPoints(own),
    ]),
  );
  return house =>
    spellings.get(house.district) ??
    nearestByTown.get(house.settlement.town)?.(house, 1, districtReachM)[0]
      ?.name;
}

/** The borders worth keeping, each once: those of municipalities and towns, not villages. */
function municipalitiesOf(
  { borders, places }: Findings,
  towns: Towns,
): Municipality[] {
  const townBorders = new Set(
    places
      .filter(({ kind }) => kind === 'town')
      .map(town => towns.borders.at(town)),
  );
  const kept = borders.filter(
    border => !border.isSettlement || townBorders.has(border),
  );
  return [...groupByName(kept, ({ name }) => name).values()].map(namesakes => {
    const { name, altName, otherNames, border, isSettlement } = namesakes[0]!;
    const parts = namesakes.filter(part => part.isSettlement === isSettlement);
    return {
      name: towns.mainName(name)!,
      altName,
      otherNames,
      border:
        parts.length === 1
          ? border
          : {
              type: 'MultiPolygon',
              coordinates: parts.flatMap(part => polygonsOf(part.border)),
            },
    };
  });
}

/** Reconciles the findings into streets, houses and places, each listed once. */
export function buildGazetteer(findings: Findings): Omit<Gazetteer, 'country'> {
  nameMunicipalityCodes(findings);
  const towns = new Towns(findings);
  unifyStreetNames([...findings.addresses, ...findings.namedRoads], towns);

  const places = distinctPlaces(findings.places, towns);
  const districtOf = districtFinder(findings, places);
  const streets: Street[] = [];
  const table = new HouseTableWriter();

  for (const { houses, ...street } of gatherStreets(findings, towns)) {
    const firstHouse = table.count;
    for (const house of houses) {
      house.district = districtOf(house);
      table.add(streets.length, house);
    }
    streets.push({ ...street, firstHouse, houseCount: houses.length });
  }
  return {
    streets,
    houses: table.finish(),
    places: [...places, ...unlistedVillages(places, towns)],
    municipalities: municipalitiesOf(findings, towns),
  };
}
