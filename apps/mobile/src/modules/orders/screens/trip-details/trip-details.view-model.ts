import { isActiveStatus, type Order } from '@cargo-ride/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ControlProps } from '../../../../shared/ui';
import { useSendAgain } from '../../../address';

interface TripDetailsViewModel {
  mainAction: ControlProps;
  rate: () => void;
  goBack: () => void;
}

export function useTripDetailsViewModel(order: Order): TripDetailsViewModel {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sendAgain = useSendAgain();
  const orderId = order.id;
  const track = (): void =>
    navigation.navigate('Trip', { orderId }, { pop: true });

  return {
    mainAction: isActiveStatus(order.status)
      ? { label: t('orders.track'), onPress: track }
      : { label: t('orders.sendAgain'), onPress: () => sendAgain(order) },
    rate: () => navigation.navigate('TripComplete', { orderId }),
    goBack: navigation.goBack,
  };
}
