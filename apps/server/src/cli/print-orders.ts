import type { Stop } from '@cargo-ride/contract';
import { compact, countBy, memoize } from 'es-toolkit';
import type { OrderRow } from '../core/db/schema';
import { formatMoney } from '../core/money';
import type { ListedOrder } from '../modules/back-office/order-list';
import type { OrderRecord } from '../modules/back-office/order-record';
import { printFacts, printTable } from './print-table';

// Swedish writes dates as ISO 8601 does.
const formatIn = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('sv', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'medium',
    }),
);

/** Such as 2027-01-31 14:05:09. */
export const localTime = (instant: Date, timeZone: string): string =>
  formatIn(timeZone).format(instant);

const joined = (...parts: unknown[]): string => compact(parts).join(', ');

const statusOf = (order: Pick<OrderRow, 'status' | 'cancelledBy'>): string =>
  order.status === 'cancelled'
    ? `cancelled by ${order.cancelledBy}`
    : order.status;

const attentionOf = (
  order: Pick<OrderRow, 'problem' | 'deliveredFromAfar'>,
): string =>
  joined(order.problem, order.deliveredFromAfar && 'delivered from afar');

export const printOrderList = (listed: ListedOrder[], whenEmpty = ''): void =>
  printTable(
    listed.map(({ timeZone, lastFixAt, ...order }) => ({
      number: order.serial,
      attention: joined(
        attentionOf(order),
        order.holdsDriver && 'job not closed',
      ),
      status: statusOf(order),
      requested: localTime(order.requestedAt, timeZone),
      city: order.city,
      customer: order.customer,
      driver: order.driver,
      price: formatMoney({ amount: order.price, currency: order.currency }),
      lastFix: lastFixAt && localTime(lastFixAt, timeZone),
      id: order.id,
    })),
    whenEmpty,
  );

const stopFacts = (role: string, stop: Stop): object => ({
  [role]: joined(
    stop.address,
    stop.unit && `flat ${stop.unit}`,
    `at ${stop.lat.toFixed(5)},${stop.lng.toFixed(5)}`,
  ),
  [`${role} contact`]: joined(stop.contactName, stop.contactPhone),
  [`${role} note`]: stop.note,
});

const minutes = (seconds: number): string => `${Math.round(seconds / 60)} min`;

function factsOf(record: OrderRecord): Record<string, unknown> {
  const { order, customer, driver, rating } = record;
  const { route, vehicle, currency } = order;
  const money = (amount: number): string => formatMoney({ amount, currency });
  const offers = Object.entries(countBy(record.offers, offer => offer.state));
  return {
    Order: joined(`#${order.serial}`, order.id),
    Status: joined(
      statusOf(order),
      order.driverFellSilent && 'the driver fell silent',
    ),
    Attention: attentionOf(order),
    City: joined(record.city.name, order.classCode),
    Customer: customer.deletedAt
      ? 'a deleted profile, whose stops are erased'
      : joined(customer.name, customer.company, customer.phone),
    Driver:
      order.driverId &&
      (joined(driver?.name, record.driverPhone) || 'a deleted profile'),
    Vehicle:
      vehicle &&
      joined(`${vehicle.make} ${vehicle.model}`, vehicle.colour, vehicle.plate),
    Offers: joined(...offers.map(([state, count]) => `${count} ${state}`)),
    ...(!customer.deletedAt && {
      ...stopFacts('Pickup', order.pickup),
      ...stopFacts('Drop-off', order.dropoff),
    }),
    Goods: order.goodsNote,
    Route: joined(
      `${(route.distanceM / 1000).toFixed(1)} km`,
      `quoted ${minutes(route.durationS)}`,
      order.drivenS && `driven ${minutes(order.drivenS)}`,
    ),
    Quote: money(order.quoteAmount),
    'Final price': order.finalAmount !== null && money(order.finalAmount),
    Breakdown: joined(
      ...order.breakdown.map(line => `${line.kind} ${money(line.amount)}`),
    ),
    'Cancellation fee': order.cancelFee > 0 && money(order.cancelFee),
    'Earlier debts with it': record.debts > 0 && money(record.debts),
    Payment: order.paymentType,
    Rating: rating && joined(`${rating.stars} of 5`, ...rating.tags),
    Comment: rating?.comment,
  };
}

function timelineOf({ order, rating, city }: OrderRecord): object[] {
  const events = {
    requested: order.requestedAt,
    accepted: order.acceptedAt,
    arrived: order.arrivedAt,
    'picked up': order.pickedUpAt,
    'pickup corrected': order.pickupCorrectedAt,
    'drop-off corrected': order.dropoffCorrectedAt,
    [`reported ${order.problem}`]: order.problemAt,
    [statusOf(order)]: order.endedAt,
    rated: rating?.createdAt,
  };
  return Object.entries(events)
    .flatMap(([event, at]) => (at ? { event, at } : []))
    .sort((one, other) => +one.at - +other.at)
    .map(({ event, at }) => ({ time: localTime(at, city.timeZone), event }));
}

function moneyOf({ order, city, payments, repayments }: OrderRecord): object[] {
  const { currency } = order;
  return [
    ...payments.map(({ payment, isOwed }) => ({
      payment: payment.kind,
      amount: formatMoney(payment),
      state: joined(payment.state, payment.error, isOwed && 'owed'),
      time: payment.settledAt && localTime(payment.settledAt, city.timeZone),
      by: joined(
        payment.methodLabel,
        payment.paidTo && `to the ${payment.paidTo}`,
      ),
      reference: payment.captureRef ?? payment.holdRef,
    })),
    ...repayments.map(({ kind, amount, state, error, createdAt }) => ({
      payment: kind,
      amount: formatMoney({ amount: -amount, currency }),
      state: joined(state, error),
      time: localTime(createdAt, city.timeZone),
    })),
  ];
}

export function printOrder(record: OrderRecord): void {
  printFacts(factsOf(record));
  console.log();
  printTable(timelineOf(record));
  console.log();
  printTable(moneyOf(record), 'Nothing has been charged.');
}
