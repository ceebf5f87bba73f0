import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../../../navigation/routes';
import { useFormat } from '../../../../shared/format';
import {
  Card,
  Divider,
  EmptyState,
  PagedList,
  Screen,
  ValueRow,
} from '../../../../shared/ui';
import { joinParts } from '../../../address';
import type { EarningDay } from '../../rules/earning-days';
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
        keyOf={day => day.key}
        renderItem={day => <DayCard day={day} />}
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

function DayCard({ day }: { day: EarningDay }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <ValueRow
        strong
        name={format.date(day.endedAt)}
        value={format.money(day.total, day.currency)}
      />
      <Divider />
      {day.earnings.map(earning => (
        <ValueRow
          key={earning.orderId}
          name={
            earning.kind === 'fare'
              ? joinParts([earning.from, earning.to], ' → ') ||
                t('driver.earnings.trip', {
                  distance: format.distance(earning.distanceM),
                })
              : t('orders.cancelFee')
          }
          detail={joinParts([
            format.time(earning.endedAt),
            t('orders.number', { number: earning.number }),
            // A fee is never handed to its driver, whatever the order was to be paid with.
            earning.kind === 'fare' &&
              t(`payments.types.${earning.paymentType}`),
          ])}
          value={format.money(earning.amount, earning.currency)}
        />
      ))}
    </Card>
  );
}
