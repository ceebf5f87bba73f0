import type { Country, Point } from '@cargo-ride/contract';
import type { Gazetteer, NamedPlace } from '../../region/region';
import { HouseTableWriter } from '../../region/tables/house-table';

export interface Town extends Point {
  name: string;
  municipality?: string;
}

/** A map for cases that the sample lacks. Each street runs north from beside its town's centre. */
export function gazetteerOf(
  country: Country,
  plan: [town: Town, street: string, numbers: string[]][],
  places: NamedPlace[] = [],
): Gazetteer {
  const houses = new HouseTableWriter();
  const streets = plan.map(([town, name, numbers], i) => {
    const centre = { lat: town.lat, lng: town.lng + i / 100 };
    const firstHouse = houses.count;
    for (const number of numbers)
      houses.add(i, {
        ...centre,
        number,
        lat: centre.lat + parseInt(number) / 5000,
      });
    return {
      name,
      town: town.name,
      municipality: town.municipality,
      centre,
      firstHouse,
      houseCount: numbers.length,
    };
  });
  return {
    country,
    streets,
    houses: houses.finish(),
    places,
    municipalities: [],
  };
}
