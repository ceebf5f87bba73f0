import type { Order } from '@cargo-ride/contract';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { QueryPlaceholder, Screen } from '../../../shared/ui';
import { orderQuery } from '../repositories/order.repository';

interface WithOrderProps {
  orderId: string;
  children: (order: Order) => ReactElement;
}

/** Shows an order's screen once the order is at hand, and keeps it current. */
export function WithOrder({ orderId, children }: WithOrderProps): ReactElement {
  const navigation = useNavigation();
  const query = useQuery(orderQuery(orderId));
  if (query.data) return children(query.data);
  return (
    <Screen onBack={navigation.goBack}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
