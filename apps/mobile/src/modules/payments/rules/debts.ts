import type { Debt, Debts } from '@cargo-ride/contract';

type Total = Pick<Debt, 'amount' | 'currency'>;

export const totalsOf = (debts: Debt[]): Total[] =>
  [...new Set(debts.map(({ currency }) => currency))].map(currency => ({
    currency,
    amount: debts
      .filter(debt => debt.currency === currency)
      .reduce((sum, { amount }) => sum + amount, 0),
  }));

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
