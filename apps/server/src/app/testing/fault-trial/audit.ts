import { groupBy, isEqual, sumBy, xor } from 'es-toolkit';
import type { Db } from '../../../core/db/database';
import * as tables from '../../../core/db/schema';
import type { Ledger } from '../../../modules/payments/testing/ledger-processor';
import type { Story } from './actors';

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

/** Compares the database with what people were told and with the processor's books. */
export async function audit(
  db: Db,
  stories: Map<string, Story>,
  ledger: Ledger,
) {
  const orders = await db
    .select()
    .from(tables.orders)
    .orderBy(tables.orders.acceptedAt, tables.orders.endedAt);
  const payments = await db.select().from(tables.payments);
  const binding = await db
    .select()
    .from(tables.offers)
    .where(tables.isBinding(tables.offers));
  const holds = [...ledger.holds].map(([id, hold]) => ({ id, ...hold }));

  const isAsTold = ({ id, driverId, cancelledBy }: tables.OrderRow) =>
    isEqual(stories.get(id)?.acceptedBy, new Set(driverId ? [driverId] : [])) &&
    stories.get(id)?.wasCancelled === (cancelledBy === 'customer');
  const isBilledOnce = (order: tables.OrderRow) =>
    sumBy(payments, ({ orderId, state, amount }) =>
      orderId === order.id && state !== 'released' ? amount : 0,
    ) === (order.finalAmount ?? order.cancelFee);
  const taken = holds.filter(({ state }) => state === 'captured');
  const shownAsTaken = payments.filter(
    ({ holdRef, state }) => holdRef && state === 'captured',
  );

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
    "Charges unlike the processor's books": xor(
      taken.map(({ id, captured }) => `${captured} of ${id}`),
      shownAsTaken.map(({ holdRef, amount }) => `${amount} of ${holdRef}`),
    ),
    'Holds closed twice, or keys reused': ledger.misuses,
    'Holds left open': idsOf([
      ...holds.filter(({ state }) => state === 'held'),
      ...payments.filter(({ state, goal }) => state === 'authorized' || goal),
    ]),
  };
  return { orders, holds, faults };
}
