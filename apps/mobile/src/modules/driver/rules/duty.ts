import type { DriverState, Point, Service } from '@cargo-ride/contract';
import { reasonOf } from '../../../core/api/api-error';

/** What the phone has kept no longer counts once the server refuses the driver. */
export const unlessSuspended = (reading: {
  data?: DriverState;
  error: unknown;
}): DriverState | undefined =>
  reasonOf(reading.error) === 'not_a_driver' ? undefined : reading.data;

export const cityCentreOf = (
  driver?: DriverState,
  service?: Service,
): Point | undefined =>
  service?.cities.find(({ id }) => id === driver?.cityId)?.centre;
