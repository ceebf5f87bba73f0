import type { Core } from '../../core/core';
import type { Db } from '../../core/db/database';
import type { OrderRow } from '../../core/db/schema';
import { refusal } from '../../core/refusal';
import { cancellationFee } from './fees';
import { isSilent, readLastFix } from './last-fix';
import { allows, type OrderEvent } from './order-states';
import { applyEvent, lockOrder, wrongStatus } from './order-store';

/** Giving up on a silent driver counts as the driver's cancellation. */
async function termsOfCancelling(
  db: Db,
  order: OrderRow,
  now: Date,
): Promise<{ event: OrderEvent; fee: number }> {
  if (!allows(order.status, 'customer_cancel')) throw wrongStatus(order);
  return isSilent(await readLastFix(db, order), now)
    ? { event: 'give_up_on_driver', fee: 0 }
    : { event: 'customer_cancel', fee: cancellationFee(order, now) };
}

const wasCancelledOnRequest = (order: OrderRow): boolean =>
  order.cancelledBy === (order.driverFellSilent ? 'driver' : 'customer');

export async function readCancelFee(
  { db, clock }: Core,
  customerId: string,
  orderId: string,
): Promise<number> {
  const order = await lockOrder(db, orderId, { customerId });
  return (await termsOfCancelling(db, order, clock.now())).fee;
}

/** Cancels for no more than the fee that the customer saw. A repeat changes nothing. */
export const cancelOrder = (
  { db, clock }: Core,
  customerId: string,
  orderId: string,
  acceptedFee: number,
): Promise<void> =>
  db.transaction(async tx => {
    const order = await lockOrder(tx, orderId, { customerId });
    if (wasCancelledOnRequest(order)) return;
    const now = clock.now();
    const { event, fee } = await termsOfCancelling(tx, order, now);
    if (fee > acceptedFee) throw refusal('fee_changed', { fee });
    await applyEvent(tx, order, event, now);
  });
