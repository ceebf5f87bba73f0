import { silence, type Order } from '@cargo-ride/contract';
import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { reasonOf, refusalOf } from '../../../core/api/api-error';
import { queryClient } from '../../../core/query/query-client';
import { useIsWithin } from '../../../shared/hooks/use-countdown.hook';
import { cacheOrder, orderKeys } from '../order-cache';
import { cancelOrder, getCancelFee } from '../repositories/order.repository';

interface Cancellation {
  fee: UseQueryResult<number>;
  hasChanged: boolean;
  confirm: (shownFee: number) => void;
  isConfirming: boolean;
  error: Error | null;
}

/** The fee is read anew whenever what it depends on changes. If it has risen unseen, the server refuses and names it. */
export function useCancellation(order: Order): Cancellation {
  const { id: orderId, status, tariff, acceptedAt, driverPosition } = order;
  const isInFreeWindow = useIsWithin(tariff.freeCancelSec, acceptedAt);
  const isDriverHeard = useIsWithin(silence.allowedS, driverPosition?.at);
  const queryKey = [
    'cancel-fee',
    orderId,
    status,
    isInFreeWindow,
    isDriverHeard,
  ];
  const fee = useQuery({
    queryKey,
    queryFn: ({ signal }) => getCancelFee(orderId, signal),
    gcTime: 0,
  });
  const [firstFee, setFirstFee] = useState(fee.data);
  if (firstFee === undefined && fee.data !== undefined) setFirstFee(fee.data);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (shownFee: number) => cancelOrder(orderId, shownFee),
    onSuccess: cacheOrder,
    onError(failure) {
      queryClient.setQueryData(queryKey, refusalOf(failure)?.fee ?? fee.data);
      void queryClient.invalidateQueries({ queryKey: orderKeys.all });
    },
  });
  return {
    fee,
    hasChanged: fee.data !== firstFee,
    confirm: mutate,
    isConfirming: isPending,
    error: reasonOf(error) === 'fee_changed' ? null : error,
  };
}
