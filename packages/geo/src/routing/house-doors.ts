import { compact, escapeRegExp, minBy, range } from 'es-toolkit';
import { groupBy } from '../region/collections';
import type { Gazetteer, HouseTable, Street } from '../region/region';
import { lngLatOf, pointOf, rulerAt, type LngLat } from './lng-lat';
import type { Door } from './router';

const plotRadiusM = 25;

interface NamedStreet {
  name: string;
  street: Street;
  houses: HouseTable;
}

interface Plot {
  position: LngLat;
  number: string;
  /** From the pin to the house's point or to its nearest entrance. */
  metres: number;
}

/** What an address may name as its street, which can itself hold a number: "Kovo 11-osios g. 5". */
const streetsNamedBy = (address: string): string[] =>
  [...address.matchAll(/\s\d|,|$/g)].map(({ index }) =>
    address.slice(0, index),
  );

function plotsAround(pin: Door, { street, houses }: NamedStreet): Plot[] {
  const at = lngLatOf(pin);
  const ruler = rulerAt(at);
  return range(
    street.firstHouse,
    street.firstHouse + street.houseCount,
  ).flatMap(row => {
    const position: LngLat = [houses.lng[row]!, houses.lat[row]!];
    let metres = ruler.distance(at, position);
    for (const door of houses.entrances[row] ?? [])
      metres = Math.min(metres, ruler.distance(at, lngLatOf(door)));
    return metres < plotRadiusM
      ? { position, metres, number: houses.texts[houses.number[row]!]! }
      : [];
  });
}

/** Its number follows a word, as a flat's may not: "Tie 12 B 7" is neither 7 nor 12b. */
const isNumbered = (address: string, { number }: Plot): boolean =>
  new RegExp(
    `\\p{L}[\\p{L}.] ${escapeRegExp(number)}(?![\\p{L}\\d])`,
    'iu',
  ).test(address);

/**
 * Moves a pin that is beside a house of its street, or beside one of that house's
 * entrances, to the house. So an address has one price, whichever door is chosen
 * and wherever on the plot a finger or a phone puts the pin.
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
    const { address = '' } = pin;
    const names = pin.street ? [pin.street] : streetsNamedBy(address);
    const street = names.findLast(name => streetsByName.has(name)) ?? names[0];
    const plots = (streetsByName.get(street ?? '') ?? []).flatMap(named =>
      plotsAround(pin, named),
    );
    const named = plots.filter(plot => isNumbered(address, plot));
    const plot = minBy(
      named.length > 0 ? named : plots,
      ({ metres }) => metres,
    );
    return {
      ...pin,
      street: street || undefined,
      ...(plot && pointOf(plot.position)),
    };
  };
}
