import type { Order } from '@cargo-ride/contract';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { orderRepeated } from '../store/draft.slice';

/** Opens a new quote for an order's stops, class and goods. */
export function useSendAgain(): (order: Order) => void {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return order => {
    dispatch(orderRepeated(order));
    navigation.reset({
      index: 1,
      routes: [{ name: 'Tabs' }, { name: 'Quote' }],
    });
  };
}
