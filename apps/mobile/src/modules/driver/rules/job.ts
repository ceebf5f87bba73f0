import type { Job, JobStep, StopRole } from '@cargo-ride/contract';

const roles = ['pickup', 'dropoff'] as const;

export const forwardStepOf = (
  job: Job,
): Exclude<JobStep, 'cancel'> | undefined =>
  job.nextSteps.find(step => step !== 'cancel');

/** Where the driver goes to take a step. */
export const destinations: Partial<Record<JobStep, StopRole>> = {
  arrived: 'pickup',
  delivered: 'dropoff',
  goods_returned: 'pickup',
};

type JobNews = 'cancelled' | `corrected.${StopRole}`;

/** What others have done to a job between two readings of it. */
export function newsOf(before: Job, job: Job | null): JobNews | undefined {
  // A job that goes while it could still be cancelled was not delivered.
  if (job?.id !== before.id)
    return before.nextSteps.includes('cancel') ? 'cancelled' : undefined;
  if (job.status === 'cancelled' && before.status !== 'cancelled')
    return 'cancelled';
  const role = roles.find(
    stop => job[stop].correctedAt !== before[stop].correctedAt,
  );
  return role && `corrected.${role}`;
}
