import type { Job, ProblemKind, StopRole } from '@cargo-ride/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isTransient, reasonOf } from '../../../core/api/api-error';
import { openDirections } from '../../../core/device/links';
import {
  Button,
  ConfirmSheet,
  Row,
  showError,
  showToast,
} from '../../../shared/ui';
import { useAppStore } from '../../../store/hooks';
import { SupportButton, useSupport } from '../../orders';
import { useDriverAction } from '../hooks/use-driver-state.hook';
import {
  reportProblem,
  takeJobStep,
  type StepRequest,
} from '../repositories/driver.repository';
import { reportFix } from '../repositories/position.repository';
import { destinations, forwardStepOf } from '../rules/job';
import { positionSlice } from '../store/position.slice';

const { selectors } = positionSlice;

function useJobStep(job: Job) {
  const { t } = useTranslation();
  const store = useAppStore();

  async function take(request: StepRequest): Promise<void> {
    // The server judges where the driver is by the last fix that it has.
    const fix = selectors.fix(store.getState());
    if (fix && destinations[request.step]) await reportFix(fix);
    const after = await takeJobStep(job.id, request);
    const isPaid =
      request.step === 'delivered' || request.step === 'cash_received';
    if (isPaid && !after.job) showToast(t('driver.job.done'));
  }

  function tell(error: Error): void {
    const state = store.getState();
    const trouble =
      selectors.trouble(state) ?? (!selectors.hasFix(state) && 'unavailable');
    const reason = reasonOf(error);
    // This one is answered with a question.
    if (reason === 'too_far_from_dropoff') return;
    if (reason === 'too_far_from_pickup' && trouble)
      showToast(t(`driver.location.${trouble}`), 'danger');
    else if (isTransient(error))
      showToast(t('driver.job.unanswered'), 'warning');
    else showError(error);
  }
  return useDriverAction(take, tell);
}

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
