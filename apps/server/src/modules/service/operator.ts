import type { Operator, VatRate } from '@cargo-ride/contract';
import type { Db } from '../../core/db/database';
import { operators } from '../../core/db/schema';

export const findOperator = async (db: Db): Promise<Operator | undefined> =>
  (await db.select().from(operators))[0]?.details;

export async function saveOperator(db: Db, details: Operator): Promise<void> {
  await db
    .insert(operators)
    .values({ details })
    .onConflictDoUpdate({ target: operators.only, set: { details } });
}

/** The new rate holds from its moment on, in place of any that was to come. */
export function withVatRate(rates: VatRate[], rate: VatRate): VatRate[] {
  const earlier = rates.filter(({ since }) => since < rate.since);
  return earlier.at(-1)?.percent === rate.percent
    ? earlier
    : [...earlier, rate];
}
