import {
  stopRoleSchema,
  type PlacedStop,
  type Refusal,
  type StopRole,
} from '@cargo-ride/contract';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { refusalOf } from '../../../core/api/api-error';
import { Button, EmptyState, ErrorState } from '../../../shared/ui';
import { StopSummary, useBookingFlow } from '../../address';

interface Advice {
  title: string;
  text: string;
  /** The stops of which one must change. */
  roles: StopRole[];
}

function adviceFor(t: TFunction, refusal?: Refusal): Advice | undefined {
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

interface QuoteRefusalProps {
  stops: Record<StopRole, PlacedStop>;
  error: Error;
  onRetry: () => void;
}

/** Why there is no price, and the step that mends it. */
export function QuoteRefusal({
  stops,
  error,
  onRetry,
}: QuoteRefusalProps): ReactElement {
  const { t } = useTranslation();
  const flow = useBookingFlow();
  const refusal = refusalOf(error);
  const advice = adviceFor(t, refusal);
  if (!advice) return <ErrorState error={error} onRetry={onRetry} />;

  const offRoad = refusal?.stop;
  return (
    <>
      {stopRoleSchema.options.map(role => (
        <StopSummary key={role} compact role={role} stop={stops[role]} />
      ))}
      <EmptyState icon="map-outline" title={advice.title} text={advice.text} />
      {advice.roles.map(field => (
        <Button
          key={field}
          label={t(`quote.change.${field}`)}
          onPress={() => flow.edit(field)}
        />
      ))}
      {offRoad && (
        <Button
          variant="secondary"
          label={t('quote.refused.movePin')}
          onPress={() => flow.openDetails(offRoad)}
        />
      )}
    </>
  );
}
