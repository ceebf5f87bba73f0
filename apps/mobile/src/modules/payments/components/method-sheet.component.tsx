import type { PaymentMethod } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../../shared/ui';
import { usePaymentMethodChange } from '../hooks/use-payment-methods.hook';
import {
  removePaymentMethod,
  setDefaultPaymentMethod,
} from '../repositories/payment-method.repository';

interface MethodSheetProps {
  /** The sheet is open while there is one. */
  method?: PaymentMethod;
  onClose: () => void;
}

export function MethodSheet({
  method,
  onClose,
}: MethodSheetProps): ReactElement {
  const { t } = useTranslation();
  const setDefault = usePaymentMethodChange(setDefaultPaymentMethod);
  const remove = usePaymentMethodChange(removePaymentMethod);
  const thenClose = { onSuccess: onClose };
  return (
    <Sheet open={!!method} onClose={onClose} title={method?.label ?? ''}>
      {method && !method.isDefault && (
        <Button
          label={t('payments.makeDefault')}
          loading={setDefault.isPending}
          onPress={() => setDefault.mutate(method.id, thenClose)}
        />
      )}
      {method && (
        <Button
          variant="secondary"
          icon="trash-outline"
          label={t('common.remove')}
          loading={remove.isPending}
          onPress={() => remove.mutate(method.id, thenClose)}
        />
      )}
    </Sheet>
  );
}
