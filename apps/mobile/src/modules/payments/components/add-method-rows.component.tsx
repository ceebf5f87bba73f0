import type { PaymentMethod, PaymentType } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../../shared/ui';
import { usePaymentChange } from '../hooks/use-payment-methods.hook';
import { addPaymentMethod } from '../repositories/payment.repository';

const savableTypes = ['card', 'paypal'] as const;

interface AddMethodRowsProps {
  allowedTypes: readonly PaymentType[];
  onAdded?: (method: PaymentMethod) => void;
}

export function AddMethodRows({
  allowedTypes,
  onAdded,
}: AddMethodRowsProps): ReactElement[] {
  const { t } = useTranslation();
  const adding = usePaymentChange(addPaymentMethod);
  return savableTypes
    .filter(type => allowedTypes.includes(type))
    .map(type => (
      <ListRow
        key={type}
        icon="add"
        iconColor="link"
        title={t(`payments.add.${type}`)}
        titleColor="link"
        trailing={adding.pending === type && <ActivityIndicator aria-hidden />}
        disabled={!!adding.pending}
        onPress={() => adding.start(type, onAdded)}
      />
    ));
}
