import type { Job, ProblemKind } from '@cargo-ride/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, Sheet, showToast, Text } from '../../../shared/ui';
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
  const keep = (
    <Button variant="secondary" label={t('driver.job.keep')} onPress={close} />
  );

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
      <Sheet
        open={asking === 'cancel'}
        onClose={close}
        title={t('driver.job.cancelTitle')}
      >
        <Text color="textSecondary">{t('driver.job.cancelText')}</Text>
        <Button
          guarded
          variant="danger"
          label={t('driver.steps.cancel')}
          loading={cancelling.isPending}
          onPress={() => cancelling.mutate({ step: 'cancel' })}
        />
        {keep}
      </Sheet>
      <Sheet
        open={asking === 'problem'}
        onClose={close}
        title={t('driver.problem.title')}
      >
        <Text color="textSecondary">
          {t(
            job.status === 'delivered'
              ? 'driver.problem.unpaidText'
              : 'driver.problem.aboardText',
          )}
        </Text>
        {job.reportable.map(kind => (
          <Button
            key={kind}
            guarded
            variant="danger"
            label={t(`driver.problem.${kind}`)}
            disabled={reporting.isPending}
            loading={reporting.isPending && reporting.variables === kind}
            onPress={() => reporting.mutate(kind)}
          />
        ))}
        {keep}
      </Sheet>
    </Row>
  );
}
