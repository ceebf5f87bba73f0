import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { StackScreenProps } from '../../../../navigation/routes';
import { useFormat } from '../../../../shared/format';
import { MapView } from '../../../../shared/map';
import { MapFrame, Notice, Row, Text } from '../../../../shared/ui';
import { RoutePill } from '../../../address';
import {
  CheckoutBar,
  CheckoutSkeleton,
} from '../../components/checkout-bar.component';
import { ClassList } from '../../components/class-list.component';
import { GoodsPicker } from '../../components/goods-picker.component';
import { PriceChange } from '../../components/price-change.component';
import { QuoteRefusal } from '../../components/quote-refusal.component';
import {
  useQuotedStops,
  type QuotedStops,
} from '../../hooks/use-quoted-stops.hook';
import { useQuoteViewModel } from './quote.view-model';

/** In less, the pinned money terms would leave the classes no room. */
const shortestWindowForPinning = 600;

export function QuoteScreen({
  navigation,
}: StackScreenProps<'Quote'>): ReactNode {
  const stops = useQuotedStops();
  return stops && <PricedTrip stops={stops} onBack={navigation.goBack} />;
}

interface PricedTripProps {
  stops: QuotedStops;
  onBack: () => void;
}

function PricedTrip({ stops, onBack }: PricedTripProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { purchase, failure, goods, ...model } = useQuoteViewModel(stops);
  const { height, fontScale } = useWindowDimensions();
  const isCheckoutPinned = height / fontScale >= shortestWindowForPinning;
  const option = purchase?.option;
  const pickup = stops.pickup.place;
  const dropoff = stops.dropoff.place;

  const checkout = purchase ? (
    <>
      <PriceChange
        previous={model.previous}
        quote={purchase.quote}
        option={purchase.option}
      />
      <CheckoutBar purchase={purchase} />
    </>
  ) : (
    <CheckoutSkeleton />
  );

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
      onBack={onBack}
      header={<RoutePill pickup={pickup} dropoff={dropoff} />}
      footer={!failure && isCheckoutPinned && checkout}
    >
      {failure ? (
        <QuoteRefusal error={failure} onRetry={model.retry} />
      ) : (
        <>
          <Row spread wrap gap={1}>
            <Text role="heading" variant="heading">
              {t('quote.title')}
            </Text>
            <Text variant="detail" color="textSecondary">
              {option &&
                `${format.distance(option.distanceM)} · ${format.duration(option.durationS)}`}
            </Text>
          </Row>
          <GoodsPicker goods={goods} />
          {model.awaitsConnection && (
            <Notice tone="neutral" text={t('quote.offline')} />
          )}
          <ClassList
            quote={purchase?.quote}
            items={goods.items}
            selected={option?.classCode}
            onSelect={model.selectClass}
          />
          {option?.routeKind === 'estimated' && (
            <Notice tone="neutral" text={t('quote.estimatedRoute')} />
          )}
          {!isCheckoutPinned && checkout}
        </>
      )}
    </MapFrame>
  );
}
