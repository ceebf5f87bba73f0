import { compact, range, sortBy, uniq } from 'es-toolkit';
import { groupBy } from '../region/collections';
import { nameKey } from '../region/gazetteer/spellings';
import type { Gazetteer, HouseTable, Street } from '../region/region';
import { lngLatOf, pointOf, rulerAt, type LngLat } from './lng-lat';
import type { Door } from './router';

const plotRadiusM = 25;
const mostWordsInName = 8;

interface NamedStreet {
  name: string;
  street: Street;
  houses: HouseTable;
}

interface Plot {
  position: LngLat;
  street: string;
  number: string;
  /** From the pin to the house's point or to its nearest entrance. */
  metres: number;
}

/** Each run of words that may be the street, which can follow a firm and hold a number or a comma: "Kovo 11-osios g.". */
function phrasesIn(address: string): string[] {
  const words = address.match(/[^\s,]+,?/g) ?? [];
  return words.flatMap((_, first) =>
    range(1, mostWordsInName + 1).map(count =>
      words
        .slice(first, first + count)
        .join(' ')
        .replace(/,$/, ''),
    ),
  );
}

function plotsAround(pin: Door, { name, street, houses }: NamedStreet): Plot[] {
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
      ? {
          position,
          metres,
          street: name,
          number: houses.texts[houses.number[row]!]!,
        }
      : [];
  });
}

/** Its number follows a word, as a flat's may not: "Tie 12 B 7" is neither 7 nor 12b. */
const isNumbered = (address: string, { number }: Plot): boolean =>
  [...address.matchAll(/\p{L}[\p{L}.] /gu)].some(word => {
    const rest = address.slice(word.index + word[0].length).toLowerCase();
    return (
      rest.startsWith(number.toLowerCase()) &&
      !/^[\p{L}\d]/u.test(rest.slice(number.length))
    );
  });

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
  const streetsByName = groupBy(namedStreets, ({ name }) => nameKey(name));

  return pin => {
    const { address = '' } = pin;
    const names = pin.street ? [pin.street] : phrasesIn(address);
    const plots = uniq(names.map(nameKey))
      .flatMap(key => streetsByName.get(key) ?? [])
      .flatMap(named => plotsAround(pin, named));
    // The longest fit, since "27-29" also starts with 27, and "Iso Tie" ends with "Tie".
    const [plot] = sortBy(plots, [
      one => (isNumbered(address, one) ? -one.number.length : 0),
      one => -one.street.length,
      'metres',
    ]);
    const street =
      pin.street ||
      plot?.street ||
      address.split(/\s\d|,/)[0]!.trim() ||
      undefined;
    return { ...pin, street, ...(plot && pointOf(plot.position)) };
  };
}
