import type { Order } from '@cargo-ride/contract';
import { useNavigation } from '@react-navigation/native';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../../shared/format';
import { recentOrdersQuery } from '../../repositories/order.repository';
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
    orders: useInfiniteQuery(recentOrdersQuery),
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
