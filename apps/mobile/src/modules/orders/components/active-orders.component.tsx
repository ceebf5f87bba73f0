import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles } from '../../../shared/theme';
import { Icon, ListRow, Stack } from '../../../shared/ui';
import { useActiveOrders } from '../hooks/use-orders.hook';
import { stageOf } from '../order-stage';

/** Draws nothing when no order is under way. */
export function ActiveOrders(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const orders = useActiveOrders().data ?? [];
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
          trailing={<Icon name="chevron-forward" color="link" />}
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
