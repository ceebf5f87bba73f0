import {
  endpoints,
  type DriverState,
  type EarningPage,
  type Fix,
  type JobStep,
} from '@cargo-ride/contract';
import { noop } from '@tanstack/react-query';
import { request } from '../../../core/api/request';
import { sendEvent } from '../../../core/realtime/socket';

export type OfferAnswer = 'accept' | 'decline';

export const getDriverState = (signal: AbortSignal): Promise<DriverState> =>
  request(endpoints.getDriverState, {}, { signal });

export const setOnline = (online: boolean): Promise<void> =>
  sendEvent('driver:online', { online });

export const answerOffer = (
  offerId: string,
  answer: OfferAnswer,
): Promise<void> => sendEvent(`offer:${answer}`, { offerId });

/** Never rejects: the next fix makes up for a lost one. */
export const reportFix = ({ lat, lng, heading, speed }: Fix): Promise<void> =>
  sendEvent('driver:location', { lat, lng, heading, speed }).catch(noop);

export const takeJobStep = (id: string, step: JobStep): Promise<DriverState> =>
  request(endpoints.takeJobStep, { params: { id }, body: { step } });

export const listEarnings = (
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<EarningPage> =>
  request(endpoints.listEarnings, { query: { cursor } }, { signal });
