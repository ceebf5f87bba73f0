import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { refusalOf } from '../../../core/api/api-error';
import { queryClient } from '../../../core/query/query-client';
import { cacheOrder, orderKeys } from '../order-cache';
import { cancelOrder, getCancelFee } from '../repositories/order.repository';

interface Cancellation {
  fee: UseQueryResult<number>;
  confirm: (shownFee: number) => void;
  isConfirming: boolean;
  error: Error | null;
}

/**
 * The fee is read once and never refreshed, so that it cannot rise under a
 * finger. If it has risen, the server refuses and names the new one.
 */
export function useCancellation(orderId: string): Cancellation {
  const queryKey = ['cancel-fee', orderId];
  const fee = useQuery({
    queryKey,
    queryFn: ({ signal }) => getCancelFee(orderId, signal),
    staleTime: Infinity,
    gcTime: 0,
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (shownFee: number) => cancelOrder(orderId, shownFee),
    onSuccess: cacheOrder,
    onError(failure) {
      queryClient.setQueryData(queryKey, refusalOf(failure)?.fee ?? fee.data);
      void queryClient.invalidateQueries({ queryKey: orderKeys.all });
    },
  });
  return { fee, confirm: mutate, isConfirming: isPending, error };
}
