export { createRouter } from './create-router';
export type * from './router';
export type { VehicleProfile } from './vehicle-profile';
