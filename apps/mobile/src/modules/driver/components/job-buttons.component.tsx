import type { Job, JobStep, StopRole } from '@cargo-ride/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openDirections } from '../../../core/device/links';
import { Button, Row, showToast } from '../../../shared/ui';
import { useIsArmed } from '../hooks/use-is-armed.hook';
import { forwardStepOf, useJobStep } from '../hooks/use-job-step.hook';

const destinations: Partial<Record<JobStep, StopRole>> = {
  arrived: 'pickup',
  delivered: 'dropoff',
};

export function JobButtons({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = useJobStep(job);
  const step = forwardStepOf(job);
  const isArmed = useIsArmed(step);
  if (!step) return null;
  const destination = destinations[step];

  async function navigateTo(role: StopRole): Promise<void> {
    const opened = await openDirections(job[role]);
    if (!opened) showToast(t('driver.job.noNavigationApp'), 'warning');
  }

  return (
    <Row wrap>
      {destination && (
        <Button
          fill
          variant="secondary"
          icon="navigate-outline"
          label={t('driver.job.navigate')}
          onPress={() => navigateTo(destination)}
        />
      )}
      <Button
        fill
        label={t(`driver.steps.${step}`)}
        loading={isPending}
        disabled={!isArmed}
        onPress={() => mutate(step)}
      />
    </Row>
  );
}
