import type { Order, StopCorrection, StopRole } from '@cargo-ride/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorNotice,
  IconButton,
  Sheet,
  showToast,
} from '../../../shared/ui';
import { DetailsFields, fromStop, useDetailsForm } from '../../address';
import { correctStop } from '../repositories/order.repository';
import { StopLine } from './stop-line.component';

interface CorrectableStopProps {
  order: Order;
  role: StopRole;
}

/** A stop whose flat, note and contact can be changed while the order is active. */
export function CorrectableStop({
  order,
  role,
}: CorrectableStopProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  // Outside the sheet, so that closing it loses nothing typed.
  const form = useDetailsForm(fromStop(order[role]));
  const { mutate, isPending, error } = useMutation({
    mutationFn: (details: StopCorrection) =>
      correctStop(order.id, role, details),
    onSuccess() {
      setOpen(false);
      showToast(t('orders.correct.saved'));
    },
  });
  const title = t(`orders.correct.${role}`);

  return (
    <>
      <StopLine
        detailed
        role={role}
        stop={order[role]}
        action={
          !order.endedAt && (
            <IconButton
              icon="create-outline"
              color="link"
              label={title}
              onPress={() => setOpen(true)}
            />
          )
        }
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={title}>
        <DetailsFields control={form.control} />
        <ErrorNotice error={error} />
        <Button
          label={t('common.save')}
          loading={isPending}
          onPress={form.submitTo(mutate)}
        />
      </Sheet>
    </>
  );
}
