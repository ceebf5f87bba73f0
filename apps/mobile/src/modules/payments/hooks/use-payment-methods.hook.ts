import type { PaymentMethod, PaymentType } from '@cargo-ride/contract';
import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { reasonOf } from '../../../core/api/api-error';
import { hasApplePay } from '../../../core/device/payer-page';
import { queryClient } from '../../../core/query/query-client';
import { showError, type IconName } from '../../../shared/ui';
import { debtsQuery, methodsQuery } from '../repositories/payment.repository';
import { paymentIcons, type PaymentChoice } from '../rules/payment-types';

export const worksOnThisDevice = (type: PaymentType): boolean =>
  type !== 'apple_pay' || hasApplePay();

/** The saved methods that can pay from this device. */
export const usePaymentMethods = (): UseQueryResult<PaymentMethod[]> =>
  useQuery({
    ...methodsQuery,
    select: methods => methods.filter(({ type }) => worksOnThisDevice(type)),
  });

export function usePaymentLabel(choice?: PaymentChoice | null): {
  label: string;
  icon: IconName;
} {
  const { t } = useTranslation();
  const method = usePaymentMethods().data?.find(
    ({ id }) => id === choice?.methodId,
  );
  if (!choice) return { label: t('payments.addMethod'), icon: 'add' };
  return {
    label: method?.label ?? t(`payments.types.${choice.type}`),
    icon: paymentIcons[choice.type],
  };
}

interface PaymentChange<Input, Reply> {
  /** Does nothing while another change is under way, as after a double tap. */
  start: (input: Input, onDone?: (reply: Reply) => void) => void;
  pending?: Input;
}

const mutationKey = ['payment-change'];

/** The lists are read again even after a failure, whose reply may only have been lost. */
export function usePaymentChange<Input, Reply>(
  change: (input: Input) => Promise<Reply>,
): PaymentChange<Input, Reply> {
  const { mutate, isPending, variables } = useMutation({
    mutationKey,
    mutationFn: change,
    onSettled: () =>
      Promise.all(
        [methodsQuery, debtsQuery].map(({ queryKey }) =>
          queryClient.invalidateQueries({ queryKey }),
        ),
      ),
    onError(error) {
      if (reasonOf(error) !== 'payer_action_required') showError(error);
    },
  });
  return {
    start(input, onSuccess) {
      if (!queryClient.isMutating({ mutationKey }))
        mutate(input, { onSuccess });
    },
    pending: isPending ? variables : undefined,
  };
}
