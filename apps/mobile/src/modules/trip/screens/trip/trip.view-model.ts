import type { Order, OrderStatus } from '@cargo-ride/contract';
import {
  StackActions,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { ControlProps } from '../../../../shared/ui';
import { useSendAgain } from '../../../address';

type Phase = 'matching' | 'live' | 'ended';

const phases: Record<OrderStatus, Phase> = {
  requested: 'matching',
  matching: 'matching',
  accepted: 'live',
  arrived: 'live',
  picked_up: 'live',
  // For the moment it takes Trip complete to open.
  delivered: 'live',
  cancelled: 'ended',
  no_driver_found: 'ended',
};

interface TripViewModel {
  phase: Phase;
  canCancel: boolean;
  /** What follows a trip that ended undelivered. */
  nextAction: ControlProps;
  openDetails: () => void;
  goBack: () => void;
}

export function useTripViewModel(order: Order): TripViewModel {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sendAgain = useSendAgain();
  const isFocused = useIsFocused();
  const { id: orderId, status } = order;
  const phase = phases[status];

  useEffect(() => {
    if (isFocused && status === 'delivered') {
      navigation.dispatch(StackActions.replace('TripComplete', { orderId }));
    }
  }, [isFocused, status, orderId, navigation]);

  return {
    phase,
    canCancel: phase !== 'ended' && !order.pickedUpAt,
    nextAction:
      order.cancelledBy === 'customer'
        ? { label: t('common.done'), onPress: navigation.goBack }
        : { label: t('trip.retry'), onPress: () => sendAgain(order) },
    openDetails: () =>
      navigation.navigate('TripDetails', { orderId }, { pop: true }),
    goBack: navigation.goBack,
  };
}
