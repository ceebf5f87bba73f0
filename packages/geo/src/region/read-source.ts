import path from 'node:path';
import { sumBy } from 'es-toolkit';
import { Findings } from './findings';
import { readExtract } from './osm/read-extract';
import { type BuildProgress, SkipLog, type Skipped } from './report';
import { readAddressCsv, readPlaceCsv } from './source/csv-readers';
import { readMunicipalities, readWater } from './source/geojson-readers';
import type { Reading } from './source/reading';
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

/** Reads every data file. Progress runs from 0 to 1 over their bytes. */
export async function readSource(
  { files }: Source,
  onProgress: (progress: BuildProgress) => void,
): Promise<{ findings: Findings; skipped: Skipped[]; notes: string[] }> {
  const findings = new Findings();
  const skipped: Skipped[] = [];
  const notes: string[] = [];
  const totalBytes = sumBy(files, ({ bytes }) => bytes);
  let bytesRead = 0;

  for (const file of files) {
    const name = path.basename(file.path);
    const log = new SkipLog(name);
    await readers[file.kind]({
      file: file.path,
      findings,
      skipped: log,
      note: remark => notes.push(`${name}: ${remark}`),
      onBytesRead(bytes) {
        bytesRead += bytes;
        onProgress({
          step: `Reading ${name}`,
          fraction: bytesRead / totalBytes,
        });
      },
    });
    skipped.push(...log.list());
  }
  return { findings, skipped, notes };
}
