import { endpoints } from '@cargo-ride/contract';
import { route } from '../../core/http/route';
import type { ServerModule } from '../../core/module';
import { refuseIfBlocked } from '../service/blocks';
import { announceMissedChanges, announceOrder } from './announcements';
import { cancelOrder, readCancelFee } from './cancellation';
import type { OrderContext } from './context';
import { correctStop } from './corrections';
import { eraseCustomer } from './erasure';
import { listOrders, viewOrder } from './order-views';
import { placeOrder } from './place-order';
import { followUp, settleDuePayments } from './settlement';

export const ordersModule = (
  context: OrderContext,
  onPlaced: (orderId: string) => Promise<void>,
): ServerModule => ({
  routes: [
    route(endpoints.createOrder, async ({ userId, creationId, body }) => {
      await refuseIfBlocked(context.db, userId);
      await placeOrder(context, {
        ...body,
        id: creationId,
        customerId: userId,
        receivedAt: context.clock.now(),
      });
      const [order] = await Promise.all([
        announceOrder(context, creationId),
        onPlaced(creationId),
      ]);
      return order;
    }),
    route(endpoints.listOrders, ({ userId, query }) =>
      listOrders(context, userId, query),
    ),
    route(endpoints.getOrder, ({ userId, params }) =>
      viewOrder(context, params.id, { customerId: userId }),
    ),
    route(endpoints.correctStop, async ({ userId, params, body }) => {
      await correctStop(context, userId, params.id, body);
      return announceOrder(context, params.id);
    }),
    route(endpoints.getCancelFee, async ({ userId, params }) => ({
      fee: await readCancelFee(context, userId, params.id),
    })),
    route(endpoints.cancelOrder, async ({ userId, params, body }) => {
      await cancelOrder(context, userId, params.id, body.acceptedFee);
      await followUp(context, params.id);
      return viewOrder(context, params.id);
    }),
  ],
  jobs: [
    {
      name: 'settle due payments',
      everyS: 0.5,
      run: () => settleDuePayments(context),
    },
    {
      name: 'announce missed changes',
      everyS: 1,
      run: () => announceMissedChanges(context),
    },
  ],
  eraseUser: eraseCustomer,
});
