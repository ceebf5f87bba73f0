import {
  endpoints,
  type Debts,
  type PaymentMethod,
} from '@cargo-ride/contract';
import { pick } from 'es-toolkit';
import { Hono } from 'hono';
import { paymentSetups, type PaymentMethodRow } from '../../core/db/schema';
import { limitBody } from '../../core/http/request';
import { done, route } from '../../core/http/route';
import type { HttpEnv } from '../../core/http/serve-routes';
import type { ServerModule } from '../../core/module';
import { createRateLimit } from '../../core/rate-limits';
import type { OrderContext } from '../orders/context';
import { debtsOf, erasePayer, presentDebts } from './debts';
import { addMethod, beginSetup } from './method-setups';
import { payDebts } from './pay-debts';
import {
  eraseMethods,
  forgetDiscardedMethods,
  listMethods,
  removeMethod,
  setDefaultMethod,
} from './payment-methods';
import { applyProcessorEvent } from './processor-events';
import { sendDueRefunds } from './refunds';

export const webhookPath = '/webhooks/paypal';
const maxEventKb = 256;

const presentMethod = (row: PaymentMethodRow): PaymentMethod =>
  pick(row, ['id', 'type', 'label', 'isDefault']);

/** Outside the contract, since a signature covers the body exactly as it came. */
function processorRoutes(context: OrderContext): Hono {
  const { pages = new Hono(), readEvent } = context.processor ?? {};
  const routes = new Hono().route('/', pages);
  if (!readEvent) return routes;
  const limitRate = createRateLimit('webhooksByAddress', context.settings);
  const webhook = new Hono<HttpEnv>().post(
    limitBody(maxEventKb),
    async ({ req, get, json }) => {
      await limitRate(get('clientAddress'));
      const event = await readEvent(await req.text(), req.raw.headers);
      if (event) await applyProcessorEvent(context, event);
      return json(done);
    },
  );
  return routes.route(webhookPath, webhook);
}

export function paymentsModule(context: OrderContext): ServerModule {
  const { db } = context;
  const viewDebts = (userId: string): Promise<Debts> =>
    debtsOf(db, userId).then(presentDebts);
  return {
    routes: [
      route(endpoints.listPaymentMethods, async ({ userId }) => ({
        paymentMethods: (await listMethods(db, userId)).map(presentMethod),
      })),
      route(
        endpoints.beginMethodSetup,
        ({ userId, body }) => beginSetup(context, userId, body.type),
        { budget: 'setupsByUser' },
      ),
      route(endpoints.addPaymentMethod, ({ userId, body }) =>
        addMethod(context, userId, body).then(presentMethod),
      ),
      route(endpoints.setDefaultPaymentMethod, ({ userId, params }) =>
        setDefaultMethod(db, userId, params.id),
      ),
      route(endpoints.removePaymentMethod, ({ userId, params }) =>
        removeMethod(db, userId, params.id),
      ),
      route(endpoints.listDebts, ({ userId }) => viewDebts(userId)),
      route(endpoints.payDebts, async ({ userId, body }) => {
        await payDebts(context, userId, body);
        return viewDebts(userId);
      }),
    ],
    files: processorRoutes(context),
    jobs: [
      { name: 'send refunds', everyS: 5, run: () => sendDueRefunds(context) },
      {
        name: 'forget removed methods',
        everyS: 2,
        run: () => forgetDiscardedMethods(context),
      },
    ],
    expiring: [paymentSetups.expiresAt],
    async eraseUser(tx, userId) {
      await eraseMethods(tx, userId);
      await erasePayer(tx, userId);
    },
  };
}
