import type { Job, StopRole } from '@cargo-ride/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { reasonOf } from '../../../core/api/api-error';
import { openDirections } from '../../../core/device/links';
import { Button, ConfirmSheet, Row, showToast } from '../../../shared/ui';
import { useJobStep } from '../hooks/use-job-step.hook';
import { destinations, forwardStepOf } from '../rules/job';

export function JobButtons({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, error, variables, reset } = useJobStep(job);
  const step = forwardStepOf(job);
  if (!step) return null;
  const destination = destinations[step];
  const isAsking =
    step === 'delivered' &&
    (reasonOf(error) === 'too_far_from_dropoff' ||
      (isPending && !!variables.confirmed));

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
        guarded
        onPress={() => mutate({ step })}
      />
      <ConfirmSheet
        open={isAsking}
        onClose={reset}
        title={t('driver.afar.title')}
        text={t('driver.afar.text')}
        answers={[
          {
            label: t('driver.afar.confirm'),
            loading: isPending,
            onPress: () => mutate({ step, confirmed: true }),
          },
        ]}
        keepLabel={t('driver.afar.notYet')}
      />
    </Row>
  );
}
