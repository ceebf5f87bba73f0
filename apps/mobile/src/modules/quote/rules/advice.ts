import {
  stopRoleSchema,
  type Refusal,
  type StopRole,
} from '@cargo-ride/contract';
import type { TFunction } from 'i18next';
import type { Format } from '../../../shared/format';
import { hasSameTerms, priceOf, type Purchase } from './purchase';

interface Advice {
  title: string;
  text: string;
  /** The stops of which one must change. */
  roles: StopRole[];
}

/** What to say of a refused quote, unless trying again may help. */
export function adviceFor(t: TFunction, refusal?: Refusal): Advice | undefined {
  const both = stopRoleSchema.options;
  switch (refusal?.reason) {
    case 'outside_service_area':
      return {
        title: t('refusals.outside_service_area'),
        text: refusal.cities?.length
          ? t('quote.refused.servedCities', {
              cities: refusal.cities.join(', '),
            })
          : t('quote.refused.noCities'),
        roles: ['pickup'],
      };
    case 'no_road_access':
      return {
        title: t(`quote.refused.noRoad.${refusal.stop ?? 'between'}`),
        text: t('quote.refused.noFerries'),
        roles: refusal.stop ? [refusal.stop] : both,
      };
    case 'account_blocked':
      return {
        title: t('quote.refused.blocked'),
        text: t('refusals.account_blocked'),
        roles: [],
      };
    case 'same_place':
      return {
        title: t('quote.refused.samePlace'),
        text: t('refusals.same_place'),
        roles: both,
      };
    default:
      return undefined;
  }
}

/** What to say if a renewal changed what the customer was looking at. */
export function priceChangeOf(
  t: TFunction,
  format: Format,
  { previous, quote, option }: Purchase,
): string | undefined {
  if (!previous || hasSameTerms(previous, quote, option.classId))
    return undefined;
  const amount = priceOf(previous, option.classId) ?? option.amount;
  const before = format.money(amount, previous.currency);
  const now = format.money(option.amount, quote.currency);
  return before === now
    ? t('quote.termsChanged')
    : t('quote.priceChanged', { before, now });
}
