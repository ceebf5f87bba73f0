import type { Order } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import { Notice } from '../../../shared/ui';
import { ContactButtons, DriverSummary } from '../../orders';

export function LivePanel({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, tariff, currency, driver } = order;
  return (
    <>
      {status === 'arrived' && (
        <Notice
          icon="time"
          text={t('trip.waiting', {
            free: format.exactDuration(tariff.waitFreeSec),
            rate: format.money(tariff.perMin, currency),
          })}
        />
      )}
      {driver && <DriverSummary driver={driver} />}
      <ContactButtons order={order} />
    </>
  );
}
