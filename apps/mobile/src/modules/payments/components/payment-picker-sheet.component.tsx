import type { PaymentMethod, PaymentType } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ListRow,
  QueryPlaceholder,
  Sheet,
  Stack,
  type SheetControl,
} from '../../../shared/ui';
import {
  usePaymentMethods,
  worksOnThisDevice,
} from '../hooks/use-payment-methods.hook';
import { paymentIcons, type PaymentChoice } from '../rules/payment-types';
import { AddMethodRows } from './add-method-rows.component';

const unsavedTypes = ['apple_pay', 'cash'] as const;

interface PaymentPickerSheetProps extends SheetControl {
  title?: string;
  allowedTypes: readonly PaymentType[];
  selected?: PaymentChoice | null;
  onSelect: (choice: PaymentChoice) => void;
}

export function PaymentPickerSheet({
  open,
  onClose,
  title,
  allowedTypes,
  selected,
  onSelect,
}: PaymentPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const methods = usePaymentMethods();
  const saved = methods.data?.filter(({ type }) => allowedTypes.includes(type));
  const unsaved = unsavedTypes.filter(
    type =>
      allowedTypes.includes(type) &&
      worksOnThisDevice(type) &&
      !saved?.some(method => method.type === type),
  );

  function choose(choice: PaymentChoice): void {
    onSelect(choice);
    onClose();
  }

  const chooseMethod = ({ type, id }: PaymentMethod): void =>
    choose({ type, methodId: id });

  return (
    <Sheet open={open} onClose={onClose} title={title ?? t('payments.payWith')}>
      <Stack>
        {!saved && <QueryPlaceholder query={methods} />}
        {saved?.map(method => (
          <ListRow
            key={method.id}
            icon={paymentIcons[method.type]}
            title={method.label}
            checked={method.id === selected?.methodId}
            onPress={() => chooseMethod(method)}
          />
        ))}
        {unsaved.map(type => (
          <ListRow
            key={type}
            icon={paymentIcons[type]}
            title={t(`payments.types.${type}`)}
            checked={selected?.type === type}
            onPress={() => choose({ type })}
          />
        ))}
        <AddMethodRows allowedTypes={allowedTypes} onAdded={chooseMethod} />
      </Stack>
    </Sheet>
  );
}
