import { existsSync } from 'node:fs';
import {
  mkdir,
  readdir,
  readFile,
  rename,
  rm,
  statfs,
  writeFile,
} from 'node:fs/promises';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import type { Country } from '@cargo-ride/contract';
import type { CompiledRegion } from '../compile-region';
import type { Region } from '../region';
import { RegionError } from '../region-error';
import type { BuildReport } from '../report';
import { digestOfFolder, measureFiles } from './build-files';
import { readRegionFiles, writeRegionFiles } from './region-files';

/** Raise it when a build's files change in shape or meaning. */
const formatVersion = 5;

/** Describes a region's current build. Replacing it is what replaces the region. */
export interface Manifest {
  format: number;
  /** The subfolder that holds the build. */
  build: string;
  builtAt: string;
  name: string;
  country: Country;
  source: string;
  /** Of the operator's files. */
  fingerprint: string;
  /** Of the build's own. */
  digest: string;
  report: BuildReport;
}

/** Writes the routing graph into the folder it is given, and returns the rest of the region. */
type Builder = (graphDir: string) => Promise<CompiledRegion>;

const manifestFile = 'manifest.json';
const graphFolder = 'graph';
const buildPrefix = 'build-';

const removeFolder = (dir: string): Promise<void> =>
  rm(dir, { recursive: true, force: true, maxRetries: 5 });

/** Valhalla only crashes on a full disk, so the disk itself is asked. */
async function isDiskFull(dir: string, error: unknown): Promise<boolean> {
  if (error instanceof RegionError) return false;
  const { code = '' } = error as NodeJS.ErrnoException;
  const { bavail, bsize } = await statfs(dir);
  return ['ENOSPC', 'EDQUOT'].includes(code) || bavail * bsize < 2 ** 20;
}

/** Where one region's builds are stored. */
export class RegionFolder {
  private constructor(private readonly dir: string) {}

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

  async readManifest(): Promise<Manifest> {
    const file = path.join(this.dir, manifestFile);
    try {
      return JSON.parse(await readFile(file, 'utf8')) as Manifest;
    } catch (cause) {
      throw new RegionError(
        `${file} cannot be read (${(cause as Error).message}). Add the region again.`,
        { cause },
      );
    }
  }

  /** Says why a build cannot be loaded, if it cannot. */
  async faultOf(manifest: Manifest): Promise<string | undefined> {
    const { name, source, format, build, digest } = manifest;
    const withCure = (fault: string): string =>
      `Region "${name}" ${fault}. Add the region again: cargo-ride region add "${source}"`;
    if (format !== formatVersion)
      return withCure('was built by another release');
    try {
      const found = await digestOfFolder(path.join(this.dir, build));
      if (found === digest) return undefined;
      return withCure(`has missing or damaged files in ${this.dir}`);
    } catch (error) {
      return withCure(`cannot be read (${(error as Error).message})`);
    }
  }

  async load(): Promise<Region> {
    const manifest = await this.readManifest();
    const fault = await this.faultOf(manifest);
    if (fault) throw new RegionError(fault);
    const buildDir = path.join(this.dir, manifest.build);
    const graphDir = path.join(buildDir, graphFolder);
    const graphFiles = await measureFiles(graphDir);
    return { ...(await readRegionFiles(buildDir)), graphDir, graphFiles };
  }

  /** Writes a build beside the current one, then switches to it in one step. */
  async publish(
    origin: Pick<Manifest, 'source' | 'fingerprint'>,
    builder: Builder,
  ): Promise<Manifest> {
    const previous = await this.readManifest().catch(() => undefined);
    const build = buildPrefix + randomUUID();
    const buildDir = path.join(this.dir, build);
    const draft = path.join(buildDir, manifestFile);
    let manifest: Manifest;
    try {
      await mkdir(buildDir, { recursive: true });
      const { data, report } = await builder(path.join(buildDir, graphFolder));
      await writeRegionFiles(buildDir, data);
      manifest = {
        format: formatVersion,
        build,
        builtAt: new Date().toISOString(),
        name: data.name,
        country: data.country,
        ...origin,
        digest: await digestOfFolder(buildDir),
        report,
      };
      await writeFile(draft, JSON.stringify(manifest, null, 2), {
        flush: true,
      });
      await rename(draft, path.join(this.dir, manifestFile));
    } catch (error) {
      const wasFull = await isDiskFull(this.dir, error);
      await removeFolder(buildDir);
      if (!wasFull) throw error;
      throw new RegionError(
        `The disk that holds ${this.dir} is full. Free some space, or set DATA_DIR to another disk.`,
        { cause: error },
      );
    }
    // A running server goes on reading the previous build's graph until it restarts.
    const kept = [build, previous?.build];
    for (const name of await readdir(this.dir)) {
      if (name.startsWith(buildPrefix) && !kept.includes(name))
        await removeFolder(path.join(this.dir, name));
    }
    return manifest;
  }

  async remove(): Promise<void> {
    // The manifest first, so that an interrupted removal leaves no half of a region.
    await rm(path.join(this.dir, manifestFile));
    await removeFolder(this.dir);
  }
}
