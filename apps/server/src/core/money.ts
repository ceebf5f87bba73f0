import { memoize } from 'es-toolkit';

export interface Money {
  amount: number;
  currency: string;
}

const formatOf = memoize(
  (currency: string) =>
    new Intl.NumberFormat('en', { style: 'currency', currency }),
);

export const decimalsOf = memoize(
  (currency: string): number =>
    formatOf(currency).resolvedOptions().maximumFractionDigits ?? 0,
);

export const formatMoney = ({ amount, currency }: Money): string =>
  formatOf(currency).format(amount / 10 ** decimalsOf(currency));

/** Such as 12.50, for another program to read. */
export function decimalText({ amount, currency }: Money): string {
  const decimals = decimalsOf(currency);
  return (amount / 10 ** decimals).toFixed(decimals);
}
