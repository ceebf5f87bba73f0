import { buildGraph } from '../routing/build-graph';
import {
  type CompiledRegion,
  compileRegion,
  stageStarts,
} from './compile-region';
import type { Region } from './region';
import { RegionError } from './region-error';
import type { BuildProgress, BuildReport, ProgressTeller } from './report';
import { findSource, type Source } from './source/source';
import { digestOf } from './store/build-files';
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

/** Compiles a region while Valhalla, in a process of its own, builds the routing graph. */
async function buildRegion(
  source: Source,
  graphDir: string,
  tell: ProgressTeller,
): Promise<CompiledRegion> {
  const stop = new AbortController();
  const { osmFile } = source;
  const graph = buildGraph({ osmFile, graphDir, signal: stop.signal });
  // Its failure is told second, since our own readers name a bad file's fault better.
  const graphEnded = Promise.allSettled([graph]);
  try {
    const compiled = await compileRegion(source, tell);
    tell('Building the road graph', stageStarts.routing);
    await graph;
    return compiled;
  } finally {
    stop.abort();
    await graphEnded;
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
  const folder = RegionFolder.named(regionsDir, source.settings.name);
  // It follows the files' content, so that a copy or a fresh checkout is no change.
  const fingerprint = await digestOf(
    source.files.map(({ kind, bytes, path }) => [`${kind}:${bytes}:`, path]),
  );
  try {
    const stored = await folder.readManifest();
    if (stored.fingerprint === fingerprint) {
      const report = { ...stored.report, ignoredFiles: source.ignoredFiles };
      return { region: await folder.load(), report, built: false };
    }
  } catch (error) {
    // Missing, damaged or in another format: building it again mends each.
    if (!(error instanceof RegionError)) throw error;
  }

  const tell: ProgressTeller = (step, fraction) =>
    onProgress?.({ step, fraction });
  const { report } = await folder.publish(
    { source: source.path, fingerprint },
    graphDir => buildRegion(source, graphDir, tell),
  );
  tell('Done', 1);
  return { region: await folder.load(), report, built: true };
}
