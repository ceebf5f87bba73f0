import type { Core } from '../../core/core';
import type { OrderRow } from '../../core/db/schema';
import {
  applyEvent,
  endedWithGoodsAboard,
  lockOrder,
  releaseDriver,
  reviseOrder,
} from './order-store';

/**
 * A running server's sweeps then tell both parties and move the money. A driver
 * with goods aboard keeps the job, until they return them or it is ended again.
 */
export const endOrder = (
  { db, clock }: Core,
  id: string,
  event: 'system_deliver' | 'system_cancel',
): Promise<OrderRow> =>
  db.transaction(async tx => {
    const order = await lockOrder(tx, id);
    const freesDriver =
      event === 'system_cancel' &&
      endedWithGoodsAboard(order) &&
      (await releaseDriver(tx, order));
    if (!freesDriver) return applyEvent(tx, order, event, clock.now());
    await reviseOrder(tx, id);
    return order;
  });
