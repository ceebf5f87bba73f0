import { groupBy } from '../collections';
import type { AddressMention } from '../findings';
import type { NamedPlace } from '../region';
import type { House } from './houses';
import { indexPoints } from './point-index';
import { unifySpellings } from './spellings';

const districtReachM = 2000;

/** A house's district is its own, else the nearest one of its town. */
export function districtFinder(
  addresses: AddressMention[],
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
