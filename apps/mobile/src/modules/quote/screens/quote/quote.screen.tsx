import { classCodes } from '@cargo-ride/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../../../navigation/routes';
import { useFormat } from '../../../../shared/format';
import { MapView } from '../../../../shared/map';
import {
  MapFrame,
  Notice,
  Row,
  Skeleton,
  Stack,
  Text,
} from '../../../../shared/ui';
import { CheckoutBar } from '../../components/checkout-bar.component';
import {
  ClassCard,
  classCardHeight,
} from '../../components/class-card.component';
import { GoodsPicker } from '../../components/goods-picker.component';
import { MoneyTerms } from '../../components/money-terms.component';
import { QuoteRefusal } from '../../components/quote-refusal.component';
import { TripStops } from '../../components/trip-stops.component';
import { useQuoteViewModel } from './quote.view-model';

const methodHeight = 32;
const requestHeight = 52;

export function QuoteScreen({
  navigation,
}: StackScreenProps<'Quote'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { stops, purchase, failure, ...model } = useQuoteViewModel();
  if (!stops) return null;

  const { quote, option } = purchase ?? {};
  const pickup = stops.pickup.place;
  const dropoff = stops.dropoff.place;

  return (
    <MapFrame
      map={
        // Starting a map is slow, so it waits for its route and holds up no price.
        !model.isLoading && (
          <MapView
            camera={{ fit: [pickup, dropoff] }}
            padding={24}
            pickup={pickup}
            dropoff={dropoff}
            route={option}
          />
        )
      }
      onBack={navigation.goBack}
      footer={
        !failure &&
        (purchase ? (
          <CheckoutBar {...purchase} />
        ) : (
          <>
            <Skeleton height={methodHeight} />
            <Skeleton height={requestHeight} />
          </>
        ))
      }
    >
      {failure ? (
        <QuoteRefusal stops={stops} error={failure} onRetry={model.retry} />
      ) : (
        <>
          <TripStops stops={stops} />
          <Row spread wrap gap={1}>
            <Text role="heading" weight="semibold">
              {t('quote.title')}
            </Text>
            <Text variant="detail" color="textSecondary">
              {option &&
                `${format.distance(option.distanceM)} · ${format.duration(option.durationS)}`}
            </Text>
          </Row>
          <GoodsPicker />
          {model.awaitsConnection && (
            <Notice tone="neutral" text={t('quote.offline')} />
          )}
          {quote ? (
            <Stack role="radiogroup" gap={1.5}>
              {[...quote.options, ...quote.unreachable].map(vehicle => (
                <ClassCard
                  key={vehicle.classId}
                  vehicle={vehicle}
                  currency={quote.currency}
                  items={model.items}
                  selected={vehicle.classId === option?.classId}
                  onPress={() => model.selectClass(vehicle.classCode)}
                />
              ))}
            </Stack>
          ) : (
            <Skeleton height={classCardHeight} count={classCodes.length} />
          )}
          {option?.routeKind === 'estimated' && (
            <Notice tone="neutral" text={t('quote.estimatedRoute')} />
          )}
          {purchase && <MoneyTerms {...purchase} />}
        </>
      )}
    </MapFrame>
  );
}
