import type { MultiPolygon } from 'geojson';
import { z } from 'zod';
import { type Area, polygonsOf } from '../area';
import { RegionError } from '../region-error';
import type { Reading } from './reading';
import { readJson } from './text-file';
import { cleanText, faultOfPoint } from './values';

const ringSchema = z
  .array(
    z
      .array(z.number())
      .min(2)
      .transform(position => position.slice(0, 2)),
  )
  .min(3)
  .transform(ring =>
    String(ring[0]) === String(ring.at(-1)) ? ring : [...ring, ring[0]!],
  );
const ringsSchema = z.array(ringSchema).min(1);

const areaSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: ringsSchema }),
  z.object({
    type: z.literal('MultiPolygon'),
    coordinates: z.array(ringsSchema).min(1),
  }),
]);

const featureSchema = z.object({
  geometry: z.looseObject({}).nullable(),
  properties: z.record(z.string(), z.unknown()).nullish(),
});
type Feature = z.infer<typeof featureSchema>;

const featuresSchema = z.union([
  z
    .object({ features: z.array(featureSchema) })
    .transform(({ features }) => features),
  featureSchema.transform(feature => [feature]),
  areaSchema.transform((geometry): Feature[] => [{ geometry }]),
]);

function textProperty(
  { properties }: Feature,
  name: string,
): string | undefined {
  const [, value] =
    Object.entries(properties ?? {}).find(
      ([key]) => key.toLowerCase() === name,
    ) ?? [];
  return typeof value === 'string' ? cleanText(value) : undefined;
}

async function readFeatures(
  file: string,
  onBytesRead?: (bytes: number) => void,
): Promise<Feature[]> {
  const { data } = featuresSchema.safeParse(await readJson(file, onBytesRead));
  if (!data) {
    throw new RegionError(
      `${file} is not a GeoJSON FeatureCollection of polygons.`,
    );
  }
  return data;
}

/** A feature's area, or else what is wrong with it. */
function areaOrFault({ geometry }: Feature): Area | string {
  const area = areaSchema.safeParse(geometry).data;
  if (!area) return 'the geometry is not a polygon of number pairs';
  const faults = polygonsOf(area)
    .flat(2)
    .map(([lng, lat]) => faultOfPoint({ lat: lat!, lng: lng! }));
  // A sea may reach far abroad, so one good corner is enough.
  return faults.includes(undefined) ? area : faults[0]!;
}

async function readAreas(
  reading: Reading,
  take: (area: Area, feature: Feature) => string | undefined,
): Promise<void> {
  const features = await readFeatures(reading.file, reading.onBytesRead);
  features.forEach((feature, index) => {
    const area = areaOrFault(feature);
    const fault = typeof area === 'string' ? area : take(area, feature);
    reading.tally('feature', index + 1, fault);
  });
  reading.assertUsable();
}

/** All the polygons of a GeoJSON file as one border. A bad feature refuses the file. */
export async function readBorder(file: string): Promise<MultiPolygon> {
  const coordinates = (await readFeatures(file)).flatMap((feature, index) => {
    const area = areaOrFault(feature);
    if (typeof area !== 'string') return polygonsOf(area);
    throw new RegionError(`${file}, feature ${index + 1}: ${area}.`);
  });
  if (coordinates.length === 0)
    throw new RegionError(`${file} holds no polygon.`);
  return { type: 'MultiPolygon', coordinates };
}

export const readMunicipalities = (reading: Reading): Promise<void> =>
  readAreas(reading, (border, feature) => {
    const name = textProperty(feature, 'name');
    if (!name) return 'the "name" property is missing';
    const altName = textProperty(feature, 'name_alt');
    reading.findings.borders.push({
      name,
      altName,
      border,
      isSettlement: false,
    });
    return undefined;
  });

export const readWater = (reading: Reading): Promise<void> =>
  readAreas(reading, area => {
    reading.findings.waters.addArea(area);
    return undefined;
  });
