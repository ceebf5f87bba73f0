import {
  stopRoleSchema,
  type PlacedStop,
  type StopRole,
} from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { refusalOf } from '../../../core/api/api-error';
import { Button, EmptyState, ErrorState } from '../../../shared/ui';
import { StopSummary, useBookingFlow } from '../../address';
import { adviceFor } from '../rules/advice';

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
      <EmptyState
        icon={advice.roles.length > 0 ? 'map-outline' : 'alert-circle-outline'}
        title={advice.title}
        text={advice.text}
      />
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
