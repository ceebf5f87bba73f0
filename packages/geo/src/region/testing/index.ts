import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { range } from 'es-toolkit';
import { onTestFinished } from 'vitest';
import { compileRegion } from '../compile-region';
import type { Gazetteer, Waters } from '../region';
import { findSource } from '../source/source';
import { lineAt } from '../tables/line-table';
import { OsmSketch } from './osm-sketch';

export * from './osm-sketch';

type Files = Record<string, string | Buffer>;

export async function folderWith(files: Files = {}) {
  const dir = await mkdtemp(path.join(tmpdir(), 'cargo-ride-region-'));
  onTestFinished(() => rm(dir, { recursive: true, maxRetries: 5 }));
  for (const [name, content] of Object.entries(files)) {
    await writeFile(path.join(dir, name), content);
  }
  return dir;
}

/** A region folder that lasts for the current test, with one road unless it is given others. */
export const sourceWith = (files?: Files) =>
  folderWith({
    'roads.osm.pbf': new OsmSketch().encode(),
    'region.json': '{"name": "Test"}',
    ...files,
  });

export const housesOf = ({ houses, streets }: Gazetteer) =>
  Array.from(houses.street, (street, row) => ({
    address: `${streets[street]!.name} ${houses.texts[houses.number[row]!]}, ${streets[street]!.town}`,
    postcode: houses.texts[houses.postcode[row]!],
    district: houses.texts[houses.district[row]!],
    lat: houses.lat[row]!,
    lng: houses.lng[row]!,
  }));

export const polygonAt = ({ rings, firstRing }: Waters, polygon: number) =>
  range(firstRing[polygon]!, firstRing[polygon + 1]!).map(ring =>
    lineAt(rings, ring),
  );

/** All of a region but its routing graph. */
export async function compile(files: Files | OsmSketch) {
  const source = await findSource(
    await sourceWith(
      files instanceof OsmSketch ? { 'roads.osm.pbf': files.encode() } : files,
    ),
  );
  const { data, report } = await compileRegion(source);
  return {
    ...data,
    report,
    addresses: housesOf(data).map(({ address }) => address),
  };
}
