import type { Place } from '@cargo-ride/contract';
import type { Geocoder } from '../geocoder';
import type { Buildings } from './buildings';

/** Doors are looked for last, so that they never sway which house a text means. */
export const withEntrances = (
  { atOwnDoor, entrancesOf }: Buildings,
  geocoder: Omit<Geocoder, 'entrances'>,
): Geocoder => ({
  ...geocoder,
  search(...query) {
    const result = geocoder.search(...query);
    return { ...result, places: result.places.map(atOwnDoor) };
  },
  parseMessage(...message) {
    const parsed = geocoder.parseMessage(...message);
    const moved = <T extends { place: Place }>(stop: T): T => ({
      ...stop,
      place: atOwnDoor(stop.place),
    });
    return {
      ...parsed,
      stops: parsed.stops.map(moved),
      others: parsed.others.map(moved),
    };
  },
  entrances: address =>
    entrancesOf(
      address.street && address.houseNumber
        ? address
        : geocoder.reverse(address),
    ),
});
