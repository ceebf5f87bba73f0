import type { Earning } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../../../navigation/routes';
import { useFormat } from '../../../../shared/format';
import {
  Card,
  EmptyState,
  PagedList,
  Screen,
  ValueRow,
} from '../../../../shared/ui';
import { useEarningsViewModel } from './earnings.view-model';

export function EarningsScreen({
  navigation,
}: StackScreenProps<'Earnings'>): ReactElement {
  const { t } = useTranslation();
  const earnings = useEarningsViewModel();
  return (
    <Screen
      title={t('driver.earnings.title')}
      onBack={navigation.goBack}
      scroll={false}
    >
      <PagedList
        query={earnings}
        keyOf={earning => earning.orderId}
        renderItem={earning => <EarningCard {...earning} />}
        empty={
          <EmptyState
            icon="wallet-outline"
            title={t('driver.earnings.emptyTitle')}
            text={t('driver.earnings.emptyText')}
          />
        }
      />
    </Screen>
  );
}

function EarningCard({
  kind,
  amount,
  currency,
  paymentType,
  distanceM,
  endedAt,
}: Earning): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <ValueRow
        strong
        name={
          kind === 'fare'
            ? t('driver.earnings.trip', {
                distance: format.distance(distanceM),
              })
            : t('orders.cancelFee')
        }
        detail={`${format.dateTime(endedAt)} · ${t(`payments.types.${paymentType}`)}`}
        value={format.money(amount, currency)}
      />
    </Card>
  );
}
