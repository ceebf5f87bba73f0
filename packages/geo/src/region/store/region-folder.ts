import { existsSync } from 'node:fs';
import {
  mkdir,
  readdir,
  readFile,
  rename,
  rm,
  writeFile,
} from 'node:fs/promises';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';
import type { Country } from '@cargo-ride/contract';
import type { Region, RegionData } from '../region';
import { RegionError } from '../region-error';
import type { BuildReport } from '../report';

/** Raise it when `RegionData` or the graph changes shape, and upgrade older builds in `load`. */
export const formatVersion = 1;

/** Describes a region's current build. Replacing it is what replaces the region. */
export interface Manifest {
  format: number;
  /** The subfolder that holds the build. */
  build: string;
  builtAt: string;
  name: string;
  country: Country;
  source: string;
  fingerprint: string;
  report: BuildReport;
}

export interface NewBuild extends Pick<
  Manifest,
  'source' | 'fingerprint' | 'report'
> {
  data: RegionData;
  writeGraph(graphDir: string): Promise<void>;
}

const manifestFile = 'manifest.json';
const dataFile = 'region.bin';
const graphFolder = 'graph';
const buildPrefix = 'build-';

const removeFolder = (dir: string): Promise<void> =>
  rm(dir, { recursive: true, force: true });

/** Where one region's builds are stored. */
export class RegionFolder {
  private constructor(readonly dir: string) {}

  static named(regionsDir: string, name: string): RegionFolder {
    const slug = name.toLowerCase().replace(/[^\p{L}\p{N}]+|^$/gu, '-');
    return new RegionFolder(path.resolve(regionsDir, slug));
  }

  /** Those that hold a finished build, by name. */
  static async allIn(regionsDir: string): Promise<RegionFolder[]> {
    const names = existsSync(regionsDir) ? await readdir(regionsDir) : [];
    return names
      .sort()
      .map(name => new RegionFolder(path.resolve(regionsDir, name)))
      .filter(folder => folder.isBuilt());
  }

  isBuilt(): boolean {
    return existsSync(path.join(this.dir, manifestFile));
  }

  readManifest(): Promise<Manifest> {
    return this.#read(
      manifestFile,
      bytes => JSON.parse(bytes.toString()) as Manifest,
    );
  }

  async load({ format, build, name }: Manifest): Promise<Region> {
    if (format !== formatVersion) {
      throw new RegionError(
        `Region "${name}" is stored in format ${format}, and this release reads format ${formatVersion}. Add the region again.`,
      );
    }
    const data = await this.#read<RegionData>(
      path.join(build, dataFile),
      deserialize,
    );
    return { ...data, graphDir: path.join(this.dir, build, graphFolder) };
  }

  /** Writes the build beside the current one, then switches to it in one step. */
  async publish({ data, writeGraph, ...origin }: NewBuild): Promise<Manifest> {
    const previous = await this.readManifest().catch(() => undefined);
    const manifest: Manifest = {
      format: formatVersion,
      build: buildPrefix + randomUUID(),
      builtAt: new Date().toISOString(),
      name: data.name,
      country: data.country,
      ...origin,
    };
    const inBuild = (name = ''): string =>
      path.join(this.dir, manifest.build, name);
    try {
      await mkdir(inBuild(), { recursive: true });
      await writeFile(inBuild(dataFile), serialize(data), { flush: true });
      await writeGraph(inBuild(graphFolder));
      await writeFile(
        inBuild(manifestFile),
        JSON.stringify(manifest, null, 2),
        { flush: true },
      );
      await rename(inBuild(manifestFile), path.join(this.dir, manifestFile));
    } catch (error) {
      await removeFolder(inBuild());
      throw error;
    }
    // A running server goes on reading the previous build's graph until it restarts.
    await this.#removeBuildsExcept([manifest.build, previous?.build]);
    return manifest;
  }

  async remove(): Promise<void> {
    await rm(path.join(this.dir, manifestFile));
    await this.#removeBuildsExcept([]);
  }

  async #removeBuildsExcept(kept: (string | undefined)[]): Promise<void> {
    for (const name of await readdir(this.dir)) {
      if (name.startsWith(buildPrefix) && !kept.includes(name)) {
        await removeFolder(path.join(this.dir, name));
      }
    }
  }

  async #read<T>(name: string, decode: (bytes: Buffer) => T): Promise<T> {
    const file = path.join(this.dir, name);
    try {
      return decode(await readFile(file));
    } catch (cause) {
      throw new RegionError(
        `${file} cannot be read (${(cause as Error).message}). Add the region again.`,
        { cause },
      );
    }
  }
}
