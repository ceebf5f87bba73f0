import type { Job, JobStep } from '@cargo-ride/contract';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { showToast } from '../../../shared/ui';
import type { RootState } from '../../../store/root-reducer';
import { reportFix, takeJobStep } from '../repositories/driver.repository';
import { positionSlice } from '../store/position.slice';
import { useDriverAction } from './use-driver-state.hook';

export const forwardStepOf = (
  job: Job,
): Exclude<JobStep, 'cancel'> | undefined =>
  job.nextSteps.find(step => step !== 'cancel');

export function useJobStep(
  job: Job,
): UseMutationResult<unknown, Error, JobStep> {
  const { t } = useTranslation();
  const store = useStore<RootState>();
  return useDriverAction(async (step: JobStep) => {
    // The server judges an arrival by the last fix it has.
    const fix = positionSlice.selectors.fix(store.getState());
    if (step === 'arrived' && fix) await reportFix(fix);

    const after = await takeJobStep(job.id, step);
    if (!after.job && step !== 'cancel') showToast(t('driver.job.done'));
  });
}
