import type { Job, StopRole } from '@cargo-ride/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import {
  Button,
  IconButton,
  Notice,
  Sheet,
  Stack,
  Text,
} from '../../../shared/ui';
import { StopLine, useContact } from '../../orders';
import { forwardStepOf, useJobStep } from '../hooks/use-job-step.hook';

export function JobPanel({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const amount = useFormat().money(job.amount, job.currency);
  const step = forwardStepOf(job);
  return (
    <>
      <Stack>
        {step && (
          <Text role="heading" variant="heading">
            {t(`driver.tasks.${step}`, { amount })}
          </Text>
        )}
        <Text variant="detail" color="textSecondary">
          {job.customerName} · {amount} ·{' '}
          {t(`payments.types.${job.paymentType}`)}
        </Text>
      </Stack>
      <JobStop job={job} role="pickup" />
      <JobStop job={job} role="dropoff" />
      {!!job.goodsNote && (
        <Notice tone="neutral" icon="cube-outline" text={job.goodsNote} />
      )}
      {job.nextSteps.includes('cancel') && <CancelJob job={job} />}
    </>
  );
}

function JobStop({ job, role }: { job: Job; role: StopRole }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const phone = job[role].contactPhone;
  const { call } = useContact(phone);
  return (
    <StopLine
      detailed={role === 'dropoff' || job.status !== 'picked_up'}
      role={role}
      stop={job[role]}
      action={
        phone && (
          <IconButton
            icon="call-outline"
            color="link"
            label={t('driver.job.call', { phone: format.phone(phone) })}
            onPress={call}
          />
        )
      }
    />
  );
}

function CancelJob({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useJobStep(job);
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const label = t('driver.steps.cancel');
  return (
    <>
      <Button
        variant="dangerLink"
        label={label}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={close} title={t('driver.job.cancelTitle')}>
        <Text color="textSecondary">{t('driver.job.cancelText')}</Text>
        <Button
          variant="danger"
          label={label}
          loading={isPending}
          onPress={() => mutate('cancel')}
        />
        <Button
          variant="secondary"
          label={t('driver.job.keep')}
          onPress={close}
        />
      </Sheet>
    </>
  );
}
