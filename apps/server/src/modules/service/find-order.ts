import { eq } from 'drizzle-orm';
import type { Db } from '../../core/db/database';
import { orders, type OrderRow } from '../../core/db/schema';

/** An order's id, or the number that its customer sees. */
export type OrderRef = string | number;

export async function findOrder(db: Db, ref: OrderRef): Promise<OrderRow> {
  const [order] = await db
    .select()
    .from(orders)
    .where(
      typeof ref === 'number' ? eq(orders.serial, ref) : eq(orders.id, ref),
    );
  if (!order) throw new Error(`There is no order ${ref}.`);
  return order;
}
