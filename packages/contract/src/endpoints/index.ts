import { accountEndpoints } from './account';
import { driverEndpoints } from './driver';
import { orderEndpoints } from './orders';
import { paymentEndpoints } from './payments';
import { placeEndpoints } from './places';
import { serviceEndpoints } from './service';

export { simulateDriveEndpoint } from './driver';

export const endpoints = {
  ...serviceEndpoints,
  ...accountEndpoints,
  ...placeEndpoints,
  ...paymentEndpoints,
  ...orderEndpoints,
  ...driverEndpoints,
};
