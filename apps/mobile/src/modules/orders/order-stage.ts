import type { Order } from '@cargo-ride/contract';
import type { Tone } from '../../shared/theme';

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
export type Stage = keyof typeof stageTones;

export function stageOf({ status, cancelledBy }: Order): Stage {
  if (status === 'cancelled') return `cancelled_by_${cancelledBy ?? 'system'}`;
  return status === 'requested' ? 'matching' : status;
}

export const endedUndelivered = ({ status }: Order): boolean =>
  status === 'cancelled' || status === 'no_driver_found';

export const costOf = (order: Order): number =>
  endedUndelivered(order)
    ? order.cancelFee
    : (order.finalAmount ?? order.quoteAmount);
