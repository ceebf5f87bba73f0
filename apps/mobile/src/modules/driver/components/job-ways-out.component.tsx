import type { Job, ProblemKind } from '@cargo-ride/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, Row, showToast } from '../../../shared/ui';
import { SupportButton, useSupport } from '../../orders';
import { useDriverAction } from '../hooks/use-driver-state.hook';
import { useJobStep } from '../hooks/use-job-step.hook';
import { reportProblem } from '../repositories/driver.repository';

/** What a driver can do when a job cannot go on. */
export function JobWaysOut({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const support = useSupport();
  const [asking, setAsking] = useState<'cancel' | 'problem'>();
  const close = (): void => setAsking(undefined);
  const cancelling = useJobStep(job);
  const reporting = useDriverAction(async (kind: ProblemKind) => {
    const after = await reportProblem(job.id, kind);
    close();
    if (!after.job) showToast(t('driver.problem.leftOwed'), 'info', support);
  });
  const isUnpaid = job.status === 'delivered';

  return (
    <Row wrap>
      <SupportButton />
      {job.nextSteps.includes('cancel') && (
        <Button
          fill
          variant="dangerLink"
          label={t('driver.steps.cancel')}
          onPress={() => setAsking('cancel')}
        />
      )}
      {job.reportable.length > 0 && (
        <Button
          fill
          variant="dangerLink"
          label={t('driver.problem.title')}
          onPress={() => setAsking('problem')}
        />
      )}
      <ConfirmSheet
        open={asking === 'cancel'}
        onClose={close}
        title={t('driver.job.cancelTitle')}
        text={t('driver.job.cancelText')}
        answers={[
          {
            label: t('driver.steps.cancel'),
            loading: cancelling.isPending,
            onPress: () => cancelling.mutate({ step: 'cancel' }),
          },
        ]}
        keepLabel={t('driver.job.keep')}
      />
      <ConfirmSheet
        open={asking === 'problem'}
        onClose={close}
        title={t('driver.problem.title')}
        text={t(`driver.problem.${isUnpaid ? 'unpaidText' : 'aboardText'}`)}
        answers={job.reportable.map(kind => ({
          label: t(`driver.problem.${kind}`),
          disabled: reporting.isPending,
          loading: reporting.isPending && reporting.variables === kind,
          onPress: () => reporting.mutate(kind),
        }))}
        keepLabel={t('driver.job.keep')}
      />
    </Row>
  );
}
