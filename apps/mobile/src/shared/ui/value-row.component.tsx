import type { ReactElement } from 'react';
import type { ColorRole } from '../theme';
import { Row, Stack } from './layout.component';
import { Text } from './text.component';

interface ValueRowProps {
  name: string;
  detail?: string;
  detailColor?: ColorRole;
  value: string;
  strong?: boolean;
}

/** One line of a receipt. */
export function ValueRow({
  name,
  detail,
  detailColor = 'textSecondary',
  value,
  strong,
}: ValueRowProps): ReactElement {
  const weight = strong ? 'semibold' : 'regular';
  return (
    <Row accessible gap={3}>
      <Stack fill>
        <Text weight={weight}>{name}</Text>
        {!!detail && (
          <Text variant="detail" color={detailColor}>
            {detail}
          </Text>
        )}
      </Stack>
      <Text weight={weight}>{value}</Text>
    </Row>
  );
}
