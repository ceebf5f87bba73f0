import type { Core } from '../../core/core';
import type { OrderRow } from '../../core/db/schema';
import { RefusalError } from '../../core/refusal';
import { cancellationFee } from './fees';
import { allows } from './order-states';
import { applyEvent, lockOrder, wrongStatus } from './order-store';

function feeToCancel(order: OrderRow, now: Date): number {
  if (!allows(order.status, 'customer_cancel')) throw wrongStatus(order);
  return cancellationFee(order, now);
}

export const readCancelFee = async (
  { db, clock }: Core,
  customerId: string,
  orderId: string,
): Promise<number> =>
  feeToCancel(await lockOrder(db, orderId, { customerId }), clock.now());

/** Cancels for no more than the fee that the customer saw. A repeat changes nothing. */
export const cancelOrder = (
  { db, clock }: Core,
  customerId: string,
  orderId: string,
  acceptedFee: number,
): Promise<void> =>
  db.transaction(async tx => {
    const order = await lockOrder(tx, orderId, { customerId });
    if (order.cancelledBy === 'customer') return;
    const now = clock.now();
    const fee = feeToCancel(order, now);
    if (fee > acceptedFee) {
      throw new RefusalError(
        'fee_changed',
        'Cancelling now costs more than the fee shown.',
        { fee },
      );
    }
    await applyEvent(tx, order, 'customer_cancel', now);
  });
