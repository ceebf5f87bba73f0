import type { PaymentMethod } from '@cargo-ride/contract';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { keptOffline, queryClient } from '../../../core/query/query-client';
import { showError } from '../../../shared/ui';
import { worksOnThisDevice } from '../payment-types';
import { listPaymentMethods } from '../repositories/payment-method.repository';

const queryKey = ['payment-methods'];

/** The saved methods that can pay from this device. */
export const usePaymentMethods = (): UseQueryResult<PaymentMethod[]> =>
  useQuery({
    ...keptOffline,
    queryKey,
    queryFn: ({ signal }) => listPaymentMethods(signal),
    select: methods => methods.filter(({ type }) => worksOnThisDevice(type)),
  });

/** A change that counts as done only once the list shows it. */
export const usePaymentMethodChange = <Input, Reply>(
  change: (input: Input) => Promise<Reply>,
): UseMutationResult<Reply, unknown, Input> =>
  useMutation({
    mutationFn: change,
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
    onError: showError,
  });
