import type { Job } from '@cargo-ride/contract';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { isTransient, reasonOf } from '../../../core/api/api-error';
import { showError, showToast } from '../../../shared/ui';
import { useAppStore } from '../../../store/hooks';
import {
  takeJobStep,
  type StepRequest,
} from '../repositories/driver.repository';
import { reportFix } from '../repositories/position.repository';
import { destinations } from '../rules/job';
import { positionSlice } from '../store/position.slice';
import { useDriverAction } from './use-driver-state.hook';

const { selectors } = positionSlice;

export function useJobStep(
  job: Job,
): UseMutationResult<unknown, Error, StepRequest> {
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
