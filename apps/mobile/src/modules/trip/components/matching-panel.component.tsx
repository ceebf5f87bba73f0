import { timing, type Order } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../../shared/theme';
import { Countdown, Divider, Row, Text } from '../../../shared/ui';
import { BothStops } from '../../orders';

export function MatchingPanel({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      <Row gap={3}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text variant="detail" color="textSecondary">
          {t('trip.matching')}
        </Text>
      </Row>
      <Countdown endsAt={order.matchingEndsAt} totalS={timing.matchingS} />
      <Divider />
      <BothStops trip={order} />
    </>
  );
}
