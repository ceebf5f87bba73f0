import { secondsBetween } from '../../core/clock';
import type { OrderRow } from '../../core/db/schema';

type Timeline = Pick<
  OrderRow,
  'tariff' | 'acceptedAt' | 'arrivedAt' | 'pickedUpAt'
>;

/** What the customer pays for cancelling at `now`. */
export function cancellationFee(
  { tariff, acceptedAt, arrivedAt }: Timeline,
  now: Date,
): number {
  if (arrivedAt) return tariff.cancelFeeArrived;
  const isFree =
    !acceptedAt || secondsBetween(acceptedAt, now) <= tariff.freeCancelSec;
  return isFree ? 0 : tariff.cancelFeeAccepted;
}

/** The charge for completed minutes at the pickup, past the free ones. */
export function waitingCharge({
  tariff,
  arrivedAt,
  pickedUpAt,
}: Timeline): number {
  if (!arrivedAt || !pickedUpAt) return 0;
  const paidS = secondsBetween(arrivedAt, pickedUpAt) - tariff.waitFreeSec;
  return Math.max(0, Math.floor(paidS / 60)) * tariff.perMin;
}

export function finalPrice(
  order: OrderRow,
): Pick<OrderRow, 'finalAmount' | 'breakdown'> {
  const amount = waitingCharge(order);
  return {
    finalAmount: order.quoteAmount + amount,
    breakdown:
      amount > 0
        ? [...order.breakdown, { kind: 'waiting', amount }]
        : order.breakdown,
  };
}
