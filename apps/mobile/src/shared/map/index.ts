export { MapView, type MapViewProps } from './map-view.component';
export type { Camera, DoorPin, VehiclePin } from './map.types';
