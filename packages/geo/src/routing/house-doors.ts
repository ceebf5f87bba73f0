import { compact } from 'es-toolkit';
import { groupBy } from '../region/collections';
import type { Gazetteer } from '../region/region';
import { lngLatOf, pointOf, rulerAt, type LngLat } from './lng-lat';
import type { Door } from './router';

const plotRadiusM = 25;

/**
 * Moves a pin that is beside a house of its street to that house, so that an
 * address has one price wherever on the plot a finger or a phone puts the pin.
 */
export function indexHouseDoors(regions: Gazetteer[]): (pin: Door) => Door {
  const namedStreets = regions.flatMap(({ streets, houses }) =>
    streets.flatMap(street =>
      compact([street.name, street.altName]).map(name => ({
        name,
        street,
        houses,
      })),
    ),
  );
  const streetsByName = groupBy(namedStreets, ({ name }) => name);

  return pin => {
    const at = lngLatOf(pin);
    const ruler = rulerAt(at);
    let nearest = { position: at, metres: plotRadiusM };
    for (const { street, houses } of streetsByName.get(pin.street ?? '') ??
      []) {
      const end = street.firstHouse + street.houseCount;
      for (let row = street.firstHouse; row < end; row++) {
        const position: LngLat = [houses.lng[row]!, houses.lat[row]!];
        const metres = ruler.distance(at, position);
        if (metres < nearest.metres) nearest = { position, metres };
      }
    }
    return { ...pin, ...pointOf(nearest.position) };
  };
}
