import { timing, type Offer } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import {
  Button,
  Countdown,
  Heading,
  Hint,
  Notice,
  Row,
  Stack,
  Text,
} from '../../../shared/ui';
import { BothStops } from '../../orders';
import { useDriverAction } from '../hooks/use-driver-state.hook';
import {
  answerOffer,
  type OfferAnswer,
} from '../repositories/driver.repository';

export function OfferCard({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Row spread wrap>
        <Heading>{t('driver.offer.title')}</Heading>
        <Text variant="title">
          {format.money(offer.amount, offer.currency)}
        </Text>
      </Row>
      <Countdown endsAt={offer.expiresAt} totalS={timing.offerS} />
      <Stack>
        <Text weight="semibold">
          {t('driver.offer.toPickup', {
            distance: format.distance(offer.pickupDistanceM),
          })}
        </Text>
        <Hint>
          {t('driver.offer.trip', {
            distance: format.distance(offer.distanceM),
            duration: format.duration(offer.durationS),
          })}
          {` · ${t(`payments.types.${offer.paymentType}`)}`}
        </Hint>
      </Stack>
      {!!offer.goodsNote && (
        <Notice tone="neutral" icon="cube-outline" text={offer.goodsNote} />
      )}
      <BothStops trip={offer} />
    </>
  );
}

export function OfferButtons({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useDriverAction(
    (answer: OfferAnswer) => answerOffer(offer.id, answer),
  );
  const control = (answer: OfferAnswer) => ({
    label: t(`driver.offer.${answer}`),
    guarded: true,
    disabled: isPending,
    loading: isPending && variables === answer,
    onPress: () => mutate(answer),
  });
  return (
    <Row wrap>
      <Button fill variant="secondary" {...control('decline')} />
      <Button fill {...control('accept')} />
    </Row>
  );
}
