import type { Order } from '@cargo-ride/contract';
import {
  StackActions,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { ControlProps } from '../../../../shared/ui';
import { useSendAgain } from '../../../address';
import { useEndingSeen } from '../../../orders';
import { canCancel, canRetry, phases, type Phase } from '../../rules/phase';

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
  useEndingSeen(orderId, phase === 'ended');

  useEffect(() => {
    if (isFocused && status === 'delivered') {
      navigation.dispatch(StackActions.replace('TripComplete', { orderId }));
    }
  }, [isFocused, status, orderId, navigation]);

  return {
    phase,
    canCancel: canCancel(order),
    nextAction: canRetry(order)
      ? { label: t('trip.retry'), onPress: () => sendAgain(order) }
      : { label: t('common.done'), onPress: navigation.goBack },
    openDetails: () =>
      navigation.navigate('TripDetails', { orderId }, { pop: true }),
    goBack: navigation.goBack,
  };
}
