import path from 'node:path';
import { countrySchema } from '@cargo-ride/contract';
import { omitBy } from 'es-toolkit';
import { z } from 'zod';
import { RegionError } from '../region-error';
import type { Reading } from './reading';
import { readJson } from './text-file';
import { tidyText } from './values';

const text = z.string().overwrite(tidyText);

const isBlank = (value: unknown): boolean => value === null || value === '';

const settingsSchema = z.object({
  name: text.max(100).regex(/[\p{L}\p{N}]/u, 'Expected a letter or a digit'),
  country: text.toUpperCase().pipe(countrySchema).optional(),
  attribution: text.default('© OpenStreetMap contributors'),
  demoCities: z.array(text).default([]),
});
export type RegionSettings = z.infer<typeof settingsSchema>;

/** What `region.json` says, if there is one, with defaults for what it leaves out. */
export async function readSettings(
  source: string,
  file?: string,
): Promise<RegionSettings> {
  const name = path.basename(source).replace(/(\.osm)?\.pbf$/i, '');
  const parsed = z
    .looseObject({})
    .transform(given => ({ name, ...omitBy(given, isBlank) }))
    .pipe(settingsSchema)
    .safeParse(file ? await readJson(file) : {});
  if (!parsed.success) {
    throw new RegionError(
      `${file ?? source} cannot be used:\n${z.prettifyError(parsed.error)}`,
    );
  }
  return parsed.data;
}

export async function noteUnusedSettings(reading: Reading): Promise<void> {
  const given = Object.keys((await readJson(reading.file)) as object);
  const unused = given.filter(key => !(key in settingsSchema.shape));
  if (unused.length > 0)
    reading.note(`settings not used: ${unused.join(', ')}.`);
}
