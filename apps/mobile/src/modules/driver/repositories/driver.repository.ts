import {
  endpoints,
  type DriverState,
  type EarningPage,
  type Job,
  type JobStep,
  type ProblemKind,
} from '@cargo-ride/contract';
import { queryOptions } from '@tanstack/react-query';
import { isTransient } from '../../../core/api/api-error';
import { request } from '../../../core/api/request';
import { keptOffline, queryClient } from '../../../core/query/query-client';
import { sendEvent } from '../../../core/realtime/socket';

export type OfferAnswer = 'accept' | 'decline';

export const driverStateQuery = queryOptions({
  ...keptOffline,
  queryKey: ['driver'],
  queryFn: ({ signal }) => request(endpoints.getDriverState, {}, { signal }),
  // The waiting clock runs only as far as the server has heard from this phone.
  refetchInterval: ({ state }) => (state.data?.job?.waiting ? 30_000 : false),
});

export const refreshDriverState = (): Promise<void> =>
  queryClient.invalidateQueries(driverStateQuery);

export const setOnline = (online: boolean): Promise<void> =>
  sendEvent('driver:online', { online });

export const answerOffer = (
  offerId: string,
  answer: OfferAnswer,
): Promise<void> => sendEvent(`offer:${answer}`, { offerId });

export interface StepRequest {
  step: JobStep;
  confirmed?: boolean;
}

/** Handles a call's failure: a lost reply is none, if the job has moved on from where it `stands`. */
const unlessMovedOn =
  (id: string, stands: (job: Job) => boolean) =>
  async (error: unknown): Promise<DriverState> => {
    if (!isTransient(error)) throw error;
    const state = await request(endpoints.getDriverState);
    if (state.job?.id === id && stands(state.job)) throw error;
    return state;
  };

export const takeJobStep = (
  id: string,
  body: StepRequest,
): Promise<DriverState> =>
  request(endpoints.takeJobStep, { params: { id }, body }).catch(
    unlessMovedOn(id, job => job.nextSteps.includes(body.step)),
  );

export const reportProblem = (
  id: string,
  kind: ProblemKind,
): Promise<DriverState> =>
  request(endpoints.reportProblem, { params: { id }, body: { kind } }).catch(
    // A report after delivery closes the job.
    unlessMovedOn(
      id,
      job => job.status === 'delivered' || job.problem !== kind,
    ),
  );

export const listEarnings = (
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<EarningPage> =>
  request(endpoints.listEarnings, { query: { cursor } }, { signal });
