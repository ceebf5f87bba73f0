import { silence, type Order } from '@cargo-ride/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { reasonOf, refusalOf } from '../../../core/api/api-error';
import { queryClient } from '../../../core/query/query-client';
import { useFormat } from '../../../shared/format';
import { useIsWithin } from '../../../shared/hooks/use-countdown.hook';
import { errorText } from '../../../shared/i18n';
import {
  Button,
  Hint,
  Notice,
  QueryPlaceholder,
  Sheet,
  Stack,
  Text,
} from '../../../shared/ui';
import { orderKeys } from '../repositories/order-cache';
import { cancelOrder, getCancelFee } from '../repositories/order.repository';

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

/** The fee is read anew whenever what it depends on changes. If it has risen unseen, the server refuses and names it. */
function CancelTerms({ order, onKeep }: CancelTermsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, status, tariff, acceptedAt, driverPosition } = order;
  const isInFreeWindow = useIsWithin(tariff.freeCancelSec, acceptedAt);
  const isDriverHeard = useIsWithin(silence.allowedS, driverPosition?.at);
  const queryKey = ['cancel-fee', id, status, isInFreeWindow, isDriverHeard];
  const fee = useQuery({
    queryKey,
    queryFn: ({ signal }) => getCancelFee(id, signal),
    gcTime: 0,
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (shownFee: number) => cancelOrder(id, shownFee),
    onError(failure) {
      queryClient.setQueryData(queryKey, refusalOf(failure)?.fee ?? fee.data);
      void queryClient.invalidateQueries({ queryKey: orderKeys.all });
    },
  });
  const [firstFee, setFirstFee] = useState(fee.data);
  if (fee.data === undefined) return <QueryPlaceholder query={fee} />;
  if (firstFee === undefined) setFirstFee(fee.data);

  const isFree = fee.data === 0;
  const amount = format.money(fee.data, order.currency);
  const collection = order.paymentType === 'cash' ? 'owed' : 'charged';
  return (
    <>
      {fee.data !== firstFee && (
        <Notice tone="warning" text={t('refusals.fee_changed')} />
      )}
      {error && reasonOf(error) !== 'fee_changed' && (
        <Notice tone="warning" text={errorText(error)} />
      )}
      <Stack gap={1}>
        <Text variant="detail" weight="medium">
          {t('orders.cancelFee')}
        </Text>
        <Text variant="title">{isFree ? t('trip.cancel.free') : amount}</Text>
        <Hint>{t(`trip.cancel.${isFree ? 'noCharge' : collection}`)}</Hint>
      </Stack>
      <Button
        guarded
        variant="danger"
        label={
          isFree
            ? t('trip.cancel.confirmFree')
            : t('trip.cancel.confirmFee', { amount })
        }
        loading={isPending}
        onPress={() => mutate(fee.data)}
      />
      <Button
        variant="secondary"
        label={t('trip.cancel.keep')}
        onPress={onKeep}
      />
    </>
  );
}
