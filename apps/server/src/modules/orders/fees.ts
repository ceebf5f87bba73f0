import { waitingCharge } from '@cargo-ride/contract';
import { secondsBetween } from '../../core/clock';
import type { OrderRow } from '../../core/db/schema';

type Timeline = Pick<OrderRow, 'tariff' | 'acceptedAt' | 'arrivedAt'>;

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

export function finalPrice(
  order: OrderRow,
): Pick<OrderRow, 'breakdown'> & { finalAmount: number } {
  const { tariff, arrivedAt, pickedUpAt, silentS } = order;
  const stoodS =
    arrivedAt && pickedUpAt ? secondsBetween(arrivedAt, pickedUpAt) : 0;
  const amount = waitingCharge(tariff, stoodS - silentS);
  return {
    finalAmount: order.quoteAmount + amount,
    breakdown:
      amount > 0
        ? [...order.breakdown, { kind: 'waiting', amount }]
        : order.breakdown,
  };
}
