import { vehicleSchema } from '@cargo-ride/contract';
import { and, eq, gt } from 'drizzle-orm';
import type { Core } from '../../core/core';
import type { Db } from '../../core/db/database';
import { offers, type OfferRow } from '../../core/db/schema';
import { refusal } from '../../core/refusal';
import { lockUser } from '../account/users';
import { readDriver } from '../drivers/drivers';
import { announceOrder } from '../orders/announcements';
import type { OrderContext } from '../orders/context';
import { applyEvent, lockOrder } from '../orders/order-store';
import { makeOffers } from './matching';

async function readOffer(
  db: Db,
  driverId: string,
  id: string,
): Promise<OfferRow> {
  const [offer] = await db
    .select()
    .from(offers)
    .where(and(eq(offers.id, id), eq(offers.driverId, driverId)));
  if (!offer) throw refusal('offer_gone');
  return offer;
}

/** False if the offer had closed already. */
async function answer(
  db: Db,
  id: string,
  state: 'accepted' | 'declined',
  now: Date,
): Promise<boolean> {
  const isOpen = and(eq(offers.state, 'open'), gt(offers.expiresAt, now));
  const answered = await db
    .update(offers)
    .set({ state })
    .where(and(eq(offers.id, id), isOpen))
    .returning({ id: offers.id });
  return answered.length > 0;
}

/** A repeat succeeds and changes nothing. */
export async function acceptOffer(
  context: OrderContext,
  driverId: string,
  offerId: string,
): Promise<void> {
  const accepted = await context.db.transaction(async tx => {
    await lockUser(tx, driverId);
    const { online, vehicle } = await readDriver(tx, driverId);
    const { orderId } = await readOffer(tx, driverId, offerId);
    const order = await lockOrder(tx, orderId);
    if (order.driverId === driverId) return order;

    const now = context.clock.now();
    const isEligible = online && vehicle.classId === order.classId;
    if (!isEligible || !(await answer(tx, offerId, 'accepted', now)))
      throw refusal('offer_gone');
    return applyEvent(tx, order, 'accept', now, {
      driverId,
      vehicle: vehicleSchema.parse(vehicle),
    });
  });
  await announceOrder(context, accepted.id);
}

export async function declineOffer(
  core: Core,
  driverId: string,
  offerId: string,
): Promise<void> {
  const { db, clock, realtime } = core;
  await readDriver(db, driverId);
  const { orderId } = await readOffer(db, driverId, offerId);
  if (!(await answer(db, offerId, 'declined', clock.now()))) return;
  realtime.emitTo(driverId, 'driver:changed');
  await makeOffers(core, orderId);
}
