import { groupBy, isEqual, sumBy, xor } from 'es-toolkit';
import type { Db } from '../../../core/db/database';
import * as tables from '../../../core/db/schema';
import { completedCents } from '../../../modules/payments/paypal/testing/books';
import type { Stage } from './stage';

const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);

function overlappingJobs(orders: tables.OrderRow[]) {
  const jobs = orders.filter(({ driverId }) => driverId);
  return Object.values(groupBy(jobs, job => job.driverId!)).flatMap(own =>
    own
      .slice(1)
      .filter(
        (job, before) =>
          Number(job.acceptedAt) < Number(own[before]!.endedAt ?? Infinity),
      ),
  );
}

/** Compares the database with what people were told and with PayPal's books. */
export async function audit(db: Db, { stories, payPal }: Stage) {
  const orders = await db
    .select()
    .from(tables.orders)
    .orderBy(tables.orders.acceptedAt, tables.orders.endedAt);
  const payments = await db.select().from(tables.payments);
  const binding = await db
    .select()
    .from(tables.offers)
    .where(tables.isBinding(tables.offers));
  const refunds = await db.select().from(tables.repayments);
  const holds = [...payPal.orders.values()];

  const isAsTold = ({
    id,
    driverId,
    cancelledBy,
    driverFellSilent,
  }: tables.OrderRow) =>
    isEqual(stories.get(id)?.acceptedBy, new Set(driverId ? [driverId] : [])) &&
    stories.get(id)?.wasCancelled ===
      (cancelledBy === (driverFellSilent ? 'driver' : 'customer'));
  const isBilledOnce = (order: tables.OrderRow) =>
    sumBy(payments, ({ orderId, state, amount }) =>
      orderId === order.id && state !== 'released' ? amount : 0,
    ) === (order.finalAmount ?? order.cancelFee);
  const paysVanishedDriver = ({
    id,
    finalAmount,
    cancelFee,
  }: tables.OrderRow) =>
    stories.get(id)?.plot === 'driver_vanishes' &&
    (finalAmount ?? cancelFee) > 0;
  const isCashAsTold = (order: tables.OrderRow) =>
    sumBy(payments, ({ orderId, collectedWith, paidTo, amount }) =>
      paidTo === 'driver' && (collectedWith ?? orderId) === order.id
        ? amount
        : 0,
    ) === stories.get(order.id)?.cashTaken;

  const sums = holds.map(({ id, captures, refunds: given }) => {
    const own = payments.filter(
      ({ holdRef, paidTo }) => holdRef === id && paidTo === 'processor',
    );
    return {
      id,
      takenAtPayPal: completedCents(captures),
      takenHere: sumBy(own, ({ amount }) => amount),
      refundedAtPayPal: completedCents(given),
      refundedHere: sumBy(refunds, ({ paymentId, state, amount }) =>
        state === 'done' && idsOf(own).includes(paymentId) ? amount : 0,
      ),
    };
  });
  const isUnknownAtPayPal = ({ paidTo, holdRef }: tables.PaymentRow) =>
    paidTo === 'processor' && !payPal.orders.has(holdRef!);

  const faults = {
    'Orders lost, or made unacknowledged': xor(idsOf(orders), [
      ...stories.keys(),
    ]),
    'Orders stuck': idsOf(orders.filter(({ endedAt }) => !endedAt)),
    'Accepts and cancels unlike their replies': idsOf(
      orders.filter(order => !isAsTold(order)),
    ),
    'Drivers with two jobs': idsOf(overlappingJobs(orders)),
    'Drivers left tied up': idsOf(binding),
    'Orders billed wrongly': idsOf(
      orders.filter(order => !isBilledOnce(order)),
    ),
    'Paid for a driver who vanished': idsOf(orders.filter(paysVanishedDriver)),
    'Cash unlike what its driver was told': idsOf(
      orders.filter(order => !isCashAsTold(order)),
    ),
    "Charges unlike PayPal's books": idsOf([
      ...sums.filter(it => it.takenHere !== it.takenAtPayPal),
      ...payments.filter(isUnknownAtPayPal),
    ]),
    "Refunds unlike PayPal's books": idsOf([
      ...sums.filter(it => it.refundedHere !== it.refundedAtPayPal),
      ...refunds.filter(({ state }) => state === 'pending'),
    ]),
    'Holds left open': idsOf([
      ...holds.filter(({ hold }) => /CREATED|PENDING/.test(hold?.status ?? '')),
      ...payments.filter(({ state, goal }) => state === 'authorized' || goal),
    ]),
    "Calls unlike PayPal's OpenAPI files": payPal.departures,
  };
  return { orders, payments, holds, sums, faults };
}
