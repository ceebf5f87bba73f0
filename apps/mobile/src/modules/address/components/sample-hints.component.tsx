import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { serviceQuery } from '../../../core/query/service.query';
import { Chip, Row, Stack, Text } from '../../../shared/ui';

/** On the bundled sample map, whose towns nobody knows, offers something to type. */
export function SampleHints({
  onPick,
}: {
  onPick: (text: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const addresses = useQuery(serviceQuery()).data?.demo?.sampleAddresses;
  if (!addresses?.length) return null;
  return (
    <Stack gap={1}>
      <Text variant="detail" color="textSecondary">
        {t('address.search.sample')}
      </Text>
      <Row wrap gap={1}>
        {addresses.map(address => (
          <Chip key={address} label={address} onPress={() => onPick(address)} />
        ))}
      </Row>
    </Stack>
  );
}
