import {
  metresBetween,
  type Point,
  type Precision,
} from '@cargo-ride/contract';
import type { TFunction } from 'i18next';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import { ListRow, Text, type IconName } from '../../../shared/ui';
import { joinParts, localityOf, writeAddress } from '../rules/address-text';
import type { PlaceOption } from '../rules/place-options';
import { caveatOf, spellUnit } from '../rules/wording';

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

/** A saved place goes by its name, and a known place's note stands in its second line. */
const doorOf = (t: TFunction, { origin, stop }: PlaceOption): string =>
  joinParts(
    [
      origin !== 'saved' && spellUnit(t, stop.place.unit),
      origin === 'search' && stop.note,
    ],
    ', ',
  );

function subtitleOf(t: TFunction, { origin, stop }: PlaceOption): string {
  const { place, note, doubt } = stop;
  const caveat = caveatOf(t, place, doubt);
  switch (origin) {
    case 'saved':
      return joinParts([caveat, writeAddress(place), note ?? place.town]);
    case 'recent':
      return joinParts([
        t('address.row.recent'),
        caveat,
        place.town,
        note,
        stop.contactName,
      ]);
    case 'search': {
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

/** The title with what was typed in bold. */
function MatchedTitle({
  title,
  matched,
}: Pick<PlaceOption, 'title' | 'matched'>): ReactElement {
  const endBefore = (index: number): number => matched[index - 1]?.[1] ?? 0;
  return (
    <>
      {matched.map(([start, end], index) => (
        <Fragment key={start}>
          {title.slice(endBefore(index), start)}
          <Text weight="semibold">{title.slice(start, end)}</Text>
        </Fragment>
      ))}
      {title.slice(endBefore(matched.length))}
    </>
  );
}

interface PlaceRowProps {
  option: PlaceOption;
  /** Adds the distance from here. */
  origin?: Point;
  onPress: () => void;
  actions?: ReactNode;
}

export function PlaceRow({
  option,
  origin,
  onPress,
  actions,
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
          <MatchedTitle title={option.title} matched={option.matched} />
          {afterTitle}
        </>
      }
      subtitle={subtitleOf(t, option)}
      trailing={origin && format.distance(metresBetween(origin, place))}
      onPress={onPress}
      actions={actions}
    />
  );
}
