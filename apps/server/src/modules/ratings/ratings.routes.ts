import { endpoints, type Rating } from '@cargo-ride/contract';
import type { RatingRow } from '../../core/db/schema';
import { route } from '../../core/http/route';
import type { ServerModule } from '../../core/module';
import { announceOrder } from '../orders/announcements';
import type { OrderContext } from '../orders/context';
import { presentRating } from '../orders/order-views';
import { editRating, eraseFeedback, rateOrder } from './ratings';

export function ratingsModule(context: OrderContext): ServerModule {
  async function announce(rating: RatingRow): Promise<Rating> {
    await announceOrder(context, rating.orderId);
    return presentRating(rating);
  }

  return {
    routes: [
      route(endpoints.rateOrder, ({ userId, creationId, params, body }) =>
        rateOrder(context, creationId, {
          ...body,
          customerId: userId,
          orderId: params.id,
        }).then(announce),
      ),
      route(endpoints.editRating, ({ userId, params, body }) =>
        editRating(context, {
          ...body,
          customerId: userId,
          orderId: params.id,
        }).then(announce),
      ),
    ],
    eraseUser: eraseFeedback,
  };
}
