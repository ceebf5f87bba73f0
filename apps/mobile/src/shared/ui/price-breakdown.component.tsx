import type { PriceLine, QuoteOption, Tariff } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../format';
import { Divider, Stack } from './layout.component';
import { ValueRow } from './value-row.component';

interface PriceBreakdownProps {
  /** A quote's option, or an order. */
  priced: Pick<
    QuoteOption,
    'breakdown' | 'distanceM' | 'durationS' | 'multiplier'
  >;
  tariff: Tariff;
  currency: string;
}

export function PriceBreakdown({
  priced,
  tariff,
  currency,
}: PriceBreakdownProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const money = (amount: number): string => format.money(amount, currency);
  const lines = priced.breakdown.filter(({ amount }) => amount !== 0);
const total = lines.reduce((sum, line) => sum + line.amount, 0);
  const perMinute = t('price.perMinute', { rate: money(tariff.perMin) });
  const workings: Partial<Record<PriceLine['kind'], string>> = {
    distance: `${format.number(priced.distanceM / 1000, 3)} km × ${money(tariff.perKm)}/km`,
    time: `${format.exactDuration(priced.durationS)} × ${perMinute}`,
    vehicle: `× ${format.number(priced.multiplier, 4)}`,
    waiting: perMinute,
  };
  return (
    <Stack gap={2}>
      {lines.map(({ kind, amount }) => (
        <ValueRow
          key={kind}
          name={t(`price.${kind}`)}
          detail={workings[kind]}
          value={money(amount)}
        />
      ))}
      <Divider />
      <ValueRow strong name={t('price.total')} value={money(total)} />
    </Stack>
  );
}
