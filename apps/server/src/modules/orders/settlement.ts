import pTimeout from 'p-timeout';
import type { PaymentRow } from '../../core/db/schema';
import type { PaymentProcessor } from '../../core/payment-processor';
import {
  reachGoal,
  recordOutcome,
  takeDuePayments,
} from '../payments/due-payments';
import { announceOrder } from './announcements';
import type { OrderContext } from './context';
import { reviseOrder } from './order-store';

async function settle(
  context: OrderContext,
  processor: PaymentProcessor,
  payment: PaymentRow,
): Promise<void> {
  const { db, clock } = context;
  const { orderId } = payment;
  const outcome = await reachGoal(db, processor, payment, clock.now());
  if (!outcome) return;
  await db.transaction(async tx => {
    if (orderId) await reviseOrder(tx, orderId);
    await recordOutcome(tx, payment, outcome, clock.now());
  });
  if (orderId) await announceOrder(context, orderId);
}

/** Captures or releases what is due, on one order or on all. A failed attempt falls due again. */
export async function settleDuePayments(
  context: OrderContext,
  orderId?: string,
): Promise<void> {
  const { db, clock, log, processor } = context;
  if (!processor) return;
  const due = await takeDuePayments(db, clock.now(), orderId);
  await Promise.all(
    due.map(payment =>
      settle(context, processor, payment).catch(err =>
        log.warn(
          { err, paymentId: payment.id },
          'A payment will be tried again',
        ),
      ),
    ),
  );
}

const longestWaitMs = 1000;

/**
 * What follows each committed change: the news, then the money. The caller
 * waits only briefly for the processor, whose answer is announced in any case.
 */
export async function followUp(
  context: OrderContext,
  orderId: string,
): Promise<void> {
  const order = await announceOrder(context, orderId);
  if (!order.endedAt) return;
  const settling = settleDuePayments(context, orderId);
  context.background.track(settling);
  await pTimeout(settling, { milliseconds: longestWaitMs, message: false });
}
