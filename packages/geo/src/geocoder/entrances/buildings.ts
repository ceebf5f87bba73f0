import type {
  Country,
  Place,
  PlacedEntrance,
  Point,
} from '@cargo-ride/contract';
import { entranceOfUnit } from '@cargo-ride/contract';
import { pick } from 'es-toolkit';
import { indexPoints } from '../../region/gazetteer/point-index';
import type { Gazetteer, Street } from '../../region/region';
import { type House, houseAt } from '../catalogue/houses';
import { onStreetM } from '../catalogue/locator';

export type Address = Point & Pick<Place, 'street' | 'houseNumber'>;

/** A house at one of its points: its own, or a door's. */
interface Foothold extends House {
  street: Street;
  country: Country;
  entrances: PlacedEntrance[];
}

/** The houses whose entrances are known. */
export interface Buildings {
  /** The house with the nearest door or own point, given at that point. */
  near(point: Point, withinM: number): Foothold | undefined;
  entrancesOf(address: Address): PlacedEntrance[];
  /** Moves a house with a staircase or flat onto its door, where the map shows which that is. */
  atOwnDoor<T extends Place>(place: T): T;
}

const footholdsIn = ({ houses, streets, country }: Gazetteer): Foothold[] =>
  Object.entries(houses.entrances).flatMap(([key, entrances = []]) => {
    const row = Number(key);
    const house = {
      ...houseAt(houses, row),
      street: streets[houses.street[row]!]!,
      country,
      entrances,
    };
    return [
      house,
      ...entrances.map(({ lat, lng }) => ({ ...house, lat, lng })),
    ];
  });

export function indexBuildings(gazetteers: Gazetteer[]): Buildings {
  const nearest = indexPoints(gazetteers.flatMap(footholdsIn));

  const entrancesWithin = (
    withinM: number,
    address: Address,
  ): PlacedEntrance[] =>
    nearest(address, Infinity, withinM).find(
      ({ street, number }) =>
        number === address.houseNumber &&
        [street.name, street.altName].includes(address.street),
    )?.entrances ?? [];

  return {
    near: (point, withinM) => nearest(point, 1, withinM)[0],
    entrancesOf: address => entrancesWithin(onStreetM, address),
    atOwnDoor(place) {
      if (place.precision !== 'house' || !place.unit) return place;
      // A pin that someone placed stays where they put it.
      const door = entranceOfUnit(entrancesWithin(0.1, place), place.unit);
      return door
        ? {
            ...place,
            ...pick(door, ['lat', 'lng']),
            entrance: pick(door, ['kind', 'ref', 'flats']),
          }
        : place;
    },
  };
}
