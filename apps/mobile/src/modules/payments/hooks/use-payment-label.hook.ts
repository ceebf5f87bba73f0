import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../shared/ui';
import { paymentIcons, type PaymentChoice } from '../rules/payment-types';
import { usePaymentMethods } from './use-payment-methods.hook';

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
