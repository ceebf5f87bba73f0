import type { Router } from '@cargo-ride/geo/routing';
import type { Core } from '../../core/core';
import type { PaymentContext } from '../payments/processor-calls';
import { createTracker, type Tracker } from './tracker';

/** What the life of an order needs, beside the core. */
export interface OrderContext extends PaymentContext {
  tracker: Tracker;
}

export const createOrderContext = (
  core: Core,
  { processor, router }: Pick<PaymentContext, 'processor'> & { router: Router },
): OrderContext => ({
  ...core,
  processor,
  tracker: createTracker(core, router),
});
