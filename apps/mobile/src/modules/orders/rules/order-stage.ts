import type { Order } from '@cargo-ride/contract';
import type { Tone } from '../../../shared/theme';

export const stageTones = {
  matching: 'info',
  accepted: 'info',
  arrived: 'info',
  picked_up: 'info',
  delivered: 'success',
  cancelled_by_customer: 'neutral',
  cancelled_by_driver: 'danger',
  cancelled_by_system: 'danger',
  no_driver_found: 'warning',
} as const satisfies Record<string, Tone>;

/** An order's status as its customer is told it. */
type Stage = keyof typeof stageTones;

export function stageOf({ status, cancelledBy }: Order): Stage {
  if (status === 'cancelled') return `cancelled_by_${cancelledBy ?? 'system'}`;
  return status === 'requested' ? 'matching' : status;
}

const customersOwnDoing: Stage[] = ['matching', 'cancelled_by_customer'];

/** What a customer should be told of a change to an order. */
export function newsOf(
  before: Order | undefined,
  order: Order,
): Stage | 'problem' | undefined {
  if (order.status === before?.status)
    return order.problem && order.problem !== before.problem
      ? 'problem'
      : undefined;
  const stage = stageOf(order);
  return customersOwnDoing.includes(stage) ? undefined : stage;
}

/** A reported problem, for as long as the customer can do something about it. */
export const openProblemOf = ({
  problem,
  status,
  payments,
}: Order): Order['problem'] =>
  status === 'picked_up' ||
  (problem === 'no_cash' && payments.some(payment => payment.isOwed))
    ? problem
    : null;

export const endedUndelivered = ({ status }: Order): boolean =>
  status === 'cancelled' || status === 'no_driver_found';

export const costOf = (order: Order): number =>
  endedUndelivered(order)
    ? order.cancelFee
    : (order.finalAmount ?? order.quoteAmount);
