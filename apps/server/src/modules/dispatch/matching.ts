import { timing, type Offer } from '@cargo-ride/contract';
import {
  and,
  eq,
  exists,
  gt,
  ne,
  notExists,
  sql,
  type SQL,
  type WithSubquery,
} from 'drizzle-orm';
import { addSeconds } from '../../core/clock';
import type { Core } from '../../core/core';
import { builtOnce } from '../../core/db/built-once';
import type { Db } from '../../core/db/database';
import { isBinding, offers, orders, type OfferRow } from '../../core/db/schema';
import { unlessDriverDeleted } from '../drivers/drivers';
import { freeDrivers } from '../drivers/free-drivers';
import {
  isWithinRadius,
  metresApart,
  reachM,
  searchOutwards,
} from '../drivers/reach';
import { isMatching, lockOrder } from '../orders/order-store';
import { presentOffer } from './driver-state';

type Match = Pick<OfferRow, 'orderId' | 'driverId' | 'pickupDistanceM'>;

const givenNow = sql.placeholder('now');
const pickup = {
  lat: sql`(${orders.pickup} -> 'lat')::float8`,
  lng: sql`(${orders.pickup} -> 'lng')::float8`,
};

/** Each waiting order's nearest untried driver, oldest order first. */
function selectMatches(
  db: Db,
  free: ReturnType<typeof freeDrivers>,
  isChosen: SQL,
  shared: WithSubquery[] = [],
) {
  const hasNoOffer = (which: SQL): SQL =>
    notExists(
      db
        .select({ id: offers.id })
        .from(offers)
        .where(and(eq(offers.orderId, orders.id), which)),
    );

  return db
    .with(...shared)
    .selectDistinctOn([orders.serial], {
      orderId: orders.id,
      driverId: free.driverId,
      pickupDistanceM: metresApart(free, pickup).mapWith(Math.round),
    })
    .from(orders)
    .innerJoin(free, eq(free.classId, orders.classId))
    .where(
      and(
        isChosen,
        isMatching,
        gt(orders.matchingEndsAt, givenNow),
        // `is true` keeps the planner from pairing orders with drivers before this test.
        sql`(${hasNoOffer(isBinding(offers))}) is true`,
        hasNoOffer(eq(offers.driverId, free.driverId)),
        ne(free.driverId, orders.customerId),
        isWithinRadius(free, pickup),
      ),
    )
    .orderBy(orders.serial, metresApart(free, pickup));
}

const allMatches = builtOnce(db => {
  const free = db.$with('free').as(db.select().from(freeDrivers(db, givenNow)));
  // Named twice, the free drivers are worked out once, rather than again for each order.
  const anyIsFree = exists(db.select().from(free));
  return selectMatches(db, free, anyIsFree, [free]).prepare('all_matches');
});

const oneMatch = builtOnce(db => {
  const isGiven = eq(orders.id, sql.placeholder('orderId'));
  return selectMatches(db, freeDrivers(db, givenNow), isGiven).prepare(
    'one_match',
  );
});

const findMatches = (db: Db, now: Date, orderId?: string): Promise<Match[]> =>
  orderId
    ? searchOutwards(1, radiusM =>
        oneMatch(db).execute({ orderId, now, radiusM }),
      )
    : allMatches(db).execute({ now, radiusM: reachM });

/** Null if the order or the driver was taken meanwhile, which the unique indexes decide. */
async function recordOffer(
  tx: Db,
  match: Match,
  now: Date,
): Promise<Offer | null> {
  const order = await lockOrder(tx, match.orderId);
  if (order.status !== 'matching') return null;
  const windowEnd = addSeconds(now, timing.offerS);
  const expiresAt =
    windowEnd < order.matchingEndsAt ? windowEnd : order.matchingEndsAt;
  const [made] = await tx
    .insert(offers)
    .values({ ...match, expiresAt })
    .onConflictDoNothing()
    .returning();
  return made ? presentOffer(made, order) : null;
}

/** Offers one order, or every waiting one, to its nearest free driver. */
export async function makeOffers(core: Core, orderId?: string): Promise<void> {
  const { db, clock, realtime } = core;
  const matches = await findMatches(db, clock.now(), orderId);
  const offeredTo = new Set<string>();
  for (const match of matches) {
    if (offeredTo.has(match.driverId)) continue;
    const offer = await db
      .transaction(tx => recordOffer(tx, match, clock.now()))
      .catch(unlessDriverDeleted);
    if (!offer) continue;
    realtime.emitTo(match.driverId, 'offer', offer);
    offeredTo.add(match.driverId);
  }
  const someLostTheirDriver = offeredTo.size < matches.length;
  if (someLostTheirDriver) await makeOffers(core, orderId);
}
