import type { Service } from '@cargo-ride/contract';
import type { Core } from '../core/core';
import type { ServerModule } from '../core/module';
import type { PaymentProcessor } from '../core/payment-processor';
import { accountModule } from '../modules/account/account.routes';
import { authModule } from '../modules/auth/auth.routes';
import type { CodeSender } from '../modules/auth/code-sender';
import { dispatchModule } from '../modules/dispatch/dispatch.routes';
import { makeOffers } from '../modules/dispatch/matching';
import { ordersModule } from '../modules/orders/orders.routes';
import { createTracker } from '../modules/orders/tracker';
import { paymentsModule } from '../modules/payments/payments.routes';
import { placesModule } from '../modules/places/places.routes';
import { quotesModule } from '../modules/quotes/quotes.routes';
import { ratingsModule } from '../modules/ratings/ratings.routes';
import { serviceModule } from '../modules/service/service.routes';
import type { Geography } from './geography';

/** What the modules use beside the core. */
export interface Services extends Geography {
  codeSender: CodeSender;
  processor: PaymentProcessor | null;
  demo: Service['demo'];
  webDir?: string;
}

export function createModules(core: Core, services: Services): ServerModule[] {
  const { processor, geocoder, router, codeSender } = services;
  const orderContext = {
    ...core,
    processor,
    geocoder,
    tracker: createTracker(core, router),
  };
  const features: ServerModule[] = [
    // First, since it sets the headers of a page that the next one serves.
    paymentsModule(orderContext),
    serviceModule(core, services),
    authModule(core, codeSender),
    placesModule(core, services),
    quotesModule(core, services),
    ordersModule(orderContext, orderId => makeOffers(core, orderId)),
    dispatchModule(orderContext),
    ratingsModule(orderContext),
  ];
  const erasers = features.flatMap(feature => feature.eraseUser ?? []);
  return [...features, accountModule(core, erasers)];
}
