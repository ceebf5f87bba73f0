export { type EnsuredRegion, ensureRegion } from './ensure-region';
export * from './region';
export { RegionError } from './region-error';
export type { BuildProgress, BuildReport, Skipped } from './report';
export type { Manifest } from './store/region-folder';
export { listRegions, loadRegions, removeRegion } from './stored-regions';
export type { Bounds } from './tables/bounds';
export { lineAt, lineBounds, lineCount } from './tables/line-table';
export { packWaters, polygonAt } from './tables/waters';
