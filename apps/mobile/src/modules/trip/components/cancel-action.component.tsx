import type { Order } from '@cargo-ride/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import { errorText } from '../../../shared/i18n';
import {
  Button,
  Notice,
  QueryPlaceholder,
  Sheet,
  Stack,
  Text,
} from '../../../shared/ui';
import { useCancellation } from '../../orders';

/** The Cancel button, and the sheet that names the fee before anything happens. */
export function CancelAction({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Button
        fill
        variant="dangerLink"
        label={t('common.cancel')}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={close} title={t('trip.cancel.title')}>
        <CancelTerms order={order} onKeep={close} />
      </Sheet>
    </>
  );
}

interface CancelTermsProps {
  order: Order;
  onKeep: () => void;
}

function CancelTerms({ order, onKeep }: CancelTermsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { fee, hasChanged, confirm, isConfirming, error } =
    useCancellation(order);
  if (fee.data === undefined) return <QueryPlaceholder query={fee} />;

  const isFree = fee.data === 0;
  const amount = format.money(fee.data, order.currency);
  const collection = order.paymentType === 'cash' ? 'owed' : 'charged';
  return (
    <>
      {hasChanged && <Notice tone="warning" text={t('refusals.fee_changed')} />}
      {error && <Notice tone="warning" text={errorText(error)} />}
      <Stack gap={1}>
        <Text variant="detail" weight="medium">
          {t('orders.cancelFee')}
        </Text>
        <Text variant="title">{isFree ? t('trip.cancel.free') : amount}</Text>
        <Text variant="detail" color="textSecondary">
          {t(`trip.cancel.${isFree ? 'noCharge' : collection}`)}
        </Text>
      </Stack>
      <Button
        guarded
        variant="danger"
        label={
          isFree
            ? t('trip.cancel.confirmFree')
            : t('trip.cancel.confirmFee', { amount })
        }
        loading={isConfirming}
        onPress={() => confirm(fee.data)}
      />
      <Button
        variant="secondary"
        label={t('trip.cancel.keep')}
        onPress={onKeep}
      />
    </>
  );
}
