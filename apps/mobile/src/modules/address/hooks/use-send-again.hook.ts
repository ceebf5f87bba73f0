import type { Order } from '@cargo-ride/contract';
import { useNavigation } from '@react-navigation/native';
import { useAppStore } from '../../../store/hooks';
import { nextStep } from '../rules/draft';
import { orderRepeated, selectDraft } from '../store/draft.slice';

/** Starts a new booking from an order's stops, class and goods. */
export function useSendAgain(): (order: Order) => void {
  const store = useAppStore();
  const navigation = useNavigation();
  return order => {
    store.dispatch(orderRepeated(order));
    const step = nextStep(selectDraft(store.getState()), 'pickup');
    navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, step] });
  };
}
