export { type BaseMap, createBaseMap } from './base-map';
export { maxTileZoom } from './tile';
