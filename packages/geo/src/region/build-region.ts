import { buildGraph } from '../routing/build-graph';
import {
  type CompiledRegion,
  compileRegion,
  stageStarts,
} from './compile-region';
import type { BuildProgress } from './report';
import type { RegionSettings } from './source/settings';
import type { Source } from './source/source';

/** Compiles a region while Valhalla, in a process of its own, builds the routing graph. */
export async function buildRegion(
  source: Source,
  settings: RegionSettings,
  graphDir: string,
  onProgress?: (progress: BuildProgress) => void,
): Promise<CompiledRegion> {
  const stop = new AbortController();
  const graph = buildGraph({
    osmFile: source.osmFile,
    graphDir,
    signal: stop.signal,
  });
  // Its failure is told second, since our own readers name a bad file's fault better.
  const graphEnded = Promise.allSettled([graph]);
  try {
    const compiled = await compileRegion(source, settings, onProgress);
    onProgress?.({
      step: 'Building the road graph',
      fraction: stageStarts.routing,
    });
    await graph;
    return compiled;
  } finally {
    stop.abort();
    await graphEnded;
  }
}
