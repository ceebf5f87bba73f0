import polyline from '@mapbox/polyline';
import { ensureRegion } from '../../region';
import {
  folderWith,
  OsmSketch,
  sourceWith,
  type Spot,
} from '../../region/testing';
import type { OsmTags } from '../../sample';
import { createRouter } from '../create-router';
import type { Door, Router } from '../router';

export const smallVan = {
  heightM: 1.9,
  widthM: 1.85,
  lengthM: 4.5,
  weightT: 2.3,
  topSpeedKmh: 120,
};
const van = {
  heightM: 2.6,
  widthM: 2.05,
  lengthM: 5.9,
  weightT: 3.5,
  topSpeedKmh: 120,
};
export const truck = {
  heightM: 3.4,
  widthM: 2.3,
  lengthM: 7.5,
  weightT: 7.5,
  topSpeedKmh: 80,
};

/** Each class's route with its ends on the road, or else where the trip is refused. */
export async function tripOn(router: Router, pickup: Door, dropoff: Door) {
  const trip = await router.routeTrip(pickup, dropoff, [smallVan, van, truck]);
  if (!trip.reachable) return { refused: trip.stop ?? 'between' };
  const routes = trip.routes.map(route => {
    if (!route) return null;
    const line = polyline
      .decode(route.polyline)
      .map(([lat, lng]) => ({ lat, lng }));
    return { ...route, start: line[0]!, end: line.at(-1)! };
  });
  return { smallVan: routes[0], van: routes[1], truck: routes[2] };
}

const spotOf = (text: string) => text.split(',').map(Number) as Spot;

/** A region of ways and nodes written as `'x,y x,y': tags`, in metres east and north. */
export async function sketchedRegion(ways: Record<string, OsmTags>) {
  const sketch = new OsmSketch();
  for (const [line, tags] of Object.entries(ways)) {
    const spots = line.split(' ').map(spotOf);
    if (spots.length > 1) sketch.way(spots, tags);
    else sketch.node(spots[0]!, tags);
  }
  const { region } = await ensureRegion({
    source: await sourceWith({ 'roads.osm.pbf': sketch.encode() }),
    regionsDir: await folderWith(),
  });
  const router = await createRouter([region]);
  const door = (spot: string) => sketch.pointAt(spotOf(spot));
  return {
    region,
    router,
    door,
    trip: (from: string, to: string, street?: string) =>
      tripOn(router, door(from), { ...door(to), street }),
  };
}
