import type { Earning } from '@cargo-ride/contract';
import dayjs from 'dayjs';
import { groupBy, sumBy } from 'es-toolkit';

export interface EarningDay {
  key: string;
  endedAt: string;
  currency: string;
  total: number;
  earnings: Earning[];
}

/** Newest first. While more is to be loaded, the oldest day is held back, since its total may be short. */
export function earningDays(
  earnings: Earning[],
  hasMore: boolean,
): EarningDay[] {
  const byDay = groupBy(
    earnings,
    ({ endedAt, currency }) =>
      `${dayjs(endedAt).format('YYYY-MM-DD')} ${currency}`,
  );
  const days = Object.entries(byDay).flatMap(([key, ofDay]) =>
    ofDay.slice(0, 1).map(({ endedAt, currency }) => ({
      key,
      endedAt,
      currency,
      total: sumBy(ofDay, ({ amount }) => amount),
      earnings: ofDay,
    })),
  );
  return hasMore ? days.slice(0, -1) : days;
}
