import type { Order } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../../../navigation/routes';
import {
  Button,
  Card,
  DiscardGuard,
  PriceBreakdown,
  Screen,
  Stack,
  Text,
} from '../../../../shared/ui';
import { PaymentResult, ReportedProblem, WithOrder } from '../../../orders';
import { RatingFields } from '../../components/rating-fields.component';
import { useTripCompleteViewModel } from './trip-complete.view-model';

export function TripCompleteScreen({
  route,
}: StackScreenProps<'TripComplete'>): ReactElement {
  return (
    <WithOrder {...route.params}>
      {order => <TripComplete order={order} />}
    </WithOrder>
  );
}

function TripComplete({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { control, hasStars, hasUnsavedComment, isSaving, submit, leave } =
    useTripCompleteViewModel(order);
  return (
    <Screen
      title={t('trip.complete')}
      onBack={leave}
      footer={
        hasStars ? (
          <Button
            label={t('rating.submit')}
            loading={isSaving}
            onPress={submit}
          />
        ) : (
          <Button
            variant="secondary"
            label={t('rating.skip')}
            onPress={leave}
          />
        )
      }
    >
      <ReportedProblem order={order} />
      <Card>
        <PaymentResult order={order} />
      </Card>
      <Card>
        <Stack gap={0.5}>
          <Text centred role="heading" variant="heading">
            {t('rating.question')}
          </Text>
          <Text centred variant="detail" color="textSecondary">
            {order.driver?.name}
          </Text>
        </Stack>
        <RatingFields control={control} />
      </Card>
      <Card>
        <PriceBreakdown
          priced={order}
          tariff={order.tariff}
          currency={order.currency}
        />
      </Card>
      <DiscardGuard when={hasUnsavedComment} />
    </Screen>
  );
}
