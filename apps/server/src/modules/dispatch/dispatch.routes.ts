import { endpoints } from '@cargo-ride/contract';
import { route } from '../../core/http/route';
import type { ServerModule } from '../../core/module';
import { readDriver, setOnline } from '../drivers/drivers';
import { listNearbyPins } from '../drivers/nearby-pins';
import type { OrderContext } from '../orders/context';
import { eraseDriver } from '../orders/erasure';
import { lapseOffers, timeOutOrders, createSilenceWatch } from './deadlines';
import { viewDriverState } from './driver-state';
import { listEarnings } from './earnings';
import { createFixReporter } from './fixes';
import { reportProblem, takeJobStep } from './job-steps';
import { makeOffers } from './matching';
import { acceptOffer, declineOffer } from './offer-answers';

export function dispatchModule(context: OrderContext): ServerModule {
  const { db, clock } = context;
  return {
    routes: [
      route(endpoints.listNearbyDrivers, async ({ query }) => ({
        drivers: await listNearbyPins(db, query, clock.now()),
      })),
      route(endpoints.getDriverState, async ({ userId }) =>
        viewDriverState(context, await readDriver(db, userId)),
      ),
      route(endpoints.takeJobStep, async ({ userId, params, body }) => {
        const driver = await readDriver(db, userId);
        await takeJobStep(context, userId, params.id, body);
        return viewDriverState(context, driver);
      }),
      route(endpoints.reportProblem, async ({ userId, params, body }) => {
        const driver = await readDriver(db, userId);
        await reportProblem(context, userId, params.id, body.kind);
        return viewDriverState(context, driver);
      }),
      route(endpoints.listEarnings, async ({ userId, query }) => {
        await readDriver(db, userId);
        return listEarnings(db, userId, query.cursor);
      }),
    ],
    events: {
      'driver:location': createFixReporter(context),
      'driver:online': (userId, { online }) => setOnline(db, userId, online),
      'offer:accept': (userId, { offerId }) =>
        acceptOffer(context, userId, offerId),
      'offer:decline': (userId, { offerId }) =>
        declineOffer(context, userId, offerId),
    },
    jobs: [
      {
        name: 'time out orders',
        everyS: 0.5,
        run: () => timeOutOrders(context),
      },
      {
        name: 'time out silent drivers',
        everyS: 5,
        run: createSilenceWatch(context),
      },
      {
        name: 'move offers on',
        everyS: 0.5,
        run: () => lapseOffers(context).then(() => makeOffers(context)),
      },
    ],
    eraseUser: eraseDriver,
  };
}
