import { sumBy } from 'es-toolkit';
import KDBush from 'kdbush';
import type { RoadTable } from '../region/region';
import type { Drive } from './drive';
import { rulerAt, type LngLat } from './lng-lat';
import { rounding, sieveOf } from './vertex-sieve';

/** A drive in ordinary daytime traffic. */
export interface DaytimeDrive extends Drive {
  /** Spent turning, giving way and waiting at lights. */
  delayS: number;
}

// Fitted, with `daytimeSpeeds`, to typical weekday trips around Helsinki.
const waitAtLightsS = 15;
// The turns of a long trip are mostly ramps and forks, where nobody gives way,
// so the delay grows with the root of Valhalla's time. On a map without
// traffic lights, the turns stand for those too.
const turnWeight = { withLights: 21, withoutLights: 40 };

/** Lights this close together are those of one junction. */
const junctionM = 60;

/** Valhalla allows 2 s for traffic lights and has no setting for more, so they are counted here. */
export function indexTraffic({
  lights,
}: RoadTable): (drive: Drive) => DaytimeDrive {
  const index = new KDBush(lights.lat.length);
  lights.lat.forEach((lat, row) => index.add(lights.lng[row]!, lat));
  index.finish();
  const mayBeLit = sieveOf(lights, lights.lat.keys());
  const isLit = ([lng, lat]: LngLat): boolean =>
    index.range(lng - rounding, lat - rounding, lng + rounding, lat + rounding)
      .length > 0;

  function litJunctionsOn(line: LngLat[]): number {
    const ruler = rulerAt(line[0]!);
    return line
      .filter(vertex => mayBeLit(vertex) && isLit(vertex))
      .filter(
        (light, at, all) =>
          at === 0 || ruler.distance(all[at - 1]!, light) > junctionM,
      ).length;
  }

  const weight =
    turnWeight[lights.lat.length > 0 ? 'withLights' : 'withoutLights'];
  return drive => ({
    ...drive,
    delayS:
      Math.sqrt(drive.turnsS) * weight +
      litJunctionsOn(drive.line) * waitAtLightsS,
  });
}

/** For a vehicle that goes no faster than `topSpeedKmh`. */
export const secondsOf = (
  { stretches, delayS }: DaytimeDrive,
  topSpeedKmh: number,
): number =>
  delayS +
  sumBy(stretches, ({ metres, seconds }) =>
    Math.max(seconds, (metres * 3.6) / topSpeedKmh),
  );
