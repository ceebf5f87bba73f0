import type { Place, Point } from '@cargo-ride/contract';
import { metresBetween } from '@cargo-ride/contract';
import { compact } from 'es-toolkit';
import type { Catalogue } from './catalogue/catalogue';
import type { PlaceEntry } from './catalogue/entries';
import { atHouseM, onStreetM } from './catalogue/locator';
import { nearestTo } from './nearness';

const inSettlementM = 3000;
const atDoorM = 25;

function settlementAt(
  { settlements }: Catalogue,
  point: Point,
): PlaceEntry | undefined {
  const nearest = nearestTo(point, settlements);
  return nearest && metresBetween(point, nearest) <= inSettlementM
    ? nearest
    : undefined;
}

/** Names a point as closely as the map allows, and leaves it where it is. */
export function reverse(catalogue: Catalogue, { lat, lng }: Point): Place {
  const point = { lat, lng };
  const municipality = catalogue.municipalityAt(point);
  // A long building's door may be nearer to its neighbour's point than to its own.
  const house = nearestTo(
    point,
    compact([
      catalogue.houseNear(point, onStreetM),
      catalogue.buildings.near(point, atDoorM),
    ]),
  );
  if (!house) {
    const settlement = settlementAt(catalogue, point);
    const town = municipality?.name ?? settlement?.town;
    return {
      ...point,
      label: `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
      precision: 'pin',
      town,
      district:
        settlement &&
        settlement.municipality === town &&
        settlement.name !== town
          ? settlement.name
          : undefined,
      country: (municipality ?? settlement)?.country,
    };
  }

  const { street, number, postcode, district, country } = house;
  const isOverBorder =
    municipality && municipality !== catalogue.municipalityAt(house);
  const surroundings = {
    ...point,
    street: street.name,
    country,
    ...(isOverBorder
      ? { town: municipality.name }
      : { town: street.town || undefined, postcode, district }),
  };
  return metresBetween(point, house) <= atHouseM
    ? {
        ...surroundings,
        label: `${street.name} ${number}`,
        precision: 'house',
        houseNumber: number,
      }
    : { ...surroundings, label: street.name, precision: 'pin' };
}
