import type { Point } from '@cargo-ride/contract';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, IconButton, Stack } from '../../../shared/ui';
import { writeAddress } from '../rules/address-text';
import type { PlaceOption } from '../rules/place-options';
import { PlaceRow } from './place-row.component';

interface PlaceListProps {
  options: PlaceOption[];
  origin?: Point;
  onPick: (option: PlaceOption) => void;
  onRemove?: (option: PlaceOption) => void;
}

export function PlaceList({
  options,
  origin,
  onPick,
  onRemove,
}: PlaceListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack>
      {options.map((option, index) => (
        <Fragment key={option.key}>
          {index > 0 && <Divider />}
          <PlaceRow
            option={option}
            origin={origin}
            onPress={() => onPick(option)}
            actions={
              onRemove && (
                <IconButton
                  icon="close"
                  color="textSecondary"
                  label={t('address.saved.removeRecent', {
                    address: writeAddress(option.stop.place),
                  })}
                  onPress={() => onRemove(option)}
                />
              )
            }
          />
        </Fragment>
      ))}
    </Stack>
  );
}
