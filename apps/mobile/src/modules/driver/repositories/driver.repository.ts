import {
  endpoints,
  timing,
  type DriverState,
  type EarningPage,
  type Job,
  type JobStep,
  type ProblemKind,
} from '@cargo-ride/contract';
import { noop } from '@tanstack/react-query';
import { isTransient } from '../../../core/api/api-error';
import { request } from '../../../core/api/request';
import { sendEvent } from '../../../core/realtime/socket';
import type { TimedFix } from '../store/position.slice';

export type OfferAnswer = 'accept' | 'decline';

export const getDriverState = (signal?: AbortSignal): Promise<DriverState> =>
  request(endpoints.getDriverState, {}, { signal });

export const setOnline = (online: boolean): Promise<void> =>
  sendEvent('driver:online', { online });

export const answerOffer = (
  offerId: string,
  answer: OfferAnswer,
): Promise<void> => sendEvent(`offer:${answer}`, { offerId });

/** The server dates a fix by its arrival, so an old one is not sent. Never rejects: the next makes up for a lost one. */
export async function reportFix({ at, ...fix }: TimedFix): Promise<void> {
  if (Date.now() - at > timing.idleFixIntervalS * 1000) return;
  await sendEvent('driver:location', fix).catch(noop);
}

export interface StepRequest {
  step: JobStep;
  confirmed?: boolean;
}

/** Handles a call's failure: a lost reply is none, if the job has moved on from where it `stands`. */
const unlessMovedOn =
  (id: string, stands: (job: Job) => boolean) =>
  async (error: unknown): Promise<DriverState> => {
    if (!isTransient(error)) throw error;
    const state = await getDriverState();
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
