import type { Point } from '@cargo-ride/contract';
import { Fragment, type ReactElement } from 'react';
import { Divider, Stack } from '../../../shared/ui';
import type { PlaceOption } from '../rules/place-options';
import { PlaceRow } from './place-row.component';

interface PlaceListProps {
  options: PlaceOption[];
  origin?: Point;
  onPick?: (option: PlaceOption) => void;
}

export function PlaceList({
  options,
  origin,
  onPick,
}: PlaceListProps): ReactElement {
  return (
    <Stack>
      {options.map((option, index) => (
        <Fragment key={option.key}>
          {index > 0 && <Divider />}
          <PlaceRow
            option={option}
            origin={origin}
            onPress={onPick && (() => onPick(option))}
          />
        </Fragment>
      ))}
    </Stack>
  );
}
