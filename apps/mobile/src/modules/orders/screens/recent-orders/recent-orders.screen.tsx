import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  PagedList,
  Screen,
  Touchable,
} from '../../../../shared/ui';
import { OrderSummary } from '../../components/order-summary.component';
import { useRecentOrdersViewModel } from './recent-orders.view-model';

export function RecentOrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const { orders, describe, open, book } = useRecentOrdersViewModel();
  return (
    <Screen title={t('orders.title')} scroll={false}>
      <PagedList
        query={orders}
        keyOf={order => order.id}
        renderItem={order => (
          <Touchable label={describe(order)} onPress={() => open(order)}>
            <OrderSummary order={order} />
          </Touchable>
        )}
        empty={
          <EmptyState
            icon="cube-outline"
            title={t('orders.empty.title')}
            text={t('orders.empty.text')}
            action={{ label: t('orders.empty.action'), onPress: book }}
          />
        }
      />
    </Screen>
  );
}
