export { cachedRegion, cachedRegionsDir, repoRoot } from './cache';
export {
  centreRegion,
  centreSource,
  hasSharedData,
  realRegions,
  realSources,
  sharedPath,
} from './real-regions';
export { sampleRegions } from './sample-regions';
