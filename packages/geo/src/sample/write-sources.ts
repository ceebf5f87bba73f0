import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { feature, featureCollection } from '@turf/helpers';
import type { Feature } from 'geojson';
import Papa from 'papaparse';
import type { LngLat } from '../routing/lng-lat';
import { toOsmData } from './osm-data';
import { encodeOsmPbf } from './osm-pbf';
import { splitNames, type SamplePlan } from './plan';
import { finnishPlan } from './plans/finland';
import { lithuanianPlan } from './plans/lithuania';
import { drawMap, type SampleMap } from './sample-map';
import { toPolygon } from './terrain';

/** Writes the sample as two ordinary region folders, Finnish then Lithuanian, and returns their paths. */
export function writeSampleSources(dir: string): Promise<string[]> {
  return Promise.all(
    [finnishPlan, lithuanianPlan].map(plan => writeSource(dir, plan)),
  );
}

async function writeSource(dir: string, plan: SamplePlan): Promise<string> {
  const map = drawMap(plan);
  const files = {
    'roads.osm.pbf': encodeOsmPbf(toOsmData(map)),
    'addresses.csv': addressesCsv(map),
    'places.csv': placesCsv(map),
    'municipalities.geojson': geoJson(municipalities(map)),
    'water.geojson': geoJson(map.terrain.waters.map(water => feature(water))),
    'region.json': JSON.stringify({
      name: plan.name,
      country: plan.country,
      attribution: 'Sample map of invented towns',
      demoCities: [plan.demoCity],
    }),
  };
  const folder = join(dir, plan.name);
  await mkdir(folder, { recursive: true });
  for (const [name, content] of Object.entries(files)) {
    await writeFile(join(folder, name), content);
  }
  return folder;
}

const addressesCsv = ({ houses }: SampleMap): string =>
  Papa.unparse(
    houses.map(house => ({
      ...coordinateColumns(house.position),
      number: house.number,
      street: house.street,
      street_alt: house.streetAlt,
      city: house.town,
      district: house.district,
      postcode: house.postcode,
    })),
  );

const placesCsv = ({ plan, terrain }: SampleMap): string =>
  Papa.unparse(
    plan.areas.map(({ names, kind, at, post, population }) => ({
      ...coordinateColumns(terrain.locate(at)),
      ...nameColumns(names),
      kind,
      city: post?.town,
      population,
    })),
  );

const municipalities = ({ plan, terrain }: SampleMap): Feature[] =>
  Object.entries(plan.municipalities).map(([names, border]) =>
    feature(toPolygon([terrain.trace(border)]), nameColumns(names)),
  );

const geoJson = (features: Feature[]): string =>
  JSON.stringify(featureCollection(features));

const coordinateColumns = ([lng, lat]: LngLat) => ({
  lon: lng.toFixed(6),
  lat: lat.toFixed(6),
});

function nameColumns(names: string) {
  const { name, altName } = splitNames(names);
  return { name, name_alt: altName };
}
