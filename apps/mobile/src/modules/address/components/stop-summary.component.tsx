import { isApproximate, type StopRole } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import { createStyles } from '../../../shared/theme';
import {
  Icon,
  Row,
  Stack,
  StopMark,
  Text,
  Touchable,
} from '../../../shared/ui';
import {
  detailsOf,
  joinParts,
  localityOf,
  writeAddress,
  writeWithTown,
} from '../rules/address-text';
import type { Choice } from '../rules/choice';
import { describeEntrance } from '../rules/wording';

interface StopSummaryProps {
  role: StopRole;
  stop: Choice;
  /** Puts the town beside the address, in place of a line of its own. */
  compact?: boolean;
  /** Ends the line of details. */
  remark?: string;
  onPress?: () => void;
}

/** Everything that the driver will be told of a stop, and what is unsure of it. */
export function StopSummary({
  role,
  stop,
  compact,
  remark,
  onPress,
}: StopSummaryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { place, doubt } = stop;
  const roleName = t(`common.stops.${role}`);
  const address = writeWithTown(place);
  const details = joinParts([
    place.entrance && describeEntrance(t, place.entrance),
    detailsOf(stop, useFormat()),
    remark,
  ]);
  const warning = doubt
    ? t('address.message.unsure')
    : isApproximate(place) && t('address.details.approximate');

  const content = (
    <>
      <StopMark role={role} />
      <Stack fill>
        {!compact && (
          <Text variant="detail" color="textSecondary">
            {joinParts([roleName, localityOf(place)])}
          </Text>
        )}
        <Text variant={compact ? 'detail' : 'body'} weight="semibold">
          {compact ? address : writeAddress(place)}
        </Text>
        {!!details && (
          <Text variant={compact ? 'caption' : 'detail'}>{details}</Text>
        )}
        {warning && (
          <Row gap={1}>
            <Icon name="alert-circle" size={14} color="warningText" />
            <Text variant="caption" color="warningText">
              {warning}
            </Text>
          </Row>
        )}
      </Stack>
    </>
  );
  return onPress ? (
    <Touchable
      label={joinParts([`${roleName}: ${address}`, details, warning], ', ')}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      <Icon name="create-outline" size={18} color="link" />
    </Touchable>
  ) : (
    <Row style={styles.row}>{content}</Row>
  );
}

const useStyles = createStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space(3) },
}));
