import type {
  Country,
  Place,
  PlacedEntrance,
  Point,
} from '@cargo-ride/contract';
import { entranceOfUnit } from '@cargo-ride/contract';
import { indexPoints } from '../../region/gazetteer/point-index';
import type { Gazetteer, Street } from '../../region/region';
import { type House, houseAt } from '../catalogue/houses';
import { onStreetM } from '../catalogue/locator';

export type Address = Point & Pick<Place, 'street' | 'houseNumber'>;

interface Building extends House {
  street: Street;
  country: Country;
  entrances: PlacedEntrance[];
}

/** The houses whose entrances are known. */
export interface Buildings {
  /** The house with the nearest door or own point, given at that point. */
  near(point: Point, withinM: number): Building | undefined;
  entrancesOf(address: Address): PlacedEntrance[];
  /** Moves a house with a staircase or flat onto its door, where the map shows which that is. */
  atOwnDoor<T extends Place>(place: T): T;
}

const buildingsIn = ({ houses, streets, country }: Gazetteer): Building[] =>
  Object.entries(houses.entrances).map(([row, entrances = []]) => ({
    ...houseAt(houses, Number(row)),
    street: streets[houses.street[Number(row)]!]!,
    country,
    entrances,
  }));

const keyOf = ({ lat, lng }: Point, street?: string, number?: string): string =>
  `${lat},${lng},${street},${number}`;

export function indexBuildings(gazetteers: Gazetteer[]): Buildings {
  const buildings = gazetteers.flatMap(buildingsIn);
  const byAddress = new Map(
    buildings.map(house => [
      keyOf(house, house.street.name, house.number),
      house.entrances,
    ]),
  );
  const nearest = indexPoints(
    buildings.flatMap(house => [
      house,
      ...house.entrances.map(({ lat, lng }) => ({ ...house, lat, lng })),
    ]),
  );

  return {
    near: (point, withinM) => nearest(point, 1, withinM)[0],
    entrancesOf: address =>
      nearest(address, Infinity, onStreetM).find(
        ({ street, number }) =>
          number === address.houseNumber &&
          [street.name, street.altName].includes(address.street),
      )?.entrances ?? [],
    atOwnDoor(place) {
      const { precision, street, houseNumber, unit } = place;
      if (precision !== 'house' || !unit) return place;
      // Found by the house's own point, so a pin that someone placed stays where they put it.
      const entrances = byAddress.get(keyOf(place, street, houseNumber)) ?? [];
      const door = entranceOfUnit(entrances, unit);
      if (!door) return place;
      const { lat, lng, ...entrance } = door;
      return { ...place, lat, lng, entrance };
    },
  };
}
