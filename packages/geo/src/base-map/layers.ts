import { feature, lineString, point } from '@turf/helpers';
import { inRange, range } from 'es-toolkit';
import { sortedLastIndex } from 'es-toolkit/compat';
import type { Feature } from 'geojson';
import {
  type Bounds,
  type HouseTable,
  lineBounds,
  lineCount,
  type LineTable,
  type NamedPlace,
  type Region,
  type RoadTable,
  type Street,
  type Waters,
} from '../region';
import { groupBy } from '../region/collections';
import { boundsOf } from '../region/tables/bounds';
import type { Shapes } from './shape-index';
import { maxTileZoom, type Tile, zoomToSpan } from './tile';
import { traceLine } from './trace-line';

interface Layer extends Shapes {
  name: string;
  draw(shapes: number[], tile: Tile): Iterable<Feature>;
}

const pointBounds = (lng: number, lat: number): Bounds => [lng, lat, lng, lat];

const smallestShorePixels = 3;

const shores = (table: LineTable): Shapes => ({
  count: lineCount(table),
  boundsOf: line => lineBounds(table, line),
  minZoomOf: (_, bounds) => zoomToSpan(smallestShorePixels, bounds),
});

const waterLayer = ({ rings, firstRing }: Waters): Layer => ({
  name: 'water',
  ...shores(rings),
  *draw(shownRings, tile) {
    const polygonOf = (ring: number) => sortedLastIndex(firstRing, ring);
    for (const own of groupBy(shownRings, polygonOf).values()) {
      const coordinates = own.map(ring => traceLine(rings, ring, tile));
      yield feature({ type: 'Polygon', coordinates });
    }
  },
});

const coastLayer = ({ coastlines }: Waters): Layer => ({
  name: 'coast',
  ...shores(coastlines),
  *draw(lines, tile) {
    for (const line of lines)
      yield lineString(traceLine(coastlines, line, tile));
  },
});

const minorRoad = { class: 'minor', minZoom: 12 };
const roadStyles: Partial<Record<string, typeof minorRoad>> = {
  motorway: { class: 'motorway', minZoom: 4 },
  trunk: { class: 'major', minZoom: 5 },
  primary: { class: 'major', minZoom: 6 },
  secondary: { class: 'major', minZoom: 8 },
  tertiary: { class: 'minor', minZoom: 10 },
  service: { class: 'service', minZoom: 14 },
  track: { class: 'service', minZoom: 14 },
};
const roadNameZoom = 13;

function roadLayer(roads: RoadTable): Layer {
  const styleOf = (road: number) =>
    roadStyles[roads.texts[roads.highway[road]!]!] ?? minorRoad;
  return {
    name: 'roads',
    count: lineCount(roads),
    boundsOf: road => lineBounds(roads, road),
    minZoomOf: (road, bounds) =>
      Math.max(styleOf(road).minZoom, zoomToSpan(0.25, bounds)),
    *draw(shownRoads, tile) {
      for (const road of shownRoads) {
        const name = tile.z >= roadNameZoom && roads.texts[roads.name[road]!];
        yield lineString(traceLine(roads, road, tile), {
          class: styleOf(road).class,
          ...(name && { name }),
        });
      }
    },
  };
}

/** Its shapes are streets, which are ten times fewer to index than houses. */
function houseLayer(
  streets: Street[],
  { lat, lng, number, texts }: HouseTable,
): Layer {
  const housed = streets.filter(({ houseCount }) => houseCount > 0);
  const rowsOf = (street: number): [first: number, end: number] => {
    const { firstHouse, houseCount } = housed[street]!;
    return [firstHouse, firstHouse + houseCount];
  };
  return {
    name: 'houses',
    count: housed.length,
    boundsOf: street => boundsOf({ lat, lng }, ...rowsOf(street)),
    minZoomOf: () => maxTileZoom,
    *draw(shownStreets, { bounds: [west, south, east, north] }) {
      const rows = shownStreets.flatMap(street => range(...rowsOf(street)));
      for (const row of rows) {
        const [x, y] = [lng[row]!, lat[row]!];
        if (inRange(x, west, east) && inRange(y, south, north))
          yield point([x, y], { number: texts[number[row]!] });
      }
    },
  };
}

const areaZooms = new Map([
  ['town', 8],
  ['village', 11],
  ['district', 11],
]);

function areaZoomOf({ kind, population = 0 }: NamedPlace): number {
  if (kind === 'town' && population >= 100_000) return 4;
  if (kind === 'town' && population >= 20_000) return 6;
  return areaZooms.get(kind) ?? maxTileZoom + 1;
}

const areaLayer = (places: NamedPlace[]): Layer => ({
  name: 'areas',
  count: places.length,
  boundsOf: place => pointBounds(places[place]!.lng, places[place]!.lat),
  minZoomOf: place => areaZoomOf(places[place]!),
  // Where labels collide, a map keeps the first.
  draw: areas =>
    areas
      .map(area => places[area]!)
      .sort((a, b) => (b.population ?? 0) - (a.population ?? 0))
      .map(({ lat, lng, name, kind }) => point([lng, lat], { name, kind })),
});

export type Drawable = Pick<
  Region,
  'waters' | 'roads' | 'streets' | 'houses' | 'places'
>;

export const layersOf = (region: Drawable): Layer[] => [
  waterLayer(region.waters),
  coastLayer(region.waters),
  roadLayer(region.roads),
  houseLayer(region.streets, region.houses),
  areaLayer(region.places),
];
