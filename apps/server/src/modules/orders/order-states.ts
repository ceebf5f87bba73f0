import { activeStatuses, type OrderStatus } from '@cargo-ride/contract';
import type { OrderRow } from '../../core/db/schema';
import { cancellationFee, finalPrice } from './fees';

type Change = Partial<OrderRow> & Pick<OrderRow, 'status'>;

interface Transition {
  from: readonly OrderStatus[];
  change: (at: Date, order: OrderRow) => Change;
}

const cancelled = (
  cancelledBy: OrderRow['cancelledBy'],
  endedAt: Date,
): Change => ({ status: 'cancelled', cancelledBy, endedAt });

const transitions = {
  start_matching: {
    from: ['requested'],
    change: () => ({ status: 'matching' }),
  },
  accept: {
    from: ['matching'],
    change: at => ({ status: 'accepted', acceptedAt: at }),
  },
  arrive: {
    from: ['accepted'],
    change: at => ({ status: 'arrived', arrivedAt: at }),
  },
  pick_up: {
    from: ['arrived'],
    change: at => ({ status: 'picked_up', pickedUpAt: at }),
  },
  deliver: {
    from: ['picked_up'],
    change: (at, order) => ({
      status: 'delivered',
      deliveredAt: at,
      endedAt: at,
      ...finalPrice(order),
    }),
  },
  time_out: {
    from: ['matching'],
    change: at => ({ status: 'no_driver_found', endedAt: at }),
  },
  customer_cancel: {
    from: ['requested', 'matching', 'accepted', 'arrived'],
    change: (at, order) => ({
      ...cancelled('customer', at),
      cancelFee: cancellationFee(order, at),
    }),
  },
  driver_cancel: {
    from: ['accepted', 'arrived'],
    change: at => cancelled('driver', at),
  },
  system_cancel: {
    from: activeStatuses,
    change: at => cancelled('system', at),
  },
} satisfies Record<string, Transition>;

export type OrderEvent = keyof typeof transitions;

export const allows = (status: OrderStatus, event: OrderEvent): boolean =>
  transitions[event].from.some(from => from === status);

/** The fields that an event sets. */
export const changeOn = (
  event: OrderEvent,
  order: OrderRow,
  at: Date,
): Change => transitions[event].change(at, order);
