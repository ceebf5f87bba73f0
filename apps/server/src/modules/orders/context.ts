import type { Geocoder } from '@cargo-ride/geo/geocoder';
import type { PaymentContext } from '../payments/processor-calls';
import type { Tracker } from './tracker';

/** What the life of an order needs, beside the core. */
export interface OrderContext extends PaymentContext {
  geocoder: Geocoder;
  tracker: Tracker;
}
