export { ensureRegion } from './ensure-region';
export * from './region';
export type { BuildProgress, BuildReport, Skipped } from './report';
export { readBorder } from './source/geojson-readers';
export { assertGraphsWhole } from './store/build-files';
export { listRegions, loadRegions, removeRegion } from './stored-regions';
export type { Bounds } from './tables/bounds';
export { lineAt, lineBounds, lineCount } from './tables/line-table';
export { countryAt } from './countries';
