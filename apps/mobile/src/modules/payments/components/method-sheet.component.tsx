import type { PaymentMethod } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../../shared/ui';
import { useAppDispatch } from '../../../store/hooks';
import { usePaymentChange } from '../hooks/use-payment-methods.hook';
import {
  removePaymentMethod,
  setDefaultPaymentMethod,
} from '../repositories/payment.repository';
import { defaultMethodChosen } from '../store/payments.actions';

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
  const dispatch = useAppDispatch();
  const setDefault = usePaymentChange(async (id: string) => {
    await setDefaultPaymentMethod(id);
    dispatch(defaultMethodChosen());
  });
  const remove = usePaymentChange(removePaymentMethod);
  return (
    <Sheet open={!!method} onClose={onClose} title={method?.label ?? ''}>
      {method && !method.isDefault && (
        <Button
          label={t('payments.makeDefault')}
          loading={!!setDefault.pending}
          onPress={() => setDefault.start(method.id, onClose)}
        />
      )}
      {method && (
        <Button
          variant="secondary"
          icon="trash-outline"
          label={t('common.remove')}
          loading={!!remove.pending}
          onPress={() => remove.start(method.id, onClose)}
        />
      )}
    </Sheet>
  );
}
