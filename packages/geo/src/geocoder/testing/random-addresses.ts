import type { Place, Point } from '@cargo-ride/contract';
import { metresBetween } from '@cargo-ride/contract';
import type { Gazetteer, Street } from '../../region/region';
import { randomLcg } from 'd3-random';
import { deburr, groupBy, maxBy, meanBy, range, sumBy } from 'es-toolkit';

export interface Address {
  street: string;
  number: string;
  town: string;
  municipality?: string;
  /** Rather than in a village. */
  isInTown: boolean;
  point: Point;
  /** The centre of its town. */
  near: Point;
}

/** Set SEED to measure on addresses that nothing was tuned to. */
const random = randomLcg(Number(process.env.SEED ?? 1));
export const randomIndex = (length: number): number =>
  Math.floor(random() * length);
export const pick = <T>(items: ArrayLike<T>): T =>
  items[randomIndex(items.length)]!;

/** A town's mark on the map, or else the middle of its streets. Villages of one name are told apart. */
function townCentres({ places, streets }: Gazetteer) {
  const idOf = ({ town, municipality }: Street) => `${town}/${municipality}`;
  const streetsOf = groupBy(streets, idOf);
  const towns = places.filter(({ kind }) => kind === 'town');
  return (street: Street) => {
    const own = streetsOf[idOf(street)]!;
    const mean = {
      lat: meanBy(own, ({ centre }) => centre.lat),
      lng: meanBy(own, ({ centre }) => centre.lng),
    };
    const marked = maxBy(
      towns.filter(
        town => town.name === street.town && metresBetween(town, mean) < 20_000,
      ),
      ({ population = 0 }) => population,
    );
    const { lat, lng } = marked ?? mean;
    return { near: { lat, lng }, isInTown: marked !== undefined };
  };
}

/** Every house of every region is as likely as any other. */
export function randomAddresses(
  regions: Gazetteer[],
  count: number,
): Address[] {
  const total = sumBy(regions, ({ houses }) => houses.lat.length);
  return regions.flatMap(region => {
    const { houses, streets } = region;
    const centreOf = townCentres(region);
    return range(Math.round((count * houses.lat.length) / total)).map(() => {
      const row = randomIndex(houses.lat.length);
      const street = streets[houses.street[row]!]!;
      return {
        street: street.name,
        number: houses.texts[houses.number[row]!]!,
        town: street.town,
        municipality: street.municipality,
        point: { lat: houses.lat[row]!, lng: houses.lng[row]! },
        ...centreOf(street),
      };
    });
  });
}

/** Drops, adds, changes or swaps one letter, the first included, and leaves out the accents. */
export function withTypo(name: string): string {
  const plain = deburr(name).toLowerCase();
  const { index } = pick([...plain.matchAll(/[a-z]/g)]);
  const [before, letter, after] = [
    plain.slice(0, index),
    plain.charAt(index),
    plain.slice(index + 1),
  ];
  const stray = pick('abcdefghijklmnopqrstuvwxyz');
  const typed =
    before +
    pick([
      after,
      stray + letter + after,
      stray + after,
      after.charAt(0) + letter + after.slice(1),
    ]);
  return typed === plain ? withTypo(name) : typed;
}

export const isOnStreet = (place: Place, { street, town }: Address) =>
  place.precision !== 'place' && place.street === street && place.town === town;

export const isHouse = (place: Place, address: Address) =>
  isOnStreet(place, address) &&
  place.precision === 'house' &&
  place.houseNumber === address.number;
