import { z } from 'zod';
import { decimalsOf, type Money } from '../../../core/money';

const payPalMoneySchema = z.object({
  currency_code: z.string(),
  value: z.string(),
});

export function toPayPalMoney({
  amount,
  currency,
}: Money): z.infer<typeof payPalMoneySchema> {
  const decimals = decimalsOf(currency);
  const value = (amount / 10 ** decimals).toFixed(decimals);
  return { currency_code: currency, value };
}

/** Minor units. A reversal's sum comes with a minus sign. */
export const amountSchema = payPalMoneySchema.transform(
  ({ currency_code, value }) =>
    Math.round(Math.abs(Number(value)) * 10 ** decimalsOf(currency_code)),
);
