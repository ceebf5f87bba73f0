import type { AddressMention } from '../findings';
import type { NamedPlace } from '../region';
import type { House } from './houses';
import { indexPoints } from './point-index';
import { unifySpellings } from './spellings';

const districtReachM = 2000;
const candidates = 3;

/** A house's district is its own, else the nearest one of its town. */
export function districtFinder(
  addresses: AddressMention[],
  places: NamedPlace[],
): (house: House) => string | undefined {
  const spellings = unifySpellings(addresses.map(({ district }) => district));
  const nearestDistricts = indexPoints(
    places.filter(({ kind }) => kind === 'district'),
  );
  return house =>
    spellings.get(house.district) ??
    nearestDistricts(house, candidates, districtReachM).find(
      ({ town }) => town === house.settlement.town,
    )?.name;
}
