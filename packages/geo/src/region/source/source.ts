import { statSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { RegionError } from '../region-error';
import { readSettings, type RegionSettings } from './settings';

const filePatterns = {
  settings: /^region\.json$/i,
  municipalities: /^municipalities\.geojson$/i,
  water: /^water\.geojson$/i,
  places: /^places\.csv(\.gz)?$/i,
  addresses: /^addresses.*\.csv(\.gz)?$/i,
  ryhti: /^open_address.*\.csv(\.gz)?$/i,
  osm: /^[^.].*\.pbf$/i,
};
export type FileKind = keyof typeof filePatterns;
const fileKinds = Object.keys(filePatterns) as FileKind[];

/** An operator's files for one region. */
export interface Source {
  path: string;
  settings: RegionSettings;
  /** In reading order: where two files name one thing, the earlier wins. */
  files: { kind: FileKind; path: string; bytes: number }[];
  osmFile: string;
  /** Whatever else the folder holds. */
  ignoredFiles: string[];
}

const isOfKind = (file: string, kind: FileKind): boolean =>
  filePatterns[kind].test(path.basename(file));

async function listPaths(source: string): Promise<string[]> {
  const stats = statSync(source, { throwIfNoEntry: false });
  if (!stats) throw new RegionError(`${source} does not exist.`);
  if (!stats.isDirectory()) return [source];
  return (await readdir(source)).sort().map(name => path.join(source, name));
}

function onlyOsmFile(source: string, paths: string[]): string {
  const [first, ...others] = paths.filter(file => isOfKind(file, 'osm'));
  if (!first) {
    throw new RegionError(
      `${source} is neither an .osm.pbf file nor a folder that holds one. A region takes its roads from it.`,
    );
  }
  if (others.length > 0) {
    throw new RegionError(
      `${source} holds ${others.length + 1} .osm.pbf files. Keep one, or join them with "osmium merge".`,
    );
  }
  return first;
}

export async function findSource(source: string): Promise<Source> {
  const paths = await listPaths(source);
  const settingsFile = paths.find(file => isOfKind(file, 'settings'));
  return {
    path: path.resolve(source),
    osmFile: onlyOsmFile(source, paths),
    settings: await readSettings(path.resolve(source), settingsFile),
    files: fileKinds.flatMap(kind =>
      paths
        .filter(file => isOfKind(file, kind))
        .map(file => ({ kind, path: file, bytes: statSync(file).size })),
    ),
    ignoredFiles: paths
      .map(file => path.basename(file))
      .filter(name => !name.startsWith('.'))
      .filter(name => !fileKinds.some(kind => isOfKind(name, kind))),
  };
}
