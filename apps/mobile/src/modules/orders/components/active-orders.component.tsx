import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles } from '../../../shared/theme';
import { Icon, IconButton, ListRow, Stack } from '../../../shared/ui';
import { unfollowOrder } from '../repositories/order-cache';
import { followedOrdersQuery } from '../repositories/order.repository';
import { stageOf } from '../rules/order-stage';

/** The orders under way, and the endings not yet seen. */
export function ActiveOrders(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const orders = useQuery(followedOrdersQuery).data ?? [];
  if (orders.length === 0) return null;
  return (
    <Stack style={styles.list}>
      {orders.map(order => (
        <ListRow
          key={order.id}
          icon="cube"
          iconColor="link"
          title={t(`orders.stages.${stageOf(order)}`)}
          titleColor="link"
          subtitle={order.dropoff.address}
          trailing={
            !order.endedAt && <Icon name="chevron-forward" color="link" />
          }
          actions={
            order.endedAt && (
              <IconButton
                icon="close"
                color="textSecondary"
                label={t('orders.dismiss')}
                onPress={() => unfollowOrder(order.id)}
              />
            )
          }
          onPress={() => navigation.navigate('Trip', { orderId: order.id })}
        />
      ))}
    </Stack>
  );
}

const useStyles = createStyles(({ colors, radius, space }) => ({
  list: {
    paddingHorizontal: space(3),
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radius.card,
    backgroundColor: colors.selected,
  },
}));
