import type { Debt, Debts } from '@cargo-ride/contract';
import { groupBy, sumBy } from 'es-toolkit';
import type { Format } from '../../../shared/format';

/** One sum for each currency: "€8.00 + £4.00". */
export const sumOf = (debts: Debt[], { money }: Format): string =>
  Object.entries(groupBy(debts, debt => debt.currency))
    .map(([currency, owed]) =>
      money(
        sumBy(owed, debt => debt.amount),
        currency,
      ),
    )
    .join(' + ');

type Outlook =
  'blocks' | 'blocksUnpayable' | 'underWay' | 'withThisTrip' | 'open';

/** What will become of the debts, as the customer should be told. */
export function debtOutlook(
  { debts, blocksOrders }: Debts,
  { cashIn, canPay }: { cashIn?: string; canPay: boolean },
): Outlook {
  if (blocksOrders) return canPay ? 'blocks' : 'blocksUnpayable';
  if (debts.some(({ isWithTrip }) => isWithTrip)) return 'underWay';
  return debts.some(({ currency }) => currency === cashIn)
    ? 'withThisTrip'
    : 'open';
}
