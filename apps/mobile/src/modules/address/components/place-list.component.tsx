import {
  metresBetween,
  type Point,
  type Precision,
} from '@cargo-ride/contract';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import {
  Divider,
  IconButton,
  ListRow,
  Stack,
  Text,
  type IconName,
} from '../../../shared/ui';
import { writeAddress } from '../rules/address-text';
import type { PlaceOption } from '../rules/place-options';
import { doorOf, subtitleOf } from '../rules/wording';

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

/** The title with what was typed in bold. */
function emphasised({ title, matched }: PlaceOption): ReactNode[] {
  const endBefore = (index: number): number => matched[index - 1]?.[1] ?? 0;
  const upToLastMatch = matched.flatMap(([start, end], index) => [
    title.slice(endBefore(index), start),
    <Text key={start} weight="semibold">
      {title.slice(start, end)}
    </Text>,
  ]);
  return [...upToLastMatch, title.slice(endBefore(matched.length))];
}

interface PlaceListProps {
  options: PlaceOption[];
  /** Adds each row's distance from here. */
  origin?: Point;
  onPick: (option: PlaceOption) => void;
  onRemove?: (option: PlaceOption) => void;
}

export function PlaceList({ options, ...props }: PlaceListProps): ReactElement {
  return (
    <Stack>
      {options.map((option, index) => (
        <Fragment key={option.key}>
          {index > 0 && <Divider />}
          <PlaceRow option={option} {...props} />
        </Fragment>
      ))}
    </Stack>
  );
}

function PlaceRow({
  option,
  origin,
  onPick,
  onRemove,
}: Omit<PlaceListProps, 'options'> & { option: PlaceOption }): ReactElement {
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
      richTitle={[...emphasised(option), afterTitle]}
      subtitle={subtitleOf(t, option)}
      trailing={origin && format.distance(metresBetween(origin, place))}
      onPress={() => onPick(option)}
      actions={
        onRemove && (
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('address.saved.removeRecent', {
              address: writeAddress(place),
            })}
            onPress={() => onRemove(option)}
          />
        )
      }
    />
  );
}
