import {
  vatWithin,
  type Operator,
  type Order,
  type User,
} from '@cargo-ride/contract';
import type { TFunction } from 'i18next';
import type { Format } from '../../../shared/format';
import type { ColorRole } from '../../../shared/theme';
import { costOf, endedUndelivered } from './order-stage';
import { paymentLines } from './payment-lines';

interface ReceiptRow {
  name: string;
  detail?: string;
  value: string;
  strong?: boolean;
  detailColor?: ColorRole;
}

/** What was held, charged, released or is still owed. */
export const paymentRows = (
  order: Order,
  t: TFunction,
  format: Format,
): ReceiptRow[] =>
  paymentLines(order).flatMap(({ kind, outcome, amount, methodLabel }) => {
    const sum = format.money(amount, order.currency);
    const row: ReceiptRow = {
      name: methodLabel ?? t(`payments.types.${order.paymentType}`),
      detail: t(`orders.payment.${outcome}`, { amount: sum }),
      detailColor: outcome === 'failed' ? 'dangerText' : undefined,
      value: outcome === 'released' ? '' : sum,
    };
    if (kind === 'fare') return row;

    // A fee's row goes by what it is for, so its card takes a row of its own.
    const fee = { ...row, name: t('orders.cancelFee'), strong: true };
    return methodLabel && outcome === 'captured'
      ? [fee, { name: t('orders.paidWith'), value: methodLabel }]
      : fee;
  });

interface Receipt {
  title: string;
  /** Who sold to whom. */
  parties: string[];
  vat: ReceiptRow[];
  /** All of it, for a bookkeeper. */
  text: string;
}

/** Null until the order has ended at a cost. The VAT is that of what was not paid back or waived. */
export function receiptOf(
  order: Order,
  seller: Operator,
  buyer: Pick<User, 'name' | 'company'>,
  t: TFunction,
  format: Format,
): Receipt | null {
  const { endedAt, number } = order;
  if (!endedAt || costOf(order) === 0) return null;
  const money = (amount: number): string =>
    format.money(amount, order.currency);
  const kept = paymentLines(order)
    .filter(({ outcome }) => outcome === 'refunded' || outcome === 'waived')
    .reduce((sum, { amount }) => sum - Math.abs(amount), costOf(order));
  const { percent, amount } = vatWithin(kept, seller, endedAt);

  const title = t('orders.receipt.title', { number });
  const parties = [
    t('orders.receipt.seller', { name: seller.name }),
    t('orders.receipt.businessId', { id: seller.businessId }),
    seller.address ?? [],
    t('orders.receipt.buyer', { name: buyer.company ?? buyer.name }),
  ].flat();
  const vat = [
    { name: t('orders.receipt.net'), value: money(kept - amount) },
    {
      name: t('orders.receipt.vat', { percent: format.number(percent) }),
      value: money(amount),
    },
  ];
  const sold = {
    name: t(
      endedUndelivered(order) ? 'orders.cancelFee' : 'orders.receipt.transport',
    ),
    detail: `${order.pickup.address} → ${order.dropoff.address}`,
    value: money(costOf(order)),
  };
  const written = (rows: ReceiptRow[]): string[] =>
    rows.map(
      ({ name, detail, value }) =>
        `${name}${detail ? ` (${detail})` : ''}: ${value}`,
    );

  const text = [
    [title, format.dateTime(endedAt)],
    parties,
    written([sold]),
    written(paymentRows(order, t, format)),
    written([...vat, { name: t('price.total'), value: money(kept) }]),
  ]
    .map(block => block.join('\n'))
    .join('\n\n');
  return { title, parties, vat, text };
}
