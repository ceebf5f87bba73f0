import type { Point } from '@cargo-ride/contract';
import type { Region } from '../../region';
import { lngLatOf, pointOf, rulerAt } from '../lng-lat';

export { openBareValhalla } from './bare-valhalla';

/** The houses of a region's demo cities, or all of them if it names none. */
export const doorsOf = ({ houses, streets, demoCities }: Region) =>
  Array.from(houses.lat, (lat, row) => {
    const { name: street, town } = streets[houses.street[row]!]!;
    const address = `${street} ${houses.texts[houses.number[row]!]}`;
    return { lat, lng: houses.lng[row]!, street, address, town };
  }).filter(({ town }) => demoCities.length === 0 || demoCities.includes(town));

export function moved<Pin extends Point>(
  pin: Pin,
  metres: number,
  bearing: number,
): Pin {
  const at = lngLatOf(pin);
  return { ...pin, ...pointOf(rulerAt(at).destination(at, metres, bearing)) };
}
