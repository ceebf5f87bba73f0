import { activeStatuses, type OrderStatus } from '@cargo-ride/contract';
import type { LocationRow, OrderRow } from '../../core/db/schema';
import { cancellationFee, finalPrice } from './fees';
import { drivenSeconds, silentSeconds } from './last-fix';

type Change = Partial<OrderRow> & Pick<OrderRow, 'status'>;

interface Transition {
  from: readonly OrderStatus[];
  change: (at: Date, order: OrderRow, fix?: LocationRow) => Change;
}

const cancelled = (
  cancelledBy: OrderRow['cancelledBy'],
  endedAt: Date,
): Change => ({ status: 'cancelled', cancelledBy, endedAt });

const delivered = (at: Date, order: OrderRow): Change => ({
  status: 'delivered',
  deliveredAt: at,
  endedAt: at,
  ...finalPrice(order),
});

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
    change: (at, _order, fix) => ({
      status: 'picked_up',
      pickedUpAt: at,
      silentS: fix ? silentSeconds(fix, at) : 0,
    }),
  },
  deliver: {
    from: ['picked_up'],
    change: (at, order, fix) => ({
      ...delivered(at, order),
      // A search for the recipient is not part of the drive.
      drivenS: fix && !order.problem ? drivenSeconds(fix) : null,
    }),
  },
  deliver_from_afar: {
    from: ['picked_up'],
    change: (at, order) => ({
      ...delivered(at, order),
      deliveredFromAfar: true,
    }),
  },
  system_deliver: { from: ['picked_up'], change: delivered },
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
  give_up_on_driver: {
    from: ['accepted', 'arrived'],
    change: at => ({ ...cancelled('driver', at), driverFellSilent: true }),
  },
  time_out_driver: {
    from: ['accepted', 'arrived'],
    change: at => ({ ...cancelled('system', at), driverFellSilent: true }),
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
  fix?: LocationRow,
): Change => transitions[event].change(at, order, fix);
