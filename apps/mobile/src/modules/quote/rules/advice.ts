import {
  stopRoleSchema,
  type Refusal,
  type StopRole,
} from '@cargo-ride/contract';
import type { TFunction } from 'i18next';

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
    case 'outside_service_area': {
      const cities = refusal.cities?.join(', ');
      const text = cities
        ? t('quote.refused.servedCities', { cities })
        : t('quote.refused.noCities');
      return {
        title: t('refusals.outside_service_area'),
        text,
        roles: ['pickup'],
      };
    }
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
