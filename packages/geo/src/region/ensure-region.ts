import { buildRegion } from './build-region';
import type { Region } from './region';
import { RegionError } from './region-error';
import type { BuildProgress, BuildReport } from './report';
import { readSettings } from './source/settings';
import { findSource, fingerprintOf, type Source } from './source/source';
import { RegionFolder } from './store/region-folder';

interface RegionRequest {
  /** An `.osm.pbf` file, or a folder that holds one. */
  source: string;
  regionsDir: string;
  /** Called only if the region has to be built. */
  onProgress?: (progress: BuildProgress) => void;
}

interface EnsuredRegion {
  region: Region;
  report: BuildReport;
  /** False if the stored build was up to date. */
  built: boolean;
}

async function loadIfCurrent(
  folder: RegionFolder,
  fingerprint: string,
  { ignoredFiles }: Source,
): Promise<EnsuredRegion | undefined> {
  try {
    const manifest = await folder.readManifest();
    if (manifest.fingerprint !== fingerprint) return undefined;
    return {
      region: await folder.load(manifest),
      report: { ...manifest.report, ignoredFiles },
      built: false,
    };
  } catch (error) {
    // Missing, damaged or in another format: building it again mends each.
    if (error instanceof RegionError) return undefined;
    throw error;
  }
}

/**
 * Loads a region, building it first if its files changed. A failed build changes nothing.
 * A build clears away unfinished ones, so the caller must run one at a time in a folder.
 */
export async function ensureRegion(
  request: RegionRequest,
): Promise<EnsuredRegion> {
  const { regionsDir, onProgress } = request;
  const source = await findSource(request.source);
  const settings = await readSettings(source);
  const fingerprint = await fingerprintOf(source);
  const folder = RegionFolder.named(regionsDir, settings.name);
  const current = await loadIfCurrent(folder, fingerprint, source);
  if (current) return current;

  const manifest = await folder.publish(
    { source: source.path, fingerprint },
    graphDir => buildRegion(source, settings, graphDir, onProgress),
  );
  onProgress?.({ step: 'Done', fraction: 1 });
  return {
    region: await folder.load(manifest),
    report: manifest.report,
    built: true,
  };
}
