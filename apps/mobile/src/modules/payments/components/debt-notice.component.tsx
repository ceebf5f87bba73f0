import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { serviceQuery } from '../../../core/query/service.query';
import { useFormat } from '../../../shared/format';
import { Notice } from '../../../shared/ui';
import { usePaymentChange } from '../hooks/use-payment-methods.hook';
import type { PaymentChoice } from '../rules/payment-types';
import { debtsQuery, payDebts } from '../repositories/payment.repository';
import { debtOutlook, sumOf } from '../rules/debts';
import { PaymentPickerSheet } from './payment-picker-sheet.component';

interface DebtNoticeProps {
  /** The currency of a cash trip that is about to be ordered. */
  cashIn?: string;
}

/** What is owed, what follows from it, and the way to pay. Nothing without a debt. */
export function DebtNotice({ cashIn }: DebtNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const owed = useQuery(debtsQuery).data;
  const methodTypes = useQuery(serviceQuery()).data?.methodTypes ?? [];
  const paying = usePaymentChange(payDebts);
  const [isChoosing, setIsChoosing] = useState(false);
  if (!owed?.debts.length) return null;

  const payable = owed.debts.filter(({ isWithTrip }) => !isWithTrip);
  const canPay = payable.length > 0 && methodTypes.length > 0;
  const outlook = debtOutlook(owed, { cashIn, canPay });
  const pay = ({ type, methodId }: PaymentChoice): void => {
    if (type === 'cash') return;
    const debtIds = payable.map(({ id }) => id);
    paying.start({ debtIds, paymentType: type, paymentMethodId: methodId });
  };
  return (
    <>
      <Notice
        tone={owed.blocksOrders ? 'danger' : 'warning'}
        text={t(`payments.owed.${outlook}`, { sum: sumOf(owed.debts, format) })}
        action={
          canPay
            ? {
                label: t(`payments.owed.${paying.pending ? 'paying' : 'pay'}`),
                disabled: !!paying.pending,
                onPress: () => setIsChoosing(true),
              }
            : undefined
        }
      />
      <PaymentPickerSheet
        open={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t('payments.owed.payWith', { sum: sumOf(payable, format) })}
        allowedTypes={methodTypes}
        onSelect={pay}
      />
    </>
  );
}

/** For the confirmation of deleting a profile. */
export function DebtStaysNotice(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const debts = useQuery(debtsQuery).data?.debts;
  if (!debts?.length) return null;
  const sum = sumOf(debts, format);
  return <Notice tone="warning" text={t('payments.owed.stays', { sum })} />;
}
