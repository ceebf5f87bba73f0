import type { Order } from '@cargo-ride/contract';
import { useNavigation } from '@react-navigation/native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../../shared/format';
import { useRecentOrders } from '../../hooks/use-orders.hook';
import { costOf, stageOf } from '../../rules/order-stage';

interface RecentOrdersViewModel {
  orders: UseInfiniteQueryResult<Order[]>;
  /** A card in words, for screen readers. */
  describe: (order: Order) => string;
  open: (order: Order) => void;
  book: () => void;
}

export function useRecentOrdersViewModel(): RecentOrdersViewModel {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  return {
    orders: useRecentOrders(),
    describe: order =>
      [
        t(`orders.stages.${stageOf(order)}`),
        order.dropoff.address,
        format.dateTime(order.requestedAt),
        format.money(costOf(order), order.currency),
      ].join(', '),
    open: ({ id }) => navigation.navigate('TripDetails', { orderId: id }),
    book: () => navigation.navigate('Tabs', { screen: 'Home' }),
  };
}
