export { MapView } from './map-view.component';
export type { Camera, VehiclePin } from './map.types';
