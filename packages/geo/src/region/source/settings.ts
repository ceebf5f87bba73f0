import { countrySchema } from '@cargo-ride/contract';
import { omitBy } from 'es-toolkit';
import { z } from 'zod';
import { RegionError } from '../region-error';
import type { Reading } from './reading';
import type { Source } from './source';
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

/** What `region.json` says, with defaults for what it leaves out. */
export async function readSettings(source: Source): Promise<RegionSettings> {
  const file = source.files.find(({ kind }) => kind === 'settings')?.path;
  const parsed = z
    .looseObject({})
    .transform(given => ({ name: source.name, ...omitBy(given, isBlank) }))
    .pipe(settingsSchema)
    .safeParse(file ? await readJson(file) : {});
  if (!parsed.success) {
    throw new RegionError(
      `${file ?? source.path} cannot be used:\n${z.prettifyError(parsed.error)}`,
    );
  }
  return parsed.data;
}

export async function noteUnusedSettings({
  file,
  note,
}: Reading): Promise<void> {
  const given = Object.keys((await readJson(file)) as object);
  const unused = given.filter(key => !(key in settingsSchema.shape));
  if (unused.length > 0) note(`settings not used: ${unused.join(', ')}.`);
}
