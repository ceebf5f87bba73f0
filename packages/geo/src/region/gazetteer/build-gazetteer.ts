import { polygonsOf } from '../area';
import type { Findings } from '../findings';
import type { Gazetteer, Municipality, Street } from '../region';
import { HouseTableWriter } from '../tables/house-table';
import { districtFinder } from './districts';
import { spellOutInitials } from './initials';
import { partJoinedNames } from './joined-names';
import { nameMunicipalityCodes } from './municipality-codes';
import { distinctPlaces, unlistedVillages } from './places';
import { groupByName } from './spellings';
import { gatherStreets } from './streets';
import { Towns } from './towns';
import { joinTranslations } from './translations';

/** The borders worth keeping, each once: those of municipalities and towns, not villages. */
function municipalitiesOf(
  { borders, places }: Findings,
  towns: Towns,
): Municipality[] {
  const townBorders = new Set(
    places
      .filter(({ kind }) => kind === 'town')
      .map(town => towns.borderAround(town)),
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
  const mentions = [...findings.addresses, ...findings.namedRoads];
  partJoinedNames(mentions);
  joinTranslations(mentions, towns);
  spellOutInitials(mentions, towns);

  const places = distinctPlaces(findings.places, towns);
  const districtOf = districtFinder(findings.addresses, places);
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
