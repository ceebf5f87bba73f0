import type { Order } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useVocabulary } from '../../../shared/i18n';
import {
  Badge,
  Button,
  Card,
  Heading,
  Notice,
  Row,
  Text,
} from '../../../shared/ui';
import { useRating } from '../hooks/use-rating.hook';
import { Stars } from './stars.component';

interface RatingSummaryProps {
  order: Order;
  onRate: () => void;
}

export function RatingSummary({
  order,
  onRate,
}: RatingSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { rating, isQueued, canRate } = useRating(order);
  const tagName = useVocabulary('rating.tags');
  return (
    <Card>
      <Heading>{t('rating.yours')}</Heading>
      {rating && <Stars value={rating.stars} />}
      {!!rating?.tags?.length && (
        <Row wrap>
          {rating.tags.map(tag => (
            <Badge key={tag} text={tagName(tag)} />
          ))}
        </Row>
      )}
      {!!rating?.comment && <Text>{rating.comment}</Text>}
      {isQueued && <Notice icon="time" text={t('rating.queued')} />}
      {canRate && (
        <Button
          variant="secondary"
          label={t(rating ? 'rating.edit' : 'rating.rate')}
          onPress={onRate}
        />
      )}
    </Card>
  );
}
