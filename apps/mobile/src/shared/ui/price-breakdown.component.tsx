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

  function workingOf({ kind, amount }: PriceLine): string | undefined {
    switch (kind) {
      case 'base':
        return undefined;
      case 'distance':
        return `${format.number(priced.distanceM / 1000, 3)} km × ${money(tariff.perKm)}/km`;
      case 'time':
        return `${format.exactDuration(priced.durationS)} × ${perMinute}`;
      case 'vehicle':
        return `× ${format.number(priced.multiplier, 4)}`;
      case 'waiting':
        return `${format.duration((60 * amount) / tariff.perMin)} × ${perMinute}`;
    }
  }

  return (
    <Stack gap={2}>
      {lines.map(line => (
        <ValueRow
          key={line.kind}
          name={t(`price.${line.kind}`)}
          detail={workingOf(line)}
          value={money(line.amount)}
        />
      ))}
      <Divider />
      <ValueRow strong name={t('price.total')} value={money(total)} />
    </Stack>
  );
}
