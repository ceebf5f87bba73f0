import { waitingCharge, type Order, type Waiting } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import { useCountdown } from '../../../shared/hooks/use-countdown.hook';
import { ValueRow } from '../../../shared/ui';

interface WaitingClockProps extends Pick<Order, 'tariff' | 'currency'> {
  waiting: Waiting;
}

/** The wait at the pickup and its charge so far, the same for the customer and the driver. */
export function WaitingClock({
  waiting,
  tariff,
  currency,
}: WaitingClockProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const untilMs = Date.parse(waiting.until);
  const leftS = useCountdown(untilMs);
  const waitedS = Math.max(
    0,
    Math.floor((untilMs - Date.parse(waiting.since)) / 1000) - leftS,
  );
  return (
    <ValueRow
      strong
      name={t('orders.waiting.clock', { time: format.countdown(waitedS) })}
      detail={
        leftS === 0
          ? t('orders.waiting.stopped')
          : t('orders.waiting.terms', {
              free: format.exactDuration(tariff.waitFreeSec),
              rate: format.money(tariff.perMin, currency),
            })
      }
      value={format.money(waitingCharge(tariff, waitedS), currency)}
    />
  );
}
