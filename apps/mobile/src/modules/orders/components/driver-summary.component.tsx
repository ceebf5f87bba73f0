import type { OrderDriver, Vehicle } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { serverUrlOf } from '../../../core/api/server-url';
import { useFormat } from '../../../shared/format';
import { useVocabulary } from '../../../shared/i18n';
import { createStyles } from '../../../shared/theme';
import { Avatar, Hint, Icon, Row, Stack, Text } from '../../../shared/ui';

export function DriverSummary({
  driver,
}: {
  driver: OrderDriver;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, photoUrl, ratingAvg, ratingCount, vehicle } = driver;

  return (
    <Stack gap={3}>
      <Row gap={3}>
        <Avatar name={name} uri={photoUrl && serverUrlOf(photoUrl)} />
        <Stack fill gap={0.5}>
          <Text weight="semibold">{name}</Text>
          <Row gap={1}>
            <Icon name="star" size={14} color="warning" />
            <Hint>
              {ratingAvg === null
                ? t('orders.notRatedYet')
                : t('orders.average', {
                    average: format.rating(ratingAvg),
                    count: ratingCount,
                  })}
            </Hint>
          </Row>
        </Stack>
      </Row>
      <VehicleLine vehicle={vehicle} />
    </Stack>
  );
}

export function VehicleLine({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const styles = useStyles();
  const colour = useVocabulary('orders.colours')(vehicle.colour);
  return (
    <Row gap={3}>
      <Stack fill>
        <Text variant="detail">{`${vehicle.make} ${vehicle.model} · ${colour}`}</Text>
      </Stack>
      <Text weight="bold" style={styles.plate}>
        {vehicle.plate}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors, space }) => ({
  plate: {
    paddingHorizontal: space(2),
    paddingVertical: space(0.5),
    borderWidth: 1.5,
    borderColor: colors.text,
    borderRadius: space(1.5),
    letterSpacing: 1,
  },
}));
