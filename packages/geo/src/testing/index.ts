export {
  centreRegion,
  hasSharedData,
  realRegions,
  sharedPath,
} from './real-regions';
export { sampleRegions } from './sample-regions';
