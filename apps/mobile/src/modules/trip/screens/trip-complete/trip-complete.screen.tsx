import type { Order } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  DiscardGuard,
  Heading,
  Hint,
  PriceBreakdown,
  Screen,
  Stack,
} from '../../../../shared/ui';
import { PaymentResult, ReportedProblem, withOrder } from '../../../orders';
import { RatingFields } from '../../components/rating-fields.component';
import { useTripCompleteViewModel } from './trip-complete.view-model';

export const TripCompleteScreen = withOrder(TripComplete);

function TripComplete({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { control, hasStars, hasNewComment, isSaving, isSaved, submit, leave } =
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
          <Heading centred>{t('rating.question')}</Heading>
          <Hint centred>{order.driver?.name}</Hint>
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
      <DiscardGuard when={hasNewComment} isSaved={isSaved} />
    </Screen>
  );
}
