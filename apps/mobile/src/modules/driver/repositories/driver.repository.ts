import {
  endpoints,
  timing,
  type DriverState,
  type EarningPage,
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

/** A lost reply is no failure if the job has moved on. */
export const takeJobStep = (
  id: string,
  body: StepRequest,
): Promise<DriverState> =>
  request(endpoints.takeJobStep, { params: { id }, body }).catch(
    async error => {
      if (!isTransient(error)) throw error;
      const state = await getDriverState();
      if (state.job?.id === id && state.job.nextSteps.includes(body.step))
        throw error;
      return state;
    },
  );

export const reportProblem = (
  id: string,
  kind: ProblemKind,
): Promise<DriverState> =>
  request(endpoints.reportProblem, { params: { id }, body: { kind } });

export const listEarnings = (
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<EarningPage> =>
  request(endpoints.listEarnings, { query: { cursor } }, { signal });
