export { cachedRegion, cachedRegionsDir, repoRoot } from './cache';
export {
  capitalRegion,
  capitalSource,
  centreRegion,
  centreSource,
  hasSharedData,
  realRegions,
  realSources,
  sharedPath,
  wholeLithuaniaRegion,
  wholeLithuaniaSource,
} from './real-regions';
export { sampleRegions } from './sample-regions';
