import path from 'node:path';
import { sumBy } from 'es-toolkit';
import type { Findings } from './findings';
import { readExtract } from './osm/read-extract';
import type { ProgressTeller } from './report';
import { readAddressCsv, readPlaceCsv } from './source/csv-readers';
import { readMunicipalities, readWater } from './source/geojson-readers';
import { Reading } from './source/reading';
import { readRyhti } from './source/ryhti-reader';
import { noteUnusedSettings } from './source/settings';
import type { FileKind, Source } from './source/source';

const readers: Record<FileKind, (reading: Reading) => Promise<void>> = {
  settings: noteUnusedSettings,
  municipalities: readMunicipalities,
  water: readWater,
  places: readPlaceCsv,
  addresses: readAddressCsv,
  ryhti: readRyhti,
  osm: readExtract,
};

/** Reads every file into the findings. Progress runs from 0 to 1 over their bytes. */
export async function readSource(
  { files }: Source,
  findings: Findings,
  tell: ProgressTeller,
): Promise<Reading[]> {
  const readings: Reading[] = [];
  const totalBytes = sumBy(files, ({ bytes }) => bytes);
  let bytesRead = 0;

  for (const file of files) {
    const step = `Reading ${path.basename(file.path)}`;
    const reading = new Reading(file.path, findings, bytes => {
      bytesRead += bytes;
      tell(step, bytesRead / totalBytes);
    });
    await readers[file.kind](reading);
    readings.push(reading);
  }
  return readings;
}
