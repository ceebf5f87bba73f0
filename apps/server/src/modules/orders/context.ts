import type { Geocoder } from '@cargo-ride/geo/geocoder';
import type { Router } from '@cargo-ride/geo/routing';
import type { Core } from '../../core/core';
import type { PaymentContext } from '../payments/processor-calls';
import { createTracker, type Tracker } from './tracker';

/** What the life of an order needs, beside the core. */
export interface OrderContext extends PaymentContext {
  geocoder: Geocoder;
  tracker: Tracker;
}

export const createOrderContext = (
  core: Core,
  {
    processor,
    geocoder,
    router,
  }: Pick<OrderContext, 'processor' | 'geocoder'> & { router: Router },
): OrderContext => ({
  ...core,
  processor,
  geocoder,
  tracker: createTracker(core, router),
});
