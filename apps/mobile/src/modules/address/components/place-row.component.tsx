import {
  metresBetween,
  type Place,
  type Point,
  type Precision,
} from '@cargo-ride/contract';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import { ListRow, type IconName } from '../../../shared/ui';
import {
  joinParts,
  localityOf,
  splitUnit,
  writeAddress,
} from '../rules/address-text';
import type { PlaceOption } from '../rules/place-options';
import { MatchedText } from './matched-text.component';

const icons: Record<Precision | 'saved' | 'recent', IconName> = {
  saved: 'star',
  recent: 'time-outline',
  house: 'location',
  interpolated: 'location-outline',
  street: 'trail-sign-outline',
  place: 'storefront-outline',
  area: 'map-outline',
  pin: 'pin',
};

function spellUnit(t: TFunction, unit = ''): string {
  const { stair, flat } = splitUnit(unit);
  return (
    joinParts(
      [
        stair && t('address.row.stair', { stair }),
        flat && t('address.row.flat', { flat }),
      ],
      ', ',
    ) || unit
  );
}

/** A saved place goes by its name, and a known place's note stands in its second line. */
const doorOf = (t: TFunction, { origin, stop }: PlaceOption): string =>
  joinParts(
    [
      origin !== 'saved' && spellUnit(t, stop.place.unit),
      origin === 'search' && stop.note,
    ],
    ', ',
  );

function caveatOf(
  t: TFunction,
  { precision, houseNumber, typedAddress }: Place,
): string | false {
  if (typedAddress) return t('address.row.needsPin', { address: typedAddress });
  if (precision === 'interpolated') return t('address.row.estimated');
  return (
    precision === 'street' && !!houseNumber && t('address.row.unknownNumber')
  );
}

function subtitleOf(
  t: TFunction,
  { origin, ignored, stop: { place, note } }: PlaceOption,
): string {
  switch (origin) {
    case 'saved':
      return joinParts([writeAddress(place), note ?? place.town]);
    case 'recent':
      return joinParts([t('address.row.recent'), place.town, note]);
    case 'search': {
      const caveat = ignored
        ? t('address.row.ignored', { words: ignored })
        : caveatOf(t, place);
      // The postcode gives way, so that most rows keep to two lines.
      const hasRoom = !caveat && place.precision !== 'place';
      const postcode = hasRoom ? place.postcode : undefined;
      return joinParts([
        caveat,
        localityOf({ ...place, postcode, typedAddress: undefined }),
      ]);
    }
  }
}

interface PlaceRowProps {
  option: PlaceOption;
  /** Adds the distance from here. */
  origin?: Point;
  onPress?: () => void;
}

export function PlaceRow({
  option,
  origin,
  onPress,
}: PlaceRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { place } = option.stop;
  const isSaved = option.origin === 'saved';
  const door = doorOf(t, option);
  const afterTitle = door && `, ${door}`;
  return (
    <ListRow
      testID="place-row"
      icon={icons[option.origin === 'search' ? place.precision : option.origin]}
      iconColor={isSaved ? 'link' : 'textSecondary'}
      title={option.title + afterTitle}
      richTitle={
        <>
          <MatchedText text={option.title} spans={option.matched} />
          {afterTitle}
        </>
      }
      subtitle={subtitleOf(t, option)}
      trailing={origin && format.distance(metresBetween(origin, place))}
      onPress={onPress}
    />
  );
}
