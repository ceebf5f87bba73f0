import type { Order } from '@cargo-ride/contract';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { FC } from 'react';
import { QueryPlaceholder, Screen } from '../../../shared/ui';
import { orderQuery } from '../repositories/order.repository';

type OrderScreen = FC<{ route: { params: { orderId: string } } }>;

/** Makes a screen that shows its route's order once that is at hand, and keeps it current. */
export const withOrder = (Content: FC<{ order: Order }>): OrderScreen =>
  function WithOrder({ route }) {
    const navigation = useNavigation();
    const query = useQuery(orderQuery(route.params.orderId));
    if (query.data) return <Content key={query.data.id} order={query.data} />;
    return (
      <Screen onBack={navigation.goBack}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  };
