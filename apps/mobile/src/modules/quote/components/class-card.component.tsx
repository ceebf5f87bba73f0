import type { QuoteOption, VehicleClass } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import { createStyles } from '../../../shared/theme';
import { Row, Stack, Text, Touchable } from '../../../shared/ui';
import { joinParts } from '../../address';
import { misfitOf } from '../rules/fit';
import type { LoadItem } from '../rules/load';
import { VehiclePicture } from './vehicle-picture.component';

export const classCardHeight = 56;

interface ClassCardProps {
  /** A class without a price cannot reach the stops. */
  vehicle: VehicleClass | QuoteOption;
  currency: string;
  items: LoadItem[];
  selected: boolean;
  onPress: () => void;
}

export function ClassCard({
  vehicle,
  currency,
  items,
  selected,
  onPress,
}: ClassCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const option = 'amount' in vehicle ? vehicle : undefined;
  const misfit = option && misfitOf(items, vehicle);
  const { length, width, height } = vehicle.loadSpaceCm;

  const name = t(`common.classes.${vehicle.classCode}`);
  const price = option && format.money(option.amount, currency);
  const eta =
    option &&
    (option.etaS === null
      ? t('quote.vehicle.noDriver')
      : t('quote.vehicle.away', { time: format.duration(option.etaS) }));
  const capacity = joinParts([
    `${format.number(vehicle.maxKg)} kg`,
    `${format.number(vehicle.volumeM3)} m³`,
    option && items.length > 0 && !misfit && t('quote.vehicle.fits'),
  ]);
  const loadSpace = joinParts([
    `${length}×${width}×${height} cm`,
    t('quote.vehicle.pallets', { count: vehicle.pallets }),
    t(vehicle.tailLift ? 'quote.vehicle.tailLift' : 'quote.vehicle.noTailLift'),
  ]);
  const warning = option
    ? misfit &&
      t(`quote.misfit.${misfit.lacks}`, {
        limit: format.number(misfit.limit),
        item: t(`quote.misfit.items.${misfit.item ?? 'typed'}`),
      })
    : t('quote.vehicle.unreachable');

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      label={joinParts([name, price, eta, warning, capacity, loadSpace], ', ')}
      disabled={!option}
      onPress={onPress}
      style={[styles.card, selected && styles.selected]}
    >
      <VehiclePicture classCode={vehicle.classCode} selected={selected} />
      <Stack fill>
        <Row spread wrap gap={0} style={styles.line}>
          <Text weight="semibold">{name}</Text>
          <Text weight="semibold">{price}</Text>
        </Row>
        <Row spread wrap gap={0} style={styles.line}>
          <Text variant="caption" color="textSecondary">
            {capacity}
          </Text>
          <Text variant="detail" color="textSecondary">
            {eta}
          </Text>
        </Row>
        {selected && (
          <Text variant="caption" color="textSecondary">
            {loadSpace}
          </Text>
        )}
        {warning && (
          <Text
            variant="caption"
            weight="medium"
            color={option ? 'warningText' : 'text'}
          >
            {warning}
          </Text>
        )}
      </Stack>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, space }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(2.5),
    minHeight: classCardHeight,
    paddingHorizontal: space(2.5),
    paddingVertical: space(1.5),
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  selected: {
    borderColor: colors.accent,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
    backgroundColor: colors.selected,
  },
  line: { columnGap: space(2) },
}));
