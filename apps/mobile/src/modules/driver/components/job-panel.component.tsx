import { isApproximate, type Job, type StopRole } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import {
  Heading,
  Hint,
  IconButton,
  Notice,
  Stack,
  Text,
} from '../../../shared/ui';
import { joinParts } from '../../address';
import {
  StopLine,
  SupportNotice,
  useContact,
  WaitingClock,
} from '../../orders';
import { forwardStepOf } from '../rules/job';
import { JobWaysOut } from './job-controls.component';

export function JobPanel({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const money = (amount: number): string => format.money(amount, job.currency);
  const isCancelled = job.status === 'cancelled';
  const due = job.cashToCollect ?? job.amount;
  const step = forwardStepOf(job);
  return (
    <>
      <Stack>
        {step && (
          <Heading>{t(`driver.tasks.${step}`, { amount: money(due) })}</Heading>
        )}
        <Hint>
          {joinParts([
            t('orders.number', { number: job.number }),
            job.customerName,
            !isCancelled && money(due),
            !isCancelled && t(`payments.types.${job.paymentType}`),
          ])}
        </Hint>
        {due > job.amount && !isCancelled && (
          <Hint>
            {t('driver.job.withDebts', {
              fare: money(job.amount),
              debts: money(due - job.amount),
            })}
          </Hint>
        )}
      </Stack>
      {job.waiting && <WaitingClock {...job} waiting={job.waiting} />}
      {isCancelled && <SupportNotice text={t('driver.job.askWhereTo')} />}
      {job.problem && job.status === 'picked_up' && (
        <SupportNotice text={t('driver.problem.reported')} />
      )}
      <JobStop job={job} role="pickup" />
      <JobStop job={job} role="dropoff" />
      {!!job.goodsNote && (
        <Notice tone="neutral" icon="cube-outline" text={job.goodsNote} />
      )}
      <JobWaysOut job={job} />
    </>
  );
}

function JobStop({ job, role }: { job: Job; role: StopRole }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const stop = job[role];
  const { contactPhone: phone, correctedAt } = stop;
  const { call } = useContact(phone);
  const isLeftBehind =
    role === 'pickup' &&
    (job.status === 'picked_up' || job.status === 'delivered');
  const warnings = joinParts(
    [
      correctedAt &&
        `${t(`driver.job.corrected.${role}`)} · ${format.time(correctedAt)}`,
      isApproximate(stop) && t('driver.job.approximate'),
    ],
    '\n',
  );
  return (
    <StopLine
      detailed={!isLeftBehind}
      role={role}
      stop={stop}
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
    >
      {!!warnings && !isLeftBehind && (
        <Text variant="detail" weight="medium" color="warningText">
          {warnings}
        </Text>
      )}
    </StopLine>
  );
}
