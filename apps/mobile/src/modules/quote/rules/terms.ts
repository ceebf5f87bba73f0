import type { Quote } from '@cargo-ride/contract';
import { shallowEqual } from 'react-redux';

export const priceOf = (
  { options }: Quote,
  classId: string,
): number | undefined =>
  options.find(option => option.classId === classId)?.amount;

/** Whether a tap that accepted one quote for this class also covers the other. */
export const hasSameTerms = (
  one: Quote,
  other: Quote,
  classId: string,
): boolean =>
  priceOf(one, classId) === priceOf(other, classId) &&
  one.currency === other.currency &&
  shallowEqual(one.tariff, other.tariff);
