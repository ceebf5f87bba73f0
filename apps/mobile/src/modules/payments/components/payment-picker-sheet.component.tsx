import type {
  MethodType,
  PaymentMethod,
  PaymentType,
} from '@cargo-ride/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ListRow,
  QueryPlaceholder,
  Sheet,
  Stack,
  type SheetControl,
} from '../../../shared/ui';
import { usePaymentMethods } from '../hooks/use-payment-methods.hook';
import { paymentIcons, type PaymentChoice } from '../payment-types';
import { AddMethodRows } from './add-method-rows.component';
import { StandInForm } from './stand-in-form.component';

interface PaymentPickerSheetProps extends SheetControl {
  allowedTypes: readonly PaymentType[];
  selected?: PaymentChoice | null;
  onSelect: (choice: PaymentChoice) => void;
}

export function PaymentPickerSheet({
  open,
  onClose,
  allowedTypes,
  selected,
  onSelect,
}: PaymentPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const methods = usePaymentMethods();
  const [adding, setAdding] = useState<MethodType>();

  function close(): void {
    setAdding(undefined);
    onClose();
  }

  function choose(choice: PaymentChoice): void {
    onSelect(choice);
    close();
  }

  const chooseMethod = ({ type, id }: PaymentMethod): void =>
    choose({ type, methodId: id });

  return (
    <Sheet
      open={open}
      onClose={close}
      title={t(adding ? `payments.add.${adding}` : 'payments.payWith')}
    >
      {adding ? (
        <StandInForm type={adding} onAdded={chooseMethod} />
      ) : (
        <Stack>
          {!methods.data && <QueryPlaceholder query={methods} />}
          {methods.data
            ?.filter(({ type }) => allowedTypes.includes(type))
            .map(method => (
              <ListRow
                key={method.id}
                icon={paymentIcons[method.type]}
                title={method.label}
                checked={method.id === selected?.methodId}
                onPress={() => chooseMethod(method)}
              />
            ))}
          {allowedTypes.includes('cash') && (
            <ListRow
              icon={paymentIcons.cash}
              title={t('payments.types.cash')}
              checked={selected?.type === 'cash'}
              onPress={() => choose({ type: 'cash' })}
            />
          )}
          <AddMethodRows allowedTypes={allowedTypes} onPick={setAdding} />
        </Stack>
      )}
    </Sheet>
  );
}
