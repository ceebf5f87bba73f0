import {
  timing,
  type Order,
  type OrderDriver,
  type OrderPage,
  type Rating,
} from '@cargo-ride/contract';
import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import { addSeconds } from '../../core/clock';
import { builtOnce } from '../../core/db/built-once';
import type { Db } from '../../core/db/database';
import {
  driverLocations,
  drivers,
  orders,
  ratings,
  type RatingRow,
} from '../../core/db/schema';
import { noSuch } from '../../core/refusal';
import { averageRating } from '../drivers/drivers';
import { debtsWithOrder, paymentsOfOrder } from '../payments/payment-views';
import type { OrderContext } from './context';
import { belongsTo, isActive, placedBy, type Party } from './order-store';
import { readPage } from './paging';

// One statement, so that everything in a view belongs to its version.
const selectOrders = (db: Db, where: SQL | undefined) =>
  db
    .select({
      order: orders,
      payments: paymentsOfOrder,
      debts: debtsWithOrder,
      rating: ratings,
      driver: drivers,
      fix: driverLocations,
    })
    .from(orders)
    .leftJoin(ratings, eq(ratings.orderId, orders.id))
    .leftJoin(drivers, eq(drivers.userId, orders.driverId))
    .leftJoin(
      driverLocations,
      and(eq(driverLocations.driverId, orders.driverId), isActive),
    )
    .where(where);

type FullOrder = Awaited<ReturnType<typeof selectOrders>>[number];

const isoOrNull = (instant: Date | null): string | null =>
  instant?.toISOString() ?? null;

export const presentRating = (rating: RatingRow): Rating => ({
  ...rating,
  createdAt: rating.createdAt.toISOString(),
});

function presentDriver(
  { order, driver }: FullOrder,
  now: Date,
): OrderDriver | null {
  const { vehicle, endedAt } = order;
  if (!driver || !vehicle) return null;
  const isReachable =
    !endedAt || now < addSeconds(endedAt, timing.relayAfterEndS);
  return {
    name: driver.name,
    photoUrl: driver.photoUrl,
    ratingAvg: averageRating(driver),
    ratingCount: driver.ratingCount,
    ...(isReachable && { relayPhone: driver.relayPhone }),
    vehicle,
  };
}

async function presentOrder(
  { clock, tracker }: OrderContext,
  full: FullOrder,
): Promise<Order> {
  const {
    serial,
    route,
    announcedVersion,
    silentS,
    drivenS,
    deliveredFromAfar,
    problemAt,
    pickupCorrectedAt,
    dropoffCorrectedAt,
    ...order
  } = full.order;
  return {
    ...order,
    ...route,
    number: serial,
    payments: full.payments,
    debtsWithFare: full.debts,
    driver: presentDriver(full, clock.now()),
    driverPosition: full.fix && (await tracker.positionOn(order, full.fix)),
    rating: full.rating && presentRating(full.rating),
    requestedAt: order.requestedAt.toISOString(),
    matchingEndsAt: order.matchingEndsAt.toISOString(),
    acceptedAt: isoOrNull(order.acceptedAt),
    arrivedAt: isoOrNull(order.arrivedAt),
    pickedUpAt: isoOrNull(order.pickedUpAt),
    deliveredAt: isoOrNull(order.deliveredAt),
    endedAt: isoOrNull(order.endedAt),
  };
}

const orderById = builtOnce(db =>
  selectOrders(db, eq(orders.id, sql.placeholder('id'))).prepare('order_by_id'),
);

/** An order as its customer sees it. */
export async function viewOrder(
  context: OrderContext,
  id: string,
  party?: Party,
): Promise<Order> {
  const [full] = await orderById(context.db).execute({ id });
  if (!full || (party && !belongsTo(full.order, party))) throw noSuch('order');
  return presentOrder(context, full);
}

export async function listOrders(
  context: OrderContext,
  customerId: string,
  { cursor, status }: { cursor?: string; status?: 'active' },
): Promise<OrderPage> {
  const { db } = context;
  const isOlderThan = (id: string): SQL =>
    lt(
      orders.serial,
      db
        .select({ serial: orders.serial })
        .from(orders)
        .where(and(eq(orders.id, id), placedBy(customerId))),
    );
  const isListed = and(
    placedBy(customerId),
    status && isActive,
    cursor ? isOlderThan(cursor) : undefined,
  );
  const { rows, nextCursor } = await readPage(
    selectOrders(db, isListed).orderBy(desc(orders.serial)),
  );
  return {
    orders: await Promise.all(rows.map(full => presentOrder(context, full))),
    nextCursor,
  };
}
